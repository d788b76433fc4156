import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import max from 'lodash/max';

import type { Film } from '@/api/generated';
import { type BracketState, getBracketState, getWinner } from '@/utils/bracket';
import { getSpotlightScore } from '@/utils/spotlight';

import { selectDateKey } from '../clock/slice';
import { selectFilmsById } from '../films/slice';
import type { RootState } from '../types';
import { getChosenFilmIds, type NightlySetRecord } from './record';
import { selectSetRecord, selectSetRecords } from './slice';

/** A set joined with its films, as screens show it. */
export interface NightlySetView extends Pick<
  NightlySetRecord,
  'dateKey' | 'theme' | 'replayCount'
> {
  films: Film[];
  alternateFilms: Film[];
  chosenFilmIds: number[];
  state: BracketState;
  winner: Film | null;
  spotlightScore: number | null;
}

/** Returns undefined if one of the four films is no longer cached. */
export function createSetView(
  record: NightlySetRecord,
  filmsById: Record<number, Film>,
): NightlySetView | undefined {
  const findFilms = (filmIds: number[]) => compact(filmIds.map(filmId => filmsById[filmId]));
  const films = findFilms(record.filmIds);
  if (films.length < record.filmIds.length) {
    return undefined;
  }
  const { dateKey, theme, replayCount, spotlightRounds } = record;
  const chosenFilmIds = getChosenFilmIds(record);
  return {
    dateKey,
    theme,
    replayCount,
    films,
    alternateFilms: findFilms(record.alternateFilmIds),
    chosenFilmIds,
    state: getBracketState(chosenFilmIds),
    winner: getWinner(films, chosenFilmIds) ?? null,
    spotlightScore: spotlightRounds.length > 0 ? getSpotlightScore(spotlightRounds) : null,
  };
}

export const selectNightlySet = createSelector(
  [selectSetRecord, selectFilmsById],
  (record, filmsById) => record && createSetView(record, filmsById),
);

export const selectCurrentSet = (state: RootState) => selectNightlySet(state, selectDateKey(state));

/** Selects the most recent set from before the current `dateKey`. */
export function selectPreviousSet(state: RootState): NightlySetView | undefined {
  const currentDateKey = selectDateKey(state);
  const dateKeys = Object.keys(selectSetRecords(state));
  const previousDateKey = max(dateKeys.filter(dateKey => dateKey < currentDateKey));
  return previousDateKey === undefined ? undefined : selectNightlySet(state, previousDateKey);
}

/** A set that does not exist yet counts as pending. */
export const selectIsCurrentSetPending = (state: RootState) =>
  (selectCurrentSet(state)?.state ?? 'pending') === 'pending';
