import { executeStatement, type Database } from '../db/query.js';

export async function pingDatabase(db: Database): Promise<void> {
  await executeStatement(db, 'SELECT 1');
}
