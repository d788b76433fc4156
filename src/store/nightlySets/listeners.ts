import { Image } from 'expo-image';

import { UNOBSERVED_QUERY } from '@/api/baseApi';
import { api } from '@/api/generated';
import { getPosterUrl } from '@/utils/posterUrl';

import { selectCountry, selectPreferences } from '../preferences/slice';
import { selectIsProviderListFresh } from '../providers/selectors';
import type { AppThunk, StartListening } from '../types';

const prefetchProviderLists =
  (filmIds: number[]): AppThunk =>
  (dispatch, getState) => {
    const country = selectCountry(getState());
    for (const tmdbId of filmIds) {
      if (country !== null && !selectIsProviderListFresh(getState(), tmdbId, country)) {
        void dispatch(
          api.endpoints.getProviderList.initiate({ tmdbId, country }, UNOBSERVED_QUERY),
        );
      }
    }
  };

/** Downloads what the rest of the night needs, so that it can be played offline. */
export function addPrefetchListener(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.getOrCreateNightlySet.matchFulfilled,
    effect: async ({ payload }, { dispatch, getState, extra }) => {
      const { films, filmIds, alternateFilmIds } = payload;
      dispatch(prefetchProviderLists(filmIds));
      // An alternate's card names its service as soon as it is swapped in.
      if (selectPreferences(getState()).subscribedProviderIds.length > 0) {
        dispatch(prefetchProviderLists(alternateFilmIds));
      }

      const posterPaths = films.flatMap(film => film.posterPath ?? []);
      await Image.prefetch(posterPaths.map(path => getPosterUrl(extra.config.imageBaseUrl, path)));
    },
  });
}
