import { intersection, sumBy, uniq } from 'lodash-es';

import type { Concept } from '../lexicon/concept.js';
import { getAssociations, getNamedConcepts, type Association } from '../lexicon/lookup.js';

/** More than one weak hint, and less than one hint. */
const MIN_CONCEPT_STRENGTH = 0.33;

export interface Topics {
  /** The concepts that the query names. */
  concepts: Concept[];
  /** Those and the concepts that it suggests, each with its total strength over all phrases. */
  associations: Association[];
  /** The phrase keys of the content words that name no concept. */
  terms: string[];
}

/**
 * Returns the meanings of `key` that the whole query supports best: "cooking" means `food`, but
 * not beside "dealers" and "meth". One weak hint never overrides a named concept.
 */
function selectConcepts(key: string, getTotalStrength: (concept: Concept) => number): Concept[] {
  const getPriority = (concept: Concept) =>
    getTotalStrength(concept) +
    (getNamedConcepts(key).includes(concept) ? MIN_CONCEPT_STRENGTH : 0);
  const candidates = getAssociations(key).map(association => association.concept);
  const minPriority = Math.max(MIN_CONCEPT_STRENGTH, ...candidates.map(getPriority));
  return candidates.filter(concept => getPriority(concept) >= minPriority);
}

export function resolveTopics(phraseKeys: string[]): Topics {
  const keys = uniq(phraseKeys);
  const allAssociations = keys.flatMap(getAssociations);
  const getTotalStrength = (concept: Concept) =>
    sumBy(allAssociations, association =>
      association.concept === concept ? association.strength : 0,
    );
  const selectedConcepts = uniq(keys.flatMap(key => selectConcepts(key, getTotalStrength)));
  return {
    concepts: intersection(keys.flatMap(getNamedConcepts), selectedConcepts),
    associations: selectedConcepts.map(concept => ({
      concept,
      strength: getTotalStrength(concept),
    })),
    terms: keys.filter(key => getNamedConcepts(key).length === 0),
  };
}
