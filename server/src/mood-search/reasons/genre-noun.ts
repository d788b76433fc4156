import { orderBy, sumBy } from 'lodash-es';

import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { Concept, GenreName } from '../lexicon/concept.js';

const NOUNS: Partial<Record<GenreName, string>> = {
  adventure: 'adventure',
  comedy: 'comedy',
  documentary: 'documentary',
  drama: 'drama',
  mystery: 'mystery',
  thriller: 'thriller',
  western: 'western',
};

const MODIFIERS: Partial<Record<GenreName, string>> = {
  action: 'action',
  animation: 'animated',
  crime: 'crime',
  family: 'family',
  fantasy: 'fantasy',
  history: 'historical',
  horror: 'horror',
  romance: 'romantic',
  scienceFiction: 'sci-fi',
  war: 'war',
};

/**
 * Names the film by those of its genres that fit `concepts` best, and then more briefly:
 * ["crime thriller", "thriller"].
 */
export function getGenreNouns(film: IndexedFilm, concepts: Concept[]): string[] {
  const getFit = (genre: GenreName) => sumBy(concepts, concept => concept.genreWeights[genre] ?? 0);
  const genres = orderBy(film.genres, getFit, 'desc');
  const [noun = 'film'] = genres.flatMap(genre => NOUNS[genre] ?? []);
  const [modifier] = genres
    .filter(genre => getFit(genre) >= 0)
    .flatMap(genre => MODIFIERS[genre] ?? []);
  return modifier === undefined ? [noun] : [`${modifier} ${noun}`, noun];
}
