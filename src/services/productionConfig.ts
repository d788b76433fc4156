import type { AppConfig } from './types';

const TMDB_IMAGE_BASE_URL = 'https://image.tmdb.org/t/p';

export function createProductionConfig(apiUrl: string | undefined): AppConfig {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return { apiUrl, imageBaseUrl: TMDB_IMAGE_BASE_URL };
}
