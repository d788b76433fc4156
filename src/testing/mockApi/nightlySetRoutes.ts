import orderBy from 'lodash/orderBy';

import type { Film, HistoryEntry, NightlySet, StoreProgressApiArg, User } from '@/api/generated';
import { BRACKET_SIZE, getBracketState, getCurrentMatchup } from '@/utils/bracket';
import { getAnswerPoints, getSpotlightScore } from '@/utils/spotlight';

import { getServerTime } from '../clock';
import { createTheme, getFilmSummary } from '../factories';
import { database, getServerFilm, type UserData } from './database';
import { createErrorResponse, defineRoute } from './route';

const SET_PATH = '/v1/nightly-sets/:dateKey';
const HISTORY_PAGE_SIZE = 3;
const MAX_ALTERNATE_COUNT = 8;

type Progress = StoreProgressApiArg['body'];

function storeSet(userData: UserData, dateKey: string, progress: Progress): NightlySet {
  const { picks, spotlightRounds, ...fields } = progress;
  const setId = `set-${dateKey}`;
  const films = [...fields.filmIds, ...fields.alternateFilmIds].map(getServerFilm);
  const chosenFilmIds = picks.map(pick => pick.chosenFilmId);
  const nightlySet: NightlySet = {
    ...fields,
    id: setId,
    userId: userData.user.id,
    dateKey,
    theme: createTheme(dateKey),
    films,
    state: getBracketState(chosenFilmIds),
    matchups: [1, 2, 3].flatMap(round => {
      const { left, right } = getCurrentMatchup(films, chosenFilmIds.slice(0, round - 1)) ?? {};
      const pick = picks[round - 1] ?? { chosenFilmId: null, chosenAt: null };
      return left && right
        ? { setId, round, leftFilmId: left.tmdbId, rightFilmId: right.tmdbId, ...pick }
        : [];
    }),
    spotlightRounds: spotlightRounds.map((answer, index) => ({
      ...answer,
      setId,
      round: index + 1,
      points: getAnswerPoints(answer),
    })),
    createdAt: getServerTime(),
  };
  userData.nightlySets.set(dateKey, nightlySet);
  return nightlySet;
}

function matchesFilters(film: Film, { maxRuntimeMinutes, maxCertification }: User): boolean {
  return (
    (maxRuntimeMinutes === null || (film.runtime ?? Infinity) <= maxRuntimeMinutes) &&
    (maxCertification === null || film.certification !== 'R')
  );
}

function getOrCreateSet(userData: UserData, dateKey: string): NightlySet | Response {
  const isAllowed = (film: Film) => matchesFilters(film, userData.user);
  const storedSet = userData.nightlySets.get(dateKey);
  if (storedSet && (storedSet.state !== 'pending' || storedSet.films.every(isAllowed))) {
    return storedSet;
  }
  const filmIds = [...database.films.values()].filter(isAllowed).map(film => film.tmdbId);
  if (filmIds.length < BRACKET_SIZE) {
    return createErrorResponse('no_matching_films');
  }
  return storeSet(userData, dateKey, {
    themeId: createTheme(dateKey).id,
    filmIds: filmIds.slice(0, BRACKET_SIZE),
    alternateFilmIds: filmIds.slice(BRACKET_SIZE, BRACKET_SIZE + MAX_ALTERNATE_COUNT),
    picks: [],
    replayCount: 0,
    spotlightRounds: [],
    updatedAt: null,
  });
}

function createHistoryEntry(nightlySet: NightlySet): HistoryEntry {
  const { dateKey, theme, state, matchups, spotlightRounds } = nightlySet;
  const winnerId = matchups[2]?.chosenFilmId;
  return {
    dateKey,
    themeTitle: theme.title,
    state,
    winner: winnerId ? getFilmSummary(getServerFilm(winnerId)) : null,
    spotlightScore: spotlightRounds.length > 0 ? getSpotlightScore(spotlightRounds) : null,
  };
}

export const nightlySetRoutes = [
  defineRoute('getOrCreateNightlySet', 'put', SET_PATH, (userData, { params }) =>
    getOrCreateSet(userData, String(params.dateKey)),
  ),

  defineRoute('storeProgress', 'put', `${SET_PATH}/progress`, (userData, { params, body }) =>
    storeSet(userData, String(params.dateKey), body),
  ),

  defineRoute('listNightlySets', 'get', '/v1/nightly-sets', ({ nightlySets }, { params }) => {
    const olderSets = orderBy([...nightlySets.values()], 'dateKey', 'desc').filter(
      ({ dateKey }) => params.cursor === undefined || dateKey < String(params.cursor),
    );
    const entries = olderSets.slice(0, HISTORY_PAGE_SIZE).map(createHistoryEntry);
    const lastDateKey = entries.at(-1)?.dateKey ?? null;
    return { entries, nextCursor: olderSets.length > HISTORY_PAGE_SIZE ? lastDateKey : null };
  }),
];
