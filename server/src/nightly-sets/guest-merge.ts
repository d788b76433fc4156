import type { PoolClient } from '../db/pool.js';
import { mergeProgress } from './merge-progress.js';
import { findUserSets } from './queries.js';
import { updateSet } from './update-set.js';

/** Merges each of the guest's nights into the account's. Deleting the guest removes its own. */
export async function mergeGuestNightlySets(
  client: PoolClient,
  guestId: string,
  userId: string,
): Promise<void> {
  for (const { dateKey, createdAt, content } of await findUserSets(client, guestId)) {
    await updateSet(client, { userId, dateKey }, new Date(createdAt), accountSet =>
      mergeProgress(accountSet?.content, content),
    );
  }
}
