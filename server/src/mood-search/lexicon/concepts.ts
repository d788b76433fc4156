import type { Concept } from './concept.js';
import { ARTS } from './concepts/arts.js';
import { CRIME } from './concepts/crime.js';
import { FANTASY } from './concepts/fantasy.js';
import { FORMATS } from './concepts/formats.js';
import { GENRES } from './concepts/genres.js';
import { HEALTH } from './concepts/health.js';
import { HISTORY } from './concepts/history.js';
import { HORROR } from './concepts/horror.js';
import { HUMOR } from './concepts/humor.js';
import { INNER_LIFE } from './concepts/inner-life.js';
import { INTRIGUE } from './concepts/intrigue.js';
import { LIFE_STAGES } from './concepts/life-stages.js';
import { LOVE } from './concepts/love.js';
import { OCCASIONS } from './concepts/occasions.js';
import { PACE_AND_STYLE } from './concepts/pace-and-style.js';
import { POWER } from './concepts/power.js';
import { REGIONS } from './concepts/regions.js';
import { RELATIONSHIPS } from './concepts/relationships.js';
import { SAD_FEELINGS } from './concepts/sad-feelings.js';
import { SCIENCE_FICTION } from './concepts/science-fiction.js';
import { SEASONS } from './concepts/seasons.js';
import { SETTINGS } from './concepts/settings.js';
import { SOCIETY } from './concepts/society.js';
import { SPORTS_AND_ANIMALS } from './concepts/sports-and-animals.js';
import { STORYTELLING } from './concepts/storytelling.js';
import { STRONG_FEELINGS } from './concepts/strong-feelings.js';
import { SUBGENRES } from './concepts/subgenres.js';
import { TONE } from './concepts/tone.js';
import { WARM_FEELINGS } from './concepts/warm-feelings.js';

export const CONCEPTS: readonly Concept[] = [
  ...ARTS,
  ...CRIME,
  ...FANTASY,
  ...FORMATS,
  ...GENRES,
  ...HEALTH,
  ...HISTORY,
  ...HORROR,
  ...HUMOR,
  ...INNER_LIFE,
  ...INTRIGUE,
  ...LIFE_STAGES,
  ...LOVE,
  ...OCCASIONS,
  ...PACE_AND_STYLE,
  ...POWER,
  ...REGIONS,
  ...RELATIONSHIPS,
  ...SAD_FEELINGS,
  ...SCIENCE_FICTION,
  ...SEASONS,
  ...SETTINGS,
  ...SOCIETY,
  ...SPORTS_AND_ANIMALS,
  ...STORYTELLING,
  ...STRONG_FEELINGS,
  ...SUBGENRES,
  ...TONE,
  ...WARM_FEELINGS,
];
