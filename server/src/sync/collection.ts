import type { Database } from '../db/query.js';
import type { SyncChange } from './schemas.js';

export interface Revisioned<Row> {
  revision: number;
  row: Row;
}

/** A table with at most one row per user and film, which devices keep in sync. */
export interface SyncCollection<Change extends SyncChange, Row extends Change> {
  /** The key of the collection's row in sync_counters. */
  name: string;
  /** The limit on a user's rows, not counting tombstones. */
  maxActiveCount: number;
  clampTimestamps: (change: Change, now: Date) => Change;
  findRows: (db: Database, userId: string, filmIds: number[]) => Promise<Row[]>;
  /** Returns rows in revision order. A null `limit` returns all of them. */
  listRowsAfter: (
    db: Database,
    userId: string,
    cursor: number,
    limit: number | null,
  ) => Promise<Revisioned<Row>[]>;
  upsertRows: (
    db: Database,
    userId: string,
    changes: (Change & { revision: number })[],
  ) => Promise<void>;
}
