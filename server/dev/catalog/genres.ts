import { findKey, startCase } from 'lodash-es';

import { GENRE } from '../../src/tmdb/genres.js';

/** TMDB's English name of a genre, such as "Science Fiction". */
export function getGenreName(genreId: number): string {
  return genreId === GENRE.tvMovie ? 'TV Movie' : startCase(findKey(GENRE, id => id === genreId));
}

export function getGenreId(genreName: string): number {
  const genreId = Object.values(GENRE).find(id => getGenreName(id) === genreName);
  if (genreId === undefined) throw new Error(`"${genreName}" is not a TMDB genre name`);
  return genreId;
}
