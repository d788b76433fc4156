import * as icons from '@mdi/js';
import { camelCase } from 'lodash-es';

import { GENRE } from '../../src/tmdb/genres.js';
import { PALETTES, type Palette } from './palettes.js';

export interface PosterDesign {
  palette: Palette;
  /** SVG path data in a 24 × 24 box. */
  iconPath: string;
}

const PALETTES_BY_NAME = new Map(Object.entries(PALETTES));
const ICON_PATHS_BY_EXPORT_NAME = new Map<string, unknown>(Object.entries(icons));

const ICON_PATHS_BY_GENRE_ID = new Map<number | undefined, string>([
  [GENRE.action, icons.mdiFlash],
  [GENRE.adventure, icons.mdiCompassRose],
  [GENRE.animation, icons.mdiPalette],
  [GENRE.comedy, icons.mdiEmoticonExcited],
  [GENRE.crime, icons.mdiFingerprint],
  [GENRE.documentary, icons.mdiVideoVintage],
  [GENRE.drama, icons.mdiDramaMasks],
  [GENRE.family, icons.mdiBalloon],
  [GENRE.fantasy, icons.mdiWizardHat],
  [GENRE.history, icons.mdiPillar],
  [GENRE.horror, icons.mdiSkull],
  [GENRE.music, icons.mdiMusic],
  [GENRE.mystery, icons.mdiMagnify],
  [GENRE.romance, icons.mdiHeart],
  [GENRE.scienceFiction, icons.mdiRocketLaunch],
  [GENRE.thriller, icons.mdiEye],
  [GENRE.tvMovie, icons.mdiTelevisionClassic],
  [GENRE.war, icons.mdiTank],
  [GENRE.western, icons.mdiCactus],
]);

/** `iconName` is a name from https://pictogrammers.com/library/mdi/, such as `shark-fin`. */
export function getPosterDesign(paletteName: string, iconName: string): PosterDesign {
  const palette = PALETTES_BY_NAME.get(paletteName);
  const iconPath = ICON_PATHS_BY_EXPORT_NAME.get(camelCase(`mdi-${iconName}`));
  if (!palette) throw new Error(`Palette "${paletteName}" is not in PALETTES`);
  if (typeof iconPath !== 'string') throw new Error(`Icon "${iconName}" is not in @mdi/js`);
  return { palette, iconPath };
}

/** For a film without a design of its own: a palette by its id and the icon of its first genre. */
export function getDefaultPosterDesign(filmId: number, genreIds: number[]): PosterDesign {
  const palettes = Object.values(PALETTES);
  return {
    palette: palettes[filmId % palettes.length] ?? PALETTES.midnight,
    iconPath: ICON_PATHS_BY_GENRE_ID.get(genreIds[0]) ?? icons.mdiMovieOpen,
  };
}
