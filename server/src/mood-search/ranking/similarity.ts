import { intersection, orderBy, sumBy } from 'lodash-es';

import { addScore, createFilmScores, getScore, type FilmScores } from '../indexing/film-scores.js';
import type { IndexedFilm } from '../indexing/indexed-film.js';
import { getConceptScores, type MoodIndex } from '../indexing/mood-index.js';
import { isToneTag } from '../indexing/tone-tags.js';
import type { Concept } from '../lexicon/concept.js';

const COMPARED_CONCEPT_COUNT = 15;

/** The parts of the similarity score. They add up to 1. */
const WEIGHTS = { concepts: 0.45, keywords: 0.25, genres: 0.2, era: 0.1 };

/** Films released this many years apart get half of the era part. */
const ERA_HALF_LIFE_YEARS = 15;

/** Shared keywords with this total IDF, about two rare ones, get half of the keyword part. */
const KEYWORD_HALF_SATURATION_IDF = 12;

/** Returns the concepts that `film` has most strongly, strongest first. */
export function getMainConcepts(film: IndexedFilm, index: MoodIndex): Concept[] {
  return orderBy([...index.scoresByConcept], ([, scores]) => getScore(scores, film), 'desc')
    .slice(0, COMPARED_CONCEPT_COUNT)
    .map(([concept]) => concept);
}

/** The share of the reference film's main concepts that each film has too. */
function scoreSharedConcepts(referenceFilm: IndexedFilm, index: MoodIndex): FilmScores {
  const conceptScores = getMainConcepts(referenceFilm, index).map(concept =>
    getConceptScores(index, concept),
  );
  const sumOverlap = (film: IndexedFilm) =>
    sumBy(conceptScores, scores =>
      Math.min(getScore(scores, film), getScore(scores, referenceFilm)),
    );
  const maxOverlap = sumOverlap(referenceFilm) || 1;
  return createFilmScores(index.films, film => sumOverlap(film) / maxOverlap);
}

function scoreSharedKeywords(
  referenceFilm: IndexedFilm,
  { films, textIndex }: MoodIndex,
): FilmScores {
  const idfTotals = new Float32Array(films.length);
  for (const key of referenceFilm.keywordKeys.filter(key => !isToneTag(key))) {
    const matches = textIndex.findMatches(key);
    const idf = Math.log(films.length / matches.length);
    for (const { film, evidence } of matches) {
      addScore(idfTotals, film, idf * evidence);
    }
  }
  return idfTotals.map(total => total / (total + KEYWORD_HALF_SATURATION_IDF));
}

/** The Jaccard index of the two films' genres. */
function scoreSharedGenres(first: IndexedFilm, second: IndexedFilm): number {
  const sharedCount = intersection(first.genres, second.genres).length;
  return sharedCount / (first.genres.length + second.genres.length - sharedCount || 1);
}

function scoreSharedEra(first: IndexedFilm, second: IndexedFilm): number {
  if (first.year === null || second.year === null) {
    return 0;
  }
  return 0.5 ** (Math.abs(first.year - second.year) / ERA_HALF_LIFE_YEARS);
}

/** Scores from 0 to 1 how much each film resembles `referenceFilm`. */
export function scoreSimilarity(referenceFilm: IndexedFilm, index: MoodIndex): FilmScores {
  const conceptScores = scoreSharedConcepts(referenceFilm, index);
  const keywordScores = scoreSharedKeywords(referenceFilm, index);
  return createFilmScores(
    index.films,
    film =>
      WEIGHTS.concepts * getScore(conceptScores, film) +
      WEIGHTS.keywords * getScore(keywordScores, film) +
      WEIGHTS.genres * scoreSharedGenres(referenceFilm, film) +
      WEIGHTS.era * scoreSharedEra(referenceFilm, film),
  );
}
