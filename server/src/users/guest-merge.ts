import type { PoolClient } from '../db/pool.js';
import { mergeGuestNightlySets } from '../nightly-sets/guest-merge.js';
import { savedFilmCollection } from '../saved-films/collection.js';
import { seenFilmCollection } from '../seen-films/collection.js';
import { mergeGuestCollection } from '../sync/service.js';
import { deleteUserRow } from './queries.js';

/**
 * Moves the guest's records into the account and deletes the guest. The account keeps its own
 * preferences. The caller holds the locks of both users.
 */
export async function mergeGuestUser(
  client: PoolClient,
  guestId: string,
  userId: string,
): Promise<void> {
  await mergeGuestCollection(client, savedFilmCollection, guestId, userId);
  await mergeGuestCollection(client, seenFilmCollection, guestId, userId);
  await mergeGuestNightlySets(client, guestId, userId);
  await deleteUserRow(client, guestId);
}
