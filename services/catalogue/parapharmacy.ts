import type { PARAPHARMACY_CATEGORIES } from '@/constants/vocabulary';
import type { Catalogue } from './catalogue';
import { where } from './database';
import type { Listing } from './listing';

export type ParapharmacyCategory = (typeof PARAPHARMACY_CATEGORIES)[number];

/** What the add-on would unlock, so it is known even while locked. */
export function countParapharmacy({ parapharmacyIds: { first, last } }: Catalogue): number {
  return first === 0 ? 0 : last - first + 1;
}

export function parapharmacyListing(category: ParapharmacyCategory): Listing {
  // Repeating the index's own condition lets SQLite use that partial index.
  return {
    conditions: [where("m.category IN ('supplement', 'device') AND m.category = ?", category)],
  };
}
