import { CATEGORIES } from '@/constants/vocabulary';
import type { Pack } from '@/scripts/builder/dataset';
import { productCodeOf } from '@/utils/authorisationCode';
import { alphabetically, compareText } from '@/utils/collections';

export interface NumberedPack extends Pack {
  id: number;
}

function byDisplayOrder(a: Pack, b: Pack): number {
  return (
    CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
    Number(b.marketed) - Number(a.marketed) ||
    alphabetically(a.name, b.name) ||
    Number(a.priceCents === null) - Number(b.priceCents === null) ||
    compareText(productCodeOf(a.aic), productCodeOf(b.aic)) ||
    alphabetically(a.pack, b.pack) ||
    compareText(a.aic, b.aic)
  );
}

export function numberInDisplayOrder(packs: Iterable<Pack>): NumberedPack[] {
  return [...packs].sort(byDisplayOrder).map((pack, index) => ({ ...pack, id: index + 1 }));
}
