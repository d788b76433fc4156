import { ApiError } from '../http/errors.js';
import { buildMatchups, listAllFilmIds } from './bracket.js';
import { SPOTLIGHT_ROUND_COUNT } from './constants.js';
import type { Progress } from './schemas.js';

/** Throws `invalid_progress` if the fields of `progress` contradict each other. */
export function validateProgress(progress: Progress): void {
  validateDistinctFilms(progress);
  validatePicks(progress);
  validateSpotlightGame(progress);
}

function validateDistinctFilms(progress: Progress): void {
  const allFilmIds = listAllFilmIds(progress);
  const duplicateId = allFilmIds.find((filmId, index) => allFilmIds.indexOf(filmId) !== index);
  if (duplicateId !== undefined) {
    throw new ApiError(
      'invalid_progress',
      `filmIds, alternateFilmIds: filmId ${duplicateId} appears more than once`,
    );
  }
}

function validatePicks(progress: Progress): void {
  for (const { round, leftFilmId, rightFilmId, chosenFilmId } of buildMatchups(progress)) {
    if (chosenFilmId !== null && chosenFilmId !== leftFilmId && chosenFilmId !== rightFilmId) {
      throw new ApiError(
        'invalid_progress',
        `picks: chosenFilmId ${chosenFilmId} is not in round ${round}`,
      );
    }
  }
}

function validateSpotlightGame({ spotlightRounds }: Progress): void {
  const targetCount = new Set(spotlightRounds.map(round => round.targetFilmId)).size;
  if (targetCount !== 0 && targetCount !== SPOTLIGHT_ROUND_COUNT) {
    throw new ApiError(
      'invalid_progress',
      `spotlightRounds: expected 0 or ${SPOTLIGHT_ROUND_COUNT} distinct targets, received ${targetCount}`,
    );
  }
}
