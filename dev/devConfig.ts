import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig } from '@/services/types';

/** The dev server runs on the computer that serves this bundle. */
function getServerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;

  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing: start the app with `npm run dev`');
  return new URL(`http://${hostUri}`).hostname;
}

export function createDevConfig(): AppConfig {
  const apiUrl = `http://${getServerHostname()}:${Constants.expoConfig?.extra?.apiPort}`;
  return { apiUrl, imageBaseUrl: `${apiUrl}/dev/images` };
}
