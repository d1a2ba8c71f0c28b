import { hasValidCheckDigit } from '@/utils/authorisationCode';
import { readPackCode, type Box, type PackCode } from '@/utils/packCode';
import { withParapharmacy, type Catalogue } from './catalogue';
import { isOneOf, where, type Condition } from './database';
import { readPage } from './listing';
import type { MedicineSummary } from './medicine';

export type ScanProblem = 'notAPackCode' | 'wrongCheckDigit' | 'notInCatalogue' | 'locked';

export interface ScanResult {
  medicines: MedicineSummary[];
  box: Box;
  /** Why there are no medicines. */
  problem: ScanProblem | null;
}

/** Most exact first: one GTIN can belong to several packs. */
export function packCodeConditions({ codes, gtin }: PackCode): Condition[] {
  return [
    isOneOf('m.aic', codes),
    where('m.id IN (SELECT medicineId FROM barcodes WHERE gtin = ?)', gtin),
  ];
}

async function packsWith(catalogue: Catalogue, packCode: PackCode): Promise<MedicineSummary[]> {
  for (const condition of packCodeConditions(packCode)) {
    const { medicines } = await readPage(catalogue, { conditions: [condition] });
    if (medicines.length > 0) return medicines;
  }
  return [];
}

// A few real codes fail their check digit, so it is blamed only once the lookup has failed.
async function problemWith(catalogue: Catalogue, packCode: PackCode): Promise<ScanProblem> {
  const { codes, gtin } = packCode;
  if (codes.length === 0 && gtin === null) return 'notAPackCode';
  const hidden = await packsWith(withParapharmacy(catalogue), packCode);
  if (hidden.length > 0) return 'locked';
  return gtin === null && !codes.some(hasValidCheckDigit) ? 'wrongCheckDigit' : 'notInCatalogue';
}

export async function lookUpScan(catalogue: Catalogue, payload: string): Promise<ScanResult> {
  const packCode = readPackCode(payload);
  const medicines = await packsWith(catalogue, packCode);
  return {
    medicines,
    box: { expiry: packCode.expiry, lot: packCode.lot },
    problem: medicines.length > 0 ? null : await problemWith(catalogue, packCode),
  };
}
