import { splitWords } from '../text/words.js';
import type { IndexedFilm } from './indexed-film.js';

/** What follows the series name in "Mad Max: Fury Road" or "Harry Potter and the …". */
const SUBTITLE_PATTERN = /(:| - | and the | or \().*/;

/** A full title wins over a series name unless that film has this many times the votes. */
const FULL_TITLE_VOTE_FACTOR = 10;

export interface TitleIndex {
  addFilm(film: IndexedFilm): void;
  /** Returns the best-known film with that title, original title or series name. */
  findFilm(title: string): IndexedFilm | undefined;
}

/** Ignores a leading article and spaces, so "wall e", "walle" and "WALL·E" are one title. */
function getTitleKey(title: string): string {
  return splitWords(title).join(' ').replace(/^the /, '').replaceAll(' ', '');
}

export function createTitleIndex(): TitleIndex {
  const entriesByKey = new Map<string, { film: IndexedFilm; priority: number }>();

  function addTitle(title: string, film: IndexedFilm, priority: number): void {
    const key = getTitleKey(title);
    if (key !== '' && priority > (entriesByKey.get(key)?.priority ?? -1)) {
      entriesByKey.set(key, { film, priority });
    }
  }

  return {
    addFilm(film) {
      addTitle(film.title, film, film.voteCount * FULL_TITLE_VOTE_FACTOR);
      addTitle(film.originalTitle, film, film.voteCount);
      addTitle(film.title.replace(SUBTITLE_PATTERN, ''), film, film.voteCount);
    },
    findFilm: title => entriesByKey.get(getTitleKey(title))?.film,
  };
}
