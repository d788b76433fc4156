import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const FAMILY_THEMES = {
  cartoonCapers: {
    id: 'cartoon-capers',
    title: 'Cartoon capers',
    blurb: 'Cartoons good enough to stay up for.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.animation, GENRE.comedy, GENRE.family],
      minVoteCount: 800,
      minVoteAverage: 6.9,
    }),
  },
  underASpell: {
    id: 'under-a-spell',
    title: 'Under a spell',
    blurb: 'Witches, castles and a wish with small print.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.fantasy],
      excludedGenreIds: [GENRE.action, GENRE.horror, GENRE.scienceFiction, GENRE.thriller],
      keywordIds: getKeywordIds(
        'fairy tale',
        'based on fairy tale',
        'princess',
        'prince',
        'witch',
        'spell',
        'genie',
        'mermaid',
      ),
      excludedKeywordIds: getKeywordIds('based on toy', 'school of witchcraft'),
      minVoteAverage: 6.3,
    }),
  },
  drawnInJapan: {
    id: 'drawn-in-japan',
    title: 'Drawn in Japan',
    blurb: 'Painted skies, and food that looks better than real.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.animation],
      excludedKeywordIds: getKeywordIds(
        'shounen',
        'isekai',
        'based on tv series',
        'based on video game',
        'based on light novel',
        'martial arts',
      ),
      originalLanguage: 'ja',
      minVoteAverage: 6.6,
    }),
  },
  animalMagnetism: {
    id: 'animal-magnetism',
    title: 'Animal magnetism',
    blurb: 'Four legs good. Wings and fins welcome too.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.family],
      excludedGenreIds: [GENRE.mystery, GENRE.scienceFiction],
      keywordIds: getKeywordIds(
        'animals',
        'talking animal',
        'human animal relationship',
        'dog',
        'bear',
        'penguin',
        'wolf',
        'rabbit',
      ),
      excludedKeywordIds: getKeywordIds(
        'based on toy',
        'based on video game',
        'fairy tale',
        'christmas',
        'princess',
        'witch',
      ),
      minVoteAverage: 6.5,
    }),
  },
} satisfies Record<string, Theme>;
