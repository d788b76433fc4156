import pretty from 'pino-pretty';

import type { Clock } from '../src/clock.js';
import { createPool } from '../src/db/pool.js';
import { createDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mailer.js';
import type { TmdbClient } from '../src/tmdb/client.js';
import { fakeReceiptVerifier } from './fake-receipt-verifier.js';
import { startSmtpInbox } from './smtp-inbox.js';

/** Starts the SMTP inbox, which runs until the process exits, and wires in the stand-ins. */
export async function createDevDependencies(
  databaseUrl: string,
  tmdbClient: TmdbClient,
  clock: Clock,
) {
  const logger = createLogger(
    'info',
    pretty({ ignore: 'pid,hostname', singleLine: true, sync: true }),
  );
  const inbox = await startSmtpInbox(logger);
  const dependencies = createDependencies({
    pool: createPool({ databaseUrl, size: 6, logger }),
    clock,
    logger,
    tmdbClient,
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: 'Duskpick <sign-in@example.com>' }),
    receiptVerifier: fakeReceiptVerifier,
    signInSecret: 'development-sign-in-secret',
    trustedProxyCount: 0,
  });
  return { dependencies, inbox };
}
