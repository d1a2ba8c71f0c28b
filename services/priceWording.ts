import type { TFunction } from 'i18next';
import { formatDate, formatPrice } from '@/utils/format';
import { surchargeCents } from './catalogue/equivalents';
import type { Medicine, MedicineSummary } from './catalogue/medicine';

export function describePriceDate({ priceDate }: Medicine, t: TFunction): string | null {
  return priceDate && t('sheet.priceDate', { date: formatDate(t, priceDate) });
}

export function describeSurcharge(medicine: MedicineSummary, t: TFunction): string | null {
  const cents = surchargeCents(medicine);
  if (cents === null) return null;
  return cents === 0
    ? t('sheet.noSurcharge')
    : t('sheet.surcharge', { price: formatPrice(t, cents) });
}
