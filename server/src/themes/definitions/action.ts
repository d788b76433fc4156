import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const ACTION_THEMES = {
  saddleUp: {
    id: 'saddle-up',
    title: 'Saddle up',
    blurb: 'Big skies, short tempers and one street in town.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.western],
      excludedGenreIds: [GENRE.animation, GENRE.scienceFiction],
      minVoteAverage: 6.4,
    }),
  },
  againstTheElements: {
    id: 'against-the-elements',
    title: 'Against the elements',
    blurb: 'Nature isn’t cruel. It just hasn’t noticed you.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [
        GENRE.animation,
        GENRE.comedy,
        GENRE.crime,
        GENRE.fantasy,
        GENRE.horror,
        GENRE.scienceFiction,
        GENRE.war,
      ],
      keywordIds: getKeywordIds(
        'survival',
        'shipwreck',
        'wilderness',
        'stranded',
        'struggle for survival',
        'disaster',
        'natural disaster',
        'airplane crash',
        'mountain climbing',
      ),
      minVoteAverage: 6.2,
    }),
  },
  fullThrottle: {
    id: 'full-throttle',
    title: 'Full throttle',
    blurb: 'Fast cars, bad ideas, no brakes.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.action],
      excludedGenreIds: [GENRE.animation],
      keywordIds: getKeywordIds(
        'car chase',
        'car race',
        'chase',
        'street race',
        'police chase',
        'getaway driver',
        'racing',
        'car crash',
        'motorcycle',
      ),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.3,
    }),
  },
  fistsOfFury: {
    id: 'fists-of-fury',
    title: 'Fists of fury',
    blurb: 'Choreography you can feel in your ribs.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.action],
      excludedGenreIds: [GENRE.animation],
      keywordIds: getKeywordIds('martial arts', 'kung fu', 'wuxia', 'samurai', 'karate'),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.5,
    }),
  },
  underFire: {
    id: 'under-fire',
    title: 'Under fire',
    blurb: 'Ordinary people, impossible orders.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.war],
      excludedGenreIds: [
        GENRE.animation,
        GENRE.comedy,
        GENRE.fantasy,
        GENRE.romance,
        GENRE.scienceFiction,
      ],
      minVoteAverage: 7,
    }),
  },
  capesOptional: {
    id: 'capes-optional',
    title: 'Capes optional',
    blurb: 'Great power, mixed results.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.action],
      keywordIds: getKeywordIds('superhero', 'superhero team'),
      minVoteCount: 1000,
      minVoteAverage: 6.6,
    }),
  },
  xMarksTheSpot: {
    id: 'x-marks-the-spot',
    title: 'X marks the spot',
    blurb: 'Old maps, lost cities and a trap on every step.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.adventure],
      excludedGenreIds: [GENRE.horror],
      keywordIds: getKeywordIds(
        'treasure hunt',
        'treasure',
        'pirate',
        'archaeologist',
        'adventurer',
        'expedition',
        'lost city',
        'swashbuckler',
        'explorer',
        'jungle',
      ),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.2,
    }),
  },
} satisfies Record<string, Theme>;
