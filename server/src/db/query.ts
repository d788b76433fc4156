import { createHash } from 'node:crypto';

import { memoize } from 'lodash-es';
import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';

import { rethrowDatabaseError } from './errors.js';

/** The pool, or the client of a transaction. */
export type Database = Pool | PoolClient;

const getStatementName = memoize((sql: string) => createHash('sha1').update(sql).digest('hex'));

/**
 * Runs `sql` as a prepared statement, which each connection parses once. `sql` must therefore be
 * constant text, with every variable in `values`.
 */
function runStatement<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  return db
    .query<Row>({ name: getStatementName(sql), text: sql, values })
    .catch(rethrowDatabaseError);
}

export async function queryRows<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await runStatement<Row>(db, sql, values);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const { rows } = await runStatement<Row>(db, sql, values);
  return rows[0];
}

/** For a statement that always returns a row, such as an aggregate or INSERT ... RETURNING. */
export async function queryRow<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) {
    throw new Error(`expected one row from: ${sql}`);
  }
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const { rowCount } = await runStatement(db, sql, values);
  return rowCount ?? 0;
}
