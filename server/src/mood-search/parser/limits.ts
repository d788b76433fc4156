import type { FilmFilter } from '../film-filter.js';
import { CLAUSE_SEPARATOR } from '../text/words.js';
import { ERA_RULES, expandDecades } from './era-limits.js';
import { RUNTIME_RULES } from './runtime-limits.js';

const RULES = [...RUNTIME_RULES, ...ERA_RULES].map(({ pattern, getFilter }) => ({
  expression: new RegExp(String.raw`\b(?:${pattern})\b`, 'g'),
  getFilter,
}));

/** Removes the runtime and era limits from normalized `text`. */
export function extractLimits(
  text: string,
  currentYear: number,
): { limits: FilmFilter[]; remainingText: string } {
  const limits: FilmFilter[] = [];
  let remainingText = expandDecades(text);
  for (const { expression, getFilter } of RULES) {
    // Last match first, so that a removal does not shift the index of the others.
    for (const match of [...remainingText.matchAll(expression)].reverse()) {
      const filter = getFilter(match.groups ?? {}, currentYear);
      if (filter) {
        limits.push(filter);
        const precedingText = remainingText.slice(0, match.index);
        const followingText = remainingText.slice(match.index + match[0].length);
        remainingText = precedingText + CLAUSE_SEPARATOR + followingText;
      }
    }
  }
  return { limits, remainingText };
}
