import sampleSize from 'lodash/sampleSize';

export const BRACKET_SIZE = 4;
export const ROUND_COUNT = 3;

export type BracketState = 'pending' | 'inProgress' | 'decided';

export interface Matchup<Entrant> {
  round: number;
  left: Entrant;
  right: Entrant;
}

export function getBracketState(chosenFilmIds: readonly number[]): BracketState {
  if (chosenFilmIds.length === 0) {
    return 'pending';
  }
  return chosenFilmIds.length < ROUND_COUNT ? 'inProgress' : 'decided';
}

/**
 * Returns the matchup that awaits a pick, or undefined once the bracket is decided.
 * Round 1 is film 1 against 2, round 2 is film 3 against 4, and round 3 is their winners.
 */
export function getCurrentMatchup<Entrant extends { tmdbId: number }>(
  films: readonly Entrant[],
  chosenFilmIds: readonly number[],
): Matchup<Entrant> | undefined {
  const roundWinners = chosenFilmIds.map(filmId => films.find(film => film.tmdbId === filmId));
  const pairsByRound = [films.slice(0, 2), films.slice(2, 4), roundWinners];
  const [left, right] = pairsByRound[chosenFilmIds.length] ?? [];
  return left && right ? { round: chosenFilmIds.length + 1, left, right } : undefined;
}

export function getWinner<Entrant extends { tmdbId: number }>(
  films: readonly Entrant[],
  chosenFilmIds: readonly number[],
): Entrant | undefined {
  return films.find(film => film.tmdbId === chosenFilmIds[ROUND_COUNT - 1]);
}

/** Draws the four entrants of a "Help me pick" gauntlet. */
export function createCustomBracket<Entrant>(candidates: readonly Entrant[]): Entrant[] {
  return sampleSize(candidates, BRACKET_SIZE);
}
