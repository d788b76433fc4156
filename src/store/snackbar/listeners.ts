import { SNACKBAR_DURATION_MS } from '@/constants/limits';

import type { StartListening } from '../types';
import { dismissSnackbar, showSnackbar } from './slice';

/** Each screen mounts its own snackbar, whose timer would restart on every navigation. */
export function addSnackbarListener(startListening: StartListening): void {
  startListening({
    actionCreator: showSnackbar,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(SNACKBAR_DURATION_MS);
      dispatch(dismissSnackbar());
    },
  });
}
