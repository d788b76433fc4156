import { sumBy } from 'lodash-es';

import { matchesFilter } from '../film-filter.js';
import { getScore } from '../indexing/film-scores.js';
import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import { createIncludedFacets, createTopicFacets, type Facet } from './facets.js';

/** Keeps a missing facet from zeroing the score, since TMDB's keywords are incomplete. */
const FACET_SCORE_FLOOR = 0.08;

/** A result needs this score on a facet of this weight. Incidental words alone find nothing. */
const GOOD_MATCH = { minScore: 0.2, minWeight: 0.3 };

/** A result needs this share of the best result's score. */
const MIN_RELATIVE_SCORE = 0.45;

/** A rating counts as if it had `voteCount` further votes of `voteAverage`. */
const TYPICAL_FILM = { voteAverage: 6.5, voteCount: 300 };

/** One more rating point adds 13% to the score, and ten times the votes adds 10%. */
const RATING_PRIOR_RATE = 0.12;
const VOTE_PRIOR_EXPONENT = 0.04;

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

function getQualityPrior({ voteAverage, voteCount }: IndexedFilm): number {
  const confidence = voteCount / (voteCount + TYPICAL_FILM.voteCount);
  const ratingOffset = confidence * (voteAverage - TYPICAL_FILM.voteAverage);
  return Math.exp(RATING_PRIOR_RATE * ratingOffset) * (voteCount + 1) ** VOTE_PRIOR_EXPONENT;
}

function isGoodMatch(film: IndexedFilm, facets: Facet[]): boolean {
  return facets.some(
    ({ scores, weight }) =>
      weight >= GOOD_MATCH.minWeight && getScore(scores, film) >= GOOD_MATCH.minScore,
  );
}

/** Returns the good matches for `query`, best first: match × negation factor × quality prior. */
export function rankFilms(query: ParsedQuery, index: MoodIndex, maxCount: number): IndexedFilm[] {
  const facets = createIncludedFacets(query, index);
  const negatedFacets = createTopicFacets(query.negated, index);
  // "From the 80s" and "no horror" ask for nothing else, so the prior alone ranks their films.
  const hasOnlyLimits =
    facets.every(facet => facet.weight < GOOD_MATCH.minWeight) &&
    query.limits.length + query.negated.concepts.length > 0;

  const results = index.films
    .filter(
      film =>
        (hasOnlyLimits || isGoodMatch(film, facets)) &&
        query.limits.every(limit => matchesFilter(film, limit)) &&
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
