import { describe, expect, it } from 'vitest';

import { GENRE } from '../../src/tmdb/genres.js';
import { buildTestIndex, getReasons, getResultTitles } from './support.js';

const films = [
  { title: 'Big', leadActors: ['Tom Hanks'], genreIds: [GENRE.comedy] },
  { title: 'Sleepless', leadActors: ['Tom Hanks', 'Meg Ryan'], voteAverage: 7 },
  { title: 'Click', leadActors: ['Adam Sandler'], genreIds: [GENRE.comedy] },
  { title: 'Rope', directors: ['Alfred Hitchcock'] },
  { title: 'Vertigo', directors: ['Alfred Hitchcock'], voteAverage: 7 },
  { title: 'Hitchcock', voteCount: 1_000 },
  { title: 'Shaft', leadActors: ['Samuel L. Jackson'], directors: ['Tim Story'] },
  { title: 'Wonka', leadActors: ['Timothée Chalamet'] },
  { title: 'United 93', directors: ['Paul Greengrass'] },
  { title: 'Meadows', keywords: ['grass'] },
  { title: 'Blue Hawaii', leadActors: ['Elvis Presley'] },
  { title: 'Priscilla', keywords: ['elvis', 'presley'] },
];
const index = await buildTestIndex(films.map(film => ({ voteCount: 30_000, ...film })));

describe('names', () => {
  it.each([
    ['something with TIMOTHEE CHALAMET', ['Wonka']],
    ['starring Samuel L. Jackson', ['Shaft']],
    ['starring samuel jackson', ['Shaft']],
    ["one of Hitchcock's", ['Rope', 'Vertigo']],
  ])('answers %j with the films of that person', (query, expectedTitles) => {
    expect(getResultTitles(index, query)).toEqual(expectedTitles);
  });

  it('prefers a director to a little-known film of the same name', () => {
    expect(getResultTitles(index, 'something like Hitchcock')).toEqual(['Rope', 'Vertigo']);
  });

  it.each(['a story about grass', 'lots of green grass'])('reads no surname in %j', query => {
    expect(getResultTitles(index, query)).toEqual(['Meadows']);
  });

  it('reads a name after "about" as the subject', () => {
    expect(getResultTitles(index, 'about Elvis Presley')).toEqual(['Priscilla']);
  });
});

describe('results', () => {
  it('requires both the person and the mood', () => {
    expect(getResultTitles(index, 'a comedy with Tom Hanks')).toEqual(['Big']);
  });

  it('finds nothing if no film of the person has the mood', () => {
    expect(getResultTitles(index, 'a Tom Hanks western')).toEqual([]);
  });

  it('excludes a negated person', () => {
    expect(getResultTitles(index, 'a comedy without Adam Sandler')).toEqual(['Big']);
  });

  it('ranks a film with both people first', () => {
    expect(getResultTitles(index, 'Tom Hanks and Meg Ryan')).toEqual(['Sleepless', 'Big']);
  });
});

it.each([
  ['a comedy with tom hanks', 'A comedy with Tom Hanks'],
  ['anything by hitchcock', 'A drama by Alfred Hitchcock'],
])('names the person in the reason for %j', (query, expectedReason) => {
  expect(getReasons(index, query)[0]).toBe(expectedReason);
});
