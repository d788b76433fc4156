import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toSearchableFilms } from '../../bench/mood/input-files.js';
import { loadCatalog } from '../../dev/catalog/load-catalog.js';
import { buildMoodIndex } from '../../src/mood-search/indexing/mood-index.js';
import { CONCEPTS } from '../../src/mood-search/lexicon/concepts.js';
import { MAX_REASON_LENGTH } from '../../src/mood-search/reasons/write-reasons.js';
import { getReasons, getResults, getResultTitles, WINTER_QUERY } from './support.js';

const index = await buildMoodIndex(toSearchableFilms((await loadCatalog()).films));

it('finds slow, melancholic, snowy films', () => {
  expect(getResultTitles(index, WINTER_QUERY)).toEqual(
    expect.arrayContaining([
      'Let the Right One In',
      'Manchester by the Sea',
      'Inside Llewyn Davis',
    ]),
  );
});

it('answers a rough day with comforting films', () => {
  expect(getResultTitles(index, 'rough day, I need a hug')).toEqual(
    expect.arrayContaining(['Paddington 2', 'Ratatouille']),
  );
});

it('keeps a lighthearted film out of the top five for "darker"', () => {
  const titles = getResultTitles(index, 'like Amelie but darker');

  expect(titles.slice(0, 5)).not.toContain('The Grand Budapest Hotel');
});

it('offers only G and PG films to watch with children', () => {
  const films = getResults(index, 'something funny to watch with my kids');

  expect(new Set(films.map(film => film.certification))).toEqual(new Set(['G', 'PG']));
});

it('offers no R-rated film to watch with a grandparent', () => {
  const films = getResults(index, "something to watch with my grandma that won't bore me");

  expect(films).toHaveLength(10);
  expect(films.map(film => film.certification)).not.toContain('R');
});

it.each(['lorem ipsum dolor sit amet', 'what is the weather tomorrow'])(
  'finds nothing for %j',
  query => {
    expect(getResults(index, query)).toEqual([]);
  },
);

it.each([WINTER_QUERY, 'a clever heist', 'something scary', 'like Amelie but darker'])(
  'gives ten different reasons for %j',
  query => {
    expect(new Set(getReasons(index, query)).size).toBe(10);
  },
);

it('gives every result of any query a reason that fits on a card', () => {
  const phrase = fc.constantFrom(...CONCEPTS.flatMap(concept => concept.phrases));
  const syntax = fc.constantFrom(
    'not',
    'but',
    ',',
    'like Alien',
    '80s',
    'under 2 hours',
    'constructor',
  );
  const queryParts = fc.array(fc.oneof(phrase, syntax, fc.string({ unit: 'binary' })), {
    maxLength: 8,
  });

  fc.assert(
    fc.property(queryParts, parts =>
      getReasons(index, parts.join(' ')).every(
        reason => reason !== '' && reason.length <= MAX_REASON_LENGTH,
      ),
    ),
    { seed: 1, numRuns: 200 },
  );
});
