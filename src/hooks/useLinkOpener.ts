import { Linking } from 'react-native';

import { showSnackbar } from '@/store/snackbar/slice';

import { useAppDispatch } from './useAppStore';

/** Returns a function that opens a URL outside the app, and reports when no app can open it. */
export function useLinkOpener(): (url: string) => void {
  const dispatch = useAppDispatch();
  return url => {
    Linking.openURL(url).catch(() => dispatch(showSnackbar("Couldn't open the link.")));
  };
}
