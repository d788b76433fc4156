import { times } from 'lodash-es';
import { expect, it } from 'vitest';

import { GENRE } from '../../src/tmdb/genres.js';
import type { FilmDetails } from '../../src/tmdb/types.js';
import { buildTestIndex, getReasons, WINTER_QUERY } from './support.js';

async function getReason(film: Partial<FilmDetails>, query: string): Promise<string | undefined> {
  return getReasons(await buildTestIndex([film]), query)[0];
}

it('writes the matching keywords as a sentence', async () => {
  const reason = await getReason(
    { keywords: ['snow', 'grief', 'melancholy'] },
    'melancholic and snowy',
  );

  expect(reason).toBe('A melancholy drama about grief, set in the snow');
});

it('claims no facet that the film lacks', async () => {
  const reason = await getReason({ keywords: ['snow'] }, WINTER_QUERY);

  expect(reason).toBe('A drama set in the snow');
});

it.each([
  ['a heist film', 'A drama about a heist'],
  ['a film about revenge', 'A drama about revenge'],
])('leads with the keyword that answers %j', async (query, expectedStart) => {
  const reason = await getReason({ keywords: ['revenge', 'heist'] }, query);

  expect(reason).toContain(expectedStart);
});

it('names the film by the genre that the query asks for', async () => {
  const reason = await getReason({ genreIds: [GENRE.drama, GENRE.comedy] }, 'make me laugh');

  expect(reason).toBe('A comedy');
});

it('rewords a keyword that reads as a tag', async () => {
  const reason = await getReason({ keywords: ['father son relationship'] }, 'about fatherhood');

  expect(reason).toBe('A drama about a father and son');
});

it('uses only one of two synonyms', async () => {
  const reason = await getReason({ keywords: ['tense', 'suspenseful'] }, 'something tense');

  expect(reason).toBe('A tense drama');
});

it.each([
  ['A man tells his life story.', 'A feel-good drama'],
  ['A man with autism tells his life story.', 'A feel-good drama about autism'],
])(
  'names one of many keywords as the subject only if the overview does: %j',
  async (overview, expectedReason) => {
    const keywords = ['feelgood', 'autism', ...times(20, index => `subplot${index}`)];

    const reason = await getReason({ keywords, overview }, 'cheer me up');

    expect(reason).toBe(expectedReason);
  },
);

it('does not call a film a romcom unless romance is one of its genres', async () => {
  const reason = await getReason(
    { keywords: ['romcom', 'macabre'], genreIds: [GENRE.comedy] },
    'something dark',
  );

  expect(reason).toBe('A macabre comedy');
});

it('uses "an" before a vowel', async () => {
  const reason = await getReason({ keywords: ['eerie'] }, 'something creepy');

  expect(reason).toBe('An eerie drama');
});

it('words films with identical data differently', async () => {
  const film = { keywords: ['snow', 'grief', 'melancholy'] };
  const index = await buildTestIndex([film, film, film]);

  expect(new Set(getReasons(index, WINTER_QUERY)).size).toBe(3);
});
