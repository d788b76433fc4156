import type { IndexedFilm } from './indexed-film.js';

/** One score per film, at the film's `position`. */
export type FilmScores = Float32Array;

export function createFilmScores(
  films: IndexedFilm[],
  scoreFilm: (film: IndexedFilm) => number,
): FilmScores {
  const scores = new Float32Array(films.length);
  for (const film of films) {
    scores[film.position] = scoreFilm(film);
  }
  return scores;
}

export function getScore(scores: FilmScores, film: IndexedFilm): number {
  return scores[film.position] ?? 0;
}

export function addScore(scores: FilmScores, film: IndexedFilm, amount: number): void {
  scores[film.position] = getScore(scores, film) + amount;
}

export function addScores(totals: FilmScores, scores: FilmScores, weight = 1): void {
  for (let position = 0; position < totals.length; position++) {
    totals[position] = (totals[position] ?? 0) + weight * (scores[position] ?? 0);
  }
}

/** Maps evidence from [0, ∞) to a score in [0, 1), so that each further match adds less. */
export function saturateEvidence(evidence: number): number {
  return evidence / (evidence + 1);
}
