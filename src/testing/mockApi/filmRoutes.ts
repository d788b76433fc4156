import { getServerTime } from '../clock';
import { PROVIDERS } from '../factories';
import { database } from './database';
import { createErrorResponse, defineRoute } from './route';

const { netflix, hulu } = PROVIDERS;

const US_OFFERS = {
  stream: [netflix.name, hulu.name],
  streamProviderIds: [netflix.id, hulu.id],
  rent: ['Apple TV'],
  buy: ['Google Play'],
};
const NO_OFFERS = { stream: [], streamProviderIds: [], rent: [], buy: [] };

export const filmRoutes = [
  defineRoute(
    'getFilm',
    'get',
    '/v1/films/:tmdbId',
    (_userData, { params }) =>
      database.films.get(Number(params.tmdbId)) ?? createErrorResponse('film_not_found'),
  ),

  defineRoute('getProviderList', 'get', '/v1/films/:tmdbId/providers', (_userData, { params }) => ({
    ...(params.country === 'US' ? US_OFFERS : NO_OFFERS),
    filmId: Number(params.tmdbId),
    country: String(params.country),
    link: `https://watch.test/${params.tmdbId}`,
    fetchedAt: getServerTime(),
  })),

  defineRoute('listProviders', 'get', '/v1/providers', () => ({
    providers: Object.values(PROVIDERS),
  })),
];
