import type { Catalogue } from '@/services/catalogue/catalogue';

const COVERAGE = {
  packs: 'TRUE',
  human: "category = 'human'",
  homeopathic: "category = 'homeopathic'",
  veterinary: "category = 'veterinary'",
  parapharmacy: "category IN ('supplement', 'device')",
  withdrawn: 'NOT marketed',
  suspended: 'suspended',
  'in shortage': 'shortage IS NOT NULL',
  manufacturer: 'manufacturerId IS NOT NULL',
  'manufacturer contacts':
    'manufacturerId IN (SELECT id FROM manufacturers WHERE coalesce(phone, email, web) IS NOT NULL)',
  ingredients: "compositionId IN (SELECT id FROM compositions WHERE ingredients <> '[]')",
  form: 'form IS NOT NULL',
  'ATC code': 'atcCode IS NOT NULL',
  price: 'priceCents IS NOT NULL',
  'reference price': 'referencePriceCents IS NOT NULL',
  'equivalence group': 'groupId IS NOT NULL',
  type: 'type IS NOT NULL',
  class: 'class IS NOT NULL',
  reimbursement: 'ssnReimbursed IS NOT NULL',
  'prescription type': 'prescriptionType IS NOT NULL',
  'prescription form': 'prescriptionForm IS NOT NULL',
  gluten: 'glutenFree IS NOT NULL',
  lactose: 'lactoseFree IS NOT NULL',
  narcotic: 'narcotic IS NOT NULL',
  doping: 'doping IS NOT NULL',
  'black triangle': 'blackTriangle IS NOT NULL',
  storage: 'storage IS NOT NULL',
  'shelf life': 'shelfLife IS NOT NULL',
  barcode: 'id IN (SELECT medicineId FROM barcodes)',
  'regulator notes': 'id IN (SELECT medicineId FROM medicineNotes)',
  leaflet: 'leafletId IS NOT NULL',
  pharmacology: 'pharmacologyId IS NOT NULL',
  'Apple Wallet pass': 'id IN (SELECT medicineId FROM passes)',
};

export type Coverage = Record<keyof typeof COVERAGE, number>;

/** How many packs there are of each kind, and how many have each field. */
export async function measureCoverage({ database }: Catalogue): Promise<Coverage> {
  const counts = Object.entries(COVERAGE).map(
    ([name, condition]) => `count(*) FILTER (WHERE ${condition}) AS "${name}"`,
  );
  const [coverage] = await database.all<Coverage>(`SELECT ${counts.join(', ')} FROM medicines`);
  return coverage;
}

/** An interaction substance that no pack has may be one that the builder failed to resolve. */
export async function measureInteractions({ database }: Catalogue) {
  const substances = await database.all<{ substance: string; isMatched: number }>(
    `SELECT substance, substance IN (SELECT substance FROM compositionSubstances) AS isMatched
     FROM interactions GROUP BY substance`,
  );
  const unmatched = substances
    .filter(({ isMatched }) => !isMatched)
    .map(({ substance }) => substance);
  return { total: substances.length, unmatched };
}

export async function reportOn(catalogue: Catalogue): Promise<string[]> {
  const { total, unmatched } = await measureInteractions(catalogue);
  return [
    ...formatCoverage(await measureCoverage(catalogue)),
    `Interaction substances that match no ingredient: ${unmatched.length} of ${total}`,
    ...unmatched.map((substance) => `  ${substance}`),
  ];
}

function formatCoverage(coverage: Coverage): string[] {
  return Object.entries(coverage).map(([name, count]) => {
    const share = `${((100 * count) / coverage.packs).toFixed(1)}%`;
    return `  ${name.padEnd(22)}${count.toLocaleString('en').padStart(10)}${share.padStart(8)}`;
  });
}
