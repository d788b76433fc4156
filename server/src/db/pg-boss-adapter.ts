import type PgBoss from 'pg-boss';

import type { Pool } from './pool.js';

/** pg-boss's own pool has no timeouts, so stalled connections would block the jobs indefinitely. */
export function createPgBossAdapter(pool: Pool): PgBoss.Db {
  return { executeSql: (sql, values) => pool.query(sql, values) };
}
