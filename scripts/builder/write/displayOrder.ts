import { CATEGORIES } from '@/constants/vocabulary';
import type { Pack } from '@/scripts/builder/dataset';
import { alphabetically } from '@/utils/collections';

export interface NumberedPack extends Pack {
  id: number;
}

function byDisplayOrder(a: Pack, b: Pack): number {
  return (
    CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
    Number(b.marketed) - Number(a.marketed) ||
    alphabetically(a.name, b.name) ||
    Number(a.priceCents === null) - Number(b.priceCents === null) ||
    alphabetically(a.pack, b.pack) ||
    alphabetically(a.aic, b.aic)
  );
}

export function numberInDisplayOrder(packs: Iterable<Pack>): NumberedPack[] {
  return [...packs].sort(byDisplayOrder).map((pack, index) => ({ ...pack, id: index + 1 }));
}
