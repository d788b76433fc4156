import { sortBy, uniq } from 'lodash-es';
import MiniSearch from 'minisearch';

import { CONCEPTS } from '../lexicon/concepts.js';
import { isStopWord } from '../text/stop-words.js';
import { splitWords, stemWord } from '../text/words.js';

/** Shorter words are one edit away from too many other words. */
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** Hints are not corrections: a guess at a word that only suggests a concept is too uncertain. */
const CORRECTION_WORDS = CONCEPTS.flatMap(concept => [
  ...concept.phrases,
  ...concept.keywords,
  ...concept.relatedKeywords,
]).flatMap(splitWords);
const HINT_WORDS = CONCEPTS.flatMap(({ hints = [], weakHints = [] }) => [...hints, ...weakHints]);
const LEXICON_STEMS = new Set(uniq([...CORRECTION_WORDS, ...HINT_WORDS]).map(stemWord));

const dictionary = new MiniSearch({ idField: 'word', fields: ['word'] });
dictionary.addAll(
  uniq(CORRECTION_WORDS.flatMap(word => [word, `${word}s`])).map(word => ({ word })),
);

/** People rarely mistype the first letter, and requiring it prevents most false corrections. */
function findSimilarWords(word: string, maxEditDistance: number): string[] {
  return dictionary
    .search(word, { fuzzy: maxEditDistance })
    .flatMap(result => result.terms)
    .filter(candidate => candidate[0] === word[0] && !isStopWord(stemWord(candidate)));
}

function hasSameLetters(first: string, second: string): boolean {
  return sortBy(first).join('') === sortBy(second).join('');
}

/** Returns the closest word of the lexicon if neither the lexicon nor a film has `word`. */
export function correctTypo(word: string, isInCatalog: (stem: string) => boolean): string {
  const stem = stemWord(word);
  if (
    word.length < MIN_LENGTH_FOR_ONE_EDIT ||
    /\d/.test(word) ||
    isStopWord(stem) ||
    LEXICON_STEMS.has(stem) ||
    isInCatalog(stem)
  ) {
    return word;
  }
  // Two swapped letters count as two edits.
  const twoEditWords = findSimilarWords(word, 2).filter(
    candidate => word.length >= MIN_LENGTH_FOR_TWO_EDITS || hasSameLetters(word, candidate),
  );
  const swappedWord = twoEditWords.find(candidate => hasSameLetters(word, candidate));
  return swappedWord ?? findSimilarWords(word, 1)[0] ?? twoEditWords[0] ?? word;
}
