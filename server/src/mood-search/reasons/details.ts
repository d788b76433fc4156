import { containsPhrase } from '../indexing/indexed-film.js';
import { isStopWord } from '../text/stop-words.js';
import { getPhraseKey } from '../text/words.js';
import { REWORDINGS } from './wording/rewordings.js';
import { SETTINGS } from './wording/settings.js';
import { ADJECTIVES, FORMS, TRAITS } from './wording/styles.js';
import { HUMAN_SUBJECTS, INTEREST_SUBJECTS, PLOT_SUBJECTS } from './wording/subjects.js';

export type DetailRole = keyof typeof REWORDINGS;

/** A fact about a film, worded for its role in a sentence. */
export interface Detail {
  role: DetailRole;
  text: string;
}

/** "In the snow" is the wording of the keyword "snow". */
const LEADING_PREPOSITION_PATTERN = /^(in|on|at|by|with|over|aboard|during) /;

function createEntries(role: DetailRole, texts: string[]): [string, Detail][] {
  const textsByKeyword = {
    ...Object.fromEntries(texts.map(text => [text.replace(LEADING_PREPOSITION_PATTERN, ''), text])),
    ...REWORDINGS[role],
  };
  return Object.entries(textsByKeyword).map(([keyword, text]) => [
    getPhraseKey(keyword),
    { role, text },
  ]);
}

const DETAILS_BY_KEY = new Map([
  ...createEntries('adjective', ADJECTIVES),
  ...createEntries('form', FORMS),
  ...createEntries('subject', [...HUMAN_SUBJECTS, ...PLOT_SUBJECTS, ...INTEREST_SUBJECTS]),
  ...createEntries('setting', SETTINGS),
  ...createEntries('trait', TRAITS),
]);

/** Only keywords with wording appear in reasons, which keeps out raw tags and most spoilers. */
export function findDetail(keywordKey: string): Detail | undefined {
  return DETAILS_BY_KEY.get(keywordKey);
}

export function sharesWord(firstText: string, secondText: string): boolean {
  const secondKey = getPhraseKey(secondText);
  const firstStems = getPhraseKey(firstText).split(' ');
  return (
    firstText === secondText ||
    firstStems.some(stem => !isStopWord(stem) && containsPhrase(secondKey, stem))
  );
}
