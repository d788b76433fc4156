import type { PoolClient } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { mergeGuestUser } from '../users/guest-merge.js';
import { insertGuest, lockUser, lockUserByEmail, updateEmail } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import { consumeSignInCode, verifySignInCode } from './code-service.js';
import { hashIpAddress } from './hashes.js';
import { consumeRateLimit } from './rate-limit-queries.js';
import { GUEST_SESSIONS_PER_IP } from './rate-limits.js';
import type { Session, SignInRequest } from './schemas.js';
import { deleteUserSessions } from './session-queries.js';
import { findUserByToken, issueSession } from './session-service.js';

export async function createGuestSession(
  { pool, clock, signInSecret }: Dependencies,
  country: string,
  ipAddress: string,
): Promise<Session> {
  await consumeRateLimit(pool, GUEST_SESSIONS_PER_IP, hashIpAddress(signInSecret, ipAddress));
  const now = clock.now();
  return withTransaction(pool, async client =>
    issueSession(client, await insertGuest(client, country, now), now),
  );
}

export async function createAccountSession(
  dependencies: Dependencies,
  request: SignInRequest,
  guestToken: string | undefined,
): Promise<Session> {
  const { pool, clock, signInSecret } = dependencies;
  // Outside the transaction, because a rollback must not undo the count of a failed attempt.
  await verifySignInCode(dependencies, request);

  const now = clock.now();
  return withTransaction(pool, async client => {
    await consumeSignInCode(client, signInSecret, request);
    const guest = guestToken ? await lockGuest(client, guestToken, now) : undefined;
    if (guest) {
      await deleteUserSessions(client, guest.id);
    }
    return issueSession(client, await resolveAccount(client, request, guest, now), now);
  });
}

/** Ignores an invalid token, and an account's token: two accounts are never merged. */
async function lockGuest(client: PoolClient, token: string, now: Date): Promise<User | undefined> {
  const user = await findUserByToken(client, token, now);
  const lockedUser = user?.email === null ? await lockUser(client, user.id) : undefined;
  // A concurrent sign-in may have attached an address while this one waited for the lock.
  return lockedUser?.email === null ? lockedUser : undefined;
}

/** Returns the account of `email`, created if necessary, with the guest's data in it. */
async function resolveAccount(
  client: PoolClient,
  { email, country }: SignInRequest,
  guest: User | undefined,
  now: Date,
): Promise<User> {
  const account = await lockUserByEmail(client, email);
  if (!account) {
    const { id } = guest ?? (await insertGuest(client, country, now));
    return updateEmail(client, id, email);
  }
  if (guest) {
    await mergeGuestUser(client, guest.id, account.id);
  }
  return account;
}
