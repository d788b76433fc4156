import { deburr } from 'lodash-es';
import stem from 'wink-porter2-stemmer';

import { list } from './list.js';
import { toAmericanSpelling } from './spelling.js';

/** Stands for any punctuation that ends a clause. */
export const CLAUSE_SEPARATOR = ',';

/** Left out of phrase keys, so "edge of my seat" and "edge of your seat" are one phrase. */
const IGNORED_WORDS = new Set(list`a, an, the, my, your, his, her, their, our, me, you, us`);

/** The stemmer would merge each of these with an unrelated word: "anime" with "animal". */
const UNSTEMMED_WORDS = new Set(list`anime, animated, animation, university, universal, musical,
  training, boxing, racing, moving, loving, lovely, communism, community, communication, illness,
  wedding, alcoholic, alcoholism, alienation, alienated, generation, organized, organization,
  biting, gripping, touching, chilling, witness, kindness, hopeful, playful, powerful, thoughtful,
  soulful, colorful, wonderful, meaningful, restful, stressful, humane, humanity, experience,
  experimental, missing, crushing, sweeping, stirring, draining, haunting, twisted, engineer,
  engineering, aging, emotional, imaginative, inventive, positive, relatives, politics, political,
  officer, officers, marines, natural, naturally, authority, authorities, hospitality, immersive,
  customs, designer, dreadful, awful, cheerful, useful, informative, informant, evolution,
  sickness, raining, planning, fishing, skiing, lighter, lighting, lightly, easily, partly,
  seriously, personality, dedication, celebrity, celebration, conservation, conversation`);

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
  return UNSTEMMED_WORDS.has(spelling) || /\d/.test(spelling) ? spelling : stem(spelling);
}

/** The form in which phrases are compared: "The Haunted Houses" has the key "haunt hous". */
export function getPhraseKey(phrase: string): string {
  return splitWords(phrase)
    .filter(word => !isIgnoredWord(word))
    .map(stemWord)
    .join(' ');
}
