import { ACTION_THEMES } from './definitions/action.js';
import { COMEDY_AND_ROMANCE_THEMES } from './definitions/comedy-and-romance.js';
import { CRIME_THEMES } from './definitions/crime.js';
import { DRAMA_THEMES } from './definitions/drama.js';
import { FAMILY_THEMES } from './definitions/family.js';
import { SPECULATIVE_THEMES } from './definitions/speculative.js';
import { SUSPENSE_THEMES } from './definitions/suspense.js';
import { WORLD_AND_ERA_THEMES } from './definitions/world-and-era.js';
import type { Theme } from './theme.js';

/**
 * The nightly rotation. Neighbors differ in tone, including the last and the first.
 * Stored sets refer to a theme by its id, so keep the id when a title changes.
 */
export const THEMES: readonly Theme[] = [
  ACTION_THEMES.inTimeOfWar,
  WORLD_AND_ERA_THEMES.totallyEighties,
  CRIME_THEMES.orderInTheCourt,
  SUSPENSE_THEMES.creatureFeature,
  COMEDY_AND_ROMANCE_THEMES.hopelesslyDevoted,
  ACTION_THEMES.capesOptional,
  DRAMA_THEMES.theCreativeLife,
  SPECULATIVE_THEMES.afterTheEnd,
  COMEDY_AND_ROMANCE_THEMES.classDismissed,
  CRIME_THEMES.theUnderworld,
  ACTION_THEMES.xMarksTheSpot,
  WORLD_AND_ERA_THEMES.madeInKorea,
  FAMILY_THEMES.cartoonCapers,
  WORLD_AND_ERA_THEMES.newYorkStories,
  SPECULATIVE_THEMES.farFromHome,
  COMEDY_AND_ROMANCE_THEMES.meetCute,
  CRIME_THEMES.oneLastJob,
  FAMILY_THEMES.underASpell,
  DRAMA_THEMES.itReallyHappened,
  SUSPENSE_THEMES.lightsOff,
  COMEDY_AND_ROMANCE_THEMES.turnItUp,
  ACTION_THEMES.saddleUp,
  DRAMA_THEMES.growingPains,
  SPECULATIVE_THEMES.ghostInTheMachine,
  COMEDY_AND_ROMANCE_THEMES.justForLaughs,
  CRIME_THEMES.whodunit,
  FAMILY_THEMES.drawnInJapan,
  ACTION_THEMES.stayAlive,
  DRAMA_THEMES.corsetsAndCandles,
  SUSPENSE_THEMES.trustNoOne,
  DRAMA_THEMES.theUnderdogs,
  COMEDY_AND_ROMANCE_THEMES.wickedlyFunny,
  SPECULATIVE_THEMES.swordsAndSorcery,
  WORLD_AND_ERA_THEMES.frenchAffairs,
  ACTION_THEMES.cutToTheChase,
  DRAMA_THEMES.haveAGoodCry,
  FAMILY_THEMES.animalMagnetism,
  CRIME_THEMES.neonAndShadows,
  SPECULATIVE_THEMES.aboutTime,
  DRAMA_THEMES.itRunsInTheFamily,
  ACTION_THEMES.fistsOfFury,
  WORLD_AND_ERA_THEMES.theGoldenAge,
  SUSPENSE_THEMES.mindGames,
  COMEDY_AND_ROMANCE_THEMES.hitTheRoad,
];
