import type { TFunction } from 'i18next';
import type { Cabinet } from '@/services/cabinets/items';
import { describeExpiry, describeStock, productOf } from '@/services/cabinets/itemWording';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { formatDate } from '@/utils/format';
import { provenanceOf, type Printout } from './printout';

export function cabinetPrintout(
  { meta }: Catalogue,
  { name, items }: Cabinet,
  today: string,
  t: TFunction,
): Printout {
  const columns = [
    t('sheet.section.product'),
    t('share.pack'),
    t('cabinets.field.expiry'),
    t('share.stock'),
  ];
  const rows = items.map((dated) => {
    const product = productOf(dated.item, t);
    return [product.name, product.pack, describeExpiry(dated, t), describeStock(dated.item, t)];
  });

  return {
    ...provenanceOf(meta, t),
    title: t('share.inventoryTitle', { name }),
    subtitle: `${t('cabinets.itemCount', { count: items.length })} · ${formatDate(t, today)}`,
    blocks: [{ kind: 'table', columns, rows }],
  };
}
