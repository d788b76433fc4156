import { COMPARATIVES } from '../lexicon/comparatives.js';
import { splitList } from '../text/split-list.js';
import { isStopWord } from '../text/stop-words.js';
import { CLAUSE_SEPARATOR, stemWord } from '../text/words.js';
import { splitPhrases } from './phrases.js';

const NEGATION_STEMS = splitList`no, not, nothing, none, never, without, neither, nor, less, minus,
  except, avoid, skip, zero, hate, dont, doesnt, isnt, arent, wont`.map(stemWord);

/** A negation after one of these describes a character: "a cop who never takes bribes". */
const CHARACTER_STEMS = splitList`who, they`.map(stemWord);

const CONTRAST_STEMS =
  splitList`but, just, yet, still, only, though, although, instead, rather, more,
  because`.map(stemWord);

/** These end a negation once it has an object: "a not too sad film about friendship". */
const TOPIC_STEMS = splitList`about, with, for, set, where, that, film, movie, story`.map(stemWord);

const COMPARATIVE_STEMS = COMPARATIVES.map(stemWord);

/** Reduces other constructions to a negation word, a clause boundary or nothing. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  // "I would love something scary" asks for no love story.
  [/\b(i|we|she|he|they|would) (really |just )?(loves?|adores?|thinks?|hope|guess|enjoys?)\b/g, ''],
  // "Pretty scary" asks for nothing pretty.
  [/\bpretty (?!(to|and|but)\b)(?=\w)/g, ''],
  [/\bdying (for|to)\b/g, ''],
  [/\b(anything but|other than|rather than|instead of|(sick|tired|bored|enough) of)\b/g, 'not'],
  [
    /\b((cant|cannot) (stand|handle|face|do|take|deal with)|(light|low) on|(hardly|barely) any)\b/g,
    'not',
  ],
  [/\b(gore|violence|romance|sex|blood|drama) free\b/g, ', no $1 ,'],
  [/\bnon (?!stop|linear|fiction|english|binary)(\w+)/g, ', not $1 ,'],
  [/\bnothing but\b/g, 'only'],
  // "No gore and a happy ending" has two clauses, whereas "no gore and violence" has one.
  [/\band (?=(a|an|i|with|some|something|lots|plenty|very|really|set)\b)/g, ', '],
  // "With his daughter" is about a character, whereas "with my daughter" is about the audience.
  [/\bwith (?=(his|her|their)\b)/g, 'and '],
];

export interface QueryPhrase {
  key: string;
  isNegated: boolean;
  /** As in "darker", "more romantic" and, negated, "less violent". */
  isComparative: boolean;
}

export function isNegationWord(word: string): boolean {
  return NEGATION_STEMS.includes(stemWord(word));
}

function markClause(keys: string[]): QueryPhrase[] {
  const phrases: QueryPhrase[] = [];
  let isNegated = false;
  for (const [index, key] of keys.entries()) {
    const previousKey = keys[index - 1] ?? '';
    if (NEGATION_STEMS.includes(key)) {
      isNegated ||= !CHARACTER_STEMS.includes(previousKey);
    } else if (
      CONTRAST_STEMS.includes(key) ||
      (TOPIC_STEMS.includes(key) && phrases.at(-1)?.isNegated)
    ) {
      isNegated = false;
    } else if (!isStopWord(key)) {
      const isComparative = isNegated
        ? previousKey === 'less'
        : previousKey === 'more' || COMPARATIVE_STEMS.includes(key);
      phrases.push({ key, isNegated, isComparative });
    }
  }
  return phrases;
}

/** Returns the content phrases of normalized `text`. A negation lasts to the end of its clause. */
export function parseClauses(text: string): QueryPhrase[] {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .split(CLAUSE_SEPARATOR)
    .flatMap(clause => markClause(splitPhrases(clause)));
}
