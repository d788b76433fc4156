import { memoize, union, uniq } from 'lodash-es';

import { GENRE } from '../../tmdb/genres.js';
import type { FilmDetails } from '../../tmdb/types.js';
import type { GenreName } from '../lexicon/concept.js';
import { isIgnoredWord, splitWords, stemWord } from '../text/words.js';
import { isToneTag } from './tone-tags.js';

export type SearchableFilm = Omit<FilmDetails, 'posterPath' | 'trailerUrl' | 'isOfferable'>;

/** A film with its text in the form of phrase keys. */
export interface IndexedFilm extends Omit<
  SearchableFilm,
  'genreIds' | 'keywords' | 'overview' | 'tagline'
> {
  /** The film's position in `MoodIndex.films` and in every FilmScores array. */
  position: number;
  genres: GenreName[];
  keywordKeys: string[];
  /** How many of `keywordKeys` are tone tags. */
  toneTagCount: number;
  titleKey: string;
  overviewKey: string;
  taglineKey: string;
}

const TYPICAL_FILM = { voteAverage: 6.5, voteCount: 300 };

// Object.keys types its result as string[].
const GENRE_NAMES = Object.keys(GENRE) as GenreName[];

/** TMDB keywords that describe the release and not the film. */
const RELEASE_KEYWORD_PATTERN = /creditsstinger$|^(woman director|sequel|remake|3d animation)$/;

/** The qualifier of "paris, france" or "holocaust (shoah)". */
const KEYWORD_QUALIFIER_PATTERN = /, | \(/;

/** Returns a converter that caches stems, which is most of its work, for one index build. */
export function createFilmConverter(): (film: SearchableFilm, position: number) => IndexedFilm {
  const stemCached = memoize(stemWord);
  const getKey = (text: string) =>
    splitWords(text)
      .filter(word => !isIgnoredWord(word))
      .map(word => stemCached(word))
      .join(' ');
  const getKeywordKeys = memoize((keyword: string) =>
    RELEASE_KEYWORD_PATTERN.test(keyword)
      ? []
      : keyword.split(KEYWORD_QUALIFIER_PATTERN).map(getKey),
  );

  return (film, position) => {
    const keywordKeys = uniq(film.keywords.flatMap(keyword => getKeywordKeys(keyword)));
    return {
      position,
      tmdbId: film.tmdbId,
      title: film.title,
      originalTitle: film.originalTitle,
      year: film.year,
      runtime: film.runtime,
      directors: film.directors,
      leadActors: film.leadActors,
      voteAverage: film.voteAverage,
      voteCount: film.voteCount,
      originalLanguage: film.originalLanguage,
      certification: film.certification,
      genres: film.genreIds.flatMap(id => GENRE_NAMES.filter(name => GENRE[name] === id)),
      keywordKeys,
      toneTagCount: keywordKeys.filter(isToneTag).length,
      titleKey: getKey(film.title),
      overviewKey: getKey(film.overview),
      taglineKey: getKey(film.tagline),
    };
  };
}

/** Points above the typical rating, shrunk toward 0 for a film with few votes. */
export function getRatingOffset({ voteAverage, voteCount }: IndexedFilm): number {
  const confidence = voteCount / (voteCount + TYPICAL_FILM.voteCount);
  return confidence * (voteAverage - TYPICAL_FILM.voteAverage);
}

export function listCredits({ directors, leadActors }: IndexedFilm): string[] {
  return union(directors, leadActors);
}

export function listTextKeys(film: IndexedFilm): string[] {
  return [...film.keywordKeys, film.overviewKey, film.taglineKey, film.titleKey];
}

/** Whether the words of `phraseKey` are adjacent in `textKey`. */
export function containsPhrase(textKey: string, phraseKey: string): boolean {
  return ` ${textKey} `.includes(` ${phraseKey} `);
}
