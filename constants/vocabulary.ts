// Catalogues and saved smart folders store these values: add to them, never rename one.

/** In display order. The parapharmacy categories stay adjacent, so that their rows do too. */
export const CATEGORIES = ['human', 'supplement', 'device', 'veterinary', 'homeopathic'] as const;
export type Category = (typeof CATEGORIES)[number];

export const PARAPHARMACY_CATEGORIES = ['supplement', 'device'] as const;

export function isParapharmacy(category: Category): boolean {
  return PARAPHARMACY_CATEGORIES.some((candidate) => candidate === category);
}

export const FORM_FAMILIES = [
  'tablet',
  'capsule',
  'granules',
  'oralLiquid',
  'mouth',
  'injection',
  'inhaled',
  'nasal',
  'eye',
  'ear',
  'skin',
  'transdermal',
  'rectal',
  'vaginal',
  'other',
] as const;
export type FormFamily = (typeof FORM_FAMILIES)[number];

export const PRESCRIPTION_TYPES = [
  'overTheCounter',
  'nonPrescription',
  'prescription',
  'restricted',
  'special',
  'hospitalOnly',
  'specialistOnly',
] as const;
export type PrescriptionType = (typeof PRESCRIPTION_TYPES)[number];

export const PRESCRIPTION_FORMS = [
  'none',
  'repeatable',
  'nonRepeatable',
  'triplicate',
  'ministerial',
  'notDispensed',
] as const;
export type PrescriptionForm = (typeof PRESCRIPTION_FORMS)[number];

/** Worst first. */
export const SEVERITIES = ['major', 'moderate', 'minor'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const DOCUMENT_KINDS = ['leaflet', 'pharmacology'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const CUSTOM_TYPES = ['supplement', 'parapharmacy', 'other'] as const;
export type CustomType = (typeof CUSTOM_TYPES)[number];
