import { beforeEach, describe, expect, it } from 'vitest';

import type { UserUpdate } from '../../src/users/schemas.js';
import { deleteFilmData } from '../support/films.js';
import {
  buildLeftPicks,
  buildSetProgress,
  buildSpotlightGame,
  getSet,
  getSetFilmIds,
  insertCandidates,
  insertStreamingCandidates,
  NEXT_NIGHT,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, type TestUser } from '../support/users.js';

const NETFLIX_ID = 8;

const server = await setUpTestServer();

beforeEach(async () => {
  await deleteFilmData(server.pool);
  await insertCandidates(server.pool, TONIGHT, 20, { runtime: 151, certification: 'R' });
});

async function updateUser(user: TestUser, update: UserUpdate): Promise<void> {
  await user.api.patch('/v1/me').send(update).expect(200);
}

describe('a changed preference', () => {
  let user: TestUser;
  /** The only films that are on Netflix in the US, and the only ones up to 120 minutes. */
  let preferredIds: Set<number>;

  beforeEach(async () => {
    preferredIds = new Set(await insertStreamingCandidates(server.pool, 4));
    user = await createTestGuest(server);
  });

  it.each<UserUpdate>([{ subscribedProviderIds: [NETFLIX_ID] }, { maxRuntimeMinutes: 120 }])(
    'rebuilds a set without picks: %j',
    async update => {
      await getSet(user);

      await updateUser(user, update);

      expect(await getSetFilmIds(user)).toEqual(preferredIds);
    },
  );

  it('rebuilds the set for a new country if the user has services', async () => {
    await updateUser(user, { country: 'GB', subscribedProviderIds: [NETFLIX_ID] });
    await getSet(user);

    await updateUser(user, { country: 'US' });

    expect(await getSetFilmIds(user)).toEqual(preferredIds);
  });

  it('keeps the set for a new country if the user has no services', async () => {
    const set = await sendProgress(user, buildSetProgress(await getSet(user)));

    await updateUser(user, { country: 'GB' });

    expect(await getSet(user)).toEqual(set);
  });

  it('keeps a set that has a pick', async () => {
    const set = await getSet(user);
    await sendProgress(user, buildSetProgress(set, { picks: buildLeftPicks(set.filmIds, 1) }));

    await updateUser(user, { maxRuntimeMinutes: 120 });

    expect((await getSet(user)).films).toEqual(set.films);
  });

  it('keeps the set of a past night', async () => {
    const set = await getSet(user);
    server.clock.advanceTime({ days: 5 });

    await updateUser(user, { maxRuntimeMinutes: 120 });

    expect(await getSet(user)).toEqual(set);
  });

  it('keeps the replay count and the best game in the rebuilt set', async () => {
    const replay = { replayCount: 1, spotlightRounds: buildSpotlightGame(3) };
    await sendProgress(user, buildSetProgress(await getSet(user), replay));

    await updateUser(user, { maxRuntimeMinutes: 120 });

    expect(await getSet(user)).toMatchObject({ ...replay, updatedAt: null });
  });

  it('still rebuilds the set after progress without picks', async () => {
    const set = await getSet(user);
    await updateUser(user, { subscribedProviderIds: [NETFLIX_ID] });

    await sendProgress(user, buildSetProgress(set));

    expect(await getSetFilmIds(user)).toEqual(preferredIds);
  });

  it('rebuilds the set again after a device uploads the earlier films without picks', async () => {
    const earlierFilmIds = await insertCandidates(server.pool, NEXT_NIGHT, 4);
    await updateUser(user, { subscribedProviderIds: [NETFLIX_ID] });
    const set = await getSet(user);

    await sendProgress(user, buildSetProgress(set, { filmIds: earlierFilmIds }));

    expect(await getSetFilmIds(user)).toEqual(preferredIds);
  });

  it('rebuilds a changed set after a device uploads films that violate the filters', async () => {
    const longFilmIds = await insertCandidates(server.pool, TONIGHT, 4, { runtime: 180 });
    await updateUser(user, { maxRuntimeMinutes: 120 });
    const set = await sendProgress(user, buildSetProgress(await getSet(user)));

    await sendProgress(user, buildSetProgress(set, { filmIds: longFilmIds }));

    expect(await getSetFilmIds(user)).toEqual(preferredIds);
  });

  it('restores the earlier films when a device uploads picks on them', async () => {
    const set = await getSet(user);
    await updateUser(user, { maxRuntimeMinutes: 120 });
    await getSet(user);

    await sendProgress(user, buildSetProgress(set, { picks: buildLeftPicks(set.filmIds, 1) }));

    expect((await getSet(user)).films).toEqual(set.films);
  });
});
