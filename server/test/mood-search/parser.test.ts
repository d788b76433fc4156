import { describe, expect, it } from 'vitest';

import { parseQuery } from '../../src/mood-search/parser/parse-query.js';
import { buildTestIndex } from './support.js';

const CURRENT_YEAR = 2027;

const index = await buildTestIndex([
  { title: 'Amélie', originalTitle: "Le Fabuleux Destin d'Amélie Poulain", voteCount: 12_000 },
  { title: 'Alien', voteCount: 15_000 },
  { title: 'Jaws', voteCount: 11_000 },
  { title: '127 Hours', voteCount: 7_000 },
  { title: 'Mad Max: Fury Road', voteCount: 23_000 },
  { title: 'Dune', year: 1984, voteCount: 3_000 },
  { title: 'Dune', year: 2021, voteCount: 14_000 },
  { title: 'A Hug', voteCount: 200, overview: 'A stable boy meets a beekeeper.' },
]);

function summarizeQuery(query: string) {
  const { included, negated, referenceFilms, limits } = parseQuery(query, index, CURRENT_YEAR);
  return {
    conceptIds: included.concepts.map(concept => concept.id),
    associatedIds: included.associations.map(({ concept }) => concept.id),
    terms: included.terms,
    negatedIds: negated.concepts.map(concept => concept.id),
    titles: referenceFilms.map(film => film.title),
    limits,
  };
}

describe('facets', () => {
  it.each([
    ['slow, melancholic, snowy', ['slow', 'melancholy', 'winter']],
    ['keeps you on the edge of your seat', ['tense']],
    ['my palms are sweating', ['tense']],
    ['there is no way out', ['claustrophobic']],
    ["I'd love something scary", ['scary']],
    ['I think I want a western', ['western']],
    ['something pretty scary', ['scary']],
    ['one guy against the system', ['against-the-system']],
    ['a dad on a road trip with his daughter', ['fathers', 'road-trip']],
  ])('reads %j as %j', (query, expectedIds) => {
    expect(summarizeQuery(query).conceptIds).toEqual(expectedIds);
  });

  it('does not search for the words of an idiom', () => {
    expect(summarizeQuery('rough day, I need a hug').terms).toEqual([]);
  });

  it('keeps a word outside the lexicon as a term', () => {
    expect(summarizeQuery('a film about beekeepers').terms).toEqual(['beekeep']);
  });
});

describe('hints', () => {
  it('infers a concept from one hint', () => {
    expect(summarizeQuery('lost in the Sahara').associatedIds).toEqual(['desert']);
  });

  it('infers no concept from one weak hint', () => {
    expect(summarizeQuery('there is a table').associatedIds).toEqual([]);
  });

  it('infers a concept from weak hints that agree', () => {
    expect(summarizeQuery('a streak of luck at the table').associatedIds).toEqual(['gambling']);
  });

  it('reads an ambiguous word in the sense that the other words support', () => {
    expect(summarizeQuery('cooking kilos of meth').associatedIds).toEqual(['drug-trade']);
  });

  it('keeps a named concept that is also a weak hint of another', () => {
    expect(summarizeQuery('a casino heist').conceptIds).toEqual(['gambling', 'heist']);
  });
});

describe('spelling', () => {
  it.each([
    ['cosy and colourful', 'cozy and colorful'],
    ['sombre, stylised humour', 'somber, stylized humor'],
    ['melancolic and snowy', 'melancholic and snowy'],
    ['scray with gohsts', 'scary with ghosts'],
    ['something hillarious', 'something hilarious'],
  ])('reads %j as %j', (query, plainQuery) => {
    expect(summarizeQuery(query)).toEqual(summarizeQuery(plainQuery));
  });

  it('does not correct a word that occurs in a film', () => {
    expect(summarizeQuery('set in a stable').terms).toEqual(['stabl']);
  });
});

