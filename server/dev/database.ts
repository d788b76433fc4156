import { fileURLToPath } from 'node:url';

import { noop } from 'lodash-es';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { connectToDatabase } from '../src/db/connect.js';
import { loadDevEnvironment } from './environment.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(loadDevEnvironment().DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await withMaintenanceClient(async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
         TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
      );
    }
  });
}

/** Creates the database if it is missing, applies the pending migrations and returns its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  await createDatabaseIfMissing(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'pgmigrations',
    direction: 'up',
    log: noop,
  });
  return databaseUrl;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await withMaintenanceClient(async client => {
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
  });
}

async function withMaintenanceClient(callback: (client: pg.Client) => Promise<void>) {
  const client = await connectToDatabase(getDatabaseUrl('postgres'));
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}
