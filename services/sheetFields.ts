import type { TFunction } from 'i18next';
import { isParapharmacy } from '@/constants/vocabulary';
import { toCode32 } from '@/utils/code32';
import { formatDate, formatPrice } from '@/utils/format';
import { surchargeCents } from './catalogue/equivalents';
import { lacksIngredients } from './catalogue/interactions';
import type { Medicine, Shortage } from './catalogue/medicine';
import type { KnownMedicine } from './userData/savedMedicines';

const PRICE_FIELDS = ['price', 'referencePrice', 'surcharge'] as const;

const SECTIONS = {
  product: ['ingredient', 'manufacturer', 'form', 'group', 'atc', 'category', 'type'],
  dispensing: [
    'class',
    'reimbursed',
    'prescriptionType',
    'prescriptionForm',
    'notes',
    'shortage',
    'remark',
  ],
  cautions: ['gluten', 'lactose', 'narcotic', 'doping', 'blackTriangle'],
  keeping: ['storage', 'shelfLife'],
  codes: ['aic', 'productCode', 'barcode'],
} as const;

type SectionKey = keyof typeof SECTIONS;
type FieldKey = (typeof PRICE_FIELDS)[number] | (typeof SECTIONS)[SectionKey][number];

export interface SheetField {
  key: FieldKey;
  label: string;
  value: string;
  isKnown: boolean;
}

export interface SheetSection {
  key: SectionKey;
  title: string;
  fields: SheetField[];
}

/** Null is shown as "Not known". A field that is absent does not apply, and has no row. */
type Values = Partial<Record<FieldKey, string | null>>;

function either(flag: boolean | null, whenTrue: string, whenFalse: string): string | null {
  if (flag === null) return null;
  return flag ? whenTrue : whenFalse;
}

function joinKnown(parts: (string | null)[], separator: string): string | null {
  return parts.filter((part) => part !== null).join(separator) || null;
}

function describeShortage({ since, expectedEnd, reason }: Shortage, t: TFunction) {
  const start = t('sheet.shortageSince', { date: formatDate(t, since) });
  const end = expectedEnd && t('sheet.shortageEnd', { date: formatDate(t, expectedEnd) });
  return joinKnown([start, end, reason], '. ');
}

export function describeIngredients(medicine: KnownMedicine, t: TFunction): string | null {
  return joinKnown(
    [...medicine.ingredients, lacksIngredients(medicine) ? t('sheet.otherIngredients') : null],
    ' + ',
  );
}

function productValues(medicine: Medicine, t: TFunction): Values {
  const printedBarcodes = medicine.barcodes.map((gtin) => gtin.replace(/^0/, ''));
  return {
    ingredient: describeIngredients(medicine, t),
    manufacturer: medicine.manufacturer,
    form: medicine.form,
    category: t(`vocabulary.category.${medicine.category}`),
    gluten: either(medicine.glutenFree, t('sheet.glutenFree'), t('sheet.hasGluten')),
    lactose: either(medicine.lactoseFree, t('sheet.lactoseFree'), t('sheet.hasLactose')),
    storage: medicine.storage,
    shelfLife: medicine.shelfLife,
    barcode: [`${toCode32(medicine.aic)} (Code 32)`, ...printedBarcodes].join(', '),
  };
}

function medicineOnlyValues(medicine: Medicine, t: TFunction): Values {
  const { prescriptionType, prescriptionForm, shortage } = medicine;
  const yesOrNo = (flag: boolean | null) => either(flag, t('common.yes'), t('common.no'));
  const notes = medicine.notes.map(({ number, isByIngredient }) =>
    t(isByIngredient ? 'sheet.noteByIngredient' : 'sheet.note', { number }),
  );
  return {
    group: joinKnown([medicine.groupId, medicine.groupLabel], ' · '),
    atc: joinKnown([medicine.atcCode, medicine.atcLabel], ' · '),
    type: medicine.type,
    class: medicine.class,
    reimbursed: yesOrNo(medicine.ssnReimbursed),
    prescriptionType: prescriptionType && t(`vocabulary.prescriptionType.${prescriptionType}`),
    prescriptionForm: prescriptionForm && t(`vocabulary.prescriptionForm.${prescriptionForm}`),
    notes: joinKnown(notes, ', ') ?? t('sheet.noNotes'),
    shortage: shortage ? describeShortage(shortage, t) : undefined,
    remark: medicine.remark ?? undefined,
    narcotic: yesOrNo(medicine.narcotic),
    doping: yesOrNo(medicine.doping),
    blackTriangle: yesOrNo(medicine.blackTriangle),
    aic: medicine.aic,
  };
}

function fieldsOf(keys: readonly FieldKey[], values: Values, t: TFunction): SheetField[] {
  return keys
    .filter((key) => values[key] !== undefined)
    .map((key) => ({
      key,
      label: t(`sheet.field.${key}`),
      value: values[key] ?? t('common.notKnown'),
      isKnown: values[key] !== null,
    }));
}

// These two lists are all that Detail, the printed sheet and the shared text show of a pack.

/** The price comes first, known or not. */
export function priceFields(medicine: Medicine, t: TFunction): SheetField[] {
  const inEuros = (cents: number | null) => (cents === null ? undefined : formatPrice(t, cents));
  const values: Values = {
    price: inEuros(medicine.priceCents) ?? null,
    referencePrice: inEuros(medicine.referencePriceCents),
    surcharge: inEuros(surchargeCents(medicine)),
  };
  return fieldsOf(PRICE_FIELDS, values, t);
}

export function sheetSections(medicine: Medicine, t: TFunction): SheetSection[] {
  const values: Values = {
    ...productValues(medicine, t),
    ...(isParapharmacy(medicine.category)
      ? { productCode: medicine.aic }
      : medicineOnlyValues(medicine, t)),
  };
  return (Object.keys(SECTIONS) as SectionKey[])
    .map((key) => ({
      key,
      title: t(`sheet.section.${key}`),
      fields: fieldsOf(SECTIONS[key], values, t),
    }))
    .filter(({ fields }) => fields.length > 0);
}

/** What is left to show of a pack that the catalogue has dropped. */
export function savedFields(medicine: KnownMedicine, t: TFunction): SheetField[] {
  const { form, aic } = medicine;
  return fieldsOf(
    ['ingredient', 'form', 'aic'],
    { ingredient: describeIngredients(medicine, t), form, aic },
    t,
  );
}
