import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { type SavedFilmRecord, selectSavedFilms } from '@/store/savedFilms/slice';
import { restoreSavedFilm, unsaveFilm } from '@/store/savedFilms/thunks';
import { BRACKET_SIZE } from '@/utils/bracket';

const selectSavedFilmIds = createSelector([selectSavedFilms], records =>
  records.map(record => record.filmId),
);

const selectUnwatchedFilms = createSelector([selectSavedFilms], records =>
  records.filter(record => !record.watched).map(record => record.film),
);

/** Subscribes to ids and a count only, so that toggling a row does not render the list. */
export function useSavedList() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const filmIds = useAppSelector(selectSavedFilmIds, shallowEqual);
  const canRunGauntlet = useAppSelector(
    state => selectUnwatchedFilms(state).length >= BRACKET_SIZE,
  );
  const [deletedRecord, setDeletedRecord] = useState<SavedFilmRecord | null>(null);

  const deleteRecord = useCallback(
    (record: SavedFilmRecord) => {
      dispatch(unsaveFilm(record.filmId));
      setDeletedRecord(record);
    },
    [dispatch],
  );

  return {
    filmIds,
    canRunGauntlet,
    getUnwatchedFilms: () => selectUnwatchedFilms(store.getState()),
    deleteRecord,
    undoPrompt: deletedRecord && {
      message: `Removed ${deletedRecord.film.title}`,
      onUndo: () => dispatch(restoreSavedFilm(deletedRecord)),
      onDismiss: () => setDeletedRecord(null),
    },
  };
}
