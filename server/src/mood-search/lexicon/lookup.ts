import { memoize, orderBy, uniq, uniqBy } from 'lodash-es';

import { isStopWord } from '../text/stop-words.js';
import { getPhraseKey } from '../text/words.js';
import { DEFINING_GENRE_WEIGHT, type Concept } from './concept.js';
import { CONCEPTS } from './concepts.js';

/** How strongly some text means a concept. A phrase that names the concept has strength 1. */
export interface Association {
  concept: Concept;
  strength: number;
}

export const getKeywordKeys = memoize((concept: Concept) => ({
  keys: uniq(concept.keywords.map(getPhraseKey)),
  relatedKeys: uniq(concept.relatedKeywords.map(getPhraseKey)),
}));

/** Keeps digits, because "5 year old" is not the same idiom as "year old". */
function getContentStems(key: string): string[] {
  return key.split(' ').filter(stem => !isStopWord(stem) || /\d/.test(stem));
}

function indexConcepts(getKeys: (concept: Concept) => string[]): Map<string, Concept[]> {
  const conceptsByKey = new Map<string, Concept[]>();
  for (const concept of CONCEPTS) {
    for (const key of uniq(getKeys(concept))) {
      conceptsByKey.set(key, [...(conceptsByKey.get(key) ?? []), concept]);
    }
  }
  return conceptsByKey;
}

const BY_PHRASE = indexConcepts(concept => concept.phrases.map(getPhraseKey));
const BY_KEYWORD = indexConcepts(concept => getKeywordKeys(concept).keys);
const BY_RELATED_KEYWORD = indexConcepts(concept => getKeywordKeys(concept).relatedKeys);
const BY_HINT = indexConcepts(concept => concept.hints?.map(getPhraseKey) ?? []);
const BY_WEAK_HINT = indexConcepts(concept => concept.weakHints?.map(getPhraseKey) ?? []);
const BY_WORD = indexConcepts(({ phrases, keywords }) =>
  [...phrases, ...keywords].map(getPhraseKey).flatMap(getContentStems),
);

const EXPLICIT_SOURCES = [
  { conceptsByKey: BY_HINT, strength: 0.6 },
  { conceptsByKey: BY_WEAK_HINT, strength: 0.3 },
];

const ALL_SOURCES = [
  ...EXPLICIT_SOURCES,
  { conceptsByKey: BY_KEYWORD, strength: 0.6 },
  { conceptsByKey: BY_RELATED_KEYWORD, strength: 0.3 },
  { conceptsByKey: BY_WORD, strength: 0.3 },
];

const PHRASE_KEYS_BY_CONTENT = new Map(
  [...BY_PHRASE.keys()].map(key => [getContentStems(key).join(' '), key]),
);

export function isLexiconPhrase(key: string): boolean {
  return BY_PHRASE.has(key) || BY_KEYWORD.has(key) || BY_RELATED_KEYWORD.has(key);
}

/** Returns the key of the phrase that differs from `key` only in its stop words. */
export function findIdiomKey(key: string): string | undefined {
  return PHRASE_KEYS_BY_CONTENT.get(getContentStems(key).join(' '));
}

export function getNamedConcepts(key: string): Concept[] {
  return BY_PHRASE.get(key) ?? [];
}

/** "Vault" suggests `heist`. A key that many concepts share suggests each of them less. */
export function getAssociations(key: string): Association[] {
  const named = getNamedConcepts(key).map(concept => ({ concept, strength: 1 }));
  // "Bleak" is also a keyword of `dark`, but someone who types it means `bleak`.
  const sources = named.length > 0 ? EXPLICIT_SOURCES : ALL_SOURCES;
  const suggested = sources.flatMap(({ conceptsByKey, strength }) => {
    const concepts = conceptsByKey.get(key) ?? [];
    return concepts.map(concept => ({ concept, strength: strength / Math.sqrt(concepts.length) }));
  });
  return uniqBy(orderBy([...named, ...suggested], 'strength', 'desc'), 'concept');
}

export function findOppositeConcept({ oppositeId }: Concept): Concept | undefined {
  return CONCEPTS.find(concept => concept.id === oppositeId);
}

export function getDefiningGenres(concept: Concept): string[] {
  return Object.entries(concept.genreWeights)
    .filter(([, weight]) => weight >= DEFINING_GENRE_WEIGHT)
    .map(([genre]) => genre);
}
