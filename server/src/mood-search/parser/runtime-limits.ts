import type { FilmFilter } from '../film-filter.js';
import { NEGATION, type LimitRule } from './limit-rule.js';

const SHORT_FILM_MAX_RUNTIME = 100;
const NOT_LONG_MAX_RUNTIME = 115;
const LONG_FILM_MIN_RUNTIME = 140;
const APPROXIMATE_RUNTIME_MARGIN = 15;

/** A duration outside this range describes the plot: "48 hours to find her". */
const PLAUSIBLE_RUNTIME = { min: 20, max: 300 };

const NUMBERS_BY_WORD = new Map([
  ['an', 1],
  ['one', 1],
  ['two', 2],
  ['a couple of', 2],
  ['three', 3],
  ['sixty', 60],
  ['eighty', 80],
  ['ninety', 90],
  ['a hundred', 100],
  ['one hundred', 100],
]);

const NUMBER = String.raw`\d+(?:\.\d+)?|${[...NUMBERS_BY_WORD.keys()].join('|')}`;
const MINUTE_UNIT = ' ?(?:minutes?|mins?|m)';
const HOUR_UNIT = ' ?(?:hours?|hrs?|h)';
const HOURS = `(?<hours>${NUMBER})(?<half> and a half)?${HOUR_UNIT}(?<trailingHalf> and a half)?`;
const EXTRA_MINUTES = String.raw`(?: ?(?<extraMinutes>[0-5]\d)(?:${MINUTE_UNIT})?)`;
const DURATION = `(?:${HOURS}${EXTRA_MINUTES}?|(?<minutes>${NUMBER})${MINUTE_UNIT})`;
const BELOW = 'under|below|less than|shorter than|at most|up to|within|max|maximum';
const ABOVE = 'over|above|more than|longer than|at least|minimum';
const ABOUT = 'about|around|roughly';
const COMPARISON = `(?:(?<below>${BELOW}) |(?<above>${ABOVE}) |(?<approximately>${ABOUT}) )`;
const TRAILING_COMPARISON =
  '(?:(?<orMore> or more| or longer| plus)| or less| or under| or shorter| max| tops)';

function parseNumber(text = '0'): number {
  return NUMBERS_BY_WORD.get(text) ?? Number(text);
}

function getDurationFilter(groups: Partial<Record<string, string>>): FilmFilter | undefined {
  const hours = parseNumber(groups.hours) + ((groups.half ?? groups.trailingHalf) ? 0.5 : 0);
  const runtime = hours * 60 + parseNumber(groups.minutes ?? groups.extraMinutes);
  if (runtime < PLAUSIBLE_RUNTIME.min || runtime > PLAUSIBLE_RUNTIME.max) {
    return undefined;
  }
  if (groups.approximately) {
    return {
      minRuntime: runtime - APPROXIMATE_RUNTIME_MARGIN,
      maxRuntime: runtime + APPROXIMATE_RUNTIME_MARGIN,
    };
  }
  const isMinimum = groups.negation ? groups.below : (groups.above ?? groups.orMore);
  return isMinimum ? { minRuntime: runtime } : { maxRuntime: runtime };
}

export const RUNTIME_RULES: LimitRule[] = [
  {
    // "under 100 minutes", "nothing over two hours", "about an hour and a half", "1h45 or less"
    pattern: `${NEGATION}?${COMPARISON}?${DURATION}(?: long)?${TRAILING_COMPARISON}?`,
    getFilter: getDurationFilter,
  },
  {
    // "under 90"
    pattern: String.raw`(?:${BELOW}) (?<minutes>[6-9]\d|[12]\d\d)(?= ,|$)`,
    getFilter: getDurationFilter,
  },
  {
    // "not too long"
    pattern: `${NEGATION}(?:long|lengthy)`,
    getFilter: () => ({ maxRuntime: NOT_LONG_MAX_RUNTIME }),
  },
  {
    pattern: '(?:short|shorter|shortish|quick (?:watch|one|film|movie))(?! stor| of| on| term)',
    getFilter: () => ({ maxRuntime: SHORT_FILM_MAX_RUNTIME }),
  },
  {
    pattern:
      '(?:long|lengthy)(?= film| movie| epic| one| watch)|(?<=something |^)long(?= ,| and|$)',
    getFilter: () => ({ minRuntime: LONG_FILM_MIN_RUNTIME }),
  },
];
