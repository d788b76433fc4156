import { MAX_CACHED_FILM_COUNT, TMDB_RETENTION_DAYS } from '@/constants/limits';

import { selectLocalTime } from '../clock/slice';
import { activateApp } from '../lifecycle';
import { selectSetRecords } from '../nightlySets/slice';
import type { StartListening } from '../types';
import { evictExcessFilms, expireFilmData, selectCachedFilmCount } from './slice';

export function addFilmCacheListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectCachedFilmCount(state) >
      Math.max(MAX_CACHED_FILM_COUNT, selectCachedFilmCount(previousState)),
    effect: (_action, { dispatch, getState }) => {
      const protectedFilmIds = Object.values(selectSetRecords(getState())).flatMap(record => [
        ...record.filmIds,
        ...record.alternateFilmIds,
      ]);
      dispatch(evictExcessFilms({ protectedFilmIds }));
    },
  });

  startListening({
    actionCreator: activateApp,
    effect: (_action, { dispatch, getState }) => {
      const cutoff = selectLocalTime(getState()).minus({ days: TMDB_RETENTION_DAYS });
      dispatch(expireFilmData({ fetchedBefore: cutoff.toJSDate().toISOString() }));
    },
  });
}
