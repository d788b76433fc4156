import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { loadCatalog } from '../../dev/catalog/load-catalog.js';
import { createTemporaryDirectory } from '../support/catalog.js';

const FILM = { id: 7, title: 'Test Film', vote_average: 7.5, vote_count: 300, popularity: 2 };

function createCatalogDirectory(contentsByPath: Record<string, string> = {}) {
  return createTemporaryDirectory({
    'films.jsonl': `${JSON.stringify(FILM)}\n`,
    'watch-providers.jsonl': '',
    ...contentsByPath,
  });
}

describe('loadCatalog with a directory', () => {
  it('reads films.jsonl in place of the sample', async () => {
    const catalog = await loadCatalog(await createCatalogDirectory());

    expect(catalog.films).toMatchObject([{ id: 7, title: 'Test Film', voteCount: 300 }]);
  });

  it("replaces null with TMDB's empty values", async () => {
    const film = { ...FILM, release_date: null, runtime: null, keywords: null };
    const directory = await createCatalogDirectory({ 'films.jsonl': JSON.stringify(film) });

    const catalog = await loadCatalog(directory);

    expect(catalog.films).toMatchObject([{ releaseDate: '', runtime: 0, keywords: [] }]);
  });

  it('reads the offers in watch-providers.jsonl', async () => {
    const offer = { provider_id: 8, provider_name: 'Netflix', logo_path: '', display_priority: 0 };
    const results = { US: { link: 'https://example.com/watch', flatrate: [offer] } };
    const directory = await createCatalogDirectory({
      'watch-providers.jsonl': JSON.stringify({ id: 7, results }),
    });

    const catalog = await loadCatalog(directory);

    expect(catalog.offersByFilmId.get(7)).toEqual(results);
  });

  it("finds a poster file by the film's id", async () => {
    const directory = await createCatalogDirectory({ 'posters/7.jpg': '' });

    const catalog = await loadCatalog(directory);

    expect(catalog.films[0]?.posterFile).toBe(path.join(directory, 'posters', '7.jpg'));
  });

  it('leaves posterFile null for a film without one', async () => {
    const catalog = await loadCatalog(await createCatalogDirectory());

    expect(catalog.films[0]?.posterFile).toBeNull();
  });

  it('names the file and the line of an invalid record', async () => {
    const directory = await createCatalogDirectory({
      'films.jsonl': `${JSON.stringify(FILM)}\n{"id":8}`,
    });

    await expect(loadCatalog(directory)).rejects.toThrow(/line 2 of .*films\.jsonl/);
  });
});
