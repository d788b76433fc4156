import deburr from 'lodash/deburr';

function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replaceAll('+', 'plus')
    .replace(/[\s.,'’()-]/g, '');
}

/** Matches regardless of case, accents, spaces and punctuation. */
export function matchesSearchText(name: string, searchText: string): boolean {
  return normalizeText(name).includes(normalizeText(searchText));
}
