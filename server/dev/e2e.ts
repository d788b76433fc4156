// The server for end-to-end tests: a fresh database, a fixed start time, and all data loaded
// before it listens.
import type { Clock } from '../src/clock.js';
import { runServerProcess } from '../src/server-process.js';
import { startServer } from '../src/server.js';
import { dropDatabase, prepareDatabase } from './database.js';
import { createDevApp } from './dev-app.js';
import { createDevDependencies } from './dev-dependencies.js';
import { loadDevEnvironment } from './environment.js';
import { loadAllFilmData, startFakeFilmSource } from './film-source.js';

// 18:00 in New York.
const START_TIME_MS = Date.parse('2027-01-08T23:00:00Z');
const clock: Clock = { now: () => new Date(START_TIME_MS + performance.now()) };

await runServerProcess(async () => {
  const { PORT, DEV_CATALOG_DIRECTORY } = loadDevEnvironment();
  const databaseName = `duskpick_e2e_${PORT}`;
  await dropDatabase(databaseName);
  const databaseUrl = await prepareDatabase(databaseName);
  const { tmdbClient, posterRouter } = await startFakeFilmSource(DEV_CATALOG_DIRECTORY);
  const { dependencies, inbox } = await createDevDependencies(databaseUrl, tmdbClient, clock);
  await loadAllFilmData(dependencies);

  const server = await startServer(dependencies, {
    app: createDevApp(dependencies, posterRouter, inbox),
    jobs: [],
    host: '127.0.0.1',
    port: PORT,
  });
  return {
    port: server.port,
    logger: dependencies.logger,
    async close() {
      await server.close();
      await dropDatabase(databaseName);
    },
  };
});
