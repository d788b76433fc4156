import { range } from 'lodash-es';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { insertTestFilm } from '../support/films.js';
import {
  buildLeftPicks,
  buildPicks,
  buildProgress,
  buildSetProgress,
  buildSpotlightGame,
  getSet,
  insertCandidates,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const DECIDED = buildProgress({ picks: buildPicks([1, 3, 1]) });

const server = await setUpTestServer();

let user: TestUser;

beforeAll(async () => {
  await Promise.all(range(1, 5).map(tmdbId => insertTestFilm(server.pool, { tmdbId })));
  await insertCandidates(server.pool, TONIGHT, 12);
});

beforeEach(async () => {
  user = await createTestGuest(server);
});

describe('picks', () => {
  it.each([
    [1, 'inProgress'],
    [2, 'inProgress'],
    [3, 'decided'],
  ])('a set with %i picks is %s', async (pickCount, expectedState) => {
    const set = await getSet(user);

    await sendProgress(
      user,
      buildSetProgress(set, { picks: buildLeftPicks(set.filmIds, pickCount) }),
    );

    expect((await getSet(user)).state).toBe(expectedState);
  });

  it('opens round 3 with the winners of rounds 1 and 2', async () => {
    const set = await sendProgress(user, buildProgress({ picks: buildPicks([2, 3]) }));

    expect(set.matchups[2]).toEqual({
      setId: set.id,
      round: 3,
      leftFilmId: 2,
      rightFilmId: 3,
      chosenFilmId: null,
      chosenAt: null,
    });
  });

  it('removes an undone pick', async () => {
    await sendProgress(user, buildProgress({ picks: buildPicks([2, 3]) }));

    await sendProgress(user, buildProgress({ picks: buildPicks([2]) }));

    expect((await getSet(user)).matchups.map(matchup => matchup.chosenFilmId)).toEqual([2, null]);
  });

  it('keeps the winner of a decided set', async () => {
    const decidedSet = await sendProgress(user, DECIDED);

    const set = await sendProgress(user, buildProgress({ picks: buildPicks([2, 4, 4]) }));

    expect(set).toEqual(decidedSet);
  });

  it('changes the winner after a replay', async () => {
    await sendProgress(user, DECIDED);

    await sendProgress(user, buildProgress({ picks: buildPicks([2, 4, 4]), replayCount: 1 }));

    expect((await getSet(user)).matchups[2]?.chosenFilmId).toBe(4);
  });
});

describe('"Seen it"', () => {
  it('stores the alternate that replaced a film', async () => {
    const set = await getSet(user);
    const replacement = {
      filmIds: [...set.alternateFilmIds.slice(0, 1), ...set.filmIds.slice(1)],
      alternateFilmIds: set.alternateFilmIds.slice(1),
    };

    await sendProgress(user, buildSetProgress(set, replacement));

    expect(await getSet(user)).toMatchObject(replacement);
  });

  it('restores the film after Undo, without a rebuild', async () => {
    const set = await getSet(user);
    await sendProgress(
      user,
      buildSetProgress(set, { filmIds: set.alternateFilmIds.slice(0, 4), alternateFilmIds: [] }),
    );

    const restoredSet = await sendProgress(user, buildSetProgress(set));

    expect(await getSet(user)).toEqual(restoredSet);
  });
});

describe('Spotlight', () => {
  it('scores 3 without widening, 1 after widening and 0 for a wrong answer', async () => {
    const spotlightRounds = [
      { targetFilmId: 1, widened: false, answerFilmId: 1 },
      { targetFilmId: 2, widened: true, answerFilmId: 2 },
      { targetFilmId: 3, widened: false, answerFilmId: 4 },
    ];

    await sendProgress(user, { ...DECIDED, spotlightRounds });

    expect((await getSet(user)).spotlightRounds.map(round => round.points)).toEqual([3, 1, 0]);
  });

  it('keeps the best of concurrently submitted games', async () => {
    const games = [0, 1, 2, 3, 2, 1, 0].map(buildSpotlightGame);

    await Promise.all(
      games.map(spotlightRounds => sendProgress(user, { ...DECIDED, spotlightRounds })),
    );

    expect((await getSet(user)).spotlightRounds).toMatchObject(buildSpotlightGame(3));
  });
});

describe('sync', () => {
  it('answers a retry with the same set', async () => {
    const set = await sendProgress(user, DECIDED);
    server.clock.advanceTime({ minutes: 1 });

    expect(await sendProgress(user, DECIDED)).toEqual(set);
  });

  it('creates the set of a gauntlet that was finished offline weeks ago', async () => {
    server.clock.advanceTime({ days: 20 });

    expect(await sendProgress(user, DECIDED)).toMatchObject({ dateKey: TONIGHT, state: 'decided' });
  });

  it('lets a later change win over one from a device whose clock is a year ahead', async () => {
    await sendProgress(
      user,
      buildProgress({ picks: buildPicks([1]), updatedAt: '2028-01-08T23:00:00.000Z' }),
    );
    server.clock.advanceTime({ minutes: 1 });
    const updatedAt = server.clock.now().toISOString();

    const set = await sendProgress(user, buildProgress({ picks: buildPicks([2]), updatedAt }));

    expect(set.matchups[0]?.chosenFilmId).toBe(2);
  });

  it('gives devices that decide concurrently the same winner', async () => {
    const pickLists = [
      [1, 3, 1],
      [2, 3, 2],
      [1, 3, 3],
      [1, 4, 4],
    ].map(buildPicks);

    const sets = await Promise.all(
      pickLists.map(picks => sendProgress(user, buildProgress({ picks }))),
    );

    expect(new Set(sets.map(set => set.matchups[2]?.chosenFilmId)).size).toBe(1);
  });

  it("does not change another user's set", async () => {
    const otherUser = await createTestGuest(server);
    const otherSet = await getSet(otherUser);

    await sendProgress(
      user,
      buildSetProgress(otherSet, { picks: buildLeftPicks(otherSet.filmIds) }),
    );

    expect(await getSet(otherUser)).toEqual(otherSet);
  });
});
