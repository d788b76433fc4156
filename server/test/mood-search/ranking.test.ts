import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { GENRE } from '../../src/tmdb/genres.js';
import { buildTestIndex, getResultTitles, WINTER_QUERY } from './support.js';

describe('order', () => {
  it('ranks a film with every facet above a better-rated one that is strong on a single facet', async () => {
    const index = await buildTestIndex([
      { title: 'One facet', keywords: ['snow', 'winter', 'blizzard'], voteAverage: 8.5 },
      { title: 'Every facet', keywords: ['snow', 'melancholy', 'slow burn'], voteAverage: 6.5 },
    ]);

    expect(getResultTitles(index, WINTER_QUERY)[0]).toBe('Every facet');
  });

  it('ranks a keyword above a mention in the overview', async () => {
    const index = await buildTestIndex([
      { title: 'Overview', overview: 'A heist goes wrong.' },
      { title: 'Keyword', keywords: ['heist'] },
    ]);

    expect(getResultTitles(index, 'a heist film')[0]).toBe('Keyword');
  });

  it('ranks the better-rated of two equal matches first', async () => {
    const index = await buildTestIndex([
      { title: 'Worse', keywords: ['heist'], voteAverage: 6 },
      { title: 'Better', keywords: ['heist'], voteAverage: 8 },
    ]);

    expect(getResultTitles(index, 'a heist film')).toEqual(['Better', 'Worse']);
  });

  it('ranks a fitting genre above a contradicting one', async () => {
    const index = await buildTestIndex([
      { title: 'Horror', keywords: ['heartwarming'], genreIds: [GENRE.horror] },
      { title: 'Comedy', keywords: ['heartwarming'], genreIds: [GENRE.comedy] },
    ]);

    expect(getResultTitles(index, 'cheer me up')[0]).toBe('Comedy');
  });

  it('weights a tone tag less on a film that has many', async () => {
    const index = await buildTestIndex([
      { title: 'Many', keywords: ['wistful', 'amused', 'bold', 'angry'], voteAverage: 8.5 },
      { title: 'One', keywords: ['wistful'] },
    ]);

    expect(getResultTitles(index, 'something wistful')[0]).toBe('One');
  });
});

describe('matches', () => {
  it('finds a concept that several words suggest without naming it', async () => {
    const index = await buildTestIndex([
      { title: 'Heist', keywords: ['heist'] },
      { keywords: ['snow'] },
    ]);

    expect(getResultTitles(index, 'a crew with blueprints of the vault')).toEqual(['Heist']);
  });

  it('finds a subject that is not in the lexicon', async () => {
    const index = await buildTestIndex([
      { title: 'Bees', keywords: ['beekeeper'] },
      { keywords: ['snow'] },
    ]);

    expect(getResultTitles(index, 'about beekeepers')).toEqual(['Bees']);
  });

  it('does not match a keyword whose words are apart', async () => {
    const index = await buildTestIndex([{ keywords: ['road', 'acid trip'], genreIds: [] }]);

    expect(getResultTitles(index, 'a road trip')).toEqual([]);
  });

  it('returns at most ten films', async () => {
    const index = await buildTestIndex(times(12, () => ({ keywords: ['heist'] })));

    expect(getResultTitles(index, 'a heist film')).toHaveLength(10);
  });

  it.each([
    'asdkjh qwelkj zxcmn',
    'hello, how are you today',
    '🎬🎬🎬🎬🎬🎬🎬🎬🎬🎬',
    'vampires please',
  ])('finds nothing for %j', async query => {
    const index = await buildTestIndex([{ keywords: ['heist'], overview: 'Hello, it is today.' }]);

    expect(getResultTitles(index, query)).toEqual([]);
  });
});

describe('exclusions', () => {
  it('ranks a film with the negated concept last', async () => {
    const index = await buildTestIndex([
      { title: 'Crude', genreIds: [GENRE.comedy], keywords: ['crude humor'], voteAverage: 8.5 },
      { title: 'Clean', genreIds: [GENRE.comedy], voteAverage: 6 },
    ]);

    expect(getResultTitles(index, 'funny but not crude')[0]).toBe('Clean');
  });

  it('excludes films over the runtime limit or of unknown runtime', async () => {
    const index = await buildTestIndex(
      [100, 101, null].map(runtime => ({ title: String(runtime), runtime, keywords: ['heist'] })),
    );

    expect(getResultTitles(index, 'a heist under 100 minutes')).toEqual(['100']);
  });

  it.each([
    ['a heist film', []],
    ['a heist under 45 minutes', ['Short']],
  ])('offers a short film only on request: %j finds %j', async (query, expectedTitles) => {
    const index = await buildTestIndex([{ title: 'Short', runtime: 30, keywords: ['heist'] }]);

    expect(getResultTitles(index, query)).toEqual(expectedTitles);
  });

  it('answers a query that has only an era', async () => {
    const index = await buildTestIndex(
      [1979, 1980, 1989, 1990, null].map(year => ({ title: String(year), year })),
    );

    expect(getResultTitles(index, 'something from the 80s')).toEqual(['1980', '1989']);
  });
});

describe('reference films', async () => {
  const whimsicalFilm = { genreIds: [GENRE.comedy], keywords: ['magic realism', 'paris, france'] };
  const index = await buildTestIndex([
    { ...whimsicalFilm, title: 'Amélie' },
    { ...whimsicalFilm, title: 'Similar' },
    {
      ...whimsicalFilm,
      title: 'Similar and dark',
      keywords: [...whimsicalFilm.keywords, 'macabre'],
    },
    { title: 'Only dark', genreIds: [GENRE.horror], keywords: ['macabre', 'serial killer'] },
  ]);

  it('ranks the most similar film first', () => {
    expect(getResultTitles(index, 'like Amelie')[0]).toBe('Similar');
  });

  it('never returns the named film', () => {
    expect(getResultTitles(index, 'like Amelie')).not.toContain('Amélie');
  });

  it('ranks first the film that is both similar and as modified', () => {
    expect(getResultTitles(index, 'like Amelie but darker')[0]).toBe('Similar and dark');
  });

  it('excludes a similar film that lacks the modifier', () => {
    expect(getResultTitles(index, 'like Amelie but darker')).not.toContain('Similar');
  });
});

describe('comparatives', async () => {
  const keywords = ['heist', 'paris, france'];
  const index = await buildTestIndex([
    { title: 'Rififi', keywords: [...keywords, 'grim'] },
    { title: 'Equally dark', keywords: [...keywords, 'grim'] },
    { title: 'Darker', keywords: [...keywords, 'grim', 'morbid', 'brooding', 'disturbing'] },
    { title: 'Less dark', keywords },
  ]);

  it.each([
    ['like Rififi but darker', 'Darker'],
    ['like Rififi but more dark', 'Darker'],
    ['like Rififi but less dark', 'Less dark'],
  ])('answers %j with only the film %j', (query, expectedTitle) => {
    expect(getResultTitles(index, query)).toEqual([expectedTitle]);
  });

  it('accepts an equally strong film when the named film is near the maximum', async () => {
    const scaryFilm = { genreIds: [GENRE.horror], keywords: ['scary', 'haunting', 'demon'] };
    const horrorIndex = await buildTestIndex([
      { ...scaryFilm, title: 'Hereditary' },
      { ...scaryFilm, title: 'Equally scary' },
    ]);

    expect(getResultTitles(horrorIndex, 'like Hereditary but scarier')).toEqual(['Equally scary']);
  });
});
