export type SqlValue = string | number | null;

/** The part of SQLite that the catalogue needs, so that any driver can serve it. */
export interface Database {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** A piece of a WHERE clause with its bound values. */
export interface Condition {
  sql: string;
  params: SqlValue[];
}

export function where(sql: string, ...params: SqlValue[]): Condition {
  return { sql, params };
}

export function isOneOf(column: string, values: readonly SqlValue[]): Condition {
  return where(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values));
}

function joined(conditions: Condition[], operator: 'AND' | 'OR'): Condition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    params: conditions.flatMap(({ params }) => params),
  };
}

export function allOf(conditions: Condition[]): Condition {
  return conditions.length > 0 ? joined(conditions, 'AND') : where('TRUE');
}

export function anyOf(conditions: Condition[]): Condition {
  return conditions.length > 0 ? joined(conditions, 'OR') : where('FALSE');
}
