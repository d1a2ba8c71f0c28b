import { useEffect, useState } from 'react';
import { useCatalogue } from '@/context/CatalogueContext';
import { readSnippets, type Snippets } from '@/services/catalogue/documents';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { unique } from '@/utils/collections';

const NONE: Snippets = new Map();

/** Reads the snippets of the rows in view, after the rows are on show. Null text reads none. */
export function useSnippets(text: string | null, inView: MedicineSummary[]): Snippets {
  const catalogue = useCatalogue().value;
  const [read, setRead] = useState({ text, snippets: NONE });
  const snippets = read.text === text ? read.snippets : NONE;

  useEffect(() => {
    const ids = unique(inView.flatMap(({ leafletId }) => leafletId ?? []));
    const missing = ids.filter((id) => !snippets.has(id));
    if (!catalogue || text === null || missing.length === 0) return undefined;

    let isCurrent = true;
    readSnippets(catalogue, missing, text).then(
      (more) => isCurrent && setRead({ text, snippets: new Map([...snippets, ...more]) }),
      // The row is right without its snippet, and the reader reports a text that will not open.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [catalogue, text, inView, snippets]);

  return snippets;
}
