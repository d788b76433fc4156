import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const FAMILY_THEMES = {
  onceUponATime: {
    id: 'once-upon-a-time',
    title: 'Once upon a time',
    blurb: 'Curses, castles and a wish with small print.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.fantasy, GENRE.family],
      keywordIds: getKeywordIds(
        'fairy tale',
        'princess',
        'based on fairy tale',
        'prince',
        'witch',
        'castle',
        'kingdom',
        'curse',
      ),
      minVoteAverage: 6.4,
    }),
  },
  drawnInJapan: {
    id: 'drawn-in-japan',
    title: 'Drawn in Japan',
    blurb: 'Painted skies, and food that looks better than real.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.animation],
      excludedKeywordIds: getKeywordIds('shounen', 'based on tv series', 'based on video game'),
      originalLanguage: 'ja',
      minVoteAverage: 7,
    }),
  },
  animalMagnetism: {
    id: 'animal-magnetism',
    title: 'Animal magnetism',
    blurb: 'Four legs good. Wings and fins welcome too.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.family],
      keywordIds: getKeywordIds(
        'animals',
        'talking animal',
        'dog',
        'human animal relationship',
        'anthropomorphism',
        'pets',
        'bear',
        'horse',
        'lion',
        'fish',
      ),
      minVoteAverage: 6.5,
    }),
  },
  saturdayMorning: {
    id: 'saturday-morning',
    title: 'Saturday morning',
    blurb: 'Cartoons good enough to stay up for.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.animation, GENRE.comedy, GENRE.family],
      minVoteCount: 800,
      minVoteAverage: 6.9,
    }),
  },
} satisfies Record<string, Theme>;
