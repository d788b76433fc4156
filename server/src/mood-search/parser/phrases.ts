import { findLexiconEntry } from '../lexicon/lookup.js';
import { list } from '../text/list.js';
import { isStopWord } from '../text/stop-words.js';
import { CLAUSE_SEPARATOR, isIgnoredWord, stemWord } from '../text/words.js';

const MAX_PHRASE_WORD_COUNT = 7;

const NEGATION_WORDS = new Set(list`no, not, non, nothing, none, never, without, neither, nor, less,
  minus, except, avoid, skip, zero, hate, dont, doesnt, isnt, arent, wont, hardly, barely`);

/** Other ways to negate, each with its equivalent in NEGATION_WORDS. */
const NEGATION_IDIOMS: [pattern: RegExp, replacement: string][] = [
  [
    /\b(anything but|other than|rather than|instead of|(sick|tired|bored|enough) of|fed up with)\b/g,
    'not',
  ],
  [/\b((cant|cannot) (stand|handle|face|do|take|deal with)|(light|low|easy) on)\b/g, 'not'],
  [/\b(gore|violence|romance|sex|blood|drama|stress) free\b/g, ', no $1 ,'],
  [/\bnothing but\b/g, 'only'],
];

const NEGATION_END_WORDS = new Set([
  CLAUSE_SEPARATOR,
  ...list`but, just, yet, still, only, though, although, instead, rather, more, because, so`,
]);

/** "No gore and a happy ending" starts a new clause, whereas "no gore and violence" does not. */
const NEW_CLAUSE_PATTERN = /\band (?=(a|an|i|with|some|something|lots|plenty|very|really|set)\b)/g;

/** After a negated phrase these return to the request: "a non-violent film about friendship". */
const TOPIC_WORDS = new Set(list`about, with, for, set, where, that, film, movie, story`);

export interface QueryPhrase {
  key: string;
  isNegated: boolean;
}

export function isNegationWord(word: string): boolean {
  return NEGATION_WORDS.has(word);
}

function splitClauseWords(text: string): string[] {
  return NEGATION_IDIOMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .replace(NEW_CLAUSE_PATTERN, `${CLAUSE_SEPARATOR} `)
    .split(' ')
    .filter(word => word !== '' && !isIgnoredWord(word));
}

/** Returns the word count of the longest lexicon phrase that `stems` starts with, or 0. */
function measureLexiconPhrase(stems: string[]): number {
  let wordCount = Math.min(stems.length, MAX_PHRASE_WORD_COUNT);
  while (wordCount > 0 && !findLexiconEntry(stems.slice(0, wordCount).join(' '))) {
    wordCount -= 1;
  }
  return wordCount;
}

/**
 * Splits normalized `text` into lexicon phrases and other content words. The longest phrase wins,
 * so the "no" of "no way out" negates nothing and "rough day" is not about a day.
 */
export function splitPhrases(text: string): QueryPhrase[] {
  const words = splitClauseWords(text);
  const stems = words.map(stemWord);
  const phrases: QueryPhrase[] = [];
  let negation: { word: string; phraseCount: number } | undefined;
  let nextIndex = 0;

  for (const [index, word] of words.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const wordCount = Math.max(measureLexiconPhrase(stems.slice(index)), 1);
    nextIndex = index + wordCount;
    const key = stems.slice(index, nextIndex).join(' ');
    const hasNegatedPhrase = negation !== undefined && phrases.length > negation.phraseCount;

    if (wordCount === 1 && NEGATION_WORDS.has(word)) {
      negation = { word, phraseCount: phrases.length };
    } else if (wordCount > 1 || !isStopWord(key)) {
      phrases.push({ key, isNegated: negation !== undefined });
      // "Non" is a prefix: "non-violent thriller" asks for a thriller.
      negation = negation?.word === 'non' ? undefined : negation;
    } else if (NEGATION_END_WORDS.has(word) || (hasNegatedPhrase && TOPIC_WORDS.has(word))) {
      negation = undefined;
    }
  }
  return phrases;
}
