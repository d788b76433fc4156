import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { chunk } from 'lodash-es';

import type { Concept } from '../lexicon/concept.js';
import { CONCEPTS } from '../lexicon/concepts.js';
import { scoreConcept } from './concept-scores.js';
import type { FilmScores } from './film-scores.js';
import { createFilmConverter, type IndexedFilm, type SearchableFilm } from './indexed-film.js';
import { createTextIndex, type TextIndex } from './text-index.js';
import { createTitleIndex, type TitleIndex } from './title-index.js';

const FILMS_PER_BATCH = 50;

/** Everything that a search reads. It does not change once built. */
export interface MoodIndex {
  films: IndexedFilm[];
  textIndex: TextIndex;
  titleIndex: TitleIndex;
  scoresByConcept: Map<Concept, FilmScores>;
}

/** Works in steps of a few milliseconds, so the process serves requests during a build. */
export async function buildMoodIndex(searchableFilms: SearchableFilm[]): Promise<MoodIndex> {
  const convertFilm = createFilmConverter();
  const films: IndexedFilm[] = [];
  const textIndex = createTextIndex();
  const titleIndex = createTitleIndex();
  for (const batch of chunk(searchableFilms, FILMS_PER_BATCH)) {
    for (const searchableFilm of batch) {
      const film = convertFilm(searchableFilm, films.length);
      films.push(film);
      textIndex.addFilm(film);
      titleIndex.addFilm(film);
    }
    await yieldToEventLoop();
  }

  const scoresByConcept = new Map<Concept, FilmScores>();
  for (const concept of CONCEPTS) {
    scoresByConcept.set(concept, scoreConcept(concept, films, textIndex));
    await yieldToEventLoop();
  }
  return { films, textIndex, titleIndex, scoresByConcept };
}

export function getConceptScores(index: MoodIndex, concept: Concept): FilmScores {
  const scores = index.scoresByConcept.get(concept);
  if (!scores) {
    throw new Error(`concept ${concept.id} is not in the index`);
  }
  return scores;
}
