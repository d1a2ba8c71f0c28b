import { z } from 'zod';
import {
  CATEGORIES,
  DOCUMENT_KINDS,
  PRESCRIPTION_FORMS,
  PRESCRIPTION_TYPES,
  SEVERITIES,
} from '@/constants/vocabulary';
import { isAtcCode } from '@/utils/atcCode';
import { toGtin } from '@/utils/gtin';

// Objects are strict: a misspelt field would otherwise silently become "not known".

const text = z.string().trim().min(1);
const textOrNull = text.nullable().default(null);
const flag = z.boolean().nullable();
const date = z.iso.date('expected a date as YYYY-MM-DD');
const euros = z.number().nonnegative().multipleOf(0.01).nullable();
const atcCode = text.toUpperCase().refine(isAtcCode, 'not an ATC code');
const barcode = text.transform(toGtin).pipe(z.string('not a valid EAN-13 or GTIN'));

export const datasetSchema = z.object({
  dataDate: date,
  version: z.int().nonnegative(),
  sample: z.boolean().default(false),
  sources: z.array(z.object({ name: text, licence: textOrNull })).default([]),
});

export const medicineSchema = z
  .strictObject({
    aic: z.string().regex(/^\d{9}$/, 'expected nine digits'),
    barcodes: z.array(barcode),
    name: text,
    pack: text,
    manufacturerId: text,
    price: euros,
    priceDate: date,
    referencePrice: euros,
    remark: text.nullable(),
    ingredientIds: z.array(text),
    groupId: text.nullable(),
    type: text.nullable(),
    class: text.nullable(),
    prescriptionType: z.enum(PRESCRIPTION_TYPES).nullable(),
    prescriptionForm: z.enum(PRESCRIPTION_FORMS).nullable(),
    ssnReimbursed: flag,
    form: text.nullable(),
    category: z.enum(CATEGORIES),
    veterinary: z.boolean(),
    isParapharmacy: z.boolean(),
    glutenFree: flag,
    lactoseFree: flag,
    narcotic: flag,
    doping: flag,
    hospital: flag,
    blackTriangle: flag,
    marketed: z.boolean(),
    suspended: z.boolean(),
    shortage: z
      .strictObject({ since: date, expectedEnd: date.nullable().default(null), reason: textOrNull })
      .nullable(),
    storage: text.nullable(),
    shelfLife: text.nullable(),
    noteIds: z.array(text),
    atcCode: atcCode.nullable(),
    leafletText: text,
    pharmacologyText: text,
  })
  .partial()
  .required({ aic: true });
export type MedicineRow = z.infer<typeof medicineSchema>;

export const ingredientSchema = z.strictObject({ id: text, name: text });

export const manufacturerSchema = z.strictObject({
  id: text,
  name: text,
  phone: text
    .regex(/^\+?[\d ()./-]{5,}$/, 'not a phone number')
    .nullable()
    .default(null),
  email: z.email().nullable().default(null),
  web: z
    .url({ protocol: /^https$/, error: 'expected an https address' })
    .nullable()
    .default(null),
});

export const groupSchema = z.strictObject({ id: text, label: text });

/** A node's level and parent follow from its code, so they are accepted but not needed. */
export const atcSchema = z.strictObject({
  code: atcCode,
  label: text,
  level: z.int().min(1).max(5).optional(),
  parent: text.nullish(),
});

export const noteSchema = z.strictObject({
  id: text.optional(),
  number: text,
  text,
  ingredients: z.array(text).default([]),
  source: textOrNull,
});

export const interactionSchema = z.strictObject({
  ingredientA: text,
  ingredientB: text,
  severity: z.enum(SEVERITIES),
  contraindicated: z.boolean().default(false),
  text,
  language: text
    .toLowerCase()
    .regex(/^[a-z]{2}$/, 'expected two letters')
    .default('it'),
  source: textOrNull,
});

export const documentSchema = z.strictObject({
  product: z.string().regex(/^(\d{6}|\d{9})$/, 'expected six or nine digits'),
  kind: z.enum(DOCUMENT_KINDS),
  date: date.nullable().default(null),
  text,
  source: textOrNull,
});
