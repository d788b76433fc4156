import { clamp, sumBy, union } from 'lodash-es';

import { matchesFilter } from '../film-filter.js';
import type { Concept } from '../lexicon/concept.js';
import { getDefiningGenres, getKeywordKeys } from '../lexicon/lookup.js';
import {
  addScore,
  createFilmScores,
  getScore,
  saturateEvidence,
  type FilmScores,
} from './film-scores.js';
import { getRatingOffset, type IndexedFilm } from './indexed-film.js';
import type { TextIndex } from './text-index.js';

const RELATED_KEYWORD_WEIGHT = 0.3;

/** Text evidence is multiplied by up to this in fitting genres, and divided by it in others. */
const MAX_GENRE_FACTOR = 2.5;

/** The evidence of the best possible mix of genres, without any text. */
const MAX_GENRE_EVIDENCE = 0.5;

/** The evidence of a defining genre or a matching profile. */
const DEFINING_EVIDENCE = 1;

function sumTextEvidence(concept: Concept, films: IndexedFilm[], textIndex: TextIndex): FilmScores {
  const totals = new Float32Array(films.length);
  const { keys, relatedKeys } = getKeywordKeys(concept);
  for (const key of union(keys, relatedKeys)) {
    const weight = keys.includes(key) ? 1 : RELATED_KEYWORD_WEIGHT;
    for (const { film, evidence } of textIndex.findMatches(key)) {
      addScore(totals, film, weight * evidence);
    }
  }
  return totals;
}

/** Scores from 0 to 1 how strongly each film has `concept`. One keyword gives about 0.5. */
export function scoreConcept(
  concept: Concept,
  films: IndexedFilm[],
  textIndex: TextIndex,
): FilmScores {
  const textEvidence = sumTextEvidence(concept, films, textIndex);
  const definingGenres = getDefiningGenres(concept);

  return createFilmScores(films, film => {
    const genreFit = clamp(
      sumBy(film.genres, genre => concept.genreWeights[genre] ?? 0),
      -1,
      1,
    );
    const isDefining =
      film.genres.some(genre => definingGenres.includes(genre)) ||
      (concept.profile !== undefined && matchesFilter(film, concept.profile));
    const directEvidence = getScore(textEvidence, film) + (isDefining ? DEFINING_EVIDENCE : 0);
    const genreEvidence = MAX_GENRE_EVIDENCE * Math.max(genreFit, 0) ** 2;
    const ratingFactor = Math.exp((concept.ratingWeight ?? 0) * getRatingOffset(film));
    return saturateEvidence(
      (directEvidence * MAX_GENRE_FACTOR ** genreFit + genreEvidence) * ratingFactor,
    );
  });
}
