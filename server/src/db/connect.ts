import pg from 'pg';

import { StartupError } from '../config.js';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

/** Opens one connection, or throws a StartupError that names the host, the cause and the variable. */
export async function connectToDatabase(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeError(error)}). ` +
        'Check that it is running and that DATABASE_URL has its address and login.',
    );
  }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  const { rowCount } = await client.query("SELECT WHERE to_regclass('pgmigrations') IS NOT NULL");
  await client.end();
  if (rowCount === 0) {
    throw new StartupError('The database at DATABASE_URL has no schema. Run `npm run migrate`.');
  }
}

function describeError(error: unknown): string {
  // A host name with several IP addresses fails with an AggregateError, whose message is empty.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}
