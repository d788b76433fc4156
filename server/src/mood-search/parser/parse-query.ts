import { difference, filter, intersection, map, partition, reject, uniq } from 'lodash-es';

import type { FilmFilter } from '../film-filter.js';
import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import type { Concept } from '../lexicon/concept.js';
import { findOppositeConcept, getDefiningGenres, getNamedConcepts } from '../lexicon/lookup.js';
import { normalizeText } from '../text/words.js';
import { isNegationWord, parseClauses, type QueryPhrase } from './clauses.js';
import { extractLimits } from './limits.js';
import { concatenateNames } from './person-names.js';
import { extractReferenceFilms } from './reference-films.js';
import { resolveTopics, type Topics } from './topics.js';
import { correctTypo } from './typos.js';

export interface ParsedQuery {
  included: Topics;
  negated: Topics;
  /** The films named in "like <title>". */
  referenceFilms: IndexedFilm[];
  /** A result has at least one of these as a director or lead actor. */
  personNames: string[];
  /** It has none of these. */
  negatedPersonNames: string[];
  /** The concepts that a result must have more of than `referenceFilms`: "darker". */
  increasedConcepts: Concept[];
  /** Those that it must have less of: "less violent". */
  decreasedConcepts: Concept[];
  /** A result must match every one of these. */
  limits: FilmFilter[];
}

function correctTypos(text: string, { textIndex, personIndex }: MoodIndex): string {
  const isInCatalog = (stem: string) =>
    personIndex.has(stem) || textIndex.findMatches(stem).length > 0;
  return text
    .split(' ')
    .map(word => (isNegationWord(word) ? word : correctTypo(word, isInCatalog)))
    .join(' ');
}

function getPersonNames(phrases: QueryPhrase[], { personIndex }: MoodIndex): string[] {
  return uniq(phrases.flatMap(({ key }) => personIndex.get(key) ?? []));
}

export function parseQuery(query: string, index: MoodIndex, currentYear: number): ParsedQuery {
  // Titles come first, because they can look like limits or moods: "like 127 Hours".
  const titleResult = extractReferenceFilms(normalizeText(query), index);
  const hasReferenceFilm = titleResult.referenceFilms.length > 0;
  const limitResult = extractLimits(titleResult.remainingText, currentYear);
  const text = correctTypos(concatenateNames(limitResult.remainingText, index.personIndex), index);
  const [namePhrases, phrases] = partition(parseClauses(text), ({ key }) =>
    index.personIndex.has(key),
  );
  const personNames = getPersonNames(reject(namePhrases, 'isNegated'), index);
  const [negatedPhrases, includedPhrases] = partition(phrases, phrase => phrase.isNegated);
  const includedKeys = map(includedPhrases, 'key');
  const included = resolveTopics(includedKeys);
  // A word on both sides is a turn of phrase: "jokes about things you should not joke about".
  const negated = resolveTopics(difference(map(negatedPhrases, 'key'), includedKeys));

  // "Nothing sad" by itself asks for the opposite.
  if (includedPhrases.length === 0 && !hasReferenceFilm && personNames.length === 0) {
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

  const comparedConcepts = phrases
    .filter(phrase => phrase.isComparative && hasReferenceFilm)
    .flatMap(phrase => getNamedConcepts(phrase.key));

  return {
    included,
    negated,
    referenceFilms: titleResult.referenceFilms,
    personNames,
    negatedPersonNames: getPersonNames(filter(namePhrases, 'isNegated'), index),
    increasedConcepts: intersection(included.concepts, comparedConcepts),
    decreasedConcepts: intersection(negated.concepts, comparedConcepts),
    limits: [
      ...limitResult.limits,
      ...included.concepts.flatMap(concept => concept.limits ?? []),
      ...(excludedGenres.length > 0 ? [{ excludedGenres }] : []),
    ],
  };
}
