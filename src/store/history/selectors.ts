import { createSelector } from '@reduxjs/toolkit';
import partition from 'lodash/partition';

import type { Film, HistoryEntry } from '@/api/generated';

import { selectDateKey } from '../clock/slice';
import { selectFilmsById } from '../films/slice';
import type { NightlySetRecord } from '../nightlySets/record';
import { createSetView } from '../nightlySets/selectors';
import { selectSetRecords } from '../nightlySets/slice';
import { mergeHistoryEntries, selectDownloadedEntries } from './slice';

function createEntries(records: NightlySetRecord[], filmsById: Record<number, Film>) {
  return records
    .flatMap(record => createSetView(record, filmsById) ?? [])
    .map(({ dateKey, theme, state, winner, spotlightScore }): HistoryEntry => {
      return { dateKey, themeTitle: theme.title, state, winner, spotlightScore };
    });
}

/** Selects decided and missed nights, including those that the server does not know yet. */
export const selectHistoryEntries = createSelector(
  [selectDownloadedEntries, selectSetRecords, selectFilmsById, selectDateKey],
  (downloadedEntries, setRecords, filmsById, currentDateKey) => {
    // `downloadedEntries` override `unfinishedEntries`, which another device may have decided.
    const [decidedEntries, unfinishedEntries] = partition(
      createEntries(Object.values(setRecords), filmsById),
      entry => entry.state === 'decided',
    );
    return mergeHistoryEntries(decidedEntries, [...downloadedEntries, ...unfinishedEntries]).filter(
      entry => entry.state === 'decided' || entry.dateKey < currentDateKey,
    );
  },
);
