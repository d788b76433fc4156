import fc from 'fast-check';
import assert from 'node:assert';

import type { Film } from '@/api/generated';
import type { AppStore } from '@/store/createAppStore';
import { selectSavedFilmRecord, selectSavedFilmRecords } from '@/store/savedFilms/slice';
import { saveFilm, setFilmWatched, unsaveFilm } from '@/store/savedFilms/thunks';
import { requestRefresh } from '@/store/sync/slice';
import type { AppThunk } from '@/store/types';
import {
  clearFaults,
  dropResponses,
  failRequests,
  FILMS,
  flushPendingWork,
  launchStoreOnNewDevice,
  resetEnvironment,
  resumeStore,
  setDeviceClockSkew,
} from '@/testing';

// The runs send several thousand requests in all.
jest.setTimeout(180_000);

const DAY_MS = 24 * 60 * 60 * 1_000;
const DEVICE_COUNT = 3;
const EDITED_FILMS = [FILMS.fargo, FILMS.alien];

const ACTIONS = {
  save: (film: Film) => saveFilm(film, 'detail'),
  markWatched: (film: Film) => setFilmWatched(film.tmdbId, true),
  markUnwatched: (film: Film) => setFilmWatched(film.tmdbId, false),
  delete: (film: Film) => unsaveFilm(film.tmdbId),
  retry: (): AppThunk => dispatch => dispatch(requestRefresh()),
};

const FAULTS = {
  none: clearFaults,
  lostRequest: () => failRequests('syncSavedFilms', 'database_unavailable'),
  lostResponse: () => dropResponses('syncSavedFilms'),
};

interface Device {
  store: AppStore;
  skewMs: number;
}

interface Step {
  deviceIndex: number;
  action: keyof typeof ACTIONS;
  film: Film;
  fault: keyof typeof FAULTS;
}

const skewsArbitrary = fc.array(fc.constantFrom(0, 90_000, -90_000, 365 * DAY_MS, -365 * DAY_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

const stepsArbitrary = fc.array(
  fc.record<Step>({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    action: fc.constantFrom('save', 'markWatched', 'markUnwatched', 'delete', 'retry'),
    film: fc.constantFrom(...EDITED_FILMS),
    fault: fc.constantFrom('none', 'lostRequest', 'lostResponse'),
  }),
  { maxLength: 40, size: 'max' },
);

function getFilmState(store: AppStore, film: Film): string {
  const record = selectSavedFilmRecord(store.getState(), film.tmdbId);
  if (record?.deletedAt !== null) {
    return 'not saved';
  }
  return record.watched ? 'watched' : 'unwatched';
}

async function launchDevices(skewsMs: number[]): Promise<Device[]> {
  const devices: Device[] = [];
  for (const skewMs of skewsMs) {
    setDeviceClockSkew(skewMs);
    devices.push({ store: await launchStoreOnNewDevice(), skewMs });
  }
  return devices;
}

/** Runs one step a second. Returns the state that the newest change gave each film. */
async function runSteps(devices: Device[], steps: Step[]): Promise<string[]> {
  const newestStates = new Map(EDITED_FILMS.map(film => [film, 'not saved']));
  for (const { deviceIndex, action, film, fault } of steps) {
    const device = devices[deviceIndex];
    assert(device);
    const { store, skewMs } = device;
    jest.setSystemTime(Date.now() + 1_000);
    setDeviceClockSkew(skewMs);
    FAULTS[fault]();

    const previousRecords = selectSavedFilmRecords(store.getState());
    store.dispatch(ACTIONS[action](film));
    if (selectSavedFilmRecords(store.getState()) !== previousRecords) {
      newestStates.set(film, getFilmState(store, film));
    }
    await flushPendingWork();
    clearFaults();
  }
  return [...newestStates.values()];
}

it('converges on the newest change across three devices with skewed clocks', async () => {
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMs, steps) => {
    const devices = await launchDevices(skewsMs);
    const expectedStates = await runSteps(devices, steps);

    // The first pass uploads every change, and the second downloads it.
    for (const { store, skewMs } of [...devices, ...devices]) {
      setDeviceClockSkew(skewMs);
      await resumeStore(store);
    }

    for (const { store } of devices) {
      expect(EDITED_FILMS.map(film => getFilmState(store, film))).toEqual(expectedStates);
    }
  });

  await fc.assert(property, {
    seed: 20270108,
    numRuns: 30,
    plugins: [fc.beforeEach(resetEnvironment)],
  });
});
