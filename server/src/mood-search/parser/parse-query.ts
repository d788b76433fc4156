import { differenceBy, partition } from 'lodash-es';

import type { FilmFilter } from '../film-filter.js';
import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import type { Concept } from '../lexicon/concept.js';
import { findOppositeConcept, getDefiningGenres, getNamedConcepts } from '../lexicon/lookup.js';
import { normalizeText } from '../text/words.js';
import { isNegationWord, parseClauses, type QueryPhrase } from './clauses.js';
import { extractLimits } from './limits.js';
import { extractReferenceFilms } from './reference-films.js';
import { correctTypo } from './typos.js';

export interface Topics {
  /** The concepts that the query names, once for each phrase that names them. */
  concepts: Concept[];
  /** The phrase keys of the remaining content words. */
  terms: string[];
}

export interface ParsedQuery {
  included: Topics;
  negated: Topics;
  /** The films named in "like <title>". */
  referenceFilms: IndexedFilm[];
  /** A result must match every one of these. */
  limits: FilmFilter[];
}

function groupTopics(phrases: QueryPhrase[]): Topics {
  const keys = [...new Set(phrases.map(phrase => phrase.key))];
  return {
    concepts: keys.flatMap(getNamedConcepts),
    terms: keys.filter(key => getNamedConcepts(key).length === 0),
  };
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
  const included = groupTopics(includedPhrases);
  // A word on both sides is a turn of phrase: "jokes about things you should not joke about".
  const negated = groupTopics(differenceBy(negatedPhrases, includedPhrases, phrase => phrase.key));

  // "Nothing sad" by itself asks for the opposite.
  if (includedPhrases.length === 0 && titleResult.referenceFilms.length === 0) {
    included.concepts = negated.concepts.flatMap(concept => findOppositeConcept(concept) ?? []);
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
