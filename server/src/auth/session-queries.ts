import { createBatchedQuery } from '../db/batched-query.js';
import { executeStatement, queryOptionalRow, type Database } from '../db/query.js';
import { USER_COLUMNS } from '../users/queries.js';
import type { User } from '../users/schemas.js';

interface ActiveSession {
  user: User;
  expiresAt: string;
}

export async function insertSession(
  db: Database,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [session.tokenHash, session.userId, session.expiresAt],
  );
}

const querySession = createBatchedQuery<ActiveSession>(`
  SELECT ordinality, json_build_object(
    'user', (SELECT to_json(owner) FROM (SELECT ${USER_COLUMNS}) AS owner),
    'expiresAt', format_timestamp(expires_at)
  ) AS result
  FROM unnest($1::bytea[]) WITH ORDINALITY AS batch (token_hash)
  JOIN sessions USING (token_hash)
  JOIN users ON users.id = sessions.user_id`);

export async function findActiveSession(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<ActiveSession | undefined> {
  const session = await querySession(db, [tokenHash]);
  return session && new Date(session.expiresAt) > now ? session : undefined;
}

export async function isSessionOfDeletedUser(db: Database, tokenHash: Buffer): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT 1 FROM sessions WHERE token_hash = $1 AND user_id IS NULL',
    [tokenHash],
  );
  return row !== undefined;
}

export async function updateSessionExpiry(
  db: Database,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(db, 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(db: Database, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export function deleteExpiredSessions(db: Database, now: Date): Promise<number> {
  return executeStatement(db, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
