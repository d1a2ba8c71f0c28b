import path from 'node:path';
import { openCatalogueFile } from '@/scripts/support/nodeDatabase';

/** `npm run test:data` builds these. "updated" is "national" with "earlier" as its previous. */
export function realCatalogue(name: 'national' | 'updated' = 'national') {
  return openCatalogueFile(path.join(process.env.ALBARELLO_CATALOGUES ?? '', `${name}.db`));
}
