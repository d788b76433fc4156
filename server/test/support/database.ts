import { randomBytes } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { createPool, type Pool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';

interface TestDatabase {
  databaseUrl: string;
  pool: Pool;
}

/** Creates a migrated, empty database for one test file. Call it at the top level of the file. */
export async function setUpTestDatabase(): Promise<TestDatabase> {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const pool = createTestPool(databaseUrl);
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseName);
  });
  return { databaseUrl, pool };
}

export function createTestPool(databaseUrl: string): Pool {
  return createPool({ databaseUrl, size: 5, logger: createLogger('silent') });
}

/** Searches every column of every table in the schema for any of `texts`. */
export async function findTablesContaining(pool: Pool, texts: string[]): Promise<string[]> {
  const tables = Object.entries(await dumpTables(pool));
  return tables
    .filter(([, rows]) => rows.some(row => texts.some(text => row.includes(text))))
    .map(([tableName]) => tableName);
}

/** Returns the rows of every table in the schema, as text. */
export async function dumpTables(pool: Pool): Promise<Record<string, string[]>> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTableName: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query<{ text: string }>(
      `SELECT stored_row::text AS text FROM ${name} AS stored_row ORDER BY 1`,
    );
    rowsByTableName[name] = rows.map(row => row.text);
  }
  return rowsByTableName;
}
