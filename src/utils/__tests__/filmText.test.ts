import { createFilm } from '@/testing/factories';

import {
  formatFilmLabel,
  formatShareMessage,
  formatYearAndRuntime,
  getGenreNames,
} from '../filmText';

it.each([
  [1996, 98, '1996 · 1h 38m'],
  [null, 45, '45m'],
  [1996, null, '1996'],
  [null, 0, ''],
])('formats year %s and runtime %s as "%s"', (year, runtime, expectedText) => {
  expect(formatYearAndRuntime(createFilm(1, { year, runtime }))).toBe(expectedText);
});

it("leaves unknown facts out of a film's spoken label", () => {
  expect(formatFilmLabel(createFilm(1, { year: null, runtime: null }))).toBe('Film 1, rated 7.9');
});

it('leaves an unknown year out of the share message', () => {
  expect(formatShareMessage(createFilm(550, { year: null }))).toBe(
    'Film 550\nhttps://www.themoviedb.org/movie/550',
  );
});

it('skips an unknown genre id', () => {
  expect(getGenreNames([878, 123_456, 35])).toEqual(['Sci-Fi', 'Comedy']);
});
