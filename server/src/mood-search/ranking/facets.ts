import { uniq } from 'lodash-es';

import {
  addScore,
  createFilmScores,
  getScore,
  saturateEvidence,
  type FilmScores,
} from '../indexing/film-scores.js';
import { getConceptScores, type MoodIndex } from '../indexing/mood-index.js';
import type { Concept } from '../lexicon/concept.js';
import { findLexiconEntry, findOppositeConcept } from '../lexicon/lookup.js';
import type { ParsedQuery, Topics } from '../parser/parse-query.js';
import { scoreSimilarity } from './similarity.js';

/** Facet weights, relative to 1 for a concept that the query names once. */
const REFERENCE_FILM_WEIGHT = 2.5;
const OPPOSITE_CONCEPT_WEIGHT = 0.3;
const MIN_TERM_WEIGHT = 0.15;
const LEXICON_KEYWORD_TERM_WEIGHT = 0.9;

/** Makes a film's own keyword worth more than the concepts that list the keyword. */
const TERM_EVIDENCE_FACTOR = 2;

/** The share of a concept's score that a film gets for a term in that field of the concept. */
const CONCEPT_SHARES = { keywords: 0.6, relatedKeywords: 0.35 };

/** One requirement of the query, and how well each film meets it, from 0 to 1. */
export interface Facet {
  scores: FilmScores;
  weight: number;
}

/** "Sad, tragic and snowy" gives `sad` more weight than `winter`, but not twice as much. */
function createConceptFacets(concepts: Concept[], index: MoodIndex): Facet[] {
  return uniq(concepts).map(concept => ({
    scores: getConceptScores(index, concept),
    weight: Math.sqrt(concepts.filter(other => other === concept).length),
  }));
}

/**
 * A term matches the films that mention it and, less, the concepts that list it: "vault" also
 * finds heists. Its weight is higher the more often films have it as a keyword, which separates
 * subjects ("lighthouse") from incidental words ("afternoon").
 */
function createTermFacets(term: string, index: MoodIndex): Facet[] {
  const matches = index.textIndex.findMatches(term);
  const entry = findLexiconEntry(term);
  if (matches.length === 0 && !entry) {
    return [];
  }
  const evidence = new Float32Array(index.films.length);
  for (const match of matches) {
    addScore(evidence, match.film, TERM_EVIDENCE_FACTOR * match.evidence);
  }
  for (const field of ['keywords', 'relatedKeywords'] as const) {
    const concepts = entry?.[field] ?? [];
    for (const scores of concepts.map(concept => getConceptScores(index, concept))) {
      const share = CONCEPT_SHARES[field] / Math.sqrt(concepts.length);
      for (const film of index.films) {
        addScore(evidence, film, share * getScore(scores, film));
      }
    }
  }

  const keywordShare = matches.filter(match => match.isKeyword).length / (matches.length + 1);
  const weight = entry?.keywords.length
    ? LEXICON_KEYWORD_TERM_WEIGHT
    : Math.min(MIN_TERM_WEIGHT + keywordShare, LEXICON_KEYWORD_TERM_WEIGHT);
  return [
    {
      scores: createFilmScores(index.films, film => saturateEvidence(getScore(evidence, film))),
      weight,
    },
  ];
}

export function createTopicFacets({ concepts, terms }: Topics, index: MoodIndex): Facet[] {
  return [
    ...createConceptFacets(concepts, index),
    ...terms.flatMap(term => createTermFacets(term, index)),
  ];
}

/** Returns everything that `query` asks for. */
export function createIncludedFacets(query: ParsedQuery, index: MoodIndex): Facet[] {
  const oppositeConcepts = uniq(
    query.negated.concepts.flatMap(concept => findOppositeConcept(concept) ?? []),
  );
  return [
    ...createTopicFacets(query.included, index),
    ...query.referenceFilms.map(film => ({
      scores: scoreSimilarity(film, index),
      weight: REFERENCE_FILM_WEIGHT,
    })),
    ...oppositeConcepts.map(concept => ({
      scores: getConceptScores(index, concept),
      weight: OPPOSITE_CONCEPT_WEIGHT,
    })),
  ];
}
