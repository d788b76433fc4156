import { GENRE } from '../../tmdb/genres.js';
import { createDiscoverParams } from '../discover-params.js';
import { getKeywordIds } from '../keywords.js';
import type { Theme } from '../theme.js';

export const SPECULATIVE_THEMES = {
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
      excludedKeywordIds: getKeywordIds('superhero', 'shounen', 'space travel', 'spacecraft'),
      minVoteAverage: 6.4,
    }),
  },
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
        'alien planet',
        'planet mars',
        'space opera',
      ),
      excludedKeywordIds: getKeywordIds(
        'superhero',
        'alien invasion',
        'giant robot',
        'natural disaster',
      ),
      minVoteAverage: 6.1,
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
        'android',
        'cyborg',
        'cyberpunk',
        'man vs machine',
        'robot',
      ),
      excludedKeywordIds: getKeywordIds(
        'superhero',
        'space opera',
        'alien',
        'kaiju',
        'parody',
        'satire',
        'shounen',
      ),
      minVoteAverage: 6.3,
    }),
  },
  swordsAndSorcery: {
    id: 'swords-and-sorcery',
    title: 'Swords and sorcery',
    blurb: 'A long walk, an old prophecy, possibly a dragon.',
    discoverParams: createDiscoverParams({
      genreIds: [GENRE.fantasy, GENRE.adventure],
      excludedGenreIds: [GENRE.scienceFiction],
      keywordIds: getKeywordIds(
        'sword and sorcery',
        'high fantasy',
        'fantasy world',
        'wizard',
        'sorcerer',
        'dragon',
        'elves',
        'knight',
        'sword fight',
        'mythology',
        'quest',
      ),
      excludedKeywordIds: getKeywordIds('superhero', 'based on toy', 'christmas', 'shounen'),
      minVoteAverage: 6.1,
    }),
  },
  aboutTime: {
    id: 'about-time',
    title: 'About time',
    blurb: 'Yesterday is up for renegotiation.',
    discoverParams: createDiscoverParams({
      keywordIds: getKeywordIds('time travel', 'time loop', 'time machine', 'time paradox'),
      excludedKeywordIds: getKeywordIds('superhero', 'shounen', 'wizard'),
      minVoteAverage: 6.4,
    }),
  },
} satisfies Record<string, Theme>;
