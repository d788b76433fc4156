import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { chunk } from 'lodash-es';
import MiniSearch from 'minisearch';

import { isStopWord } from '../text/stop-words.js';
import { listTextKeys, type IndexedFilm } from './indexed-film.js';

const FIELD_BOOSTS = { keywordKeys: 2, overviewKey: 1, taglineKey: 0.4, titleKey: 0.4 };

const FILMS_PER_BATCH = 50;
const STEMS_PER_BATCH = 10;

/** The BM25 score of one stem in each film that contains it, by the film's `position`. */
export type Postings = Map<number, number>;

/** MiniSearch joins `keywordKeys` with commas. A period remains in a key only between digits. */
export function splitKey(key: string): string[] {
  return key.split(/[ ,.]+/);
}

/**
 * Searches for every stem once per build. MiniSearch takes milliseconds for a common word, and
 * "like <title>" looks up every word of that film's keywords.
 */
export async function buildPostings(films: IndexedFilm[]): Promise<Map<string, Postings>> {
  const stems = new Set<string>();
  const miniSearch = new MiniSearch<IndexedFilm>({
    idField: 'position',
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitKey,
    processTerm: stem => (isStopWord(stem) ? null : stem),
    searchOptions: { boost: FIELD_BOOSTS },
  });
  for (const batch of chunk(films, FILMS_PER_BATCH)) {
    miniSearch.addAll(batch);
    for (const stem of batch.flatMap(listTextKeys).flatMap(splitKey)) {
      stems.add(stem);
    }
    await yieldToEventLoop();
  }

  const postingsByStem = new Map<string, Postings>();
  for (const batch of chunk([...stems], STEMS_PER_BATCH)) {
    for (const stem of batch) {
      const results = miniSearch.search(stem);
      postingsByStem.set(stem, new Map(results.map(({ id, score }) => [Number(id), score])));
    }
    await yieldToEventLoop();
  }
  return postingsByStem;
}
