import { chunk } from 'lodash-es';

import { BRACKET_ROUND_COUNT } from './constants.js';
import type { Matchup, Progress, SetState } from './schemas.js';

/** Returns the rounds whose two films are known: 1 and 2, and 3 once both have a winner. */
export function buildMatchups({ filmIds, picks }: Progress): Omit<Matchup, 'setId'>[] {
  // Each winner follows the four films, so consecutive pairs are the rounds in order.
  const pairs = chunk([...filmIds, ...picks.map(pick => pick.chosenFilmId)], 2);
  return pairs.flatMap(([leftFilmId, rightFilmId], index) => {
    if (leftFilmId === undefined || rightFilmId === undefined) {
      return [];
    }
    const pick = picks[index] ?? { chosenFilmId: null, chosenAt: null };
    return { round: index + 1, leftFilmId, rightFilmId, ...pick };
  });
}

export function getSetState({ picks }: Progress): SetState {
  if (picks.length === 0) {
    return 'pending';
  }
  return picks.length === BRACKET_ROUND_COUNT ? 'decided' : 'inProgress';
}

export function listAllFilmIds({ filmIds, alternateFilmIds }: Progress): number[] {
  return [...filmIds, ...alternateFilmIds];
}
