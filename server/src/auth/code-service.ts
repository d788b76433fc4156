import { randomInt } from 'node:crypto';

import { DateTime } from 'luxon';

import type { PoolClient } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { createCodeMail } from './code-mail.js';
import { deleteCode, incrementAttemptCount, upsertCode } from './code-queries.js';
import { hashCode, hashEmail, hashIpAddress } from './hashes.js';
import { consumeRateLimit, refundRateLimit, resetRateLimit } from './rate-limit-queries.js';
import { CODES_PER_EMAIL, CODES_PER_IP, FAILURES_PER_EMAIL } from './rate-limits.js';
import type { SignInRequest } from './schemas.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** Never reads the users table, so known and unknown addresses get the same response. */
export async function sendSignInCode(
  { pool, clock, mailer, signInSecret }: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const emailHash = hashEmail(signInSecret, email);
  const ipHash = hashIpAddress(signInSecret, ipAddress);
  await consumeRateLimit(pool, CODES_PER_IP, ipHash);
  await consumeRateLimit(pool, CODES_PER_EMAIL, emailHash);

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  try {
    await mailer.sendMail(createCodeMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    await refundRateLimit(pool, CODES_PER_IP, ipHash);
    await refundRateLimit(pool, CODES_PER_EMAIL, emailHash);
    throw new ApiError('mail_unavailable', 'the sign-in code could not be sent', { cause: error });
  }

  // Stored after delivery, so that a failed resend leaves the previous code valid.
  await upsertCode(pool, {
    emailHash,
    codeHash: hashCode(signInSecret, email, code),
    expiresAt: DateTime.fromJSDate(clock.now()).plus({ minutes: CODE_LIFETIME_MINUTES }).toJSDate(),
  });
}

/** Counts the attempt before it compares the code, so concurrent guesses cannot exceed a limit. */
export async function verifySignInCode(
  { pool, clock, signInSecret }: Dependencies,
  { email, code }: SignInRequest,
): Promise<void> {
  const emailHash = hashEmail(signInSecret, email);
  const storedCode = await incrementAttemptCount(pool, emailHash);
  if (!storedCode || new Date(storedCode.expiresAt) <= clock.now()) {
    throw createExpiredCodeError();
  }
  if (storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    // No Retry-After, because a new code works at once.
    throw new ApiError('too_many_attempts', `a code allows ${MAX_ATTEMPTS_PER_CODE} attempts`);
  }
  await consumeRateLimit(pool, FAILURES_PER_EMAIL, emailHash);
  if (storedCode.codeHash !== hashCode(signInSecret, email, code)) {
    throw new ApiError('invalid_code', 'body.code: does not match the code sent to body.email');
  }
  await refundRateLimit(pool, FAILURES_PER_EMAIL, emailHash);
}

/** Of several transactions with the same verified code, only the one that deletes it proceeds. */
export async function consumeSignInCode(
  client: PoolClient,
  signInSecret: string,
  { email, code }: SignInRequest,
): Promise<void> {
  const deletedCodeHash = await deleteCode(client, hashEmail(signInSecret, email));
  if (deletedCodeHash !== hashCode(signInSecret, email, code)) {
    throw createExpiredCodeError();
  }
}

/** Deletes the rows that are keyed by an address, which no foreign key links to its user. */
export async function deleteSignInRecords(
  client: PoolClient,
  signInSecret: string,
  email: string,
): Promise<void> {
  const emailHash = hashEmail(signInSecret, email);
  await deleteCode(client, emailHash);
  await resetRateLimit(client, CODES_PER_EMAIL, emailHash);
  await resetRateLimit(client, FAILURES_PER_EMAIL, emailHash);
}

function createExpiredCodeError(): ApiError {
  return new ApiError('expired_code', 'body.code: body.email has no unused, unexpired code');
}
