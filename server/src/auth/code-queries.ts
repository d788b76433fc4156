import { executeStatement, queryOptionalRow, type Database } from '../db/query.js';

interface StoredCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: string;
}

/** An address has one code at a time; a new code replaces the previous one. */
export async function upsertCode(
  db: Database,
  code: { emailHash: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [code.emailHash, code.codeHash, code.expiresAt],
  );
}

export function incrementAttemptCount(
  db: Database,
  emailHash: string,
): Promise<StoredCode | undefined> {
  return queryOptionalRow<StoredCode>(
    db,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [emailHash],
  );
}

/** Returns the hash of the deleted code, if the address had one. */
export async function deleteCode(db: Database, emailHash: string): Promise<string | undefined> {
  const row = await queryOptionalRow<{ codeHash: string }>(
    db,
    'DELETE FROM sign_in_codes WHERE email_hash = $1 RETURNING code_hash AS "codeHash"',
    [emailHash],
  );
  return row?.codeHash;
}

export function deleteExpiredCodes(db: Database, now: Date): Promise<number> {
  return executeStatement(db, 'DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
