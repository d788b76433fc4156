import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const SPECULATIVE_THEMES = {
  farFromHome: {
    id: 'far-from-home',
    title: 'Far from home',
    blurb: 'Cold stars, long silences, no quick way back.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.scienceFiction],
      excludedGenreIds: [GENRE.animation, GENRE.family],
      keywordIds: getKeywordIds(
        'space',
        'space travel',
        'astronaut',
        'space station',
        'space mission',
        'alien planet',
        'planet mars',
        'deep space',
        'space opera',
        'space adventure',
        'spacecraft',
      ),
      excludedKeywordIds: getKeywordIds('superhero', 'alien invasion'),
      minVoteAverage: 6,
    }),
  },
  ghostInTheMachine: {
    id: 'ghost-in-the-machine',
    title: 'Ghost in the machine',
    blurb: 'We taught them to think. Now they have opinions.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.scienceFiction],
      keywordIds: getKeywordIds(
        'artificial intelligence (a.i.)',
        'robot',
        'android',
        'cyborg',
        'cyberpunk',
        'man vs machine',
        'virtual reality',
      ),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.2,
    }),
  },
  swordsAndSorcery: {
    id: 'swords-and-sorcery',
    title: 'Swords and sorcery',
    blurb: 'A long walk, an old prophecy, possibly a dragon.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.fantasy, GENRE.adventure],
      excludedGenreIds: [GENRE.animation, GENRE.scienceFiction],
      keywordIds: getKeywordIds(
        'sword and sorcery',
        'wizard',
        'dragon',
        'high fantasy',
        'fantasy world',
        'magic',
        'elves',
        'quest',
        'sword fight',
        'mythology',
      ),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.2,
    }),
  },
  aboutTime: {
    id: 'about-time',
    title: 'About time',
    blurb: 'Yesterday is up for renegotiation.',
    discoverParams: createDiscoverParams({
      keywordIds: getKeywordIds('time travel', 'time loop', 'time machine', 'time paradox'),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.3,
    }),
  },
  afterTheEnd: {
    id: 'after-the-end',
    title: 'After the end',
    blurb: 'The future called. It’s not good news.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.scienceFiction],
      keywordIds: getKeywordIds(
        'dystopia',
        'post-apocalyptic future',
        'apocalypse',
        'end of the world',
      ),
      excludedKeywordIds: getKeywordIds('superhero'),
      minVoteAverage: 6.4,
    }),
  },
} satisfies Record<string, Theme>;
