import { uniqBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { loadCatalog } from '../../dev/catalog/load-catalog.js';
import { KEYWORD_IDS } from '../../src/themes/keywords.js';
import { GENRE } from '../../src/tmdb/genres.js';

const { films, offersByFilmId } = await loadCatalog();
const alien = films.find(film => film.title === 'Alien');

describe('the sample catalog', () => {
  it('has no duplicate film id', () => {
    expect(uniqBy(films, 'id')).toHaveLength(films.length);
  });

  it('gives each film its own poster design, so that Spotlight has one right answer', () => {
    expect(uniqBy(films, film => JSON.stringify(film.posterDesign))).toHaveLength(films.length);
  });

  it('maps genre names to TMDB ids', () => {
    expect(alien?.genreIds).toEqual([GENRE.horror, GENRE.scienceFiction]);
  });

  it("maps the themes' keywords to TMDB ids", () => {
    expect(alien?.keywords).toContainEqual({ id: KEYWORD_IDS.space, name: 'space' });
  });

  it('has at least 12 films that pass the strictest filters', () => {
    const matchingFilms = films.filter(
      film => film.runtime <= 90 && ['G', 'PG'].includes(film.certification),
    );

    expect(matchingFilms.length).toBeGreaterThanOrEqual(12);
  });

  it('offers every film to stream, rent and buy in the US', () => {
    const incompleteOffers = films
      .map(film => offersByFilmId.get(film.id)?.US)
      .filter(offers => !(offers?.rent && offers.buy && (offers.flatrate ?? offers.ads)));

    expect(incompleteOffers).toEqual([]);
  });

  it('offers no film in NZ', () => {
    expect([...offersByFilmId.values()].filter(offers => 'NZ' in offers)).toEqual([]);
  });

  it('has the same offers on every load', async () => {
    const reloadedCatalog = await loadCatalog();

    expect(reloadedCatalog.offersByFilmId).toEqual(offersByFilmId);
  });
});
