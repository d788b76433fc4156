import { beforeEach, describe, expect, it, vi } from 'vitest';

import { findFilm } from '../../src/films/queries.js';
import { refreshCatalog } from '../../src/jobs/catalog.js';
import { findSearchableFilms } from '../../src/mood-search/film-queries.js';
import type { TmdbClient } from '../../src/tmdb/client.js';
import { buildTestFilm, buildTestFilms, deleteFilmData, insertTestFilm } from '../support/films.js';
import { setUpTestServer } from '../support/server.js';
import { createTmdbMock } from '../support/tmdb-mock.js';

const server = await setUpTestServer();

beforeEach(() => deleteFilmData(server.pool));

const runJob = (tmdbClient: TmdbClient) => refreshCatalog({ ...server, tmdbClient });

async function countOfferableFilms(): Promise<number | null> {
  return (await server.pool.query('SELECT FROM films WHERE is_offerable')).rowCount;
}

describe('loading', () => {
  it('stores keywords, runtime and tagline', async () => {
    const details = { keywords: ['snow', 'a "quoted", word'], runtime: 98, tagline: 'Stay up.' };

    await runJob(createTmdbMock([buildTestFilm(details)]));

    const { rows } = await server.pool.query('SELECT keywords, runtime, tagline FROM films');
    expect(rows).toEqual([details]);
  });

  it('stores directors and lead actors', async () => {
    const credits = { directors: ['Nora Ephron'], leadActors: ['Tom Hanks', 'Meg Ryan'] };

    await runJob(createTmdbMock([buildTestFilm(credits)]));

    expect(await findSearchableFilms(server.pool)).toMatchObject([credits]);
  });

  it("stores a catalog with more pages than TMDB's limit", async () => {
    const films = [...buildTestFilms(251, { year: 2020 }), ...buildTestFilms(251, { year: 2021 })];

    await runJob(createTmdbMock(films));

    expect(await countOfferableFilms()).toBe(502);
  });

  it('logs its progress', async () => {
    const logInfo = vi.spyOn(server.logger, 'info');

    await runJob(createTmdbMock(buildTestFilms(60)));

    expect(logInfo).toHaveBeenCalledWith(
      expect.objectContaining({ pageNumber: 50, pageCount: 60 }),
      'catalog pages loaded',
    );
  });

  it('requests only the missing films after an interrupted run', async () => {
    const storedFilm = await insertTestFilm(server.pool);
    const missingFilm = buildTestFilm();
    const tmdbClient = createTmdbMock([storedFilm, missingFilm]);

    await runJob(tmdbClient);

    expect(tmdbClient.getFilmDetails).toHaveBeenCalledExactlyOnceWith(missingFilm.tmdbId);
  });

  it('continues after one film fails', async () => {
    const tmdbClient = createTmdbMock(buildTestFilms(3));
    tmdbClient.getFilmDetails.mockRejectedValueOnce(new Error('malformed body'));

    await runJob(tmdbClient);

    expect(await countOfferableFilms()).toBe(2);
  });
});

describe('refreshing', () => {
  it.each([
    [30, 'Old title'],
    [31, 'New title'],
  ])('after %i days, a film has the title "%s"', async (days, expectedTitle) => {
    const film = await insertTestFilm(server.pool, { title: 'Old title' });
    server.clock.advanceTime({ days });

    await runJob(createTmdbMock([{ ...film, title: 'New title' }]));

    expect((await findFilm(server.pool, film.tmdbId))?.title).toBe(expectedTitle);
  });

  it('stops early when every film fails', async () => {
    const tmdbClient = createTmdbMock(buildTestFilms(60));
    await runJob(tmdbClient);
    server.clock.advanceTime({ days: 31 });
    tmdbClient.getFilmDetails.mockClear().mockRejectedValue(new Error('outage'));

    await expect(runJob(tmdbClient)).rejects.toThrow('outage');
    expect(tmdbClient.getFilmDetails.mock.calls.length).toBeLessThan(30);
  });
});

describe('a film that TMDB deleted', () => {
  const film = buildTestFilm();

  beforeEach(async () => {
    await insertTestFilm(server.pool, film);
    server.clock.advanceTime({ days: 31 });
    await runJob(createTmdbMock([]));
  });

  it('is no longer offered', async () => {
    expect(await countOfferableFilms()).toBe(0);
  });

  it('keeps its details', async () => {
    expect((await findFilm(server.pool, film.tmdbId))?.title).toBe(film.title);
  });

  it('is not requested again on the next day', async () => {
    const tmdbClient = createTmdbMock([]);
    server.clock.advanceTime({ days: 1 });

    await runJob(tmdbClient);

    expect(tmdbClient.getFilmDetails).not.toHaveBeenCalled();
  });

  it('is offered again after TMDB restores it', async () => {
    server.clock.advanceTime({ days: 31 });

    await runJob(createTmdbMock([film]));

    expect(await countOfferableFilms()).toBe(1);
  });
});
