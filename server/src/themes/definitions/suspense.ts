import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const SUSPENSE_THEMES = {
  creatureFeature: {
    id: 'creature-feature',
    title: 'Creature feature',
    blurb: 'It’s big, it’s hungry and it’s right behind you.',
    discoverParams: createDiscoverParams({
      excludedGenreIds: [
        GENRE.animation,
        GENRE.family,
        GENRE.history,
        GENRE.romance,
        GENRE.western,
      ],
      keywordIds: getKeywordIds(
        'creature',
        'giant monster',
        'kaiju',
        'dinosaur',
        'shark attack',
        'animal horror',
        'creature feature',
      ),
      excludedKeywordIds: getKeywordIds(
        'superhero',
        'supernatural horror',
        'space opera',
        'flying saucer',
        'clown',
        'slasher',
        'wizard',
        'coming of age',
        'based on young adult novel',
      ),
      minVoteCount: 400,
      minVoteAverage: 6.1,
    }),
  },
  lightsOff: {
    id: 'lights-off',
    title: 'Lights off',
    blurb: 'The house is old. That doesn’t explain the footsteps.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.horror],
      excludedGenreIds: [GENRE.action, GENRE.animation, GENRE.comedy, GENRE.family],
      keywordIds: getKeywordIds(
        'ghost',
        'haunted house',
        'haunting',
        'supernatural horror',
        'possession',
        'exorcism',
      ),
      minVoteAverage: 6.3,
    }),
  },
  trustNoOne: {
    id: 'trust-no-one',
    title: 'Trust no one',
    blurb: 'False names, dead drops and a mole near the top.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.thriller],
      excludedGenreIds: [GENRE.animation, GENRE.family, GENRE.scienceFiction],
      keywordIds: getKeywordIds('spy', 'espionage', 'secret agent', 'mi6', 'kgb', 'spy thriller'),
      excludedKeywordIds: getKeywordIds('voyeurism'),
      minVoteAverage: 6.2,
    }),
  },
  mindGames: {
    id: 'mind-games',
    title: 'Mind games',
    blurb: 'Believe half of what you see.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.thriller],
      excludedGenreIds: [GENRE.action, GENRE.animation, GENRE.family],
      keywordIds: getKeywordIds(
        'psychological thriller',
        'paranoia',
        'amnesia',
        'memory loss',
        'hallucination',
        'mind game',
        'manipulation',
      ),
      minVoteAverage: 6.4,
    }),
  },
} satisfies Record<string, Theme>;
