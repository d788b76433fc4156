import { compact, intersection, union } from 'lodash-es';

import { containsPhrase, listCredits, type IndexedFilm } from '../indexing/indexed-film.js';
import { getMainConcepts, type MoodIndex } from '../indexing/mood-index.js';
import { isToneTag } from '../indexing/tone-tags.js';
import type { Concept } from '../lexicon/concept.js';
import { getKeywordKeys } from '../lexicon/lookup.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import { findDetail, type Detail } from './details.js';

const MAIN_CONCEPT_COUNT = 16;

/** Beyond this count a film's tone tags contradict each other, so none is central. */
const MAX_CENTRAL_TONE_TAG_COUNT = 3;

const MAX_CENTRAL_KEYWORD_COUNT = 12;

/** The keywords that would explain a match on one facet. */
export interface FacetEvidence {
  keys: string[];
  relatedKeys: string[];
}

function getEvidence(concepts: Concept[]): FacetEvidence {
  return {
    keys: concepts.flatMap(concept => getKeywordKeys(concept).keys),
    relatedKeys: concepts.flatMap(concept => getKeywordKeys(concept).relatedKeys),
  };
}

function isStoryDetail(detail: Detail | undefined): boolean {
  return detail?.role === 'subject' || detail?.role === 'setting';
}

/**
 * A film has a keyword for every subplot and place that it visits, so such a keyword is minor
 * unless the overview confirms it or the film has few others.
 */
function isMinorKeyword(film: IndexedFilm, key: string): boolean {
  if (isToneTag(key)) {
    return film.toneTagCount > MAX_CENTRAL_TONE_TAG_COUNT;
  }
  return (
    isStoryDetail(findDetail(key)) &&
    film.keywordKeys.length - film.toneTagCount > MAX_CENTRAL_KEYWORD_COUNT &&
    !containsPhrase(film.overviewKey, key)
  );
}

/** Returns the keywords that the film's overview or its main concepts confirm, best first. */
function getCentralKeys(film: IndexedFilm, index: MoodIndex): string[] {
  const { keys } = getEvidence(getMainConcepts(index, film, MAIN_CONCEPT_COUNT));
  const conceptKeys = intersection(keys, film.keywordKeys);
  const overviewKeys = film.keywordKeys.filter(key => containsPhrase(film.overviewKey, key));
  return union(intersection(conceptKeys, overviewKeys), conceptKeys, overviewKeys).filter(
    key => !isMinorKeyword(film, key),
  );
}

export function listFacetEvidence(query: ParsedQuery, index: MoodIndex): FacetEvidence[] {
  const { associations, terms } = query.included;
  return [
    ...associations.map(({ concept }) => getEvidence([concept])),
    ...terms.map(term => ({ keys: [term], relatedKeys: [] })),
    ...query.referenceFilms.map(film => ({
      keys: getCentralKeys(film, index),
      relatedKeys: getEvidence(getMainConcepts(index, film, MAIN_CONCEPT_COUNT)).keys,
    })),
  ];
}

/** Returns the film's evidence for one facet in tiers, from the most to the least direct. */
export function findFacetDetails(
  film: IndexedFilm,
  { keys, relatedKeys }: FacetEvidence,
): Detail[][] {
  const isKeyword = (key: string) => film.keywordKeys.includes(key);
  const overviewDetails = compact(
    keys.filter(key => containsPhrase(film.overviewKey, key)).map(findDetail),
  );
  return [
    compact(keys.filter(isKeyword).map(findDetail)),
    // An adjective in the overview describes something in the story, and not the film.
    overviewDetails.filter(isStoryDetail),
    compact(relatedKeys.filter(isKeyword).map(findDetail)),
  ];
}

/** Returns what the film is mostly about, whatever the query. */
export function findCentralDetails(film: IndexedFilm, index: MoodIndex): Detail[] {
  return compact(getCentralKeys(film, index).map(findDetail));
}

/** Names the first of `personNames` who has a credit in `film`, if there is one. */
export function findCreditDetails(film: IndexedFilm, personNames: string[]): Detail[] {
  const [name] = intersection(personNames, listCredits(film));
  if (name === undefined) {
    return [];
  }
  return [{ role: 'trait', text: `${film.directors.includes(name) ? 'by' : 'with'} ${name}` }];
}
