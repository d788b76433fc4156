import { difference, map, partition, uniq } from 'lodash-es';

import type { FilmFilter } from '../film-filter.js';
import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import { findOppositeConcept, getDefiningGenres } from '../lexicon/lookup.js';
import { normalizeText } from '../text/words.js';
import { isNegationWord, parseClauses } from './clauses.js';
import { extractLimits } from './limits.js';
import { extractReferenceFilms } from './reference-films.js';
import { resolveTopics, type Topics } from './topics.js';
import { correctTypo } from './typos.js';

export interface ParsedQuery {
  included: Topics;
  negated: Topics;
  /** The films named in "like <title>". */
  referenceFilms: IndexedFilm[];
  /** A result must match every one of these. */
  limits: FilmFilter[];
}

function correctTypos(text: string, { textIndex }: MoodIndex): string {
  const isInCatalog = (stem: string) => textIndex.findMatches(stem).length > 0;
  return text
    .split(' ')
    .map(word => (isNegationWord(word) ? word : correctTypo(word, isInCatalog)))
    .join(' ');
}

export function parseQuery(query: string, index: MoodIndex, currentYear: number): ParsedQuery {
  // Titles come first, because they can look like limits or moods: "like 127 Hours".
  const titleResult = extractReferenceFilms(normalizeText(query), index.titleIndex);
  const limitResult = extractLimits(titleResult.remainingText, currentYear);
  const phrases = parseClauses(correctTypos(limitResult.remainingText, index));
  const [negatedPhrases, includedPhrases] = partition(phrases, phrase => phrase.isNegated);
  const includedKeys = map(includedPhrases, 'key');
  const included = resolveTopics(includedKeys);
  // A word on both sides is a turn of phrase: "jokes about things you should not joke about".
  const negated = resolveTopics(difference(map(negatedPhrases, 'key'), includedKeys));

  // "Nothing sad" by itself asks for the opposite.
  if (includedPhrases.length === 0 && titleResult.referenceFilms.length === 0) {
    included.concepts = uniq(
      negated.concepts.flatMap(concept => findOppositeConcept(concept) ?? []),
    );
    included.associations = included.concepts.map(concept => ({ concept, strength: 1 }));
  }

  // "Horror, but not too scary" lowers the scariest films and excludes no genre.
  const includedGenres = included.concepts.flatMap(getDefiningGenres);
  const excludedGenres = negated.concepts
    .flatMap(getDefiningGenres)
    .filter(genre => !includedGenres.includes(genre));

  return {
    included,
    negated,
    referenceFilms: titleResult.referenceFilms,
    limits: [
      ...limitResult.limits,
      ...included.concepts.flatMap(concept => concept.limits ?? []),
      ...(excludedGenres.length > 0 ? [{ excludedGenres }] : []),
    ],
  };
}
