import MiniSearch from 'minisearch';

import { isStopWord } from '../text/stop-words.js';
import { containsPhrase, type IndexedFilm } from './indexed-film.js';
import { isToneTag } from './tone-tags.js';

const FIELD_BOOSTS = { keywordKeys: 2, overviewKey: 1, taglineKey: 0.4, titleKey: 0.4 };

/** Scales BM25 so that a rare word in both keywords and overview is worth about 0.6. */
const BM25_EVIDENCE_SCALE = 0.2;

/** Added when the phrase is a whole keyword: "space" and not "space marine". */
const EXACT_KEYWORD_EVIDENCE = 0.6;

const TYPICAL_KEYWORD_COUNT = 10;

export interface TextMatch {
  film: IndexedFilm;
  /** About 1 for a TMDB keyword, and about 0.2 for a mention in the overview. */
  evidence: number;
  isKeyword: boolean;
}

export interface TextIndex {
  addFilm(film: IndexedFilm): void;
  /** Returns the films whose text contains the phrase, scored by field-weighted BM25. */
  findMatches(phraseKey: string): TextMatch[];
}

function mentionsPhrase(film: IndexedFilm, phraseKey: string): boolean {
  return [...film.keywordKeys, film.overviewKey, film.taglineKey, film.titleKey].some(textKey =>
    containsPhrase(textKey, phraseKey),
  );
}

/** One keyword in forty says less about a film than one in five. Tone tags dilute even faster. */
function getKeywordWeight({ keywordKeys, toneTagCount }: IndexedFilm, key: string): number {
  if (isToneTag(key)) {
    return 3 / (2 + toneTagCount);
  }
  const subjectCount = keywordKeys.length - toneTagCount;
  return (3 * TYPICAL_KEYWORD_COUNT) / (2 * TYPICAL_KEYWORD_COUNT + subjectCount);
}

export function createTextIndex(): TextIndex {
  const filmsById = new Map<unknown, IndexedFilm>();
  const miniSearch = new MiniSearch<IndexedFilm>({
    idField: 'tmdbId',
    fields: Object.keys(FIELD_BOOSTS),
    processTerm: stem => (isStopWord(stem) ? null : stem),
    searchOptions: { boost: FIELD_BOOSTS, combineWith: 'AND' },
  });

  return {
    addFilm(film) {
      filmsById.set(film.tmdbId, film);
      miniSearch.add(film);
    },

    findMatches(phraseKey) {
      // Dividing by the largest possible IDF makes evidence independent of the catalog's size.
      const maxIdf = Math.log(filmsById.size + 1);
      return miniSearch.search(phraseKey).flatMap(({ id, score, queryTerms }) => {
        const film = filmsById.get(id);
        // MiniSearch stores no word positions, so it also returns films with the words apart.
        if (!film || (phraseKey.includes(' ') && !mentionsPhrase(film, phraseKey))) {
          return [];
        }
        // MiniSearch sums over the terms and then multiplies by their count.
        const textEvidence = (BM25_EVIDENCE_SCALE * score) / queryTerms.length ** 2 / maxIdf;
        const isKeyword = film.keywordKeys.includes(phraseKey);
        const evidence = isKeyword
          ? (textEvidence + EXACT_KEYWORD_EVIDENCE) * getKeywordWeight(film, phraseKey)
          : textEvidence;
        return { film, evidence, isKeyword };
      });
    },
  };
}
