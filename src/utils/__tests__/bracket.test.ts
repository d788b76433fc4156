import { createFilms, FILMS } from '@/testing/factories';

import { createCustomBracket, getBracketState, getCurrentMatchup, getWinner } from '../bracket';

const { fargo, alien, heat, jaws } = FILMS;
const films = [fargo, alien, heat, jaws];

it.each([
  [[], 'pending'],
  [[1], 'inProgress'],
  [[1, 3], 'inProgress'],
  [[1, 3, 1], 'decided'],
])('gives the picks %j the state %s', (chosenFilmIds, expectedState) => {
  expect(getBracketState(chosenFilmIds)).toBe(expectedState);
});

it.each([
  [[], { round: 1, left: fargo, right: alien }],
  [[2], { round: 2, left: heat, right: jaws }],
  [[2, 3], { round: 3, left: alien, right: heat }],
  [[2, 3, 3], undefined],
])('returns the matchup that follows the picks %j', (chosenFilmIds, expectedMatchup) => {
  expect(getCurrentMatchup(films, chosenFilmIds)).toEqual(expectedMatchup);
});

it('has no winner before round 3', () => {
  expect(getWinner(films, [2, 3])).toBeUndefined();
});

it("takes round 3's pick as the winner", () => {
  expect(getWinner(films, [2, 3, 3])).toBe(heat);
});

it('draws four distinct candidates for a custom bracket', () => {
  const candidates = createFilms(6);

  const entrants = createCustomBracket(candidates);

  expect(new Set(entrants).size).toBe(4);
  expect(candidates).toEqual(expect.arrayContaining(entrants));
});
