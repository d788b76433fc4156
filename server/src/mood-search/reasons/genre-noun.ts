import { compact, orderBy, sumBy } from 'lodash-es';

import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { Concept, GenreName } from '../lexicon/concept.js';
import { isRepetition, type Detail } from './details.js';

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

const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** A setting usually implies the language: not "a Korean thriller set in South Korea". */
function getLanguageName(
  film: IndexedFilm,
  concepts: Concept[],
  details: Detail[],
): string | undefined {
  const isRequested = concepts.some(concept =>
    concept.profile?.originalLanguages?.includes(film.originalLanguage),
  );
  const hasSetting = details.some(detail => detail.role === 'setting');
  return isRequested && !hasSetting ? LANGUAGE_NAMES.of(film.originalLanguage) : undefined;
}

/**
 * Names the film by those of its genres that fit `concepts` best and repeat none of `details`, and
 * then more briefly: ["crime thriller", "thriller"].
 */
export function getGenreNouns(film: IndexedFilm, concepts: Concept[], details: Detail[]): string[] {
  const getFit = (genre: GenreName) => sumBy(concepts, concept => concept.genreWeights[genre] ?? 0);
  const genres = orderBy(film.genres, getFit, 'desc');
  const isNewWord = (word: string) => !details.some(detail => isRepetition(word, detail.text));
  const noun = genres.flatMap(genre => NOUNS[genre] ?? []).find(isNewWord) ?? 'film';
  const modifier = genres
    .filter(genre => getFit(genre) >= 0)
    .flatMap(genre => MODIFIERS[genre] ?? [])
    .find(isNewWord);
  const language = getLanguageName(film, concepts, details);
  return [
    [language, modifier, noun],
    [language, noun],
  ].map(words => compact(words).join(' '));
}
