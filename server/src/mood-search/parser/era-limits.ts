import { range } from 'lodash-es';

import type { FilmFilter } from '../film-filter.js';
import { NEGATION, type LimitRule } from './limit-rule.js';

const RECENT_YEAR_COUNT = 8;
const MODERN_FROM_YEAR = 2000;

const DECADES_BY_WORD = new Map([
  ['thirties', 1930],
  ['forties', 1940],
  ['fifties', 1950],
  ['sixties', 1960],
  ['seventies', 1970],
  ['eighties', 1980],
  ['nineties', 1990],
  ['noughties', 2000],
]);

const DECADE_PART = '(?:(?:early|mid|late) )';

/** "In her 30s" is an age. */
const NOT_AN_AGE = String.raw`(?<!\b(?:my|your|his|her|their|our) ${DECADE_PART}?)`;

const SHORT_DECADE_PATTERN = new RegExp(
  String.raw`${NOT_AN_AGE}\b(?:\d0s|${[...DECADES_BY_WORD.keys()].join('|')})\b`,
  'g',
);

const YEAR_OFFSETS_BY_PART = new Map([
  ['early', { first: 0, last: 4 }],
  ['mid', { first: 3, last: 7 }],
  ['late', { first: 5, last: 9 }],
]);

const YEAR = String.raw`(?:19|20)\d\d`;
const DECADE = String.raw`(?:19\d|20[0-2])0`;
const RELEASED = '(?:(?:made|released) )?(?:(?:from|in) )?';
const BEFORE = '(?:before|pre|older than|earlier than|prior to)';
const AFTER = '(?:after|post|newer than|later than)';
const FEW = '(?<few>few|five|couple of)';

/** "Set in the 1920s" describes the story, so the decade remains in the query as a keyword. */
const NOT_A_SETTING = `(?<!(?:set|place) (?:in|during) (?:the )?${DECADE_PART}?)`;

const FIRST_DECADE = `(?:the )?(?:(?<part>early|mid|late) )?${NOT_A_SETTING}(?<decade>${DECADE})s`;
const SECOND_DECADE = `(?: (?:or |and |to )?(?:the )?(?<otherDecade>${DECADE})s)`;

/** Rewrites "80s" and "eighties" as "1980s", which is also TMDB's keyword for that setting. */
export function expandDecades(text: string): string {
  return text.replace(SHORT_DECADE_PATTERN, decade => {
    const shortYear = Number.parseInt(decade);
    return `${DECADES_BY_WORD.get(decade) ?? shortYear + (shortYear < 20 ? 2000 : 1900)}s`;
  });
}

function getDecadeFilter(groups: Partial<Record<string, string>>): FilmFilter {
  const { first, last } = YEAR_OFFSETS_BY_PART.get(groups.part ?? '') ?? { first: 0, last: 9 };
  const decades = [Number(groups.decade), Number(groups.otherDecade ?? groups.decade)];
  const fromYear = Math.min(...decades) + first;
  const toYear = Math.max(...decades) + last;
  return groups.negation ? { excludedYears: range(fromYear, toYear + 1) } : { fromYear, toYear };
}

export const ERA_RULES: LimitRule[] = [
  {
    // "between 1990 and 1995", "1990-1995"
    pattern: `${RELEASED}(?:between )?(?<from>${YEAR}) (?:and |to )?(?<to>${YEAR})`,
    getFilter: ({ from, to }) => ({ fromYear: Number(from), toYear: Number(to) }),
  },
  {
    // "before 1970", "nothing older than the 1990s"
    pattern: `${NEGATION}?${RELEASED}${BEFORE} (?:the )?(?<year>${YEAR})s?`,
    getFilter: ({ negation, year }) =>
      negation ? { fromYear: Number(year) } : { toYear: Number(year) - 1 },
  },
  {
    // "after 2010", "nothing newer than the 1980s"
    pattern: `${NEGATION}?${RELEASED}${AFTER} (?:the )?(?<year>${YEAR})(?<plural>s)?`,
    getFilter: ({ negation, year, plural }) => {
      const lastYear = Number(year) + (plural ? 9 : 0);
      return negation ? { toYear: lastYear } : { fromYear: lastYear + 1 };
    },
  },
  {
    pattern: `${RELEASED}since (?:the )?(?<year>${YEAR})s?`,
    getFilter: ({ year }) => ({ fromYear: Number(year) }),
  },
  {
    pattern: `(?<year>${YEAR})s? (?:(?:or|and) (?:later|newer|after)|onwards?)`,
    getFilter: ({ year }) => ({ fromYear: Number(year) }),
  },
  {
    pattern: `(?<year>${YEAR})(?<plural>s)? (?:or|and) (?:earlier|older|before)`,
    getFilter: ({ year, plural }) => ({ toYear: Number(year) + (plural ? 9 : 0) }),
  },
  {
    // "from the 1980s", "late 1990s", "1970s or 1980s", "not from the 1980s"
    pattern: `${NEGATION}?${RELEASED}${FIRST_DECADE}${SECOND_DECADE}?`,
    getFilter: getDecadeFilter,
  },
  {
    pattern: `(?:from|made in|released in) (?<year>${YEAR})`,
    getFilter: ({ year }) => ({ fromYear: Number(year), toYear: Number(year) }),
  },
  {
    // "the last 5 years", "the past decade"
    pattern: String.raw`(?:last|past) (?:(?:(?<yearCount>\d+)|${FEW}|ten) years|decade)`,
    getFilter: ({ yearCount, few }, currentYear) => ({
      fromYear: currentYear - Number(yearCount ?? (few ? 5 : 10)),
    }),
  },
  {
    pattern: `${NEGATION}(?:old|dated)|this century|21st century`,
    getFilter: () => ({ fromYear: MODERN_FROM_YEAR }),
  },
  {
    pattern: `${NEGATION}?(?:recent|newer|newish|latest|new (?:release|film|movie)s?)`,
    getFilter: ({ negation }, currentYear) => {
      const year = currentYear - RECENT_YEAR_COUNT;
      return negation ? { toYear: year - 1 } : { fromYear: year };
    },
  },
];
