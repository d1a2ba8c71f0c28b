import { isVisible, type Catalogue } from './catalogue';
import { allOf, where } from './database';
import type { Medicine, MedicineSummary } from './medicine';
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from './medicineRows';

export interface Equivalents {
  available: MedicineSummary[];
  /** Withdrawn or suspended: kept apart, so that the cheapest on show can be bought. */
  unavailable: MedicineSummary[];
  isOnTransparencyList: boolean;
}

/** The other packs of the source's own group, cheapest first. */
export async function readEquivalents(
  catalogue: Catalogue,
  medicine: Medicine,
): Promise<Equivalents> {
  const { sql, params } = allOf([
    where('m.groupId = ? AND m.aic <> ?', medicine.groupId, medicine.aic),
    isVisible(catalogue),
  ]);
  const rows = await catalogue.database.all<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM medicines m WHERE ${sql} ORDER BY m.priceCents NULLS LAST, m.id`,
    params,
  );
  const others = rows.map(toSummary);
  const canBeBought = (pack: MedicineSummary) => pack.marketed && !pack.suspended;

  return {
    available: others.filter(canBeBought),
    unavailable: others.filter((pack) => !canBeBought(pack)),
    isOnTransparencyList: [medicine, ...others].some((pack) => pack.referencePriceCents !== null),
  };
}

/** What the patient pays above the health service's reference price. */
export function surchargeCents({
  priceCents,
  referencePriceCents,
}: MedicineSummary): number | null {
  if (priceCents === null || referencePriceCents === null) return null;
  return Math.max(0, priceCents - referencePriceCents);
}

/** One group does not always mean substitutable: the list says so in a remark. */
export function substitutionWarning({ remark }: MedicineSummary): string | null {
  return remark !== null && /non sostituibil/i.test(remark) ? remark : null;
}
