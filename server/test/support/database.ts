import { randomBytes } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { createPool, type Pool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';

export interface TestDatabase {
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
