import { hash } from 'node:crypto';
import type Sqlite from 'better-sqlite3';

function toSqlValue(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  const isJson = typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
  return isJson ? JSON.stringify(value) : value;
}

/** Inserts the fields of a row that are columns of the table, and returns the row's id. */
export function inserter(sqlite: Sqlite.Database, table: string, hiddenColumns: string[] = []) {
  const declared = sqlite.prepare<[string], string>('SELECT name FROM pragma_table_info(?)');
  const columns = [...hiddenColumns, ...declared.pluck().all(table)];
  const statement = sqlite.prepare(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
  );
  return (row: Record<string, unknown>): number =>
    Number(statement.run(columns.map((column) => toSqlValue(row[column]))).lastInsertRowid);
}

/** Stores each distinct value once, and returns its id every time. */
export function onceEach<Value>(store: (value: Value) => number): (value: Value) => number {
  const ids = new Map<string, number>();
  return (value) => {
    const key = hash('sha1', JSON.stringify(value));
    const id = ids.get(key) ?? store(value);
    ids.set(key, id);
    return id;
  };
}
