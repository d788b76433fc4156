import { UNOBSERVED_MUTATION } from '@/api/baseApi';
import { api } from '@/api/generated';

import { showSnackbar } from '../snackbar/slice';
import type { SyncedFilmList } from '../sync/syncFilmList';
import { getSavedFilmChange, type SavedFilmRecord } from './slice';
import { SAVED_LIST_FULL_MESSAGE } from './thunks';

const REJECTION_MESSAGES = {
  limit_reached: SAVED_LIST_FULL_MESSAGE,
  film_not_found: "A film couldn't be saved, because it is no longer listed.",
};

export const savedFilmList: SyncedFilmList<SavedFilmRecord> = {
  selectList: state => state.savedFilms,
  exchangeChanges: (cursor, records) => async dispatch => {
    const body = { cursor, changes: records.map(getSavedFilmChange) };
    const response = await dispatch(
      api.endpoints.syncSavedFilms.initiate({ body }, UNOBSERVED_MUTATION),
    ).unwrap();
    const [rejection] = response.rejections;
    if (rejection) {
      dispatch(showSnackbar(REJECTION_MESSAGES[rejection.code]));
    }
    return response;
  },
};
