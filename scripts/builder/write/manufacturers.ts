import type Sqlite from 'better-sqlite3';
import type { Dataset } from '@/scripts/builder/dataset';
import { alphabetically, unique, uniqueBy } from '@/utils/collections';
import { fold } from '@/utils/text';
import { inserter } from './inserter';

/** "MYLAN S.P.A." in the register is "MYLAN SpA" in a price list. */
function firmKey(name: string): string {
  return fold(name).replace(/[^a-z0-9]/g, '');
}

/** Returns the manufacturer's id for each spelling of its name. */
export function writeManufacturers(sqlite: Sqlite.Database, { packs, contacts }: Dataset) {
  const insert = inserter(sqlite, 'manufacturers');
  const spellings = unique([...packs.values()].flatMap((pack) => pack.manufacturer ?? []));
  const contactsByFirm = new Map(contacts.map((firm) => [firmKey(firm.name), firm]));

  const names = uniqueBy(spellings, firmKey).sort(alphabetically);
  const ids = new Map(
    names.map((name) => [firmKey(name), insert({ ...contactsByFirm.get(firmKey(name)), name })]),
  );
  return new Map(spellings.map((name) => [name, ids.get(firmKey(name))]));
}
