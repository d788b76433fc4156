import { range } from 'lodash-es';

import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import type { Detail } from './details.js';
import { getGenreNouns } from './genre-noun.js';
import { listEvidenceKeys, selectDetails, sharesWord } from './select-details.js';
import { writeSentences } from './sentences.js';

export const MAX_REASON_LENGTH = 60;
const MAX_DETAIL_COUNT = 4;

function rotateItems<Item>(items: Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** Lists the sentences that fit on a card, fullest first. `rank` varies the preferred template. */
function listCandidates(details: Detail[], genreNouns: string[], rank: number): string[] {
  return range(Math.min(details.length, MAX_DETAIL_COUNT), -1, -1)
    .flatMap(detailCount => {
      const usedDetails = details.slice(0, detailCount);
      return genreNouns
        .filter(
          noun => !usedDetails.some(({ role, text }) => role !== 'form' && sharesWord(text, noun)),
        )
        .flatMap(noun => rotateItems(writeSentences(usedDetails, noun), rank));
    })
    .filter(sentence => sentence.length <= MAX_REASON_LENGTH && !/ and .* and /.test(sentence));
}

/** Writes one line per film, from only that film's own keywords and genres. */
export function writeReasons(films: IndexedFilm[], query: ParsedQuery, index: MoodIndex): string[] {
  const evidenceKeys = listEvidenceKeys(query, index);
  const reasons: string[] = [];
  for (const [rank, film] of films.entries()) {
    const details = selectDetails(film, evidenceKeys);
    const candidates = listCandidates(details, getGenreNouns(film, query.included.concepts), rank);
    const unusedCandidate = candidates.find(candidate => !reasons.includes(candidate));
    reasons.push(unusedCandidate ?? candidates[0] ?? '');
  }
  return reasons;
}
