import { minBy, sumBy, uniq } from 'lodash-es';

import { isStopWord } from '../text/stop-words.js';
import { containsPhrase, listTextKeys, type IndexedFilm } from './indexed-film.js';
import { buildPostings, splitKey, type Postings } from './postings.js';
import { isToneTag } from './tone-tags.js';

/** Scales BM25 so that a rare word in both keywords and overview is worth about 0.6. */
const BM25_EVIDENCE_SCALE = 0.2;

/** Added when the phrase is a whole keyword: "space" and not "space marine". */
const EXACT_KEYWORD_EVIDENCE = 0.6;

const TYPICAL_KEYWORD_COUNT = 10;

interface TextMatch {
  film: IndexedFilm;
  /** About 1 for a TMDB keyword, and about 0.2 for a mention in the overview. */
  evidence: number;
  isKeyword: boolean;
}

export interface TextIndex {
  /** Returns the films whose text contains the phrase, scored by field-weighted BM25. */
  findMatches(phraseKey: string): TextMatch[];
}

function mentionsPhrase(film: IndexedFilm, phraseKey: string): boolean {
  return listTextKeys(film).some(textKey => containsPhrase(textKey, phraseKey));
}

/** One keyword in forty says less about a film than one in five. Tone tags dilute even faster. */
function getKeywordWeight({ keywordKeys, toneTagCount }: IndexedFilm, key: string): number {
  if (isToneTag(key)) {
    return 3 / (2 + toneTagCount);
  }
  const subjectCount = keywordKeys.length - toneTagCount;
  return (3 * TYPICAL_KEYWORD_COUNT) / (2 * TYPICAL_KEYWORD_COUNT + subjectCount);
}

/** Returns the positions of the films that are in all of `postingsList`. */
function intersectPostings(postingsList: Postings[]): number[] {
  const candidates = [...(minBy(postingsList, postings => postings.size)?.keys() ?? [])];
  return candidates.filter(position => postingsList.every(postings => postings.has(position)));
}

function createMatch(film: IndexedFilm, phraseKey: string, textEvidence: number): TextMatch {
  const isKeyword = film.keywordKeys.includes(phraseKey);
  const evidence = isKeyword
    ? (textEvidence + EXACT_KEYWORD_EVIDENCE) * getKeywordWeight(film, phraseKey)
    : textEvidence;
  return { film, evidence, isKeyword };
}

export async function buildTextIndex(films: IndexedFilm[]): Promise<TextIndex> {
  const postingsByStem = await buildPostings(films);
  // Dividing by the largest possible IDF makes evidence independent of the catalog's size.
  const maxIdf = Math.log(films.length + 1);

  function findMatches(phraseKey: string): TextMatch[] {
    const stems = splitKey(phraseKey).filter(stem => !isStopWord(stem));
    const postingsList = stems.map(stem => postingsByStem.get(stem) ?? new Map<number, number>());
    const evidenceScale = BM25_EVIDENCE_SCALE / uniq(stems).length / maxIdf;
    const isSingleWord = !phraseKey.includes(' ');

    const matches: TextMatch[] = [];
    for (const position of intersectPostings(postingsList)) {
      const film = films[position];
      // Postings have no word order, so they also match films with the words apart.
      if (film && (isSingleWord || mentionsPhrase(film, phraseKey))) {
        const bm25Score = sumBy(postingsList, postings => postings.get(position) ?? 0);
        matches.push(createMatch(film, phraseKey, evidenceScale * bm25Score));
      }
    }
    return matches;
  }

  return { findMatches };
}
