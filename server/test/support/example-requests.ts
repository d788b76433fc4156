import type { Agent, Test } from 'supertest';

import type { Pool } from '../../src/db/pool.js';
import type { Route } from '../../src/http/route.js';
import { createFakeReceipt } from '../../dev/fake-receipt-verifier.js';
import { THEMES } from '../../src/themes/themes.js';
import { buildSavedFilmChange, CHANGE_TIME, insertFilmRange } from './sync.js';

interface ExampleRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

export const DECIDED_PROGRESS = {
  themeId: THEMES[0]?.id,
  filmIds: [1, 2, 3, 4],
  alternateFilmIds: [5],
  picks: [1, 3, 1].map(chosenFilmId => ({ chosenFilmId, chosenAt: CHANGE_TIME })),
  replayCount: 0,
  spotlightRounds: [1, 2, 3].map(filmId => ({
    targetFilmId: filmId,
    widened: false,
    answerFilmId: filmId,
  })),
  updatedAt: CHANGE_TIME,
};

const RECEIPT = createFakeReceipt({
  subscriptionId: 'subscription-1',
  plan: 'annual',
  expiresAt: '2028-01-08T23:00:00.000Z',
  inTrial: false,
});

const EXAMPLES_BY_OPERATION_ID: Partial<Record<string, ExampleRequest>> = {
  getHealth: {},
  createGuestSession: { body: { country: 'US' } },
  requestSignInCode: { body: { email: 'ann@example.com' } },
  createSession: { body: { email: 'ann@example.com', code: '123456', country: 'US' } },
  deleteSession: {},
  getUser: {},
  updateUser: {
    body: {
      country: 'GB',
      reminderOn: true,
      reminderTime: '20:30',
      subscribedProviderIds: [8],
      maxRuntimeMinutes: 120,
      maxCertification: null,
    },
  },
  deleteUser: {},
  getOrCreateNightlySet: { params: { dateKey: '2027-01-08' } },
  storeProgress: { params: { dateKey: '2027-01-08' }, body: DECIDED_PROGRESS },
  listNightlySets: { query: { cursor: '2027-01-09' } },
  getFilm: { params: { tmdbId: '1' } },
  getProviderList: { params: { tmdbId: '1' }, query: { country: 'US' } },
  listProviders: { query: { country: 'US' } },
  syncSavedFilms: { body: { cursor: 0, changes: [buildSavedFilmChange({ filmId: 6 })] } },
  syncSeenFilms: {
    body: { cursor: 0, changes: [{ filmId: 7, updatedAt: CHANGE_TIME, deletedAt: null }] },
  },
  createMoodSearch: {
    body: {
      id: '7f3a2c1e-5b6d-4e8f-9a0b-1c2d3e4f5a6b',
      query: 'a snowy winter drama',
      timeZone: 'America/New_York',
    },
  },
  listMoodSearches: {},
  getEntitlement: {},
  updateEntitlement: { body: { receipt: RECEIPT } },
};

/** Returns a well-formed request. A route without one fails every test that covers all routes. */
export function getExampleRequest({ operationId }: Route): ExampleRequest {
  const example = EXAMPLES_BY_OPERATION_ID[operationId];
  if (!example) {
    throw new Error(`EXAMPLES_BY_OPERATION_ID has no entry for ${operationId}`);
  }
  return structuredClone(example);
}

export function sendRequest(
  api: Agent,
  route: Route,
  { params = {}, query = {}, body }: ExampleRequest = getExampleRequest(route),
): Test {
  const path = route.path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return api[route.method](path).query(query).send(body);
}

/** Inserts the films that the examples refer to. */
export async function insertExampleFilms(pool: Pool): Promise<void> {
  await insertFilmRange(pool, 40);
  await pool.query("UPDATE films SET keywords = '{snow,winter}' WHERE tmdb_id <= 5");
  await pool.query(
    'INSERT INTO theme_candidates SELECT theme_id, tmdb_id FROM unnest($1::text[]) AS theme_id, films',
    [THEMES.map(theme => theme.id)],
  );
}
