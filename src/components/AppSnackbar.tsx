import { useIsFocused } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { dismissSnackbar, selectSnackbarMessage } from '@/store/snackbar/slice';

import { Snackbar } from './Snackbar';

/** Shows the store's message on whichever screen has focus. */
export function AppSnackbar() {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectSnackbarMessage);
  const isFocused = useIsFocused();
  if (message === null || !isFocused) {
    return null;
  }
  return <Snackbar key={message} message={message} onDismiss={() => dispatch(dismissSnackbar())} />;
}
