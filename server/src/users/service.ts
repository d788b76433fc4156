import { deleteSignInRecords } from '../auth/code-service.js';
import type { Pool, PoolClient } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { deleteSearchAttempts } from '../mood-search/attempt-limit.js';
import { deleteUserRow, lockUser, updatePreferences } from './queries.js';
import type { User, UserUpdate } from './schemas.js';

export function assertAccount(user: User): void {
  if (user.email === null) {
    throw new ApiError('account_required', `user ${user.id} is a guest`);
  }
}

/** Runs `callback` in a transaction. Calls for the same user run one at a time. */
export function withUserLock<Result>(
  pool: Pool,
  userId: string,
  callback: (client: PoolClient, user: User) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async client => {
    const user = await lockUser(client, userId);
    if (!user) {
      throw new ApiError('unauthorized', `user ${userId} was deleted or merged during the request`);
    }
    return callback(client, user);
  });
}

export function updateUser(
  { pool }: Dependencies,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return withUserLock(pool, userId, (client, user) =>
    updatePreferences(client, { ...user, ...update }),
  );
}

export function deleteUser({ pool, signInSecret }: Dependencies, user: User): Promise<void> {
  return withTransaction(pool, async client => {
    if (user.email !== null) {
      await deleteSignInRecords(client, signInSecret, user.email);
    }
    await deleteUserRow(client, user.id);
    await deleteSearchAttempts(client, user.id);
  });
}
