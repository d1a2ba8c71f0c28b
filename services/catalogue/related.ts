import { unique } from '@/utils/collections';
import { capitalise } from '@/utils/text';
import { allOf, where } from './database';
import type { Listing } from './listing';
import type { Medicine } from './medicine';

export function groupListing({ groupId }: Medicine): Listing {
  return { conditions: [where('m.groupId = ?', groupId)] };
}

/** The packs that have all of the medicine's substances, in any salt. */
export function sameIngredientListing({ substances }: Medicine): Listing {
  const hasEach = substances.map(({ name }) =>
    where(
      'm.compositionId IN (SELECT compositionId FROM compositionSubstances WHERE substance = ?)',
      name,
    ),
  );
  return { conditions: [hasEach.length > 0 ? allOf(hasEach) : where('FALSE')] };
}

export function describeSubstances({ substances }: Medicine): string {
  return capitalise(unique(substances.map(({ name }) => name)).join(' + '));
}
