import { getScore } from '../indexing/film-scores.js';
import type { IndexedFilm } from '../indexing/indexed-film.js';
import { getConceptScores, type MoodIndex } from '../indexing/mood-index.js';
import type { Concept } from '../lexicon/concept.js';
import { findOppositeConcept } from '../lexicon/lookup.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import type { Facet } from './facets.js';

/** Half of what one keyword is worth. */
const MIN_SCORE_DIFFERENCE = 0.25;

/**
 * Beyond these scores, differences reflect only how many keywords a film has. Without the bounds,
 * "like Hereditary but scarier" would find nothing.
 */
const STRONG_SCORE = 0.75;
const WEAK_SCORE = 0.2;

function isClearlyHigher(score: number, referenceScore: number): boolean {
  return score >= Math.min(referenceScore + MIN_SCORE_DIFFERENCE, STRONG_SCORE);
}

function isClearlyLower(score: number, referenceScore: number): boolean {
  return score <= Math.max(referenceScore - MIN_SCORE_DIFFERENCE, WEAK_SCORE);
}

/** Whether `film` differs from each reference film as "darker" or "less violent" requires. */
export function matchesComparisons(
  film: IndexedFilm,
  query: ParsedQuery,
  index: MoodIndex,
): boolean {
  return query.referenceFilms.every(referenceFilm => {
    const getScorePair = (concept: Concept) => {
      const scores = getConceptScores(index, concept);
      return [getScore(scores, film), getScore(scores, referenceFilm)] as const;
    };
    return (
      query.increasedConcepts.every(concept => isClearlyHigher(...getScorePair(concept))) &&
      query.decreasedConcepts.every(concept => isClearlyLower(...getScorePair(concept)))
    );
  });
}

/** Returns the negated facets that comparatives imply: "darker" is also "not lighthearted". */
export function createOppositeFacets(query: ParsedQuery, index: MoodIndex): Facet[] {
  return query.increasedConcepts
    .flatMap(concept => findOppositeConcept(concept) ?? [])
    .map(concept => ({ scores: getConceptScores(index, concept), weight: 1 }));
}
