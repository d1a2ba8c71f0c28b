import { z } from 'zod';
import {
  MAX_COUNT,
  MAX_LOT_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUERY_LENGTH,
} from '@/constants/limits';
import { CUSTOM_TYPES, FORM_FAMILIES } from '@/constants/vocabulary';
import { SEARCH_MODES } from '@/services/catalogue/search';
import { isExpiry } from '@/utils/expiry';

/** Of stored records, sync files and backups. Adding a field or a type of record does not raise it. */
export const FORMAT = 1;

const name = z.string().min(1).max(MAX_NAME_LENGTH);
const medicineKey = z.string().regex(/^\d{9}$/);
const choices = z.array(z.string()).optional();
const flag = z.boolean().optional();

/** Enough of a pack to show it and check it after a catalogue has dropped it. */
const savedMedicine = z.object({
  name: z.string(),
  pack: z.string(),
  form: z.string().nullable(),
  formFamily: z.enum(FORM_FAMILIES).nullable(),
  atcCode: z.string().nullable(),
  ingredients: z.array(z.string()),
  substances: z.array(z.object({ name: z.string(), listedAs: z.string() })),
});
export type SavedMedicine = z.infer<typeof savedMedicine>;

const query = z.object({
  mode: z.enum(SEARCH_MODES),
  text: z.string().max(MAX_QUERY_LENGTH),
  filters: z
    .object({
      category: choices,
      formFamily: choices,
      prescriptionType: choices,
      prescriptionForm: choices,
      glutenFree: flag,
      lactoseFree: flag,
      narcotic: flag,
      doping: flag,
      veterinary: flag,
    })
    .optional(),
});

const CONTENT = {
  favourite: z.object({ medicineKey, medicine: savedMedicine }),
  label: z.object({ name }),
  labelLink: z.object({ medicineKey, labelId: z.string() }),
  note: z.object({ medicineKey, medicine: savedMedicine, text: z.string().max(MAX_NOTE_LENGTH) }),
  history: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('view'), at: z.number(), medicineKey, medicine: savedMedicine }),
    z.object({ kind: z.literal('query'), at: z.number(), query }),
  ]),
  /** Its `updatedAt` is when history was last cleared. */
  historyCleared: z.object({}),
  smartFolder: z.object({ name, query }),
  cabinet: z.object({ name }),
  cabinetItem: z
    .object({
      cabinetId: z.string(),
      medicineKey: medicineKey.optional(),
      medicine: savedMedicine.optional(),
      customName: z.string().max(MAX_PRODUCT_NAME_LENGTH).optional(),
      customType: z.enum(CUSTOM_TYPES).optional(),
      quantity: z.int().min(1),
      expiry: z.string().refine(isExpiry),
      lot: z.string().max(MAX_LOT_LENGTH).nullable(),
      opened: z.object({ on: z.iso.date(), lastsDays: z.int().min(1).max(MAX_COUNT) }).nullable(),
    })
    .refine((item) => item.medicine ?? item.customName),
};

/** What stays on this device: never pushed, never exported. */
export const localSchema = z.object({
  /** Of the reminder on a cabinet item's last day. */
  notifId: z.string().optional(),
  /** Texts of a note that lost to an edit made without seeing them. */
  lost: z.object({ medicineKey, medicine: savedMedicine, texts: z.array(z.string()) }).optional(),
});

const header = z.object({
  id: z.string().min(1).max(64),
  type: z.string(),
  createdAt: z.int(),
  updatedAt: z.int(),
  deleted: z.boolean(),
  /** For notes: the last edit of each installation that this version was written on top of. */
  editedBy: z.record(z.string(), z.number()).optional(),
});

export type RecordType = keyof typeof CONTENT;
/** A record of any type, including those that only a later version knows. */
export type AnyRecord = z.infer<typeof header>;
export type ContentOf<Type extends RecordType> = Type extends 'historyCleared'
  ? unknown
  : z.infer<(typeof CONTENT)[Type]>;
export type RecordOf<Type extends RecordType> = AnyRecord & { type: Type } & ContentOf<Type>;

/** Only checks: the value itself is what gets stored, so its unknown fields are kept. */
export function isRecord(value: unknown): value is AnyRecord {
  const { data } = header.safeParse(value);
  if (!data) return false;
  if (data.deleted || !Object.hasOwn(CONTENT, data.type)) return true;
  return CONTENT[data.type as RecordType].safeParse(value).success;
}
