import { findPersonName, type PersonIndex } from '../indexing/person-index.js';

const MAX_NAME_WORD_COUNT = 4;

/** Returns the word count of the longest name at the start of `words`, or 1 if there is none. */
function countNameWords(words: string[], personIndex: PersonIndex): number {
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 1; wordCount--) {
    if (findPersonName(personIndex, words.slice(0, wordCount))) {
      return wordCount;
    }
  }
  return 1;
}

/** Rewrites "tom hanks" in normalized `text` as "tomhanks", which is then parsed as one phrase. */
export function concatenateNames(text: string, personIndex: PersonIndex): string {
  const remainingWords = text.split(' ');
  const resultWords: string[] = [];
  while (remainingWords.length > 0) {
    // "About Elvis Presley" names a subject, and not an actor.
    const wordCount =
      resultWords.at(-1) === 'about' ? 1 : countNameWords(remainingWords, personIndex);
    resultWords.push(remainingWords.splice(0, wordCount).join(''));
  }
  return resultWords.join(' ');
}
