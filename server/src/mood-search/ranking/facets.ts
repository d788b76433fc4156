import { compact, sumBy, uniq } from 'lodash-es';

import { addScore, addScores, saturateEvidence, type FilmScores } from '../indexing/film-scores.js';
import { getConceptScores, type MoodIndex } from '../indexing/mood-index.js';
import { getAssociations } from '../lexicon/lookup.js';
import type { ParsedQuery, Topics } from '../parser/parse-query.js';
import { scoreSimilarity } from './similarity.js';

/** Facet weights, relative to 1 for a concept that the query names once. */
const REFERENCE_FILM_WEIGHT = 2.5;
const TERM_WEIGHT = { min: 0.15, max: 0.9 };

/** The worth of a film's own mention of a term, relative to the concepts that the term suggests. */
const MENTION_FACTORS = { literal: 2, figurative: 0.5 };
const MAX_FIGURATIVE_KEYWORD_SHARE = 0.15;

/** One requirement of the query, and how well each film meets it, from 0 to 1. */
export interface Facet {
  scores: FilmScores;
  weight: number;
}

/**
 * Creates a facet for each concept that the query names, or that several of its terms suggest:
 * "vault" and "crew" together mean a heist. Repetition adds weight, but less each time.
 */
function createConceptFacets({ concepts, terms }: Topics, index: MoodIndex): Facet[] {
  const mentions = [
    ...concepts.map(concept => ({ concept, strength: 1 })),
    ...terms.flatMap(getAssociations),
  ];
  return uniq(mentions.map(mention => mention.concept)).flatMap(concept => {
    const ownMentions = mentions.filter(mention => mention.concept === concept);
    if (ownMentions.length === 1 && !concepts.includes(concept)) {
      return [];
    }
    const strength = sumBy(ownMentions, mention => mention.strength);
    return {
      scores: getConceptScores(index, concept),
      weight: Math.min(strength, Math.sqrt(strength)),
    };
  });
}

/**
 * A term matches the films that mention it and, less, the concepts that it suggests. It weighs more
 * the more often films have it as a keyword, which separates subjects ("lighthouse") from
 * incidental words ("afternoon").
 */
function createTermFacet(term: string, index: MoodIndex): Facet | undefined {
  const matches = index.textIndex.findMatches(term);
  const associations = getAssociations(term);
  if (matches.length === 0 && associations.length === 0) {
    return undefined;
  }
  const keywordShare = matches.filter(match => match.isKeyword).length / (matches.length + 1);
  const topicality = Math.max(keywordShare, ...associations.map(({ strength }) => strength));
  // "Pajamas" suggests a mood, and a film that happens to mention them is no better for it.
  const isFigurative = keywordShare < MAX_FIGURATIVE_KEYWORD_SHARE && associations.length > 0;

  const evidence = new Float32Array(index.films.length);
  for (const match of matches) {
    addScore(
      evidence,
      match.film,
      MENTION_FACTORS[isFigurative ? 'figurative' : 'literal'] * match.evidence,
    );
  }
  for (const { concept, strength } of associations) {
    addScores(evidence, getConceptScores(index, concept), strength);
  }
  return {
    scores: evidence.map(saturateEvidence),
    weight: Math.min(TERM_WEIGHT.min + topicality, TERM_WEIGHT.max),
  };
}

export function createTopicFacets(topics: Topics, index: MoodIndex): Facet[] {
  return [
    ...createConceptFacets(topics, index),
    ...compact(topics.terms.map(term => createTermFacet(term, index))),
  ];
}

/** Returns everything that `query` asks for. */
export function createIncludedFacets(query: ParsedQuery, index: MoodIndex): Facet[] {
  return [
    ...createTopicFacets(query.included, index),
    ...query.referenceFilms.map(film => ({
      scores: scoreSimilarity(film, index),
      weight: REFERENCE_FILM_WEIGHT,
    })),
  ];
}
