import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const COMEDY_AND_ROMANCE_THEMES = {
  hopelesslyDevoted: {
    id: 'hopelessly-devoted',
    title: 'Hopelessly devoted',
    blurb: 'Great loves, terrible timing.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.romance, GENRE.drama],
      excludedGenreIds: [
        GENRE.action,
        GENRE.animation,
        GENRE.comedy,
        GENRE.crime,
        GENRE.family,
        GENRE.history,
        GENRE.horror,
        GENRE.mystery,
        GENRE.thriller,
      ],
      excludedKeywordIds: getKeywordIds(
        'eroticism',
        'erotic',
        'biography',
        'sports',
        'toxic relationship',
      ),
      minVoteCount: 500,
      minVoteAverage: 7.3,
    }),
  },
  classDismissed: {
    id: 'class-dismissed',
    title: 'Class dismissed',
    blurb: 'Lockers, crushes and a plan to skip fifth period.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.comedy],
      excludedGenreIds: [GENRE.action, GENRE.animation, GENRE.horror],
      keywordIds: getKeywordIds(
        'high school',
        'teen comedy',
        'teen movie',
        'high school student',
        'prom',
      ),
      minVoteAverage: 6.3,
    }),
  },
  meetCute: {
    id: 'meet-cute',
    title: 'Meet cute',
    blurb: 'They can’t stand each other. Give it ninety minutes.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.comedy, GENRE.romance],
      excludedGenreIds: [
        GENRE.action,
        GENRE.animation,
        GENRE.crime,
        GENRE.family,
        GENRE.horror,
        GENRE.thriller,
      ],
      keywordIds: getKeywordIds(
        'romcom',
        'screwball comedy',
        'opposites attract',
        'falling in love',
        'enemies to lovers',
        'friends to lovers',
      ),
      minVoteAverage: 6.4,
    }),
  },
  turnItUp: {
    id: 'turn-it-up',
    title: 'Turn it up',
    blurb: 'For when talking just won’t do.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.music],
      excludedGenreIds: [GENRE.horror],
      excludedKeywordIds: getKeywordIds('based on toy', 'based on manga', 'based on tv series'),
      minVoteCount: 300,
      minVoteAverage: 6.8,
    }),
  },
  justForLaughs: {
    id: 'just-for-laughs',
    title: 'Just for laughs',
    blurb: 'No lessons learned. Nobody grows as a person.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.comedy],
      excludedGenreIds: [
        GENRE.action,
        GENRE.adventure,
        GENRE.animation,
        GENRE.drama,
        GENRE.family,
        GENRE.fantasy,
        GENRE.horror,
        GENRE.mystery,
        GENRE.romance,
        GENRE.scienceFiction,
        GENRE.thriller,
      ],
      originalLanguage: 'en',
      minVoteCount: 400,
      minVoteAverage: 6.4,
    }),
  },
  wickedlyFunny: {
    id: 'wickedly-funny',
    title: 'Wickedly funny',
    blurb: 'You shouldn’t laugh. You will.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.comedy],
      excludedGenreIds: [GENRE.animation, GENRE.family],
      keywordIds: getKeywordIds('dark comedy', 'satire', 'black humor'),
      excludedKeywordIds: getKeywordIds('superhero', 'holocaust (shoah)', 'based on toy'),
      minVoteAverage: 6.7,
    }),
  },
  hitTheRoad: {
    id: 'hit-the-road',
    title: 'Hit the road',
    blurb: 'A full tank and the wrong person to share it with.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [
        GENRE.action,
        GENRE.animation,
        GENRE.fantasy,
        GENRE.history,
        GENRE.horror,
        GENRE.thriller,
        GENRE.western,
      ],
      keywordIds: getKeywordIds('road trip', 'road movie'),
      excludedKeywordIds: getKeywordIds('zombie', 'pedophilia'),
      minVoteAverage: 6.3,
    }),
  },
} satisfies Record<string, Theme>;
