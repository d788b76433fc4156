import type { PoolClient } from '../db/pool.js';
import { executeStatement, queryOptionalRow, queryRow, type Database } from '../db/query.js';
import type { User } from './schemas.js';

export const USER_COLUMNS = `
  users.id,
  users.email,
  users.country,
  format_timestamp(users.created_at) AS "createdAt",
  users.reminder_on AS "reminderOn",
  users.reminder_time AS "reminderTime",
  users.push_token AS "pushToken",
  users.subscribed_provider_ids AS "subscribedProviderIds",
  users.max_runtime_minutes AS "maxRuntimeMinutes",
  users.max_certification AS "maxCertification"`;

export function insertGuest(db: Database, country: string, createdAt: Date): Promise<User> {
  return queryRow<User>(
    db,
    `INSERT INTO users (country, created_at) VALUES ($1, $2) RETURNING ${USER_COLUMNS}`,
    [country, createdAt],
  );
}

/** Holds until the transaction ends. NO KEY lets other transactions insert rows for the user. */
export function lockUser(client: PoolClient, userId: string): Promise<User | undefined> {
  return queryOptionalRow<User>(
    client,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
}

export function lockUserByEmail(client: PoolClient, email: string): Promise<User | undefined> {
  return queryOptionalRow<User>(
    client,
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 FOR NO KEY UPDATE`,
    [email],
  );
}

export function updateEmail(db: Database, userId: string, email: string): Promise<User> {
  return queryRow<User>(db, `UPDATE users SET email = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`, [
    userId,
    email,
  ]);
}

export function updatePreferences(db: Database, user: User): Promise<User> {
  return queryRow<User>(
    db,
    `UPDATE users
     SET country = $2, reminder_on = $3, reminder_time = $4, subscribed_provider_ids = $5,
         max_runtime_minutes = $6, max_certification = $7
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [
      user.id,
      user.country,
      user.reminderOn,
      user.reminderTime,
      user.subscribedProviderIds,
      user.maxRuntimeMinutes,
      user.maxCertification,
    ],
  );
}

/** Foreign keys cascade the deletion to every row that the user owns. */
export async function deleteUserRow(db: Database, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM users WHERE id = $1', [userId]);
}

/** A guest has no address to sign in with, so nobody can reach a guest without a session. */
export function deleteGuestsWithoutSession(db: Database, maxRowCount: number): Promise<number> {
  return executeStatement(
    db,
    `DELETE FROM users
     WHERE email IS NULL AND id IN (
       SELECT id FROM users
       WHERE email IS NULL AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)
       LIMIT $1
     )`,
    [maxRowCount],
  );
}
