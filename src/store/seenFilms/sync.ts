import { UNOBSERVED_MUTATION } from '@/api/baseApi';
import { api } from '@/api/generated';

import type { SyncedFilmList } from '../sync/syncFilmList';
import type { SeenFilmRecord } from './slice';

export const seenFilmList: SyncedFilmList<SeenFilmRecord> = {
  selectList: state => state.seenFilms,
  exchangeChanges: (cursor, records) => dispatch => {
    const changes = records.map(({ filmId, updatedAt, deletedAt }) => ({
      filmId,
      updatedAt,
      deletedAt,
    }));
    return dispatch(
      api.endpoints.syncSeenFilms.initiate({ body: { cursor, changes } }, UNOBSERVED_MUTATION),
    ).unwrap();
  },
};
