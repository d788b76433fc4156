import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetFilmQuery } from '@/api/generated';
import { selectFilm } from '@/store/films/slice';

import { useAppSelector } from './useAppStore';

/** Returns the full film from the cache, and requests it if the cache lacks it. */
export function useFilm(tmdbId: number) {
  const film = useAppSelector(state => selectFilm(state, tmdbId));
  const { error, isFetching, refetch } = useGetFilmQuery(film ? skipToken : { tmdbId });
  return { film, error: isFetching ? undefined : error, retryRequest: () => void refetch() };
}
