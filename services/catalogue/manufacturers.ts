import { isVisible, type Catalogue } from './catalogue';
import { where, type Condition } from './database';
import type { Listing } from './listing';

export interface Manufacturer {
  id: number;
  name: string;
  phone: string | null;
  email: string | null;
  web: string | null;
  packCount: number;
}

function readWhere(catalogue: Catalogue, { sql, params }: Condition): Promise<Manufacturer[]> {
  const visible = isVisible(catalogue);
  return catalogue.database.all<Manufacturer>(
    `SELECT f.*, count(*) AS packCount
     FROM manufacturers f CROSS JOIN medicines m ON m.manufacturerId = f.id
     WHERE ${sql} AND ${visible.sql} GROUP BY f.id ORDER BY f.id`,
    [...params, ...visible.params],
  );
}

/** A to Z, without those that have no visible product. */
export function readManufacturers(catalogue: Catalogue): Promise<Manufacturer[]> {
  return readWhere(catalogue, where('TRUE'));
}

export async function findManufacturer(
  catalogue: Catalogue,
  id: string,
): Promise<Manufacturer | null> {
  const found = await readWhere(catalogue, where('f.id = ?', id));
  return found.at(0) ?? null;
}

export function manufacturerListing({ id }: Manufacturer): Listing {
  return { conditions: [where('m.manufacturerId = ?', id)] };
}
