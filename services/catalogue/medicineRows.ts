import type { Medicine, MedicineSummary, Shortage, Substance } from './medicine';

/** SQLite returns a boolean as a number, and a list or an object as JSON. */
type Stored<Value> = Value extends boolean ? number : Value extends object ? string : Value;
type RowOf<Entity> = { [Field in keyof Entity]: Stored<Entity[Field]> };

export type SummaryRow = RowOf<MedicineSummary>;
export type MedicineRow = RowOf<Medicine>;

export const SUMMARY_COLUMNS = `
  m.id, m.aic, m.name, m.pack, m.category, m.form, m.formFamily, m.priceCents,
  m.referencePriceCents, m.remark, m.marketed, m.suspended, m.shortage, m.hospital, m.narcotic,
  m.doping, m.blackTriangle, m.glutenFree, m.lactoseFree, m.leafletId,
  (SELECT name FROM manufacturers WHERE id = m.manufacturerId) AS manufacturer`;

export const MEDICINE_COLUMNS = `${SUMMARY_COLUMNS},
  m.manufacturerId, m.priceDate, m.groupId, m.atcCode, m.type, m.class, m.prescriptionType,
  m.prescriptionForm, m.ssnReimbursed, m.storage, m.shelfLife, m.pharmacologyId,
  (SELECT url FROM links WHERE id = m.leafletLinkId) AS leafletUrl,
  (SELECT url FROM links WHERE id = m.pharmacologyLinkId) AS pharmacologyUrl,
  (SELECT label FROM equivalenceGroups WHERE id = m.groupId) AS groupLabel,
  (SELECT label FROM atcNodes WHERE code = m.atcCode) AS atcLabel,
  (SELECT ingredients FROM compositions WHERE id = m.compositionId) AS ingredients,
  (SELECT substances FROM compositions WHERE id = m.compositionId) AS substances,
  (SELECT json_group_array(gtin) FROM barcodes WHERE medicineId = m.id) AS barcodes,
  (SELECT json_group_array(json_array(n.number, l.isByIngredient))
    FROM medicineNotes l JOIN notes n ON n.id = l.noteId WHERE l.medicineId = m.id) AS notes`;

function toFlag(stored: number | null): boolean | null {
  return stored === null ? null : stored === 1;
}

export function toSummary(row: SummaryRow): MedicineSummary {
  return {
    ...row,
    marketed: row.marketed === 1,
    suspended: row.suspended === 1,
    shortage: row.shortage === null ? null : (JSON.parse(row.shortage) as Shortage),
    hospital: toFlag(row.hospital),
    narcotic: toFlag(row.narcotic),
    doping: toFlag(row.doping),
    blackTriangle: toFlag(row.blackTriangle),
    glutenFree: toFlag(row.glutenFree),
    lactoseFree: toFlag(row.lactoseFree),
  };
}

export function toMedicine(row: MedicineRow): Medicine {
  const notes = JSON.parse(row.notes) as [string, number][];
  return {
    ...row,
    ...toSummary(row),
    ssnReimbursed: toFlag(row.ssnReimbursed),
    ingredients: JSON.parse(row.ingredients) as string[],
    substances: JSON.parse(row.substances) as Substance[],
    barcodes: JSON.parse(row.barcodes) as string[],
    notes: notes.map(([number, byIngredient]) => ({ number, isByIngredient: byIngredient === 1 })),
  };
}
