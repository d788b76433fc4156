import type { Express } from 'express';

import type { Dependencies } from './dependencies.js';
import { startHttpServer, type HttpServer, type ListenOptions } from './http/http-server.js';
import { startScheduler, type Job } from './jobs/scheduler.js';
import { loadInitialCandidates } from './jobs/theme-candidates.js';

interface ServerOptions extends ListenOptions {
  app: Express;
  jobs: readonly Job[];
}

/** Starts the API and its background work. `close` stops both and then ends the pool. */
export async function startServer(
  dependencies: Dependencies,
  { app, jobs, host, port }: ServerOptions,
): Promise<HttpServer> {
  const { pool, moodIndex } = dependencies;
  await loadInitialCandidates(dependencies);
  const httpServer = await startHttpServer(app, { host, port });
  const scheduler = await startScheduler(dependencies, jobs);
  moodIndex.startPolling();
  return {
    port: httpServer.port,
    async close() {
      await Promise.all([httpServer.close(), scheduler.stopWorkers()]);
      await moodIndex.stopPolling();
      await pool.end();
    },
  };
}
