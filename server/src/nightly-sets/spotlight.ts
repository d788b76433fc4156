import { sumBy } from 'lodash-es';

import type { SpotlightAnswer, SpotlightRound } from './schemas.js';

const FULL_POINTS = 3;
const WIDENED_POINTS = 1;

function getPoints({ targetFilmId, widened, answerFilmId }: SpotlightAnswer): number {
  if (answerFilmId !== targetFilmId) {
    return 0;
  }
  return widened ? WIDENED_POINTS : FULL_POINTS;
}

export function buildSpotlightRounds(game: SpotlightAnswer[]): Omit<SpotlightRound, 'setId'>[] {
  return game.map((answer, index) => ({ round: index + 1, ...answer, points: getPoints(answer) }));
}

/** A game with no points still replaces no game. On equal scores, `storedGame` stays. */
export function selectBestGame(
  storedGame: SpotlightAnswer[],
  submittedGame: SpotlightAnswer[],
): SpotlightAnswer[] {
  const isHigherScore = sumBy(submittedGame, getPoints) > sumBy(storedGame, getPoints);
  return storedGame.length === 0 || isHigherScore ? submittedGame : storedGame;
}
