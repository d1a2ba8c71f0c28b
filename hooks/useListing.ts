import { useCallback, useState } from 'react';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { countListing, readPage, type Listing, type Page } from '@/services/catalogue/listing';
import { useCatalogueQuery } from './useCatalogueQuery';

interface Rows extends Page {
  listing: Listing;
  catalogue: Catalogue;
}

/** The pages read so far of a memoised listing, and its total. */
export function useListing(listing: Listing) {
  const [rowsToExtend, setRowsToExtend] = useState<Rows>();

  const rows = useCatalogueQuery(
    useCallback(
      async (catalogue: Catalogue): Promise<Rows> => {
        const isSameList =
          rowsToExtend?.listing === listing && rowsToExtend.catalogue === catalogue;
        const earlier = isSameList ? rowsToExtend : { medicines: [], next: null };
        const { medicines, next } = await readPage(catalogue, listing, earlier.next ?? undefined);
        return { listing, catalogue, medicines: [...earlier.medicines, ...medicines], next };
      },
      [listing, rowsToExtend],
    ),
  );

  // Counting waits for the first page, which would otherwise queue behind it.
  const count = useCallback((catalogue: Catalogue) => countListing(catalogue, listing), [listing]);
  const total = useCatalogueQuery(rows.value?.listing === listing ? count : null);

  function readMore() {
    if (rows.status === 'ready' && rows.value.next) setRowsToExtend(rows.value);
  }

  return { rows, total: total.status === 'ready' ? total.value : null, readMore };
}