describe('negation', () => {
  it.each([
    ['funny but not crude', ['funny'], ['crude']],
    ['nothing sad, just funny', ['funny'], ['sad']],
    ['not scary but tense', ['tense'], ['scary']],
    ["tense, I don't want anything gory or sad", ['tense'], ['gory', 'sad']],
    ['tense without gore and violence', ['tense'], ['gory', 'violent']],
    ['no gore and a happy ending', ['feel-good'], ['gory']],
    ['tense with hardly any gore', ['tense'], ['gory']],
    ['a spy who never escapes', ['spies', 'escape'], []],
    ['a non-violent thriller', ['thriller'], ['violent']],
    ['a not too sad film about friendship', ['friendship'], ['sad']],
    ["a heist, I can't stand musicals", ['heist'], ['musical']],
  ])('reads %j as %j without %j', (query, conceptIds, negatedIds) => {
    expect(summarizeQuery(query)).toMatchObject({ conceptIds, negatedIds });
  });

  it('asks for the opposite when the query only negates', () => {
    expect(summarizeQuery('nothing sad').conceptIds).toEqual(['feel-good']);
  });

  it('excludes a negated genre', () => {
    expect(summarizeQuery('tense, no horror').limits).toEqual([{ excludedGenres: ['horror'] }]);
  });

  it('does not exclude a genre that the query also asks for', () => {
    expect(summarizeQuery('horror but not too scary').limits).toEqual([]);
  });
});

describe('limits', () => {
  it.each([
    ['under 100 minutes', { maxRuntime: 100 }],
    ['less than two hours', { maxRuntime: 120 }],
    ['nothing over 1.5 hours', { maxRuntime: 90 }],
    ['no longer than an hour and a half', { maxRuntime: 90 }],
    ['1h45 or less', { maxRuntime: 105 }],
    ['at least 150 mins', { minRuntime: 150 }],
    ['about 90 minutes', { minRuntime: 75, maxRuntime: 105 }],
    ['something short', { maxRuntime: 100 }],
    ['from the 80s', { fromYear: 1980, toYear: 1989 }],
    ["from the 1980's", { fromYear: 1980, toYear: 1989 }],
    ['late nineties', { fromYear: 1995, toYear: 1999 }],
    ['70s or 80s', { fromYear: 1970, toYear: 1989 }],
    ['made before 1970', { toYear: 1969 }],
    ['nothing before 1990', { fromYear: 1990 }],
    ['released after 2010', { fromYear: 2011 }],
    ['between 1990 and 1995', { fromYear: 1990, toYear: 1995 }],
    ['from the last 5 years', { fromYear: 2022 }],
  ])('reads %j as %j', (text, expectedLimit) => {
    expect(summarizeQuery(`funny, ${text}`)).toMatchObject({
      conceptIds: ['funny'],
      terms: [],
      limits: [expectedLimit],
    });
  });

  it('keeps an earlier word that contains the text of a limit', () => {
    expect(summarizeQuery('longing, a long film').conceptIds).toEqual(['longing']);
  });

  it.each([
    'set in the 1920s',
    'a woman in her 30s',
    '48 hours to find her',
    'an eighty year old thief',
  ])('sets no limit for %j', query => {
    expect(summarizeQuery(query).limits).toEqual([]);
  });
});

describe('reference films', () => {
  it.each([
    ['like Amelie', ['Amélie']],
    ["similar to Le Fabuleux Destin d'Amélie Poulain", ['Amélie']],
    ['something like “Alien”', ['Alien']],
    ['Mad Max vibes', ['Mad Max: Fury Road']],
    ['Jaws meets Alien', ['Jaws', 'Alien']],
    ['like 127 Hours', ['127 Hours']],
    ['like a hug', []],
    ['tense, but nothing like Jaws', []],
    ['I would like alien invasions', []],
  ])('finds in %j the titles %j', (query, expectedTitles) => {
    expect(summarizeQuery(query).titles).toEqual(expectedTitles);
  });

  it('reads the words after the title as a modifier', () => {
    expect(summarizeQuery('like Amelie but darker')).toMatchObject({
      conceptIds: ['dark'],
      terms: [],
    });
  });

  it.each([
    ['like Amelie but darker', ['dark']],
    ['like Alien with more action', ['action']],
    ['something dark like Alien', []],
    ['a thriller like Jaws', []],
    ['more horror like Alien', []],
    ['something darker', []],
  ])('finds in %j the comparatives %j', (query, expectedIds) => {
    const { increasedConcepts } = parseQuery(query, index, CURRENT_YEAR);

    expect(increasedConcepts.map(concept => concept.id)).toEqual(expectedIds);
  });

  it('takes the best-known film of those with one title', () => {
    const { referenceFilms } = parseQuery('something like Dune', index, CURRENT_YEAR);

    expect(referenceFilms).toMatchObject([{ year: 2021 }]);
  });
});
