import { range } from 'lodash-es';

import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import type { Detail } from './details.js';
import { listFacetEvidence } from './evidence.js';
import { getGenreNouns } from './genre-noun.js';
import { selectDetails } from './select-details.js';
import { writeSentences } from './sentences.js';

export const MAX_REASON_LENGTH = 60;

interface Reason {
  text: string;
  details: Detail[];
}

function rotateItems<Item>(items: Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** Lists the reasons that fit on a card, fullest first. `rank` varies the preferred template. */
function listCandidates(
  film: IndexedFilm,
  allDetails: Detail[],
  query: ParsedQuery,
  rank: number,
): Reason[] {
  return range(allDetails.length, -1, -1).flatMap(detailCount => {
    const details = allDetails.slice(0, detailCount);
    return getGenreNouns(film, query.included.concepts, details)
      .flatMap(genreNoun => rotateItems(writeSentences(details, genreNoun), rank))
      .filter(text => text.length <= MAX_REASON_LENGTH)
      .map(text => ({ text, details }));
  });
}

/** Writes one line per film, from only that film's own keywords, overview and genres. */
export function writeReasons(films: IndexedFilm[], query: ParsedQuery, index: MoodIndex): string[] {
  const facets = listFacetEvidence(query, index);
  const reasons: Reason[] = [];
  for (const [rank, film] of films.entries()) {
    const usedDetails = reasons.flatMap(reason => reason.details);
    const candidates = listCandidates(
      film,
      selectDetails(film, { facets, personNames: query.personNames }, usedDetails, index),
      query,
      rank,
    );
    const unusedCandidates = candidates.filter(
      ({ text }) => !reasons.some(reason => reason.text === text),
    );
    // The last candidate has no details and always fits, so the list is never empty.
    const preferredCandidates = unusedCandidates.length > 0 ? unusedCandidates : candidates;
    reasons.push(...preferredCandidates.slice(0, 1));
  }
  return reasons.map(reason => reason.text);
}
