import { useMemo } from 'react';
import type { Label } from '@/services/userData/labels';
import { sortedByName } from '@/services/userData/names';
import { resolveMedicines, type ResolvedMedicine } from '@/services/userData/savedMedicines';
import { useLabels } from './useLabels';
import { useLookup } from './useLookup';
import { useRecords } from './useRecords';

export interface LabelledList extends Label {
  medicines: ResolvedMedicine[];
}

/** All the starred medicines, and those of each label, by name. */
export function useStarredMedicines() {
  const labels = useLabels();
  const load = useLookup(resolveMedicines, useRecords('favourite'));

  const all = useMemo(() => sortedByName(load.value ?? []), [load.value]);
  const lists = useMemo((): LabelledList[] => {
    const byCode = new Map(all.map((medicine) => [medicine.aic, medicine]));
    return labels.map((label) => ({
      ...label,
      medicines: sortedByName([...label.medicineKeys].flatMap((aic) => byCode.get(aic) ?? [])),
    }));
  }, [all, labels]);

  return { load, all, lists };
}
