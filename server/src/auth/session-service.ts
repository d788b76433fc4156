import { createHash, randomBytes } from 'node:crypto';

import { Duration } from 'luxon';

import type { Database } from '../db/query.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../users/schemas.js';
import type { Session } from './schemas.js';
import {
  deleteSession,
  findActiveSession,
  insertSession,
  isSessionOfDeletedUser,
  updateSessionExpiry,
} from './session-queries.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = Duration.fromObject({ days: 180 }).toMillis();
// Renewing on every request would turn every read into a write.
const RENEWAL_INTERVAL_MS = Duration.fromObject({ days: 1 }).toMillis();

export async function issueSession(db: Database, user: User, now: Date): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(db, {
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: getSessionExpiry(now),
  });
  return { token, user };
}

/** Returns the user of `token` and extends the session, or throws a 401. */
export async function authenticateToken(
  { pool, clock }: Dependencies,
  token: string,
): Promise<User> {
  const tokenHash = hashToken(token);
  const now = clock.now();
  const session = await findActiveSession(pool, tokenHash, now);
  if (!session) {
    throw (await isSessionOfDeletedUser(pool, tokenHash))
      ? new ApiError('account_deleted', 'the account of this token was deleted')
      : new ApiError('unauthorized', 'the token is unknown, revoked or expired');
  }
  const renewedExpiry = getSessionExpiry(now);
  if (renewedExpiry.getTime() - Date.parse(session.expiresAt) >= RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(pool, tokenHash, renewedExpiry);
  }
  return session.user;
}

export async function findUserByToken(
  db: Database,
  token: string,
  now: Date,
): Promise<User | undefined> {
  const session = await findActiveSession(db, hashToken(token), now);
  return session?.user;
}

export function revokeSession({ pool }: Dependencies, token: string): Promise<void> {
  return deleteSession(pool, hashToken(token));
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}
