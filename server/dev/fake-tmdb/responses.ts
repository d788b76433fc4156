import { pick } from 'lodash-es';

import type { CatalogFilm, OffersByCountry } from '../catalog/catalog.js';
import { getGenreName } from '../catalog/genres.js';

const PAGE_SIZE = 20;
// TMDB reports up to 1001 pages, although it serves only the first 500.
const MAX_TOTAL_PAGES = 1001;
const THEATRICAL_RELEASE_TYPE = 3;

export function toDiscoverPage(films: CatalogFilm[], page: number) {
  return {
    page,
    results: films
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .map(film => ({ ...toCommonFields(film), genre_ids: film.genreIds })),
    total_pages: Math.min(Math.ceil(films.length / PAGE_SIZE), MAX_TOTAL_PAGES),
    total_results: films.length,
  };
}

export function toFilmDetails(film: CatalogFilm) {
  return {
    ...toCommonFields(film),
    belongs_to_collection: null,
    budget: 0,
    genres: film.genreIds.map(id => ({ id, name: getGenreName(id) })),
    homepage: '',
    imdb_id: null,
    origin_country: [],
    production_companies: [],
    production_countries: [],
    revenue: 0,
    runtime: film.runtime,
    spoken_languages: [],
    status: 'Released',
    tagline: film.tagline,
  };
}

/** The resources that `append_to_response` adds to the details. Unknown names are ignored. */
export function toAppendedResources(
  film: CatalogFilm,
  offers: OffersByCountry,
  resourceNames: string[],
) {
  const resources = {
    keywords: { keywords: film.keywords },
    credits: {
      cast: film.cast.map((name, order) => ({ name, order })),
      crew: film.directors.map(name => ({ name, department: 'Directing', job: 'Director' })),
    },
    videos: { results: film.trailerKey ? [toTrailer(film)] : [] },
    release_dates: { results: film.releaseDate ? [toUsRelease(film)] : [] },
    'watch/providers': { results: offers },
  };
  return pick(resources, resourceNames);
}

function toCommonFields(film: CatalogFilm) {
  return {
    adult: film.adult,
    backdrop_path: null,
    id: film.id,
    original_language: film.originalLanguage,
    original_title: film.originalTitle,
    overview: film.overview,
    popularity: film.popularity,
    poster_path: film.posterPath,
    release_date: film.releaseDate,
    softcore: false,
    title: film.title,
    video: false,
    vote_average: film.voteAverage,
    vote_count: film.voteCount,
  };
}

function toTrailer(film: CatalogFilm) {
  return {
    id: film.id.toString(16).padStart(24, '0'),
    iso_639_1: 'en',
    iso_3166_1: 'US',
    key: film.trailerKey,
    name: 'Official Trailer',
    official: true,
    published_at: `${film.releaseDate}T00:00:00.000Z`,
    site: 'YouTube',
    size: 1080,
    type: 'Trailer',
  };
}

function toUsRelease(film: CatalogFilm) {
  return {
    iso_3166_1: 'US',
    release_dates: [
      {
        certification: film.certification,
        descriptors: [],
        iso_639_1: '',
        note: '',
        release_date: `${film.releaseDate}T00:00:00.000Z`,
        type: THEATRICAL_RELEASE_TYPE,
      },
    ],
  };
}
