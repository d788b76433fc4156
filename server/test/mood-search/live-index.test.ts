import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { times } from 'lodash-es';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { markFilmNotFound, upsertFilm } from '../../src/films/queries.js';
import { createLogger } from '../../src/logger.js';
import { createLiveMoodIndex, type LiveMoodIndex } from '../../src/mood-search/live-index.js';
import { setUpTestDatabase } from '../support/database.js';
import { deleteFilmData, insertTestFilm, insertTestFilms } from '../support/films.js';
import { buildTestIndex } from './support.js';

const POLL_INTERVAL_MS = 5;
const POLL_TIMEOUT = { timeout: 15_000 };
const LATER_TIME = new Date('2027-02-01T00:00:00Z');

const { pool } = await setUpTestDatabase();

beforeEach(() => deleteFilmData(pool));

function createTestLiveIndex(logger = createLogger('silent')): LiveMoodIndex {
  const liveIndex = createLiveMoodIndex({ pool, logger }, POLL_INTERVAL_MS);
  onTestFinished(() => liveIndex.stopPolling());
  return liveIndex;
}

async function getIndexedTitles(liveIndex: LiveMoodIndex): Promise<string[]> {
  const { films } = await liveIndex.getIndex();
  return films.map(film => film.title);
}

it('indexes a film that is added after the start', async () => {
  const liveIndex = createTestLiveIndex();
  await liveIndex.refreshIndex();
  liveIndex.startPolling();

  await insertTestFilm(pool, { title: 'Added' });

  await expect.poll(() => getIndexedTitles(liveIndex), POLL_TIMEOUT).toEqual(['Added']);
});

it('reindexes a refetched film', async () => {
  const film = await insertTestFilm(pool, { title: 'Old title' });
  const liveIndex = createTestLiveIndex();
  await liveIndex.refreshIndex();

  await upsertFilm(pool, { ...film, title: 'New title' }, LATER_TIME);
  await liveIndex.refreshIndex();

  expect(await getIndexedTitles(liveIndex)).toEqual(['New title']);
});

it('drops a film that TMDB deleted', async () => {
  const film = await insertTestFilm(pool);
  const liveIndex = createTestLiveIndex();
  await liveIndex.refreshIndex();

  await markFilmNotFound(pool, film.tmdbId, LATER_TIME);
  await liveIndex.refreshIndex();

  expect(await getIndexedTitles(liveIndex)).toEqual([]);
});

it('reads a table of more than one page', async () => {
  await insertTestFilms(pool, 501);

  expect(await getIndexedTitles(createTestLiveIndex())).toHaveLength(501);
});

it('builds once for concurrent refreshes of an unchanged table', async () => {
  const liveIndex = createTestLiveIndex();

  const indexes = await Promise.all(times(3, () => liveIndex.refreshIndex()));

  expect(new Set(indexes).size).toBe(1);
});

it('serves the previous index during a rebuild', async () => {
  const liveIndex = createTestLiveIndex();
  const previousIndex = await liveIndex.refreshIndex();
  await insertTestFilm(pool);

  void liveIndex.refreshIndex();

  expect(await liveIndex.getIndex()).toBe(previousIndex);
});

it('lets the event loop run during a build', async () => {
  const build = buildTestIndex([{}]).then(() => 'build');

  expect(await Promise.race([build, yieldToEventLoop('other task')])).toBe('other task');
});

it('keeps polling after a failed refresh', async () => {
  await insertTestFilm(pool, { title: 'Recovered' });
  const logger = createLogger('silent');
  const logError = vi.spyOn(logger, 'error');
  const logInfo = vi.spyOn(logger, 'info');
  await pool.query('ALTER TABLE films RENAME TO unavailable_films');
  createTestLiveIndex(logger).startPolling();
  await expect.poll(() => logError, POLL_TIMEOUT).toHaveBeenCalled();

  await pool.query('ALTER TABLE unavailable_films RENAME TO films');

  await expect
    .poll(() => logInfo, POLL_TIMEOUT)
    .toHaveBeenCalledWith({ filmCount: 1 }, 'mood index built');
});
