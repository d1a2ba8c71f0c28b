import { useMemo } from 'react';
import { readLabels, type Label } from '@/services/userData/labels';
import { useRecords } from './useRecords';

export function useLabels(): Label[] {
  const labels = useRecords('label');
  const links = useRecords('labelLink');
  const favourites = useRecords('favourite');
  return useMemo(() => readLabels(labels, links, favourites), [labels, links, favourites]);
}
