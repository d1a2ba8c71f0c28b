import type Sqlite from 'better-sqlite3';
import type { Dataset, Pack, Progress } from '@/scripts/builder/dataset';
import type { PassSigner } from '@/scripts/builder/passSigner';
import { createI18n } from '@/services/i18n';
import { passFactsOf } from '@/services/wallet';
import { deflater } from './compression';
import type { NumberedPack } from './displayOrder';
import { inserter } from './inserter';

const REPORT_EVERY = 1000;

function getsPass({ category, priceCents, prescriptionType }: Pack): boolean {
  const needsNoPrescription =
    prescriptionType === 'overTheCounter' || prescriptionType === 'nonPrescription';
  return category !== 'homeopathic' && (priceCents !== null || needsNoPrescription);
}

/** iOS takes only signed passes and no key may ship, so they are signed here. */
export function writePasses(
  sqlite: Sqlite.Database,
  { meta }: Dataset,
  packs: NumberedPack[],
  sign: PassSigner,
  progress: Progress,
): void {
  const { t } = createI18n(['it']);
  const wanted = packs.filter(getsPass);
  if (wanted.length === 0) return;

  const insert = inserter(sqlite, 'passes');
  // Passes differ only in their text and signature, so any one of them is the dictionary.
  const deflate = deflater(sqlite, 'pass', sign(passFactsOf(wanted[0], meta, t)));
  wanted.forEach((pack, index) => {
    if (index % REPORT_EVERY === 0) progress(`Signing passes: ${index} of ${wanted.length}`);
    insert({ medicineId: pack.id, body: deflate(sign(passFactsOf(pack, meta, t))) });
  });
}
