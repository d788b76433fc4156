import { meanBy, range } from 'lodash-es';
import { expect, it } from 'vitest';

import {
  selectNightlyFilms,
  type Candidate,
  type SelectionOptions,
} from '../../src/nightly-sets/select-films.js';
import { GENRE } from '../../src/tmdb/genres.js';

const NETFLIX_ID = 8;
const OPTIONS: SelectionOptions = {
  seed: 'seed',
  subscribedProviderIds: [NETFLIX_ID],
  excludedFilmIds: [],
  recentFilmIds: [],
  winnerGenreIds: [],
};

function buildCandidates(filmIds: number[], overrides: Partial<Candidate> = {}): Candidate[] {
  return filmIds.map(filmId => ({
    filmId,
    genreIds: [GENRE.drama],
    runtime: 100,
    certification: null,
    streamProviderIds: [],
    ...overrides,
  }));
}

const MANY_CANDIDATES = buildCandidates(range(1, 101));

it('selects the same films for a seed, whatever the order of the candidates', () => {
  const selection = selectNightlyFilms(MANY_CANDIDATES, [], OPTIONS);

  expect(selectNightlyFilms(MANY_CANDIDATES.toReversed(), [], OPTIONS)).toEqual(selection);
});

it('selects other films for another seed', () => {
  const selection = selectNightlyFilms(MANY_CANDIDATES, [], OPTIONS);

  expect(selectNightlyFilms(MANY_CANDIDATES, [], { ...OPTIONS, seed: 'other' })).not.toEqual(
    selection,
  );
});

it("draws a film with a past winner's genre 1.5 times as often", () => {
  const candidates = [
    ...buildCandidates([1], { genreIds: [GENRE.comedy] }),
    ...buildCandidates([2]),
  ];

  const comedyFirstShare = meanBy(range(10_000), index => {
    const options = { ...OPTIONS, seed: `seed:${index}`, winnerGenreIds: [GENRE.comedy] };
    return Number(selectNightlyFilms(candidates, [], options).filmIds[0] === 1);
  });

  expect(comedyFirstShare / (1 - comedyFirstShare)).toBeCloseTo(1.5, 1);
});

it("takes the films on the user's services first", () => {
  const candidates = [
    ...MANY_CANDIDATES,
    ...buildCandidates([201, 202], { streamProviderIds: [NETFLIX_ID] }),
  ];

  const { filmIds } = selectNightlyFilms(candidates, [], OPTIONS);

  expect(new Set(filmIds.slice(0, 2))).toEqual(new Set([201, 202]));
});

it("takes the theme's candidates before fallback films on the user's services", () => {
  const fallbackFilms = buildCandidates([11, 12, 13, 14], { streamProviderIds: [NETFLIX_ID] });

  const { filmIds } = selectNightlyFilms(buildCandidates([1]), fallbackFilms, OPTIONS);

  expect(filmIds).toEqual([1, 11, 12, 13]);
});

it('takes fallback films before it repeats a film', () => {
  const options = { ...OPTIONS, recentFilmIds: [1, 2, 3, 4] };

  const { filmIds } = selectNightlyFilms(
    buildCandidates([1, 2, 3, 4]),
    buildCandidates([11, 12, 13]),
    options,
  );

  expect(filmIds).toEqual([11, 12, 13, 1]);
});

it('repeats the films that were last shown longest ago', () => {
  const options = { ...OPTIONS, recentFilmIds: [5, 4, 3, 2, 1, 5] };

  const { filmIds } = selectNightlyFilms(buildCandidates([1, 2, 3, 4, 5]), [], options);

  expect(filmIds).toEqual([4, 3, 2, 1]);
});

it('uses no recently shown film as an alternate', () => {
  const options = { ...OPTIONS, recentFilmIds: [5] };

  const { alternateFilmIds } = selectNightlyFilms(buildCandidates([1, 2, 3, 4, 5]), [], options);

  expect(alternateFilmIds).toEqual([]);
});

it('returns fewer than four films rather than an excluded one', () => {
  const options = { ...OPTIONS, excludedFilmIds: [2, 3, 11] };

  const { filmIds } = selectNightlyFilms(
    buildCandidates([1, 2, 3]),
    buildCandidates([11]),
    options,
  );

  expect(filmIds).toEqual([1]);
});
