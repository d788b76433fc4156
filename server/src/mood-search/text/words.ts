import { deburr } from 'lodash-es';
import stem from 'wink-porter2-stemmer';

import { splitList } from './split-list.js';
import { toAmericanSpelling } from './spelling.js';

/** Stands for any punctuation that ends a clause. */
export const CLAUSE_SEPARATOR = ',';

/** Left out of phrase keys, so "edge of my seat" and "edge of your seat" are one phrase. */
const IGNORED_WORDS = new Set(
  splitList`a, an, the, my, your, his, her, their, our, me, you, us, very, really`,
);

/**
 * A word with one of these suffixes only loses its plural, because its root often means something
 * else: "terrorism", "university", "animation", "musical".
 */
const DERIVED_WORD_PATTERN =
  /^(\w{3,}(?:ism|ness|ity|ful|able|[st]ive|ic|al|ment|[st]ion|ence))s?$/;

/** Other words that the stemmer would merge with an unrelated one: "boxing" with "box". */
const UNSTEMMED_WORDS =
  new Set(splitList`affecting, aging, alienated, amusing, angeles, animated, anime,
  authorities, belonging, biting, blooded, blues, boxing, challenging, chilling, crushing, decadent,
  depressing, devastating, draining, engaged, engineer, exciting, expecting, friendly, gaming,
  gifted, gripping, grounded, gunfighter, hacked, haunting, heroine, hooked, hoping, humane, lights,
  lonely, longing, lovely, loving, marines, missing, motive, motives, moving, natured, outrageous,
  outsider, painterly, parenting, philosopher, photographer, plagued, prisoner, racing, ridiculous,
  spirited, stirring, stoned, surprising, sweeping, tortured, touching, trained, training, tripping,
  twisted, unearthly, wedding, widower, witnessed, witnesses, witnessing, wrestles, wronged`);

/**
 * Lower-cases `text`, removes accents, apostrophes and symbols, and separates the remaining words
 * and CLAUSE_SEPARATORs by single spaces.
 */
export function normalizeText(text: string): string {
  const plainText = deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/'d\b/g, ' would')
    .replace(/'(ll|re|ve)\b|'/g, '')
    .replaceAll('&', ' and ')
    // The period of an initial ends no clause: "Samuel L. Jackson".
    .replace(/\b([a-z])\./g, '$1 ')
    .replace(/(?<!\d)\.|\.(?!\d)|[;:!?()—]| [-–] /g, CLAUSE_SEPARATOR);
  return (plainText.match(/[\p{L}\p{N}.]+|,/gu) ?? []).join(' ');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[^ ,]+/g) ?? [];
}

export function isIgnoredWord(word: string): boolean {
  return IGNORED_WORDS.has(word);
}

export function stemWord(word: string): string {
  const spelling = toAmericanSpelling(word);
  // The stemmer uses the digit 3 as an internal marker, and would turn "1930s" into "19y0s".
  if (UNSTEMMED_WORDS.has(spelling) || /\d/.test(spelling)) {
    return spelling;
  }
  return DERIVED_WORD_PATTERN.exec(spelling)?.[1] ?? stem(spelling);
}

/** The form in which phrases are compared: "The Haunted Houses" has the key "haunt hous". */
export function getPhraseKey(phrase: string): string {
  return splitWords(phrase)
    .filter(word => !isIgnoredWord(word))
    .map(stemWord)
    .join(' ');
}
