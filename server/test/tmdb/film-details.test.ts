import { expect, it, onTestFinished, vi } from 'vitest';

import { movieResponseSchema } from '../../src/tmdb/film-details.js';
import { buildMovieResponse } from '../support/tmdb-stub.js';

const parseMovie = (overrides: object) => movieResponseSchema.parse(buildMovieResponse(overrides));

it("maps TMDB's fields and drops those that it does not know", () => {
  const film = parseMovie({
    keywords: { keywords: [{ id: 1, name: 'lighthouse' }] },
    added_later: 1,
  });

  expect(film).toEqual({
    tmdbId: 7,
    title: 'The Long Dusk',
    originalTitle: 'Le Long Crépuscule',
    year: 1999,
    overview: 'Two lighthouse keepers wait for nightfall.',
    tagline: 'Stay up.',
    posterPath: '/dusk.jpg',
    runtime: 104,
    genreIds: [18],
    keywords: ['lighthouse'],
    directors: [],
    leadActors: [],
    voteAverage: 7.4,
    voteCount: 900,
    originalLanguage: 'fr',
    certification: null,
    trailerUrl: null,
    isOfferable: true,
  });
});

it('keeps only the directors of the crew', () => {
  const crew = [
    { name: 'Ann Writer', job: 'Screenplay' },
    { name: 'Bo Director', job: 'Director' },
  ];

  expect(parseMovie({ credits: { cast: [], crew } }).directors).toEqual(['Bo Director']);
});

it('keeps the first five of the cast', () => {
  const cast = ['A', 'B', 'C', 'D', 'E', 'F'].map(name => ({ name }));

  expect(parseMovie({ credits: { cast, crew: [] } }).leadActors).toEqual(['A', 'B', 'C', 'D', 'E']);
});

it('reads 2000-01-01 as the year 2000 in New York', () => {
  vi.stubEnv('TZ', 'America/New_York');
  onTestFinished(() => {
    vi.unstubAllEnvs();
  });

  expect(parseMovie({ release_date: '2000-01-01' }).year).toBe(2000);
});

it('maps an unknown release date, runtime and poster to null', () => {
  const film = parseMovie({ release_date: '', runtime: 0, poster_path: null });

  expect(film).toMatchObject({ year: null, runtime: null, posterPath: null });
});

it('maps an unknown overview and tagline to empty text', () => {
  expect(parseMovie({ overview: '', tagline: null })).toMatchObject({ overview: '', tagline: '' });
});

it.each([
  ['the adult flag', { adult: true }],
  ['the softcore flag', { softcore: true }],
  ['the keyword "softcore"', { keywords: { keywords: [{ id: 1, name: 'softcore' }] } }],
])('marks a film with %s as not offerable', (_name, overrides) => {
  expect(parseMovie(overrides).isOfferable).toBe(false);
});

it('takes the certification of the US theatrical release', () => {
  const results = [
    { iso_3166_1: 'GB', release_dates: [{ certification: '15', type: 3 }] },
    {
      iso_3166_1: 'US',
      release_dates: [
        { certification: 'PG', type: 6 },
        { certification: 'R', type: 3 },
      ],
    },
  ];

  expect(parseMovie({ release_dates: { results } }).certification).toBe('R');
});

it('takes another US certification if the theatrical release has none', () => {
  const releases = [
    { certification: '', type: 3 },
    { certification: 'PG', type: 4 },
  ];
  const results = [{ iso_3166_1: 'US', release_dates: releases }];

  expect(parseMovie({ release_dates: { results } }).certification).toBe('PG');
});

it('links to the official YouTube trailer', () => {
  const results = [
    { key: 'clip', site: 'YouTube', type: 'Clip', official: true },
    { key: 'vimeo', site: 'Vimeo', type: 'Trailer', official: true },
    { key: 'unofficial', site: 'YouTube', type: 'Trailer', official: false },
    { key: 'official', site: 'YouTube', type: 'Trailer', official: true },
  ];

  expect(parseMovie({ videos: { results } }).trailerUrl).toBe(
    'https://www.youtube.com/watch?v=official',
  );
});
