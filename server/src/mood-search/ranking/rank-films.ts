import { sumBy } from 'lodash-es';

import { MIN_FEATURE_RUNTIME_MINUTES } from '../../films/constants.js';
import { matchesFilter } from '../film-filter.js';
import { getScore } from '../indexing/film-scores.js';
import { getRatingOffset, listCredits, type IndexedFilm } from '../indexing/indexed-film.js';
import { getConceptScores, type MoodIndex } from '../indexing/mood-index.js';
import type { Concept } from '../lexicon/concept.js';
import { getDefiningGenres } from '../lexicon/lookup.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import { createOppositeFacets, matchesComparisons } from './comparisons.js';
import { createIncludedFacets, createTopicFacets, type Facet } from './facets.js';

/** Keeps a missing facet from zeroing the score, since TMDB's keywords are incomplete. */
const FACET_SCORE_FLOOR = 0.08;

/** The score from which a film counts as having a facet. */
const MIN_FACET_SCORE = 0.2;

/** A result has a main facet: one of at least this weight, or else the query's heaviest. */
const MAIN_FACET_WEIGHT = 0.5;

/** A query whose facets all weigh less has only incidental words. */
const MIN_TOPICAL_WEIGHT = 0.25;

/** A film that has a concept's defining genre scores at least about this. */
const MIN_GENRE_SCORE = 0.5;

/** A result needs this share of the best result's score. */
const MIN_RELATIVE_SCORE = 0.45;

/** One more rating point adds 8% to the score, and ten times the votes adds 7%. */
const RATING_PRIOR_RATE = 0.08;
const VOTE_PRIOR_EXPONENT = 0.03;

/** A weighted geometric mean: a fair match on every facet beats a perfect match on one. */
function scoreMatch(film: IndexedFilm, facets: Facet[]): number {
  const logSum = sumBy(
    facets,
    ({ scores, weight }) => weight * Math.log(FACET_SCORE_FLOOR + getScore(scores, film)),
  );
  return Math.exp(logSum / (sumBy(facets, facet => facet.weight) || 1));
}

function getNegationFactor(film: IndexedFilm, negatedFacets: Facet[]): number {
  return negatedFacets.reduce(
    (factor, { scores, weight }) => factor * (1 - getScore(scores, film)) ** weight,
    1,
  );
}

function getQualityPrior(film: IndexedFilm): number {
  return (
    Math.exp(RATING_PRIOR_RATE * getRatingOffset(film)) *
    (film.voteCount + 1) ** VOTE_PRIOR_EXPONENT
  );
}

function getMainFacets(facets: Facet[]): Facet[] {
  const maxWeight = Math.max(...facets.map(facet => facet.weight));
  return facets.filter(facet => facet.weight >= Math.min(MAIN_FACET_WEIGHT, maxWeight));
}

function isGoodMatch(film: IndexedFilm, mainFacets: Facet[]): boolean {
  return (
    mainFacets.length === 0 ||
    mainFacets.some(({ scores }) => getScore(scores, film) >= MIN_FACET_SCORE)
  );
}

/** A short film is a result only if the query's runtime limit asks for one. */
function isUnrequestedShortFilm({ runtime }: IndexedFilm, { limits }: ParsedQuery): boolean {
  return (
    runtime !== null &&
    runtime < MIN_FEATURE_RUNTIME_MINUTES &&
    !limits.some(({ maxRuntime = Infinity }) => maxRuntime <= MIN_FEATURE_RUNTIME_MINUTES)
  );
}

function hasConcept(film: IndexedFilm, concept: Concept, index: MoodIndex): boolean {
  const minScore = getDefiningGenres(concept).length > 0 ? MIN_GENRE_SCORE : MIN_FACET_SCORE;
  return getScore(getConceptScores(index, concept), film) >= minScore;
}

function matchesCredits(
  film: IndexedFilm,
  { personNames, negatedPersonNames }: ParsedQuery,
): boolean {
  const isCredited = (name: string) => listCredits(film).includes(name);
  return (
    (personNames.length === 0 || personNames.some(isCredited)) &&
    !negatedPersonNames.some(isCredited)
  );
}

/** In "like Jaws but in space" or "a Tom Hanks western", the film or the name is not enough. */
function matchesModifier(film: IndexedFilm, query: ParsedQuery, index: MoodIndex): boolean {
  const { concepts } = query.included;
  return (
    (query.referenceFilms.length === 0 && query.personNames.length === 0) ||
    concepts.length === 0 ||
    concepts.some(concept => hasConcept(film, concept, index))
  );
}

/** Returns the good matches for `query`, best first: match × negation factor × quality prior. */
export function rankFilms(query: ParsedQuery, index: MoodIndex, maxCount: number): IndexedFilm[] {
  const includedFacets = createIncludedFacets(query, index);
  const hasTopic = includedFacets.some(facet => facet.weight >= MIN_TOPICAL_WEIGHT);
  if (!hasTopic && query.limits.length === 0 && query.negated.concepts.length === 0) {
    return [];
  }
  // "From the 80s" and "no musicals" have no topic, so the prior alone ranks their films.
  const facets = hasTopic ? includedFacets : [];
  const mainFacets = getMainFacets(facets);
  const negatedFacets = [
    ...createTopicFacets(query.negated, index),
    ...createOppositeFacets(query, index),
  ];

  const results = index.films
    .filter(
      film =>
        isGoodMatch(film, mainFacets) &&
        !isUnrequestedShortFilm(film, query) &&
        query.limits.every(limit => matchesFilter(film, limit)) &&
        matchesCredits(film, query) &&
        matchesModifier(film, query, index) &&
        matchesComparisons(film, query, index) &&
        !query.referenceFilms.includes(film),
    )
    .map(film => ({
      film,
      score:
        scoreMatch(film, facets) * getNegationFactor(film, negatedFacets) * getQualityPrior(film),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, maxCount);

  const minScore = MIN_RELATIVE_SCORE * (results[0]?.score ?? 0);
  return results.filter(({ score }) => score >= minScore).map(({ film }) => film);
}
