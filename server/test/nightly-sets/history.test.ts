import { range } from 'lodash-es';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import { historyPageSchema } from '../../src/nightly-sets/schemas.js';
import { insertTestFilm } from '../support/films.js';
import {
  buildPicks,
  buildProgress,
  buildSpotlightGame,
  getEarlierDateKey,
  getScheduledTheme,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const server = await setUpTestServer();

let user: TestUser;

beforeAll(async () => {
  await Promise.all(range(1, 5).map(tmdbId => insertTestFilm(server.pool, { tmdbId })));
});

beforeEach(async () => {
  user = await createTestGuest(server);
});

async function getHistoryPage(cursor?: string | null) {
  const response = await user.api.get('/v1/nightly-sets').query({ cursor }).expect(200);
  return historyPageSchema.parse(response.body);
}

/** Returns the dateKeys, newest first. */
async function createNights(nightCount: number): Promise<string[]> {
  const dateKeys = range(nightCount).map(getEarlierDateKey);
  await Promise.all(dateKeys.map(dateKey => sendProgress(user, buildProgress(), dateKey)));
  return dateKeys;
}

it('lists a decided night with its theme, winner and Spotlight score', async () => {
  await sendProgress(
    user,
    buildProgress({ picks: buildPicks([1, 3, 3]), spotlightRounds: buildSpotlightGame(2) }),
  );

  const { entries } = await getHistoryPage();

  expect(entries).toEqual([
    {
      dateKey: TONIGHT,
      themeTitle: getScheduledTheme(TONIGHT).title,
      state: 'decided',
      winner: {
        tmdbId: 3,
        title: 'Film 3',
        year: 2000,
        runtime: 100,
        voteAverage: 7.5,
        posterPath: '/3.jpg',
      },
      spotlightScore: 6,
    },
  ]);
});

it('lists an unfinished night without a winner or a score', async () => {
  await sendProgress(user, buildProgress({ picks: buildPicks([1, 3]) }));

  const { entries } = await getHistoryPage();

  expect(entries).toMatchObject([{ state: 'inProgress', winner: null, spotlightScore: null }]);
});

it('pages through the nights 30 at a time, newest first', async () => {
  const dateKeys = await createNights(31);

  const firstPage = await getHistoryPage();
  const secondPage = await getHistoryPage(firstPage.nextCursor);

  expect(firstPage.entries.map(entry => entry.dateKey)).toEqual(dateKeys.slice(0, 30));
  expect(secondPage.entries.map(entry => entry.dateKey)).toEqual(dateKeys.slice(30));
});

it('has no next cursor when the last page is full', async () => {
  await createNights(30);

  expect((await getHistoryPage()).nextCursor).toBeNull();
});

it("does not list another user's nights", async () => {
  await sendProgress(await createTestGuest(server), buildProgress());

  expect((await getHistoryPage()).entries).toEqual([]);
});
