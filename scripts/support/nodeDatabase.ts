import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { openCatalogue, type Catalogue } from '@/services/catalogue/catalogue';
import type { Database, SqlValue } from '@/services/catalogue/database';
import { InputError } from './command';

export function nodeDatabase(sqlite: Sqlite.Database): Database {
  return {
    async all<Row>(sql: string, params: SqlValue[] = []) {
      return sqlite.prepare<SqlValue[], Row>(sql).all(...params);
    },
    async close() {
      sqlite.close();
    },
  };
}

export async function openCatalogueFile(file: string): Promise<Catalogue> {
  if (!existsSync(file)) {
    throw new InputError(`${file}: no such catalogue. Build one with "npm run catalogue".`);
  }
  try {
    return await openCatalogue(nodeDatabase(new Sqlite(file, { readonly: true })));
  } catch (error) {
    throw new InputError(`${file}: not a whole, current catalogue. ${(error as Error).message}`);
  }
}
