import { createSpotlightPuzzles, CROP_DIAMETERS, getAnswerPoints } from '../spotlight';

const FILM_IDS = [1, 2, 3, 4];

const createGames = () => Array.from({ length: 100 }, () => createSpotlightPuzzles(FILM_IDS));

it.each([
  { answerFilmId: 1, widened: false, points: 3 },
  { answerFilmId: 1, widened: true, points: 1 },
  { answerFilmId: 2, widened: false, points: 0 },
  { answerFilmId: 2, widened: true, points: 0 },
  { answerFilmId: null, widened: false, points: 0 },
])(
  'scores $points for answer $answerFilmId to target 1, widened $widened',
  ({ points, ...answer }) => {
    expect(getAnswerPoints({ ...answer, targetFilmId: 1 })).toBe(points);
  },
);

it('gives each of the three rounds a different target', () => {
  for (const puzzles of createGames()) {
    expect(new Set(puzzles.map(puzzle => puzzle.target)).size).toBe(3);
  }
});

it("keeps the wide crop within the poster's width", () => {
  for (const { cropCenter } of createGames().flat()) {
    expect(Math.abs(cropCenter.x - 0.5) + CROP_DIAMETERS.wide / 2).toBeLessThanOrEqual(0.5);
  }
});

it('chooses new crops for each game', () => {
  expect(createSpotlightPuzzles(FILM_IDS)).not.toEqual(createSpotlightPuzzles(FILM_IDS));
});
