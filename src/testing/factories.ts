import range from 'lodash/range';

import type { Film, FilmSummary, Provider, Theme } from '@/api/generated';

export function createFilm(tmdbId: number, overrides: Partial<Film> = {}): Film {
  return {
    tmdbId,
    title: `Film ${tmdbId}`,
    year: 1996,
    runtime: 98,
    voteAverage: 7.853,
    posterPath: `/${tmdbId}.jpg`,
    overview: `The story of film ${tmdbId}.`,
    genreIds: [80, 18],
    certification: 'R',
    originalLanguage: 'en',
    trailerUrl: `https://video.test/${tmdbId}`,
    fetchedAt: '2027-01-08T00:00:00.000Z',
    ...overrides,
  };
}

/** Ids, titles and poster paths are at least as long as TMDB's averages, for storage sizes. */
export function createFilms(count: number): Film[] {
  return range(1_000_000, 1_000_000 + count).map(tmdbId =>
    createFilm(tmdbId, {
      title: `The Long Film ${tmdbId}`,
      posterPath: `/${String(tmdbId).padStart(27, 'x')}.jpg`,
    }),
  );
}

export function getFilmSummary(film: Film): FilmSummary {
  const { tmdbId, title, year, runtime, voteAverage, posterPath } = film;
  return { tmdbId, title, year, runtime, voteAverage, posterPath };
}

/** The mock API offers the first four films that pass the user's filters; the rest are alternates. */
export const FILMS = {
  fargo: createFilm(1, { title: 'Fargo' }),
  alien: createFilm(2, { title: 'Alien', year: 1979, runtime: 117 }),
  heat: createFilm(3, { title: 'Heat', year: 1995, runtime: 170 }),
  jaws: createFilm(4, { title: 'Jaws', year: 1975, runtime: 124, certification: 'PG' }),
  babe: createFilm(5, { title: 'Babe', year: 1995, runtime: 92, certification: 'G' }),
  coco: createFilm(6, { title: 'Coco', year: 2017, runtime: 105, certification: 'PG' }),
  shrek: createFilm(7, { title: 'Shrek', year: 2001, runtime: 90, certification: 'PG' }),
};

export const PROVIDERS = {
  netflix: { id: 8, name: 'Netflix' },
  hulu: { id: 15, name: 'Hulu' },
  disneyPlus: { id: 337, name: 'Disney+' },
} satisfies Record<string, Provider>;

export function createTheme(dateKey: string): Theme {
  return {
    id: `theme-${dateKey}`,
    title: `Theme ${dateKey}`,
    blurb: `Blurb ${dateKey}`,
    discoverParams: { minVoteCount: 200, sortBy: 'popularity.desc' },
  };
}
