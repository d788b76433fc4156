import { findIdiomKey, isLexiconPhrase } from '../lexicon/lookup.js';
import { isStopWord } from '../text/stop-words.js';
import { getPhraseKey } from '../text/words.js';

const MAX_PHRASE_WORD_COUNT = 7;

/** An idiom still matches with other stop words inside it: "palms are sweating". */
function findPhraseKey(stems: string[]): string | undefined {
  const key = stems.join(' ');
  if (isLexiconPhrase(key)) {
    return key;
  }
  const hasOuterStopWord = [stems[0], stems.at(-1)].some(stem => isStopWord(stem ?? ''));
  return hasOuterStopWord ? undefined : findIdiomKey(key);
}

function splitStems(stems: string[]): string[] {
  for (let wordCount = Math.min(stems.length, MAX_PHRASE_WORD_COUNT); wordCount > 1; wordCount--) {
    const key = findPhraseKey(stems.slice(0, wordCount));
    if (key !== undefined) {
      return [key, ...splitStems(stems.slice(wordCount))];
    }
  }
  const [firstStem, ...otherStems] = stems;
  return firstStem === undefined ? [] : [firstStem, ...splitStems(otherStems)];
}

/**
 * Splits `clause` into the keys of lexicon phrases and single words. The longest phrase wins, so
 * the "no" of "no way out" negates nothing and "rough day" is not about a day.
 */
export function splitPhrases(clause: string): string[] {
  return splitStems(getPhraseKey(clause).split(' '));
}
