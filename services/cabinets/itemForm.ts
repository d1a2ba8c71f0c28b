import { z } from 'zod';
import {
  MAX_COUNT,
  MAX_LOT_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_YEARS_TO_EXPIRY,
} from '@/constants/limits';
import type { CustomType } from '@/constants/vocabulary';
import type { ContentOf } from '@/services/records/schemas';
import type { MedicineReference } from '@/services/userData/savedMedicines';
import { asTyped, readTypedDay, readTypedExpiry } from '@/utils/typedDates';

type ItemContent = ContentOf<'cabinetItem'>;

/** An item as it is being typed. */
export interface ItemForm {
  customName: string;
  customType: CustomType;
  quantity: string;
  expiry: string;
  lot: string;
  isOpened: boolean;
  openedOn: string;
  lastsDays: string;
}

export type ItemField = 'customName' | 'quantity' | 'expiry' | 'lot' | 'openedOn' | 'lastsDays';

export function formOf(
  { customName, customType, quantity, expiry, lot, opened }: Partial<ItemContent>,
  today: string,
): ItemForm {
  return {
    customName: customName ?? '',
    customType: customType ?? 'supplement',
    quantity: String(quantity ?? 1),
    expiry: expiry ? asTyped(expiry) : '',
    lot: lot ?? '',
    isOpened: Boolean(opened),
    openedOn: asTyped(opened?.on ?? today),
    lastsDays: opened ? String(opened.lastsDays) : '',
  };
}

const count = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.int().min(1).max(MAX_COUNT));
const productName = z.string().trim().min(1).max(MAX_PRODUCT_NAME_LENGTH);
const lotNumber = z.string().trim().max(MAX_LOT_LENGTH);
const expiryDate = z.string().transform(readTypedExpiry).pipe(z.string());
const day = z.string().transform(readTypedDay).pipe(z.string());

/** The item that the form describes, or the fields that keep it from describing one. */
export function readItemForm(form: ItemForm, pack: MedicineReference | undefined, today: string) {
  const ignored = z.unknown().transform(() => undefined);
  const { data, error } = z
    .object({
      customName: pack ? ignored : productName,
      quantity: count,
      expiry: expiryDate.refine(
        (date) => parseInt(date, 10) <= parseInt(today, 10) + MAX_YEARS_TO_EXPIRY,
      ),
      lot: lotNumber,
      openedOn: form.isOpened ? day.refine((opened) => opened <= today) : ignored,
      lastsDays: form.isOpened ? count : ignored,
    })
    .safeParse(form);
  if (!data) return { invalid: error.issues.map(({ path }) => path[0] as ItemField) };

  const { customName, quantity, expiry, lot, openedOn, lastsDays } = data;
  const content: Omit<ItemContent, 'cabinetId'> = {
    ...(pack ?? { customName, customType: form.customType }),
    quantity,
    expiry,
    lot: lot || null,
    opened: openedOn && lastsDays ? { on: openedOn, lastsDays } : null,
  };
  return { invalid: [], content };
}
