import { compact, partition, reject, uniq } from 'lodash-es';

import { containsPhrase, type IndexedFilm } from '../indexing/indexed-film.js';
import { getMainConcepts, type MoodIndex } from '../indexing/mood-index.js';
import { isToneTag } from '../indexing/tone-tags.js';
import type { Concept } from '../lexicon/concept.js';
import { getAssociations, getKeywordKeys } from '../lexicon/lookup.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import { findDetail, type Detail } from './details.js';

const MAIN_CONCEPT_COUNT = 12;

/** Beyond this count a film's tone tags contradict each other, so none is central. */
const MAX_CENTRAL_TONE_TAG_COUNT = 3;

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

/** Returns the keywords that the film's main concepts or its overview confirm, best first. */
function getCentralKeys(film: IndexedFilm, index: MoodIndex): string[] {
  const { keys } = getEvidence(getMainConcepts(index, film, MAIN_CONCEPT_COUNT));
  const conceptKeys = keys.filter(key => film.keywordKeys.includes(key));
  const isInOverview = (key: string) => containsPhrase(film.overviewKey, key);
  return uniq([
    ...partition(conceptKeys, isInOverview).flat(),
    ...film.keywordKeys.filter(isInOverview),
  ]).filter(key => !isToneTag(key) || film.toneTagCount <= MAX_CENTRAL_TONE_TAG_COUNT);
}

export function listFacetEvidence(query: ParsedQuery, index: MoodIndex): FacetEvidence[] {
  const { concepts, terms } = query.included;
  return [
    ...uniq(concepts).map(concept => getEvidence([concept])),
    ...terms.map(term => ({
      keys: [term],
      relatedKeys: getEvidence(getAssociations(term).map(({ concept }) => concept)).keys,
    })),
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
    overviewDetails.filter(({ role }) => role === 'subject' || role === 'setting'),
    compact(relatedKeys.filter(isKeyword).map(findDetail)),
  ];
}

/** Returns what the film is mostly about, whatever the query. */
export function findCentralDetails(film: IndexedFilm, index: MoodIndex): Detail[] {
  // A film has a keyword for every place that it visits, so a setting needs the overview too.
  const isMinorSetting = (key: string) =>
    findDetail(key)?.role === 'setting' && !containsPhrase(film.overviewKey, key);
  return compact(reject(getCentralKeys(film, index), isMinorSetting).map(findDetail));
}
