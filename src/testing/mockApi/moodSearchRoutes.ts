import type { MoodSearch, SearchQuota } from '@/api/generated';

import { getServerTime, parseLocalTime } from '../clock';
import { FILMS, getFilmSummary } from '../factories';
import type { UserData } from './database';
import { getEntitlement } from './entitlementRoutes';
import { createErrorResponse, defineRoute } from './route';

/** Any other query matches nothing. */
export const MOOD_QUERIES = { fourFilms: 'slow, melancholic, snowy', oneFilm: 'a talking pig' };

const FILMS_BY_QUERY = {
  [MOOD_QUERIES.fourFilms]: [FILMS.fargo, FILMS.alien, FILMS.heat, FILMS.jaws],
  [MOOD_QUERIES.oneFilm]: [FILMS.babe],
};

function getQuota(userData: UserData): SearchQuota {
  if (getEntitlement(userData).isPro) {
    return { remainingSearchCount: null, resetsAt: null };
  }
  const today = parseLocalTime(getServerTime()).startOf('day');
  return userData.moodSearches.some(({ createdAt }) => parseLocalTime(createdAt) >= today)
    ? { remainingSearchCount: 0, resetsAt: today.plus({ days: 1 }).toJSDate().toISOString() }
    : { remainingSearchCount: 1, resetsAt: null };
}

export const moodSearchRoutes = [
  defineRoute('listMoodSearches', 'get', '/v1/mood-searches', userData => ({
    searches: userData.moodSearches,
    quota: getQuota(userData),
  })),

  defineRoute('createMoodSearch', 'post', '/v1/mood-searches', (userData, { body }) => {
    const storedSearch = userData.moodSearches.find(({ id }) => id === body.id);
    if (storedSearch) {
      return { search: storedSearch, quota: getQuota(userData) };
    }
    if (getQuota(userData).remainingSearchCount === 0) {
      return createErrorResponse('search_quota_exhausted');
    }
    const films = FILMS_BY_QUERY[body.query] ?? [];
    const search: MoodSearch = {
      id: body.id,
      userId: userData.user.id,
      query: body.query,
      resultFilmIds: films.map(film => film.tmdbId),
      reasons: films.map(film => `Reason for ${film.title}`),
      films: films.map(getFilmSummary),
      createdAt: getServerTime(),
    };
    if (films.length > 0) {
      userData.moodSearches.unshift(search);
    }
    return { search, quota: getQuota(userData) };
  }),
];
