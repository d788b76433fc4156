import { StartupError } from './config.js';
import type { HttpServer } from './http/http-server.js';
import type { Logger } from './logger.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

interface RunningServer extends HttpServer {
  logger: Logger;
}

/** Runs the server that `startServer` creates until SIGTERM or SIGINT, then drains it and exits. */
export async function runServerProcess(startServer: () => Promise<RunningServer>): Promise<never> {
  const { port, logger, close } = await startServer().catch(exitAfterStartupError);

  // pg-boss 10 does not await the query that records a job's result, so a database outage during
  // a job causes an unhandled rejection. By default that would end the process.
  process.on('unhandledRejection', error => {
    logger.error({ err: error }, 'unhandled promise rejection');
  });
  const shutdownSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({ port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server shutting down');
  setTimeout(() => {
    logger.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await close();
  // An interrupted job can still have TMDB requests queued.
  process.exit(0);
}

function exitAfterStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
