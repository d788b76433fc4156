import { range } from 'lodash-es';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import type { Progress } from '../../src/nightly-sets/schemas.js';
import { insertTestFilm } from '../support/films.js';
import { buildPicks, buildProgress, buildSpotlightGame, TONIGHT } from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const DECIDED = buildProgress({ picks: buildPicks([1, 3, 1]) });

const server = await setUpTestServer();

let user: TestUser;

beforeAll(async () => {
  await Promise.all(range(1, 5).map(tmdbId => insertTestFilm(server.pool, { tmdbId })));
});

beforeEach(async () => {
  user = await createTestGuest(server);
});

it.each<[string, Partial<Progress>, string]>([
  ['a pick from another round', { picks: buildPicks([3]) }, 'chosenFilmId 3 is not in round 1'],
  ['an eliminated winner', { picks: buildPicks([1, 3, 2]) }, 'chosenFilmId 2 is not in round 3'],
  ['a repeated film', { filmIds: [1, 2, 3, 1] }, 'filmId 1 appears more than once'],
  ['an alternate among the four', { alternateFilmIds: [4] }, 'filmId 4 appears more than once'],
  ['an unknown film', { filmIds: [1, 2, 3, 99] }, 'no film has tmdbId 99'],
  ['an unknown theme', { themeId: 'unknown' }, 'no theme has id "unknown"'],
  [
    'an unfinished Spotlight game',
    { spotlightRounds: buildSpotlightGame(3).slice(1) },
    'spotlightRounds',
  ],
])('refuses %s', async (_name, overrides, expectedMessage) => {
  const response = await user.api
    .put(`/v1/nightly-sets/${TONIGHT}/progress`)
    .send(buildProgress(overrides))
    .expect(400);

  expect(response.body.error).toEqual({
    code: 'invalid_progress',
    message: expect.stringContaining(expectedMessage),
  });
});

it.each(['2027-01-10', '2026-01-08'])(
  'refuses to create a set for %s on 2027-01-08',
  async dateKey => {
    const response = await user.api
      .put(`/v1/nightly-sets/${dateKey}/progress`)
      .send(DECIDED)
      .expect(400);

    expect(response.body.error.code).toBe('date_key_out_of_range');
  },
);
