import assert from 'node:assert/strict';

import { DateTime } from 'luxon';

import type { Database } from '../../src/db/query.js';
import { replaceOffers } from '../../src/films/provider-queries.js';
import {
  nightlySetSchema,
  type NightlySet,
  type Progress,
} from '../../src/nightly-sets/schemas.js';
import { listThemesFrom } from '../../src/nightly-sets/theme-rotation.js';
import type { Theme } from '../../src/themes/theme.js';
import type { CountryOffers, FilmDetails } from '../../src/tmdb/types.js';
import { TEST_START_TIME } from './clock.js';
import { buildTestOffers, insertTestFilms } from './films.js';
import type { TestUser } from './users.js';

export const TONIGHT = '2027-01-08';
export const NEXT_NIGHT = '2027-01-09';

export function getEarlierDateKey(days: number): string {
  return DateTime.fromISO(TONIGHT).minus({ days }).toFormat('yyyy-MM-dd');
}

export function getScheduledTheme(dateKey: string): Theme {
  const [theme] = listThemesFrom(dateKey);
  assert(theme);
  return theme;
}

/** Adds `filmCount` new films to the theme scheduled for `dateKey` and returns their ids. */
export async function insertCandidates(
  db: Database,
  dateKey: string,
  filmCount: number,
  overrides: Partial<FilmDetails> = {},
): Promise<number[]> {
  const filmIds = await insertTestFilms(db, filmCount, overrides);
  await db.query('INSERT INTO theme_candidates SELECT $1, unnest($2::integer[])', [
    getScheduledTheme(dateKey).id,
    filmIds,
  ]);
  return filmIds;
}

/** Adds candidates for TONIGHT that are on Netflix in the US, unless `offers` says otherwise. */
export async function insertStreamingCandidates(
  db: Database,
  filmCount: number,
  offers: Partial<CountryOffers> = {},
): Promise<number[]> {
  const filmIds = await insertCandidates(db, TONIGHT, filmCount);
  for (const filmId of filmIds) {
    await replaceOffers(db, filmId, [buildTestOffers(offers)], new Date(TEST_START_TIME));
  }
  return filmIds;
}

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    themeId: getScheduledTheme(TONIGHT).id,
    filmIds: [1, 2, 3, 4],
    alternateFilmIds: [],
    picks: [],
    replayCount: 0,
    spotlightRounds: [],
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

/** Builds what a device sends after it changes `set`. */
export function buildSetProgress(
  { themeId, filmIds, alternateFilmIds }: NightlySet,
  overrides: Partial<Progress> = {},
): Progress {
  return buildProgress({ themeId, filmIds, alternateFilmIds, ...overrides });
}

export function buildPicks(chosenFilmIds: number[]): Progress['picks'] {
  return chosenFilmIds.map(chosenFilmId => ({ chosenFilmId, chosenAt: TEST_START_TIME }));
}

/** Chooses the left film in the first `roundCount` rounds, so `filmIds[0]` wins after three. */
export function buildLeftPicks(filmIds: number[], roundCount = 3): Progress['picks'] {
  const [firstId, , thirdId] = filmIds;
  assert(firstId && thirdId);
  return buildPicks([firstId, thirdId, firstId].slice(0, roundCount));
}

/** Builds a game on films 1 to 3 without widening, which scores 3 points per correct answer. */
export function buildSpotlightGame(correctCount: number): Progress['spotlightRounds'] {
  return [1, 2, 3].map((targetFilmId, index) => ({
    targetFilmId,
    widened: false,
    answerFilmId: index < correctCount ? targetFilmId : 4,
  }));
}

export async function getSet(user: TestUser, dateKey = TONIGHT): Promise<NightlySet> {
  const response = await user.api.put(`/v1/nightly-sets/${dateKey}`).expect(200);
  return nightlySetSchema.parse(response.body);
}

export async function getSetFilmIds(user: TestUser): Promise<Set<number>> {
  return new Set((await getSet(user)).filmIds);
}

export async function sendProgress(
  user: TestUser,
  progress: Progress,
  dateKey = TONIGHT,
): Promise<NightlySet> {
  const response = await user.api
    .put(`/v1/nightly-sets/${dateKey}/progress`)
    .send(progress)
    .expect(200);
  return nightlySetSchema.parse(response.body);
}
