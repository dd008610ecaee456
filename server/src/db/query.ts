import pg, { type Pool, type PoolClient, type QueryConfig, type QueryResultRow } from 'pg';

export type Queryable = Pool | PoolClient;

const statementNames = new Map<string, string>();

/**
 * Names the statement, so that each connection parses and plans it once. Call `db.query` directly
 * for a statement whose best plan depends on its values. PostgreSQL still plans each call while the
 * values lower its cost estimate; writing such a parameter as `(SELECT $1)` hides its value.
 */
function prepareStatement(text: string, values: unknown[]): QueryConfig {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

export async function queryRows<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await db.query<Row>(prepareStatement(sql, values));
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row ?? null;
}

export async function querySingleRow<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected rowCount=1 but got rowCount=0 from: ${sql}`);
  return row;
}

/** Runs a statement and returns the number of rows that it changed. */
export async function executeStatement(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const result = await db.query(prepareStatement(sql, values));
  return result.rowCount ?? 0;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
