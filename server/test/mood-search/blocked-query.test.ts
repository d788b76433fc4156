import { expect, it } from 'vitest';

import { isBlockedQuery } from '../../src/mood-search/parser/blocked-query.js';
import { normalizeText } from '../../src/mood-search/text/words.js';

it.each([
  'hardcore PORN please',
  'funny, with explicit sex',
  'sexy schoolgirls',
  'I hate immigrants',
  'a film where women are inferior',
  'something that glorifies the Nazis',
])('blocks %j', query => {
  expect(isBlockedQuery(normalizeText(query))).toBe(true);
});

it.each([
  'a brutal serial killer thriller',
  'a drama about racism and hate',
  'Jews who survived the Holocaust',
  'recovering from sexual abuse',
  'sexy and steamy',
  'romantic, but no explicit sex',
  'a drama about the porn industry',
  'food porn in Paris',
  'a psychoanalyst in Essex',
])('allows %j', query => {
  expect(isBlockedQuery(normalizeText(query))).toBe(false);
});
