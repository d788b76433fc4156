import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';

import type { Film, SeenFilm as Change } from '@/api/generated';
import { MAX_CHANGES_PER_SYNC_REQUEST } from '@/constants/limits';

import { getServerTime } from '../clock';
import { getFilmSummary } from '../factories';
import { database, getServerData, getServerFilm, storeServerFilms } from './database';
import { createErrorResponse, defineRoute } from './route';

const PAGE_SIZE = 500;

function getRowsByFilmId<Row extends Change>(log: Row[]): Map<number, Row> {
  return new Map(log.map(row => [row.filmId, row]));
}

function getActiveFilmIds(log: Change[]): number[] {
  const rows = [...getRowsByFilmId(log).values()];
  return rows.filter(row => row.deletedAt === null).map(row => row.filmId);
}

export const getServerSavedFilmIds = (email?: string) =>
  getActiveFilmIds(getServerData(email).savedFilmLog);

export const getServerSeenFilmIds = (email?: string) =>
  getActiveFilmIds(getServerData(email).seenFilmLog);

/** Saves `films` as another device of the user would. */
export function saveFilmsOnServer(films: Film[], email?: string): void {
  const now = getServerTime();
  const fields = { savedAt: now, updatedAt: now, deletedAt: null, watched: false };
  const { savedFilmLog } = getServerData(email);
  storeServerFilms(films);
  for (const film of films) {
    savedFilmLog.push({ ...fields, filmId: film.tmdbId, source: 'detail' });
  }
}

/** The server's rule: a future `updatedAt` is clamped, and the submitted change wins a tie. */
function syncLog<Row extends Change>(log: Row[], request: { cursor: number; changes: Row[] }) {
  const serverTime = getServerTime();
  const rows = getRowsByFilmId(log);
  const [knownChanges, unknownChanges] = partition(request.changes, ({ filmId }) =>
    database.films.has(filmId),
  );
  for (const change of knownChanges) {
    const row = change.updatedAt > serverTime ? { ...change, updatedAt: serverTime } : change;
    if (row.updatedAt >= (rows.get(row.filmId)?.updatedAt ?? '')) {
      rows.set(row.filmId, row);
      log.push(row);
    }
  }
  const page = log.slice(request.cursor, request.cursor + PAGE_SIZE);
  const cursor = request.cursor + page.length;
  return {
    cursor,
    changes: unionBy(page, knownChanges, 'filmId').flatMap(({ filmId }) => rows.get(filmId) ?? []),
    rejections: unknownChanges.map(({ filmId }) => ({ filmId, code: 'film_not_found' as const })),
    hasMore: cursor < log.length,
    serverTime,
  };
}

export const syncRoutes = [
  defineRoute('syncSavedFilms', 'post', '/v1/saved-films/sync', (userData, { body }) => {
    if (body.changes.length > MAX_CHANGES_PER_SYNC_REQUEST) {
      return createErrorResponse('invalid_request');
    }
    const response = syncLog(userData.savedFilmLog, body);
    const changes = response.changes.map(row => ({
      ...row,
      id: `saved-${row.filmId}`,
      userId: userData.user.id,
      film: getFilmSummary(getServerFilm(row.filmId)),
    }));
    return { ...response, changes };
  }),

  defineRoute('syncSeenFilms', 'post', '/v1/seen-films/sync', ({ seenFilmLog }, { body }) =>
    syncLog(seenFilmLog, body),
  ),
];
