import {
  addScore,
  addScores,
  createFilmScores,
  getScore,
  type FilmScores,
} from '../indexing/film-scores.js';
import { getRatingOffset, type IndexedFilm } from '../indexing/indexed-film.js';
import { getConceptScores, getMainConcepts, type MoodIndex } from '../indexing/mood-index.js';
import { isToneTag } from '../indexing/tone-tags.js';
import type { GenreName } from '../lexicon/concept.js';
import { getSimilarityWeight } from '../lexicon/similarity-weights.js';

const COMPARED_CONCEPT_COUNT = 40;

/** The parts of the similarity score. They add up to 1. */
const WEIGHTS = {
  concepts: 0.5,
  keywords: 0.15,
  genres: 0.1,
  rating: 0.13,
  era: 0.05,
  language: 0.07,
};

/** Films released this many years apart get half of the era part. */
const ERA_HALF_LIFE_YEARS = 15;

/** Shared keywords with this total IDF, about two rare ones, get half of the keyword part. */
const KEYWORD_HALF_SATURATION_IDF = 12;

/** Each of these that only the compared film has changes the mood, and lowers the score. */
const VIOLENT_GENRES: GenreName[] = ['action', 'crime', 'horror', 'thriller'];
const ADDED_VIOLENT_GENRE_FACTOR = 0.85;

/** The cosine of the concept scores, so a film with a bit of everything resembles nothing. */
function scoreSharedConcepts(referenceFilm: IndexedFilm, index: MoodIndex): FilmScores {
  const { films, conceptNorms } = index;
  const dotProducts = new Float32Array(films.length);
  for (const concept of getMainConcepts(index, referenceFilm, COMPARED_CONCEPT_COUNT)) {
    const scores = getConceptScores(index, concept);
    addScores(
      dotProducts,
      scores,
      getSimilarityWeight(concept) ** 2 * getScore(scores, referenceFilm),
    );
  }
  const referenceNorm = getScore(conceptNorms, referenceFilm);
  return createFilmScores(
    films,
    film => getScore(dotProducts, film) / (referenceNorm * getScore(conceptNorms, film) || 1),
  );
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
  const sharedCount = first.genres.filter(genre => second.genres.includes(genre)).length;
  return sharedCount / (first.genres.length + second.genres.length - sharedCount || 1);
}

function countAddedViolentGenres(referenceFilm: IndexedFilm, film: IndexedFilm): number {
  return VIOLENT_GENRES.filter(
    genre => film.genres.includes(genre) && !referenceFilm.genres.includes(genre),
  ).length;
}

/** Someone who names a good film expects one as good. Each point below it halves this score. */
function scoreComparableRating(referenceFilm: IndexedFilm, film: IndexedFilm): number {
  return 0.5 ** Math.max(getRatingOffset(referenceFilm) - getRatingOffset(film), 0);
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
  return createFilmScores(index.films, film => {
    const similarity =
      WEIGHTS.concepts * getScore(conceptScores, film) +
      WEIGHTS.keywords * getScore(keywordScores, film) +
      WEIGHTS.genres * scoreSharedGenres(referenceFilm, film) +
      WEIGHTS.rating * scoreComparableRating(referenceFilm, film) +
      WEIGHTS.era * scoreSharedEra(referenceFilm, film) +
      (film.originalLanguage === referenceFilm.originalLanguage ? WEIGHTS.language : 0);
    // Any film of the same genre and era reaches about 0.4. Squaring separates the close ones.
    return (
      similarity ** 2 * ADDED_VIOLENT_GENRE_FACTOR ** countAddedViolentGenres(referenceFilm, film)
    );
  });
}
