import { beforeEach, describe, expect, it } from 'vitest';

import { findOffers, findProviders } from '../../src/films/provider-queries.js';
import { loadInitialCandidates, refreshThemeCandidates } from '../../src/jobs/theme-candidates.js';
import { THEMES } from '../../src/themes/themes.js';
import type { TmdbClient } from '../../src/tmdb/client.js';
import {
  buildTestFilm,
  buildTestFilms,
  buildTestOffers,
  deleteFilmData,
} from '../support/films.js';
import { getScheduledTheme, getSet, insertCandidates, TONIGHT } from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTmdbMock } from '../support/tmdb-mock.js';
import { createTestGuest } from '../support/users.js';

const server = await setUpTestServer();

beforeEach(() => deleteFilmData(server.pool));

async function listLoadedThemeIds(): Promise<Set<string>> {
  const { rows } = await server.pool.query<{ id: string }>(
    'SELECT theme_id AS id FROM theme_candidates',
  );
  return new Set(rows.map(row => row.id));
}

async function listTonightCandidateIds(): Promise<number[]> {
  const { rows } = await server.pool.query<{ id: number }>(
    'SELECT film_id AS id FROM theme_candidates WHERE theme_id = $1',
    [getScheduledTheme(TONIGHT).id],
  );
  return rows.map(row => row.id);
}

describe('refreshThemeCandidates', () => {
  const runJob = (tmdbClient: TmdbClient) => refreshThemeCandidates({ ...server, tmdbClient });
  const film = buildTestFilm();

  it('stores candidates for every theme', async () => {
    const tmdbClient = createTmdbMock([film]);
    tmdbClient.discoverFilms.mockResolvedValue({ filmIds: [film.tmdbId], pageCount: 1 });

    await runJob(tmdbClient);

    expect(await listLoadedThemeIds()).toEqual(new Set(THEMES.map(theme => theme.id)));
  });

  it("stores the candidates' provider lists", async () => {
    await runJob(createTmdbMock([film]));

    expect(await findOffers(server.pool, film.tmdbId, 'US')).toMatchObject({
      offers: buildTestOffers(),
    });
  });

  it("stores each country's services", async () => {
    await runJob(createTmdbMock([film]));

    expect(await findProviders(server.pool, 'US')).toEqual([{ id: 8, name: 'Netflix' }]);
  });

  it('reads at most 15 pages per theme', async () => {
    await runJob(createTmdbMock(buildTestFilms(16)));

    expect(await listTonightCandidateIds()).toHaveLength(15);
  });

  it('yields four distinct films when one id is on two pages', async () => {
    await runJob(createTmdbMock([film, ...buildTestFilms(3), film]));

    const set = await getSet(await createTestGuest(server));

    expect(new Set(set.filmIds).size).toBe(4);
  });

  it('replaces a candidate that TMDB no longer lists', async () => {
    await runJob(createTmdbMock([buildTestFilm()]));

    await runJob(createTmdbMock([film]));

    expect(await listTonightCandidateIds()).toEqual([film.tmdbId]);
  });

  it('skips a listed film that TMDB has deleted', async () => {
    const tmdbClient = createTmdbMock([film]);
    tmdbClient.discoverFilms.mockResolvedValue({ filmIds: [7, film.tmdbId], pageCount: 1 });

    await runJob(tmdbClient);

    expect(await listTonightCandidateIds()).toEqual([film.tmdbId]);
  });

  it('keeps the stored candidates when TMDB finds no films', async () => {
    await runJob(createTmdbMock([film]));

    await runJob(createTmdbMock([]));

    expect(await listTonightCandidateIds()).toEqual([film.tmdbId]);
  });

  it('rejects when TMDB is down', async () => {
    await expect(runJob(server.tmdbClient)).rejects.toThrow('503');
  });

  it('keeps the stored candidates when TMDB is down', async () => {
    await runJob(createTmdbMock([film]));

    await Promise.allSettled([runJob(server.tmdbClient)]);

    expect(await listTonightCandidateIds()).toEqual([film.tmdbId]);
  });

  it("fetches a film's offers once a day, however many themes and runs include it", async () => {
    const tmdbClient = createTmdbMock([film]);

    await runJob(tmdbClient);
    await runJob(tmdbClient);
    server.clock.advanceTime({ days: 1 });
    await runJob(tmdbClient);

    expect(tmdbClient.getFilmOffers).toHaveBeenCalledTimes(2);
  });
});

describe('loadInitialCandidates', () => {
  it('loads only the themes of the accepted dateKeys', async () => {
    const dateKeys = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'];

    await loadInitialCandidates({ ...server, tmdbClient: createTmdbMock(buildTestFilms(4)) });

    expect(await listLoadedThemeIds()).toEqual(
      new Set(dateKeys.map(dateKey => getScheduledTheme(dateKey).id)),
    );
  });

  it('does not call TMDB when the database has candidates', async () => {
    await insertCandidates(server.pool, TONIGHT, 4);
    const tmdbClient = createTmdbMock([]);

    await loadInitialCandidates({ ...server, tmdbClient });

    expect(tmdbClient.discoverFilms).not.toHaveBeenCalled();
  });
});
