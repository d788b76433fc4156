import { getPhraseKey } from '../text/words.js';
import { DEFINING_GENRE_WEIGHT, type Concept } from './concept.js';
import { CONCEPTS } from './concepts.js';

/** The concepts that list one phrase, by the field that lists it. */
export type LexiconEntry = Record<(typeof PHRASE_FIELDS)[number], Concept[]>;

const PHRASE_FIELDS = ['phrases', 'keywords', 'relatedKeywords'] as const;

function buildEntriesByKey(): Map<string, LexiconEntry> {
  const entriesByKey = new Map<string, LexiconEntry>();
  for (const concept of CONCEPTS) {
    for (const field of PHRASE_FIELDS) {
      for (const key of new Set(concept[field].map(getPhraseKey))) {
        const entry = entriesByKey.get(key) ?? { phrases: [], keywords: [], relatedKeywords: [] };
        entry[field].push(concept);
        entriesByKey.set(key, entry);
      }
    }
  }
  return entriesByKey;
}

const ENTRIES_BY_KEY = buildEntriesByKey();

/** `key` is a result of `getPhraseKey`. */
export function findLexiconEntry(key: string): LexiconEntry | undefined {
  return ENTRIES_BY_KEY.get(key);
}

export function findOppositeConcept({ oppositeId }: Concept): Concept | undefined {
  return CONCEPTS.find(concept => concept.id === oppositeId);
}

export function getDefiningGenres(concept: Concept): string[] {
  return Object.entries(concept.genreWeights)
    .filter(([, weight]) => weight >= DEFINING_GENRE_WEIGHT)
    .map(([genre]) => genre);
}
