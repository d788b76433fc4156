import fc from 'fast-check';
import { mapValues } from 'lodash-es';
import { expect, it } from 'vitest';

import type { SavedFilmChange } from '../../src/saved-films/schemas.js';
import { setUpTestServer } from '../support/server.js';
import { buildSavedFilmChange, insertFilmRange, syncSavedFilms } from '../support/sync.js';
import { createTestUser, type TestUser } from '../support/users.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const server = await setUpTestServer();
await insertFilmRange(server.pool, 3);

type FilmState = 'saved' | 'watched' | 'deleted';

function getFilmState({ watched, deletedAt }: SavedFilmChange): FilmState {
  if (deletedAt) {
    return 'deleted';
  }
  return watched ? 'watched' : 'saved';
}

/** The client's side of the sync protocol. It syncs once at creation, as the app does at launch. */
async function createDevice(user: TestUser, clockSkewMs: number) {
  const rowsByFilmId: Record<number, SavedFilmChange> = {};
  const dirtyRows = new Map<number, SavedFilmChange>();
  const getDeviceTimeMs = () => server.clock.now().getTime() + clockSkewMs;
  let cursor = 0;
  let serverOffsetMs = 0;

  function setFilmState(filmId: number, state: FilmState) {
    const updatedAt = new Date(getDeviceTimeMs() + serverOffsetMs).toISOString();
    const deletedAt = state === 'deleted' ? updatedAt : null;
    const row = buildSavedFilmChange({
      filmId,
      watched: state === 'watched',
      updatedAt,
      deletedAt,
    });
    rowsByFilmId[filmId] = row;
    dirtyRows.set(filmId, row);
  }

  async function syncChanges({ isResponseLost = false } = {}) {
    const response = await syncSavedFilms(user, [...dirtyRows.values()], cursor);
    if (isResponseLost) {
      return;
    }
    for (const row of response.changes) {
      rowsByFilmId[row.filmId] = row;
    }
    dirtyRows.clear();
    cursor = response.cursor;
    serverOffsetMs = Date.parse(response.serverTime) - getDeviceTimeMs();
  }

  await syncChanges();
  return { setFilmState, syncChanges, getFilmStates: () => mapValues(rowsByFilmId, getFilmState) };
}

const clockSkewArbitrary = fc.integer({ min: -YEAR_MS, max: YEAR_MS });
const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1, 2),
  filmId: fc.constantFrom(1, 2, 3),
  action: fc.constantFrom('saved', 'watched', 'deleted', 'sync', 'syncWithLostResponse'),
});

it('converges three devices with skewed clocks on the newest change to each film', async () => {
  const property = fc.asyncProperty(
    fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (clockSkewsMs, steps) => {
      const user = await createTestUser(server);
      const devices = await Promise.all(clockSkewsMs.map(skewMs => createDevice(user, skewMs)));
      const expectedStates: Record<number, FilmState> = {};

      for (const { deviceIndex, filmId, action } of steps) {
        server.clock.advanceTime({ seconds: 1 });
        if (action === 'sync' || action === 'syncWithLostResponse') {
          await devices[deviceIndex]?.syncChanges({ isResponseLost: action !== 'sync' });
        } else {
          devices[deviceIndex]?.setFilmState(filmId, action);
          expectedStates[filmId] = action;
        }
      }
      // The first pass uploads every change, and the second distributes the results.
      for (const device of [...devices, ...devices]) {
        await device.syncChanges();
      }

      expect(devices.map(device => device.getFilmStates())).toEqual([
        expectedStates,
        expectedStates,
        expectedStates,
      ]);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});
