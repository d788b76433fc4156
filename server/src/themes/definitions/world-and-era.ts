import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const WORLD_AND_ERA_THEMES = {
  totallyEighties: {
    id: 'totally-eighties',
    title: 'Totally eighties',
    blurb: 'Big hair, bigger synths. Be kind, rewind.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [GENRE.drama, GENRE.history, GENRE.war],
      fromYear: 1980,
      toYear: 1989,
      originalLanguage: 'en',
      minVoteCount: 600,
      minVoteAverage: 6.7,
    }),
  },
  madeInKorea: {
    id: 'made-in-korea',
    title: 'Made in Korea',
    blurb: 'Starts as one kind of film. Ends as three.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [GENRE.music],
      originalLanguage: 'ko',
      minVoteAverage: 6.8,
    }),
  },
  newYorkStories: {
    id: 'new-york-stories',
    title: 'New York stories',
    blurb: 'Eight million people, and you run into these.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [
        GENRE.action,
        GENRE.adventure,
        GENRE.animation,
        GENRE.fantasy,
        GENRE.history,
        GENRE.horror,
        GENRE.scienceFiction,
        GENRE.thriller,
        GENRE.war,
      ],
      keywordIds: getKeywordIds(
        'new york city',
        'manhattan, new york city',
        'brooklyn, new york city',
      ),
      excludedKeywordIds: getKeywordIds('road trip', '19th century', 'child abuse'),
      minVoteAverage: 6.9,
    }),
  },
  frenchAffairs: {
    id: 'french-affairs',
    title: 'French affairs',
    blurb: 'Love, wine and very long conversations.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.romance],
      excludedGenreIds: [GENRE.action, GENRE.animation, GENRE.horror, GENRE.war],
      originalLanguage: 'fr',
      minVoteAverage: 6.4,
    }),
  },
  theGoldenAge: {
    id: 'the-golden-age',
    title: 'The golden age',
    blurb: 'Sharp suits, sharper dialogue.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [GENRE.animation],
      fromYear: 1934,
      toYear: 1962,
      originalLanguage: 'en',
      minVoteAverage: 7.3,
    }),
  },
} satisfies Record<string, Theme>;
