import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const CRIME_THEMES = {
  orderInTheCourt: {
    id: 'order-in-the-court',
    title: 'Order in the court',
    blurb: 'The truth, the whole truth, or the better story.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.drama],
      excludedGenreIds: [
        GENRE.action,
        GENRE.animation,
        GENRE.fantasy,
        GENRE.horror,
        GENRE.scienceFiction,
      ],
      keywordIds: getKeywordIds(
        'courtroom',
        'courtroom drama',
        'trial',
        'court case',
        'legal drama',
        'legal thriller',
      ),
      excludedKeywordIds: getKeywordIds('eroticism', 'erotic thriller'),
      minVoteAverage: 6.3,
    }),
  },
  theUnderworld: {
    id: 'the-underworld',
    title: 'The underworld',
    blurb: 'Loyalty is everything, until the price is right.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.crime],
      excludedGenreIds: [
        GENRE.animation,
        GENRE.family,
        GENRE.music,
        GENRE.romance,
        GENRE.scienceFiction,
      ],
      keywordIds: getKeywordIds('gangster', 'mafia', 'organized crime', 'mobster', 'yakuza'),
      excludedKeywordIds: getKeywordIds('superhero', 'parody'),
      minVoteAverage: 6.9,
    }),
  },
  oneLastJob: {
    id: 'one-last-job',
    title: 'One last job',
    blurb: 'The plan is perfect. The crew is not.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.crime],
      excludedGenreIds: [GENRE.animation, GENRE.family, GENRE.horror],
      keywordIds: getKeywordIds(
        'heist',
        'bank robbery',
        'bank heist',
        'caper',
        'con man',
        'con artist',
      ),
      excludedKeywordIds: getKeywordIds('superhero', 'mafia', 'rise and fall'),
      minVoteAverage: 6.2,
    }),
  },
  whodunit: {
    id: 'whodunit',
    title: 'Whodunit?',
    blurb: 'Everyone has an alibi. Somebody rehearsed theirs.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.mystery],
      excludedGenreIds: [
        GENRE.animation,
        GENRE.family,
        GENRE.fantasy,
        GENRE.horror,
        GENRE.scienceFiction,
      ],
      keywordIds: getKeywordIds(
        'whodunit',
        'murder mystery',
        'murder investigation',
        'detective',
        'private detective',
        'investigation',
      ),
      minVoteAverage: 6.3,
    }),
  },
  neonAndShadows: {
    id: 'neon-and-shadows',
    title: 'Neon and shadows',
    blurb: 'Wet streets, bad debts and nobody’s hands are clean.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.crime],
      excludedGenreIds: [GENRE.animation, GENRE.family],
      keywordIds: getKeywordIds('neo-noir', 'film noir'),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.8,
    }),
  },
} satisfies Record<string, Theme>;
