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

/** Stores each distinct key once, and returns its id every time. */
export function onceEach<Id>(store: (key: string) => Id): (key: string) => Id {
  const ids = new Map<string, Id>();
  return (key) => {
    const id = ids.get(key) ?? store(key);
    ids.set(key, id);
    return id;
  };
}
