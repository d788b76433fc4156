import { difference } from 'lodash-es';
import { expect, it } from 'vitest';

import { COMPARATIVES } from '../../src/mood-search/lexicon/comparatives.js';
import { CONCEPTS } from '../../src/mood-search/lexicon/concepts.js';
import { findOppositeConcept } from '../../src/mood-search/lexicon/lookup.js';
import { parseQuery } from '../../src/mood-search/parser/parse-query.js';
import { buildTestIndex } from './support.js';

const emptyIndex = await buildTestIndex([]);

it('gives each concept its own id', () => {
  expect(new Set(CONCEPTS.map(concept => concept.id)).size).toBe(CONCEPTS.length);
});

it('names only existing concepts as opposites', () => {
  const invalidConcepts = CONCEPTS.filter(
    concept => concept.oppositeId && !findOppositeConcept(concept),
  );

  expect(invalidConcepts).toEqual([]);
});

it('keeps genre weights between -1 and 1', () => {
  const weights = CONCEPTS.flatMap(concept => Object.values(concept.genreWeights));

  expect(weights.filter(weight => Math.abs(weight) > 1)).toEqual([]);
});

it('has a concept for every comparative', () => {
  const phrases = CONCEPTS.flatMap(concept => concept.phrases);

  expect(difference(COMPARATIVES, phrases)).toEqual([]);
});

it('parses every phrase as its concept', () => {
  const unreachablePhrases = CONCEPTS.flatMap(concept =>
    concept.phrases.filter(
      phrase => !parseQuery(phrase, emptyIndex, 2027).included.concepts.includes(concept),
    ),
  );

  expect(unreachablePhrases).toEqual([]);
});
