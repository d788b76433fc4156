import { reportRejectedToken } from '@/api/baseQuery';

import { showSnackbar } from '../snackbar/slice';
import type { StartListening } from '../types';
import { resetGuestSession } from './actions';
import { selectIsSignedIn, selectUserId } from './slice';
import { endLocalSession, wipeLocalData } from './thunks';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: reportRejectedToken,
    effect: async ({ payload }, { dispatch, getState }) => {
      // Parallel requests each report the same 401; the first has already ended the session.
      if (selectUserId(getState()) === null) {
        return;
      }
      if (payload.isAccountDeleted) {
        await dispatch(wipeLocalData());
        dispatch(showSnackbar('This account was deleted.'));
      } else if (selectIsSignedIn(getState())) {
        await dispatch(endLocalSession('You were signed out. Sign in to get your films back.'));
      } else {
        dispatch(resetGuestSession());
      }
    },
  });
}
