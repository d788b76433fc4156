import random from 'lodash/random';
import sampleSize from 'lodash/sampleSize';
import sumBy from 'lodash/sumBy';

export const SPOTLIGHT_ROUND_COUNT = 3;
const TIGHT_CROP_POINTS = 3;
const WIDE_CROP_POINTS = 1;
export const MAX_SPOTLIGHT_SCORE = SPOTLIGHT_ROUND_COUNT * TIGHT_CROP_POINTS;

/** Diameters of the circular crop, as fractions of the poster's width. */
export const CROP_DIAMETERS = { tight: 0.3, wide: 0.56 } as const;

/** A position on a poster, as fractions of its width and height. */
export interface CropCenter {
  x: number;
  y: number;
}

export interface SpotlightPuzzle<Target> {
  target: Target;
  cropCenter: CropCenter;
}

export interface SpotlightAnswer {
  targetFilmId: number;
  widened: boolean;
  answerFilmId: number | null;
}

export function createSpotlightPuzzles<Target>(
  films: readonly Target[],
): SpotlightPuzzle<Target>[] {
  return sampleSize(films, SPOTLIGHT_ROUND_COUNT).map(target => ({
    target,
    // Most posters print the title in the top fifth or the lower half, so crops stay between them.
    cropCenter: { x: random(0.34, 0.66), y: random(0.33, 0.43) },
  }));
}

function getAvailablePoints(widened: boolean): number {
  return widened ? WIDE_CROP_POINTS : TIGHT_CROP_POINTS;
}

export function getAnswerPoints(answer: SpotlightAnswer): number {
  return answer.answerFilmId === answer.targetFilmId ? getAvailablePoints(answer.widened) : 0;
}

export function getSpotlightScore(answers: readonly SpotlightAnswer[]): number {
  return sumBy(answers, getAnswerPoints);
}
