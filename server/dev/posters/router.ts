import { Router } from 'express';
import { memoize } from 'lodash-es';

import type { Catalog, CatalogFilm } from '../catalog/catalog.js';
import { renderPoster } from './render-poster.js';

const WIDTHS_BY_SIZE = new Map([92, 154, 185, 342, 500, 780].map(width => [`w${width}`, width]));

/** Serves `/{size}{posterPath}`, as https://image.tmdb.org/t/p does. */
export function createPosterRouter(catalog: Catalog): Router {
  const filmsByPosterPath = new Map(catalog.films.map(film => [film.posterPath, film]));
  // Caching the promise lets concurrent requests share one rendering.
  const getRenderedPoster = memoize(
    (film: CatalogFilm, width: number) => renderPoster(film.title, film.posterDesign, width),
    (film, width) => `${film.id}/${width}`,
  );

  return Router().get('/:size/:fileName', async (request, response) => {
    const film = filmsByPosterPath.get(`/${request.params.fileName}`);
    const width = WIDTHS_BY_SIZE.get(request.params.size);
    if (!film || !width) {
      response.sendStatus(404);
      return;
    }
    response.set('Cache-Control', 'public, max-age=86400');
    // The catalog's directory may be inside a hidden one, such as ~/.cache.
    if (film.posterFile) response.sendFile(film.posterFile, { dotfiles: 'allow' });
    else response.type('png').send(await getRenderedPoster(film, width));
  });
}
