import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { assertDatabaseMigrated } from './db/connect.js';
import { createPool } from './db/pool.js';
import { createDependencies } from './dependencies.js';
import { rejectingReceiptVerifier } from './entitlements/receipt-verifier.js';
import { jobs } from './jobs/job-table.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { runServerProcess } from './server-process.js';
import { startServer } from './server.js';
import { createTmdbClient } from './tmdb/client.js';

await runServerProcess(async () => {
  const config = loadConfig(process.env);
  const databaseUrl = config.DATABASE_URL;
  await assertDatabaseMigrated(databaseUrl);

  const logger = createLogger(config.LOG_LEVEL);
  const dependencies = createDependencies({
    pool: createPool({ databaseUrl, size: config.DATABASE_POOL_SIZE, logger }),
    clock: systemClock,
    logger,
    tmdbClient: createTmdbClient({
      apiToken: config.TMDB_API_TOKEN,
      baseUrl: config.TMDB_BASE_URL,
    }),
    mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    receiptVerifier: rejectingReceiptVerifier,
    signInSecret: config.SIGN_IN_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  const server = await startServer(dependencies, {
    app: createApp(dependencies),
    jobs,
    host: config.HOST,
    port: config.PORT,
  });
  return { ...server, logger };
});
