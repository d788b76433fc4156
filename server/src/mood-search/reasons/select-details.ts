import { compact, uniq, uniqBy, zip } from 'lodash-es';

import { containsPhrase, type IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import type { Concept } from '../lexicon/concept.js';
import { getAssociations } from '../lexicon/lookup.js';
import type { ParsedQuery } from '../parser/parse-query.js';
import { getMainConcepts } from '../ranking/similarity.js';
import { isStopWord } from '../text/stop-words.js';
import { getPhraseKey } from '../text/words.js';
import { findDetail, type Detail, type DetailRole } from './details.js';

const MAX_COUNT_BY_ROLE: Record<DetailRole, number> = {
  adjective: 2,
  form: 1,
  subject: 2,
  setting: 1,
  trait: 1,
};

function getKeywordKeys(concepts: Concept[]): string[] {
  return [
    ...concepts.flatMap(concept => concept.keywords),
    ...concepts.flatMap(concept => concept.relatedKeywords),
  ].map(getPhraseKey);
}

/** For each facet of `query`, lists the keywords that would explain a match, best first. */
export function listEvidenceKeys(query: ParsedQuery, index: MoodIndex): string[][] {
  const { included, referenceFilms } = query;
  return [
    ...uniq(included.concepts).map(concept => getKeywordKeys([concept])),
    ...included.terms.map(term => [
      term,
      ...getKeywordKeys(
        getAssociations(term)
          .slice(0, 2)
          .map(({ concept }) => concept),
      ),
    ]),
    ...referenceFilms.map(film => [
      ...film.keywordKeys,
      ...getKeywordKeys(getMainConcepts(film, index)),
    ]),
  ];
}

export function sharesWord(firstText: string, secondText: string): boolean {
  const secondKey = getPhraseKey(secondText);
  return getPhraseKey(firstText)
    .split(' ')
    .some(stem => !isStopWord(stem) && containsPhrase(secondKey, stem));
}

/** Drops the details that exceed their role's count or repeat a word: "love and first love". */
function removeRedundantDetails(details: Detail[]): Detail[] {
  const keptDetails: Detail[] = [];
  for (const detail of uniqBy(details, 'text')) {
    const roleCount = keptDetails.filter(({ role }) => role === detail.role).length;
    const isRepetition = keptDetails.some(({ text }) => sharesWord(text, detail.text));
    if (roleCount < MAX_COUNT_BY_ROLE[detail.role] && !isRepetition) {
      keptDetails.push(detail);
    }
  }
  return keptDetails;
}

/**
 * Returns what to say about `film`, most important first: its best keyword for each facet, then
 * its second best for each, and last its other subjects, which tell similar results apart.
 */
export function selectDetails(film: IndexedFilm, evidenceKeys: string[][]): Detail[] {
  const findDetails = (keys: string[]) => compact(keys.map(findDetail));
  const detailsByFacet = evidenceKeys.map(keys =>
    findDetails(keys.filter(key => film.keywordKeys.includes(key))),
  );
  const otherSubjects = findDetails(film.keywordKeys).filter(({ role }) => role === 'subject');
  return removeRedundantDetails([...compact(zip(...detailsByFacet).flat()), ...otherSubjects]);
}
