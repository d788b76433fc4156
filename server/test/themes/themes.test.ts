import { intersection, uniqBy } from 'lodash-es';
import { beforeAll, describe, expect, it } from 'vitest';

import { loadCatalog } from '../../dev/catalog/load-catalog.js';
import { createFakeTmdbClient, startFakeTmdbServer } from '../../dev/fake-tmdb/server.js';
import { createDiscoverParams } from '../../src/themes/discover-params.js';
import type { Theme } from '../../src/themes/theme.js';
import { THEMES } from '../../src/themes/themes.js';
import type { TmdbClient } from '../../src/tmdb/client.js';
import { GENRE } from '../../src/tmdb/genres.js';

describe('THEMES', () => {
  it('has at least 40 themes', () => {
    expect(THEMES.length).toBeGreaterThanOrEqual(40);
  });

  it('has no duplicate id', () => {
    expect(uniqBy(THEMES, 'id')).toEqual(THEMES);
  });

  it('keeps each title within one line of 22 characters', () => {
    expect(THEMES.filter(theme => theme.title.length > 22)).toEqual([]);
  });

  it('keeps each blurb within one line of 55 characters', () => {
    expect(THEMES.filter(theme => theme.blurb.length > 55)).toEqual([]);
  });

  it('requires at least 200 votes in every theme', () => {
    expect(THEMES.filter(theme => theme.discoverParams.minVoteCount < 200)).toEqual([]);
  });
});

describe('createDiscoverParams', () => {
  it("adds the common exclusions to a theme's own", () => {
    const params = createDiscoverParams({ excludedGenreIds: [GENRE.horror] });

    expect(params.excludedGenreIds).toEqual([GENRE.horror, GENRE.documentary, GENRE.tvMovie]);
  });
});

describe('THEMES on the sample catalog', () => {
  let tmdbClient: TmdbClient;

  beforeAll(async () => {
    const { baseUrl, close } = await startFakeTmdbServer(await loadCatalog());
    tmdbClient = createFakeTmdbClient(baseUrl);
    return close;
  });

  async function discoverFilmIds(theme: Theme): Promise<number[]> {
    return (await tmdbClient.discoverFilms(theme.discoverParams, 1)).filmIds;
  }

  it.each(THEMES)('finds at least 12 candidates for $id', async theme => {
    const filmIds = await discoverFilmIds(theme);

    expect(filmIds.length).toBeGreaterThanOrEqual(12);
  });

  it("shares at most 3 candidates with the previous night's theme", async () => {
    const filmIdLists = await Promise.all(THEMES.map(discoverFilmIds));

    const overlappingThemes = THEMES.filter(
      (_theme, index) => intersection(filmIdLists.at(index), filmIdLists.at(index - 1)).length > 3,
    );

    expect(overlappingThemes).toEqual([]);
  });
});
