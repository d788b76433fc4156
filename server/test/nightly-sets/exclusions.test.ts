import { beforeEach, describe, expect, it } from 'vitest';

import { findSelectionHistory } from '../../src/nightly-sets/history-queries.js';
import { GENRE } from '../../src/tmdb/genres.js';
import { TEST_START_TIME } from '../support/clock.js';
import { deleteFilmData, insertTestFilms } from '../support/films.js';
import {
  buildLeftPicks,
  buildProgress,
  getEarlierDateKey,
  getScheduledTheme,
  getSet,
  insertCandidates,
  NEXT_NIGHT,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const server = await setUpTestServer();

let user: TestUser;
let candidateIds: number[];

beforeEach(async () => {
  await deleteFilmData(server.pool);
  candidateIds = await insertCandidates(server.pool, TONIGHT, 4);
  user = await createTestGuest(server);
});

/** Returns tonight's films and alternates. */
async function getOfferedIds(): Promise<Set<number>> {
  const { films } = await getSet(user);
  return new Set(films.map(film => film.tmdbId));
}

async function syncFilms(owner: TestUser, collection: string, filmIds: number[], fields: object) {
  const changes = filmIds.map(filmId => ({
    filmId,
    updatedAt: TEST_START_TIME,
    deletedAt: null,
    ...fields,
  }));
  await owner.api.post(`/v1/${collection}/sync`).send({ cursor: 0, changes }).expect(200);
}

describe('film data', () => {
  it.each([
    ['without a poster', { posterPath: null }],
    ['that is not offerable', { isOfferable: false }],
    ['with fewer than 200 votes', { voteCount: 199 }],
    ['shorter than 60 minutes', { runtime: 59 }],
  ])('excludes a film %s', async (_name, overrides) => {
    await insertCandidates(server.pool, TONIGHT, 1, overrides);

    expect(await getOfferedIds()).toEqual(new Set(candidateIds));
  });

  it('offers a film whose runtime is unknown', async () => {
    const filmIds = await insertCandidates(server.pool, TONIGHT, 1, { runtime: null });

    expect(await getOfferedIds()).toEqual(new Set([...candidateIds, ...filmIds]));
  });
});

describe('saved and seen films', () => {
  const SAVED = { source: 'detail', savedAt: TEST_START_TIME, watched: false };
  const DELETED = { deletedAt: TEST_START_TIME };

  it.each([
    ['saved', 'saved-films', SAVED],
    ['watched and then deleted from Saved', 'saved-films', { ...SAVED, ...DELETED, watched: true }],
    ['seen', 'seen-films', {}],
  ])('excludes a film that was %s', async (_name, collection, fields) => {
    await syncFilms(user, collection, await insertCandidates(server.pool, TONIGHT, 1), fields);

    expect(await getOfferedIds()).toEqual(new Set(candidateIds));
  });

  it.each([
    ['saved', 'saved-films', { ...SAVED, ...DELETED }],
    ['seen', 'seen-films', DELETED],
  ])('offers a film that is no longer marked as %s', async (_name, collection, fields) => {
    await syncFilms(user, collection, candidateIds, fields);

    expect(await getOfferedIds()).toEqual(new Set(candidateIds));
  });

  it('offers films that another user saved, saw and was shown', async () => {
    const otherUser = await createTestGuest(server);
    await syncFilms(otherUser, 'saved-films', candidateIds, SAVED);
    await syncFilms(otherUser, 'seen-films', candidateIds, {});
    await sendProgress(otherUser, buildProgress({ filmIds: candidateIds }), getEarlierDateKey(1));

    expect(await getOfferedIds()).toEqual(new Set(candidateIds));
  });

  it('takes the next theme rather than a seen film', async () => {
    const nextCandidateIds = await insertCandidates(server.pool, NEXT_NIGHT, 4, {
      genreIds: [GENRE.documentary],
    });
    await syncFilms(user, 'seen-films', candidateIds.slice(0, 1), {});

    expect(await getOfferedIds()).toEqual(new Set(nextCandidateIds));
  });
});

describe('earlier nights', () => {
  it('excludes films shown 60 days ago', async () => {
    const shownIds = await insertCandidates(server.pool, TONIGHT, 4);
    await sendProgress(user, buildProgress({ filmIds: shownIds }), getEarlierDateKey(60));

    expect(await getOfferedIds()).toEqual(new Set(candidateIds));
  });

  it('offers films shown 61 days ago', async () => {
    const shownIds = await insertCandidates(server.pool, TONIGHT, 4);
    await sendProgress(user, buildProgress({ filmIds: shownIds }), getEarlierDateKey(61));

    expect(await getOfferedIds()).toEqual(new Set([...candidateIds, ...shownIds]));
  });

  it('does not count unused alternates as shown', async () => {
    const filmIds = await insertCandidates(server.pool, TONIGHT, 4);
    const alternateFilmIds = await insertCandidates(server.pool, TONIGHT, 2);
    await sendProgress(user, buildProgress({ filmIds, alternateFilmIds }), getEarlierDateKey(10));

    expect(await getOfferedIds()).toEqual(new Set([...candidateIds, ...alternateFilmIds]));
  });

  it("fills the set with other films of the theme's genres before it repeats one", async () => {
    const { genreIds = [] } = getScheduledTheme(TONIGHT).discoverParams;
    const fallbackIds = await insertTestFilms(server.pool, 4, { genreIds });
    await sendProgress(user, buildProgress({ filmIds: candidateIds }), getEarlierDateKey(10));

    expect(await getOfferedIds()).toEqual(new Set(fallbackIds));
  });

  it('repeats the films shown longest ago when no others remain', async () => {
    const olderIds = await insertCandidates(server.pool, TONIGHT, 4);
    await sendProgress(user, buildProgress({ filmIds: candidateIds }), getEarlierDateKey(10));
    await sendProgress(user, buildProgress({ filmIds: olderIds }), getEarlierDateKey(20));

    expect(await getOfferedIds()).toEqual(new Set(olderIds));
  });

  it('weights the genres of final winners only', async () => {
    const winnerIds = await insertTestFilms(server.pool, 1, { genreIds: [GENRE.western] });
    const filmIds = [...winnerIds, ...candidateIds.slice(1)];
    await sendProgress(
      user,
      buildProgress({ filmIds, picks: buildLeftPicks(filmIds) }),
      getEarlierDateKey(10),
    );

    const history = await findSelectionHistory(server.pool, user.id, TONIGHT);

    expect(history.winnerGenreIds).toEqual([GENRE.western]);
  });
});
