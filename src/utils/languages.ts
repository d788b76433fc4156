import languageNames from 'countries-list/minimal/languages.en.min.json';

// TMDB uses "cn", which is not an ISO 639-1 code, for Cantonese.
const LANGUAGE_NAMES: Readonly<Record<string, string>> = { ...languageNames, cn: 'Cantonese' };

export function getLanguageName(languageCode: string): string | undefined {
  return LANGUAGE_NAMES[languageCode];
}
