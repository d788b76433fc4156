import { systemClock } from '../src/clock.js';
import { jobs } from '../src/jobs/job-table.js';
import { runServerProcess } from '../src/server-process.js';
import { startServer } from '../src/server.js';
import { prepareDatabase } from './database.js';
import { createDevApp } from './dev-app.js';
import { createDevDependencies } from './dev-dependencies.js';
import { loadDevEnvironment } from './environment.js';
import { createTmdbFilmSource, loadAllFilmData, startFakeFilmSource } from './film-source.js';

await runServerProcess(async () => {
  const { HOST, PORT, TMDB_API_TOKEN, DEV_CATALOG_DIRECTORY } = loadDevEnvironment();
  const { name, tmdbClient, posterRouter } = TMDB_API_TOKEN
    ? createTmdbFilmSource(TMDB_API_TOKEN)
    : await startFakeFilmSource(DEV_CATALOG_DIRECTORY);
  const databaseUrl = await prepareDatabase(`duskpick_dev_${name}`);
  const { dependencies, inbox } = await createDevDependencies(databaseUrl, tmdbClient, systemClock);
  // The sample loads in seconds; the jobs load a larger source in the background.
  if (name === 'sample') {
    await loadAllFilmData(dependencies);
  }

  const server = await startServer(dependencies, {
    app: createDevApp(dependencies, posterRouter, inbox),
    jobs,
    host: HOST,
    port: PORT,
  });
  return { ...server, logger: dependencies.logger };
});
