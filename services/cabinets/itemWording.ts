import type { TFunction } from 'i18next';
import { formatDate } from '@/utils/format';
import { nameOf, type CabinetItem, type DatedItem } from './items';

export function productOf(item: CabinetItem, t: TFunction) {
  return (
    item.medicine ?? {
      name: nameOf(item),
      pack: t(`cabinets.customType.${item.customType ?? 'other'}`),
      formFamily: null,
    }
  );
}

export function describeExpiry({ status, lastDay }: DatedItem, t: TFunction): string {
  return t(`cabinets.status.${status}`, { date: formatDate(t, lastDay) });
}

export function describeStock({ quantity, lot, opened }: CabinetItem, t: TFunction): string {
  return [
    t('cabinets.quantityOf', { quantity }),
    lot && t('scanner.lot', { lot }),
    opened && t('cabinets.openedFor', { date: formatDate(t, opened.on), count: opened.lastsDays }),
  ]
    .filter(Boolean)
    .join(' · ');
}
