import { containsPhrase, type IndexedFilm } from '../indexing/indexed-film.js';
import type { GenreName } from '../lexicon/concept.js';
import { isStopWord } from '../text/stop-words.js';
import { getPhraseKey } from '../text/words.js';
import { REWORDINGS } from './wording/rewordings.js';
import { SETTINGS } from './wording/settings.js';
import { ADJECTIVES, FORMS, TRAITS } from './wording/styles.js';
import { HUMAN_SUBJECTS, INTEREST_SUBJECTS, PLOT_SUBJECTS } from './wording/subjects.js';
import { SYNONYM_GROUPS } from './wording/synonyms.js';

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

const SYNONYM_KEY_GROUPS = SYNONYM_GROUPS.map(group => group.map(getPhraseKey));

/** Anyone can add a keyword on TMDB, so one that implies a genre needs the film to have it. */
const IMPLIED_GENRES: [pattern: RegExp, genre: GenreName][] = [
  [/romantic|romcom/, 'romance'],
  [/comedy|romcom|hilarious/, 'comedy'],
  [/horror|slasher/, 'horror'],
];

/** Only keywords with wording appear in reasons, which keeps out raw tags and most spoilers. */
export function findDetail(keywordKey: string): Detail | undefined {
  return DETAILS_BY_KEY.get(keywordKey);
}

export function contradictsGenres({ text }: Detail, film: IndexedFilm): boolean {
  return IMPLIED_GENRES.some(
    ([pattern, genre]) => pattern.test(text) && !film.genres.includes(genre),
  );
}

/** Whether the texts share a word, or have words of one synonym group. */
export function isRepetition(firstText: string, secondText: string): boolean {
  const firstKey = getPhraseKey(firstText);
  const secondKey = getPhraseKey(secondText);
  const words = firstKey.split(' ').filter(stem => !isStopWord(stem));
  const synonyms = SYNONYM_KEY_GROUPS.filter(group =>
    group.some(key => containsPhrase(firstKey, key)),
  ).flat();
  return [firstKey, ...words, ...synonyms].some(key => containsPhrase(secondKey, key));
}
