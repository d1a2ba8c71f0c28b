import dayjs from 'dayjs';
import { STALE_DATA_MONTHS } from '@/constants/limits';
import type { DatasetMeta } from './catalogue';

export function isStale({ dataDate }: DatasetMeta, today: string): boolean {
  return dayjs(today).diff(dataDate, 'month') >= STALE_DATA_MONTHS;
}
