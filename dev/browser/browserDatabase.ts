import type initSqlite from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';
import type { Database, SqlValue } from '@/services/catalogue/database';

declare const sqlite3InitModule: typeof initSqlite;

// expo-sqlite's web build has no FTS5, and Metro cannot bundle the official one.
function loadSqliteScript(): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/sqlite3.js', onload, onerror }),
    );
  });
}

export async function openBrowserDatabase(assetModule: number): Promise<Database> {
  const [response] = await Promise.all([
    fetch(Asset.fromModule(assetModule).uri),
    loadSqliteScript(),
  ]);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { oo1, capi, wasm } = await sqlite3InitModule();
  const sqlite = new oo1.DB();
  sqlite.checkRc(
    capi.sqlite3_deserialize(
      sqlite,
      'main',
      wasm.allocFromTypedArray(bytes),
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE,
    ),
  );

  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) =>
      sqlite.selectObjects(sql, params.length > 0 ? params : undefined) as Row[],
    close: async () => sqlite.close(),
  };
}
