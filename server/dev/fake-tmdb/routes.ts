import { Router } from 'express';
import { z } from 'zod';

import type { Catalog } from '../catalog/catalog.js';
import { createFilmFinder, discoverQuerySchema } from './discover.js';
import { MAX_PAGE, sendError } from './errors.js';
import { collectProviders } from './providers.js';
import { toAppendedResources, toDiscoverPage, toFilmDetails } from './responses.js';

const pageSchema = z.coerce.number().int().min(1).max(MAX_PAGE).default(1);
const optionalTextSchema = z.string().catch('');

export function createTmdbRouter(catalog: Catalog): Router {
  const filmsById = new Map(catalog.films.map(film => [String(film.id), film]));
  const findFilms = createFilmFinder(catalog.films);
  const providers = collectProviders(catalog);
  const getOffers = (filmId: number) => catalog.offersByFilmId.get(filmId) ?? {};
  const router = Router();

  router.get('/discover/movie', (request, response) => {
    const page = pageSchema.safeParse(request.query.page);
    const query = discoverQuerySchema.safeParse(request.query);
    if (!page.success) sendError(response, 'invalidPage');
    else if (!query.success) sendError(response, 'invalidParameters');
    else response.json(toDiscoverPage(findFilms(query.data), page.data));
  });

  router.get('/movie/:id', (request, response) => {
    const film = filmsById.get(request.params.id);
    if (!film) {
      sendError(response, 'notFound');
      return;
    }
    const resourceNames = optionalTextSchema.parse(request.query.append_to_response).split(',');
    response.json({
      ...toFilmDetails(film),
      ...toAppendedResources(film, getOffers(film.id), resourceNames),
    });
  });

  router.get('/movie/:id/watch/providers', (request, response) => {
    const film = filmsById.get(request.params.id);
    if (film) response.json({ id: film.id, results: getOffers(film.id) });
    else sendError(response, 'notFound');
  });

  router.get('/watch/providers/movie', (request, response) => {
    const country = optionalTextSchema.parse(request.query.watch_region);
    response.json({
      results: providers.filter(provider => !country || country in provider.display_priorities),
    });
  });

  return router;
}
