import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import { findPersonName } from '../indexing/person-index.js';
import { getNamedConcepts } from '../lexicon/lookup.js';
import { splitList } from '../text/split-list.js';
import { isStopWord } from '../text/stop-words.js';
import { CLAUSE_SEPARATOR, getPhraseKey, splitWords } from '../text/words.js';

const TITLE_INTRODUCTIONS = splitList`similar to, vein of, style of, spirit of, lines of,
  reminds me of, reminiscent of, loved, liked, enjoyed, watched, fan of, fans of, a la, vibe as,
  vibes as, vibe of, feel as, feel of, energy as, mood as, mood of`;

/** Text that announces a title. "I would like" and "I feel like" announce a mood instead. */
const TITLE_INTRODUCTION_PATTERN = new RegExp(
  String.raw`\b(${TITLE_INTRODUCTIONS.join('|')}|(?<=, )meets|(?<!\b(i|we|would|feel) )like)$`,
);

/** Text after which a title is possible, but so is a description. */
const POSSIBLE_INTRODUCTION_PATTERN = /(^|\b(like|love))$/;

/** "Nothing like Saw" names no film to resemble. */
const NEGATED_INTRODUCTION_PATTERN = /\b(not|nothing|never|dont|didnt) (\w+ ){0,2}(liked?|of|to)$/;

/** "More horror like Alien" asks for more films, and not for more horror than Alien has. */
const MORE_FILMS_PATTERN = /^((give me|show me|i want) )?more\b/;

/** What can follow a title. Otherwise "like a warm hug" would end at a film named "A Warm". */
const TITLE_END_WORDS = splitList`but, and, or, with, without, only, except, though, yet, just,
  meets, from, in, on, set, for, that, under, less, more, not, please, tonight, vibe, vibes, style`;
const TITLE_END_PATTERN = new RegExp(String.raw`^($|,|(${TITLE_END_WORDS.join('|')}|\d{4})\b)`);

/** Each reference film is compared with the whole catalog. */
const MAX_REFERENCE_FILM_COUNT = 4;

/** What must follow a title that nothing announced. */
const UNANNOUNCED_TITLE_END_PATTERN = /^(, )?($|(but|meets|with|without|vibes?|style)\b)/;

/** An unannounced or ambiguous title must be this well known: many moods are obscure titles. */
const AMBIGUOUS_TITLE_MIN_VOTE_COUNT = 2000;

interface TitleMatch {
  film: IndexedFilm;
  endIndex: number;
}

function isDescription(text: string): boolean {
  const key = getPhraseKey(text);
  const isConceptPhrase = (phraseKey: string) => getNamedConcepts(phraseKey).length > 0;
  return (
    isConceptPhrase(key) || key.split(' ').every(stem => isStopWord(stem) || isConceptPhrase(stem))
  );
}

/** "Like Hitchcock" means the director, although a film has that title. */
function isAmbiguousTitle(title: string, { personIndex }: MoodIndex): boolean {
  return isDescription(title) || findPersonName(personIndex, splitWords(title)) !== undefined;
}

function isMeantAsTitle(film: IndexedFilm, isAnnounced: boolean, isAmbiguous: boolean): boolean {
  const isWellKnown = film.voteCount >= AMBIGUOUS_TITLE_MIN_VOTE_COUNT;
  return isAnnounced ? isWellKnown || !isAmbiguous : isWellKnown && !isAmbiguous;
}

function canTitleFollow(text: string, foundTitleCount: number): boolean {
  if (foundTitleCount >= MAX_REFERENCE_FILM_COUNT || NEGATED_INTRODUCTION_PATTERN.test(text)) {
    return false;
  }
  const continuesTitleList = foundTitleCount > 0 && /, (and|or|,)$/.test(text);
  return (
    continuesTitleList ||
    TITLE_INTRODUCTION_PATTERN.test(text) ||
    POSSIBLE_INTRODUCTION_PATTERN.test(text)
  );
}

/** Finds the longest title that starts at `startIndex`. */
function findTitle(
  words: string[],
  startIndex: number,
  isAnnounced: boolean,
  moodIndex: MoodIndex,
): TitleMatch | undefined {
  const endPattern = isAnnounced ? TITLE_END_PATTERN : UNANNOUNCED_TITLE_END_PATTERN;
  for (let endIndex = words.length; endIndex > startIndex; endIndex--) {
    const title = words.slice(startIndex, endIndex).join(' ');
    const film =
      endPattern.test(words.slice(endIndex).join(' ')) && moodIndex.titleIndex.findFilm(title);
    if (film && isMeantAsTitle(film, isAnnounced, isAmbiguousTitle(title, moodIndex))) {
      return { film, endIndex };
    }
  }
  return undefined;
}

/** Removes the titles from normalized `text`: "like amelie but darker", "alien meets jaws". */
export function extractReferenceFilms(
  text: string,
  moodIndex: MoodIndex,
): { referenceFilms: IndexedFilm[]; remainingText: string } {
  const words = text.split(' ');
  const referenceFilms: IndexedFilm[] = [];
  let remainingText = '';
  let index = 0;
  while (index < words.length) {
    const isAnnounced = TITLE_INTRODUCTION_PATTERN.test(remainingText);
    const match =
      canTitleFollow(remainingText, referenceFilms.length) &&
      findTitle(words, index, isAnnounced, moodIndex);
    if (match) {
      referenceFilms.push(match.film);
      const precedingText = remainingText
        .replace(TITLE_INTRODUCTION_PATTERN, '')
        .replace(MORE_FILMS_PATTERN, '')
        .trim();
      remainingText = `${precedingText} ${CLAUSE_SEPARATOR}`;
      index = match.endIndex;
    } else {
      remainingText = [remainingText, words[index]].join(' ').trim();
      index += 1;
    }
  }
  return { referenceFilms, remainingText };
}
