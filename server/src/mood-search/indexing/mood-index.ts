import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { chunk, orderBy } from 'lodash-es';

import type { Concept } from '../lexicon/concept.js';
import { CONCEPTS } from '../lexicon/concepts.js';
import { getSimilarityWeight } from '../lexicon/similarity-weights.js';
import { scoreConcept } from './concept-scores.js';
import { addScores, getScore, type FilmScores } from './film-scores.js';
import { createFilmConverter, type IndexedFilm, type SearchableFilm } from './indexed-film.js';
import { buildPersonIndex, type PersonIndex } from './person-index.js';
import { buildTextIndex, type TextIndex } from './text-index.js';
import { createTitleIndex, type TitleIndex } from './title-index.js';

const FILMS_PER_BATCH = 50;

/** Everything that a search reads. It does not change once built. */
export interface MoodIndex {
  films: IndexedFilm[];
  textIndex: TextIndex;
  titleIndex: TitleIndex;
  personIndex: PersonIndex;
  scoresByConcept: Map<Concept, FilmScores>;
  /** The Euclidean norm of each film's concept scores, each times its similarity weight. */
  conceptNorms: FilmScores;
}

/** Works in steps of a few milliseconds, so the process serves requests during a build. */
export async function buildMoodIndex(searchableFilms: SearchableFilm[]): Promise<MoodIndex> {
  const convertFilm = createFilmConverter();
  const films: IndexedFilm[] = [];
  const titleIndex = createTitleIndex();
  for (const batch of chunk(searchableFilms, FILMS_PER_BATCH)) {
    for (const searchableFilm of batch) {
      const film = convertFilm(searchableFilm, films.length);
      films.push(film);
      titleIndex.addFilm(film);
    }
    await yieldToEventLoop();
  }

  const textIndex = await buildTextIndex(films);
  const personIndex = await buildPersonIndex(films, textIndex);
  const scoresByConcept = new Map<Concept, FilmScores>();
  const squareSums = new Float32Array(films.length);
  for (const concept of CONCEPTS) {
    const scores = scoreConcept(concept, films, textIndex);
    scoresByConcept.set(concept, scores);
    const weight = getSimilarityWeight(concept);
    addScores(
      squareSums,
      scores.map(score => (weight * score) ** 2),
    );
    await yieldToEventLoop();
  }
  const conceptNorms = squareSums.map(Math.sqrt);
  return { films, textIndex, titleIndex, personIndex, scoresByConcept, conceptNorms };
}

export function getConceptScores(index: MoodIndex, concept: Concept): FilmScores {
  const scores = index.scoresByConcept.get(concept);
  if (!scores) {
    throw new Error(`concept ${concept.id} is not in the index`);
  }
  return scores;
}

/** Returns the concepts that `film` has most strongly, strongest first. */
export function getMainConcepts(index: MoodIndex, film: IndexedFilm, maxCount: number): Concept[] {
  const getFilmScore = (concept: Concept) => getScore(getConceptScores(index, concept), film);
  return orderBy(CONCEPTS, getFilmScore, 'desc').slice(0, maxCount);
}
