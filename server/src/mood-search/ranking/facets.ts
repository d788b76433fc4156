import { compact, intersection } from 'lodash-es';

import {
  addScore,
  addScores,
  createFilmScores,
  saturateEvidence,
  type FilmScores,
} from '../indexing/film-scores.js';
import { listCredits, type IndexedFilm } from '../indexing/indexed-film.js';
import { getConceptScores, type MoodIndex } from '../indexing/mood-index.js';
import { getAssociations, type Association } from '../lexicon/lookup.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import type { Topics } from '../parser/topics.js';
import { scoreSimilarity } from './similarity.js';

/** Facet weights, relative to 1 for a concept that the query names once. */
const REFERENCE_FILM_WEIGHT = 5;
/** Added to the concept's own weight, so that resemblance does not outweigh "darker". */
const COMPARATIVE_WEIGHT = 2;
const TERM_WEIGHT = { min: 0.1, max: 0.9 };

/** The worth of a film's own mention of a term, relative to the concepts that the term suggests. */
const MENTION_FACTOR = 2;

/** One requirement of the query, and how well each film meets it, from 0 to 1. */
export interface Facet {
  scores: FilmScores;
  weight: number;
}

/** Repetition adds weight to a concept, but less each time. */
function createConceptFacet({ concept, strength }: Association, index: MoodIndex): Facet {
  return {
    scores: getConceptScores(index, concept),
    weight: Math.min(strength, Math.sqrt(strength)),
  };
}

/**
 * A term matches the films that mention it and, less, the concepts that it suggests. It weighs more
 * the more often films have it as a keyword, which separates subjects ("lighthouse") from
 * incidental and figurative words ("afternoon", "pajamas").
 */
function createTermFacet(term: string, index: MoodIndex): Facet | undefined {
  const matches = index.textIndex.findMatches(term);
  if (matches.length === 0) {
    return undefined;
  }
  const evidence = new Float32Array(index.films.length);
  for (const match of matches) {
    addScore(evidence, match.film, MENTION_FACTOR * match.evidence);
  }
  for (const { concept, strength } of getAssociations(term)) {
    addScores(evidence, getConceptScores(index, concept), strength);
  }
  const keywordShare = matches.filter(match => match.isKeyword).length / (matches.length + 1);
  return {
    scores: evidence.map(saturateEvidence),
    weight: Math.min(TERM_WEIGHT.min + keywordShare, TERM_WEIGHT.max),
  };
}

/** Scores a film by the share of `personNames` in its credits. */
function createPersonFacet(personNames: string[], index: MoodIndex): Facet {
  const getShare = (film: IndexedFilm) =>
    intersection(listCredits(film), personNames).length / personNames.length;
  return { scores: createFilmScores(index.films, getShare), weight: 1 };
}

export function createTopicFacets({ associations, terms }: Topics, index: MoodIndex): Facet[] {
  return [
    ...associations.map(association => createConceptFacet(association, index)),
    ...compact(terms.map(term => createTermFacet(term, index))),
  ];
}

/** Returns everything that `query` asks for. */
export function createIncludedFacets(query: ParsedQuery, index: MoodIndex): Facet[] {
  return [
    ...createTopicFacets(query.included, index),
    ...(query.personNames.length > 0 ? [createPersonFacet(query.personNames, index)] : []),
    ...query.referenceFilms.map(film => ({
      scores: scoreSimilarity(film, index),
      weight: REFERENCE_FILM_WEIGHT,
    })),
    ...query.increasedConcepts.map(concept => ({
      scores: getConceptScores(index, concept),
      weight: COMPARATIVE_WEIGHT,
    })),
  ];
}
