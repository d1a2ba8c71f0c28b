import { readAtcRoots, totalPacks } from './atcTree';
import type { Catalogue } from './catalogue';
import { readManufacturers } from './manufacturers';
import { countParapharmacy } from './parapharmacy';
import { readRegulatorNotes } from './regulatorNotes';

export async function readBrowseCounts(catalogue: Catalogue) {
  return {
    medicines: totalPacks(await readAtcRoots(catalogue)),
    manufacturers: (await readManufacturers(catalogue)).length,
    parapharmacy: catalogue.showsParapharmacy ? countParapharmacy(catalogue) : null,
    notes: (await readRegulatorNotes(catalogue)).length,
  };
}
