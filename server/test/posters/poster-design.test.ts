import { mdiCactus } from '@mdi/js';
import { describe, expect, it } from 'vitest';

import { getDefaultPosterDesign, getPosterDesign } from '../../dev/posters/poster-design.js';
import { GENRE } from '../../src/tmdb/genres.js';

describe('getPosterDesign', () => {
  it('names an unknown palette', () => {
    expect(() => getPosterDesign('tartan', 'cactus')).toThrow('Palette "tartan"');
  });

  it('names an unknown icon', () => {
    expect(() => getPosterDesign('sand', 'tumbleweed')).toThrow('Icon "tumbleweed"');
  });
});

describe('getDefaultPosterDesign', () => {
  it("uses the icon of the film's first genre", () => {
    expect(getDefaultPosterDesign(1, [GENRE.western, GENRE.drama]).iconPath).toBe(mdiCactus);
  });
});
