import { InputError } from '@/scripts/support/command';
import { withParapharmacy, type Catalogue } from '@/services/catalogue/catalogue';
import { findMedicines } from '@/services/catalogue/findMedicines';
import type { Dataset } from './dataset';

/** The register has no withdrawn status: a pack just disappears from it. */
export async function carryOverWithdrawn(previous: Catalogue, dataset: Dataset): Promise<void> {
  if (previous.meta.sample !== dataset.meta.sample) {
    throw new InputError('--previous: sample data and real data cannot be mixed.');
  }
  if (previous.meta.dataDate > dataset.meta.dataDate) {
    throw new InputError(
      `--previous: its data (${previous.meta.dataDate}) is the newer of the two.`,
    );
  }

  const rows = await previous.database.all<{ aic: string }>('SELECT aic FROM medicines');
  const goneCodes = rows.map(({ aic }) => aic).filter((aic) => !dataset.packs.has(aic));
  const gone = await findMedicines(withParapharmacy(previous), goneCodes);

  for (const medicine of gone) {
    dataset.packs.set(medicine.aic, {
      ...medicine,
      marketed: false,
      suspended: false,
      shortage: null,
      referencePriceCents: null,
      noteNumbers: null,
    });
    keepLabel(dataset.groupLabels, medicine.groupId, medicine.groupLabel);
    keepLabel(dataset.atcLabels, medicine.atcCode, medicine.atcLabel);
  }
}

function keepLabel(labels: Map<string, string>, key: string | null, label: string | null): void {
  if (key !== null && label !== null && !labels.has(key)) labels.set(key, label);
}
