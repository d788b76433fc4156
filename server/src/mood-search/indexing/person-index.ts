import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { chunk, sortBy } from 'lodash-es';

import { getAssociations } from '../lexicon/lookup.js';
import { isStopWord } from '../text/stop-words.js';
import { splitWords, stemWord } from '../text/words.js';
import { listCredits, type IndexedFilm } from './indexed-film.js';
import type { TextIndex } from './text-index.js';

/** A person is indexed if their films have this many votes in total. */
const MIN_VOTE_COUNT = 2_000;

/** A director whose films have this many votes is also known by surname: "Hitchcock". */
const SURNAME_MIN_VOTE_COUNT = 25_000;

const PEOPLE_PER_BATCH = 200;

/** Names as TMDB spells them, by the stem of their concatenated words: "tomhank". */
export type PersonIndex = ReadonlyMap<string, string>;

interface Person {
  name: string;
  filmCount: number;
  voteCount: number;
  directorVoteCount: number;
}

function listPeople(films: IndexedFilm[]): Person[] {
  const peopleByName = new Map<string, Person>();
  for (const film of films) {
    for (const name of listCredits(film)) {
      const person = peopleByName.get(name) ?? {
        name,
        filmCount: 0,
        voteCount: 0,
        directorVoteCount: 0,
      };
      person.filmCount += 1;
      person.voteCount += film.voteCount;
      person.directorVoteCount += film.directors.includes(name) ? film.voteCount : 0;
      peopleByName.set(name, person);
    }
  }
  return [...peopleByName.values()].filter(person => person.voteCount >= MIN_VOTE_COUNT);
}

/** Returns the keys of the full name, the name without initials and "Jr.", and the surname. */
function listNameKeys({ name, directorVoteCount }: Person): string[] {
  const words = splitWords(name);
  const mainWords = words.filter(word => word.length > 1 && word !== 'jr');
  const fullNames = [words, mainWords]
    .filter(nameWords => nameWords.length > 1)
    .map(nameWords => nameWords.join(''));
  const surnames = directorVoteCount >= SURNAME_MIN_VOTE_COUNT ? mainWords.slice(-1) : [];
  return [...fullNames, ...surnames].map(stemWord);
}

/** "Story" and "Bird" are surnames of directors, but people who type them mean something else. */
function isOrdinaryWord(key: string, person: Person, textIndex: TextIndex): boolean {
  return (
    isStopWord(key) ||
    getAssociations(key).length > 0 ||
    textIndex.findMatches(key).length >= person.filmCount
  );
}

export async function buildPersonIndex(
  films: IndexedFilm[],
  textIndex: TextIndex,
): Promise<PersonIndex> {
  const namesByKey = new Map<string, string>();
  // Ascending, so that a shared key ends up with the best-known person.
  for (const batch of chunk(sortBy(listPeople(films), 'voteCount'), PEOPLE_PER_BATCH)) {
    for (const person of batch) {
      const keys = listNameKeys(person).filter(key => !isOrdinaryWord(key, person, textIndex));
      for (const key of keys) {
        namesByKey.set(key, person.name);
      }
    }
    await yieldToEventLoop();
  }
  return namesByKey;
}

export function findPersonName(personIndex: PersonIndex, words: string[]): string | undefined {
  const name = personIndex.get(stemWord(words.join('')));
  // "Green grass" has the key of Paul Greengrass, but no word in common with that name.
  return splitWords(name ?? '').some(word => words.includes(word)) ? name : undefined;
}
