import { differenceBy, unionBy } from 'lodash-es';

import type { PoolClient } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { withUserLock } from '../users/service.js';
import type { SyncCollection } from './collection.js';
import { getSyncState, upsertSyncCounters } from './queries.js';
import { resolveChanges } from './resolve-changes.js';
import type { Rejection, SyncChange, SyncRequest, SyncResponse } from './schemas.js';

const PAGE_SIZE = 500;

/** Stores a device's changes and returns the rows that the device does not have yet. */
export async function syncCollection<Change extends SyncChange, Row extends Change>(
  dependencies: Dependencies,
  collection: SyncCollection<Change, Row>,
  userId: string,
  { cursor, changes }: SyncRequest<Change>,
): Promise<SyncResponse<Row>> {
  const { storedRows, rejections } = await submitChanges(dependencies, collection, userId, changes);
  const entries = await collection.listRowsAfter(dependencies.pool, userId, cursor, PAGE_SIZE + 1);
  const page = entries.slice(0, PAGE_SIZE);
  const pageRows = page.map(entry => entry.row);
  return {
    cursor: page.at(-1)?.revision ?? cursor,
    changes: unionBy(pageRows, storedRows, 'filmId'),
    rejections,
    hasMore: entries.length > PAGE_SIZE,
    serverTime: dependencies.clock.now().toISOString(),
  };
}

/** Also returns the stored row of a losing change, whose revision can precede the cursor. */
async function submitChanges<Change extends SyncChange, Row extends Change>(
  { pool, clock }: Dependencies,
  collection: SyncCollection<Change, Row>,
  userId: string,
  changes: Change[],
): Promise<{ storedRows: Row[]; rejections: Rejection[] }> {
  if (changes.length === 0) {
    return { storedRows: [], rejections: [] };
  }
  return withUserLock(pool, userId, async client => {
    const now = clock.now();
    const clampedChanges = changes.map(change => collection.clampTimestamps(change, now));
    const rejections = await applyChanges(client, collection, userId, clampedChanges);
    const filmIds = differenceBy(changes, rejections, 'filmId').map(change => change.filmId);
    return { storedRows: await collection.findRows(client, userId, filmIds), rejections };
  });
}

/** Applies the guest's rows to the account like a device's changes, so they get new revisions. */
export async function mergeGuestCollection<Change extends SyncChange, Row extends Change>(
  client: PoolClient,
  collection: SyncCollection<Change, Row>,
  guestId: string,
  userId: string,
): Promise<void> {
  const guestEntries = await collection.listRowsAfter(client, guestId, 0, null);
  const guestRows = guestEntries.map(entry => entry.row);
  await applyChanges(client, collection, userId, guestRows);
}

/**
 * The caller must hold the user's lock. Revisions then commit in ascending order, so a cursor
 * never passes a revision that is still uncommitted.
 */
async function applyChanges<Change extends SyncChange, Row extends Change>(
  client: PoolClient,
  collection: SyncCollection<Change, Row>,
  userId: string,
  changes: Change[],
): Promise<Rejection[]> {
  const filmIds = changes.map(change => change.filmId);
  const { revision, ...state } = await getSyncState(client, userId, collection.name, filmIds);
  const { acceptedChanges, rejections, activeCount } = resolveChanges(changes, {
    ...state,
    storedRows: await collection.findRows(client, userId, filmIds),
    maxActiveCount: collection.maxActiveCount,
  });
  await collection.upsertRows(
    client,
    userId,
    acceptedChanges.map((change, index) => ({ ...change, revision: revision + index + 1 })),
  );
  await upsertSyncCounters(client, userId, collection.name, {
    revision: revision + acceptedChanges.length,
    activeCount,
  });
  return rejections;
}
