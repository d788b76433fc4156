import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const COMEDY_AND_ROMANCE_THEMES = {
  meetCute: {
    id: 'meet-cute',
    title: 'Meet cute',
    blurb: 'They can’t stand each other. Give it ninety minutes.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.comedy, GENRE.romance],
      excludedGenreIds: [GENRE.action, GENRE.animation, GENRE.drama, GENRE.family, GENRE.horror],
      minVoteCount: 400,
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
      minVoteAverage: 6.7,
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
        GENRE.animation,
        GENRE.drama,
        GENRE.family,
        GENRE.horror,
        GENRE.romance,
        GENRE.thriller,
      ],
      minVoteCount: 500,
      minVoteAverage: 6.5,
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
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.7,
    }),
  },
  hitTheRoad: {
    id: 'hit-the-road',
    title: 'Hit the road',
    blurb: 'A full tank and the wrong person to share it with.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [GENRE.action, GENRE.horror, GENRE.thriller],
      keywordIds: getKeywordIds('road trip', 'road movie'),
      minVoteAverage: 6.3,
    }),
  },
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
        GENRE.horror,
        GENRE.thriller,
      ],
      minVoteCount: 500,
      minVoteAverage: 7.2,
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
        'school',
        'high school student',
        'prom',
      ),
      minVoteAverage: 6.4,
    }),
  },
} satisfies Record<string, Theme>;
