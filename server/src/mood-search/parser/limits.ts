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
    for (const match of remainingText.matchAll(expression)) {
      const filter = getFilter(match.groups ?? {}, currentYear);
      if (filter) {
        limits.push(filter);
        remainingText = remainingText.replace(match[0], CLAUSE_SEPARATOR);
      }
    }
  }
  return { limits, remainingText };
}
