import isLength from 'validator/lib/isLength';
import trim from 'validator/lib/trim';

export const MIN_QUERY_LENGTH = 10;
export const MAX_QUERY_LENGTH = 200;

export function normalizeQuery(text: string): string {
  return trim(text.normalize('NFC'));
}

export function isQueryValid(text: string): boolean {
  return isLength(normalizeQuery(text), { min: MIN_QUERY_LENGTH, max: MAX_QUERY_LENGTH });
}

/** Counts as `isLength` does: code points, without the variation selector that follows an emoji. */
export function getQueryLength(text: string): number {
  return Array.from(normalizeQuery(text).replace(/([^\uFE0E\uFE0F])[\uFE0E\uFE0F]/g, '$1')).length;
}
