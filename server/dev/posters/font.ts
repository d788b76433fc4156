import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';
import { escape } from 'lodash-es';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf',
);
const LETTER_SPACING_EM = 0.04;
const MEASUREMENT_FONT_SIZE = 100;

// Without system fonts, a poster is the same on every machine and renders sooner.
export const FONT_OPTIONS = { fontFiles: [FONT_FILE], loadSystemFonts: false };

/** An SVG `<text>` element centered on `x`, with its baseline at `y`. */
export function createTextElement(text: string, fontSize: number, x = 0, y = 0): string {
  return `<text x="${x}" y="${y}" text-anchor="middle" font-family="Bebas Neue"
    font-size="${fontSize}" letter-spacing="${fontSize * LETTER_SPACING_EM}">${escape(text)}</text>`;
}

/** The width of `text` at a font size of 1. */
export function measureTextWidth(text: string): number {
  const element = createTextElement(text, MEASUREMENT_FONT_SIZE);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">${element}</svg>`;
  const boundingBox = new Resvg(svg, { font: FONT_OPTIONS }).getBBox();
  return (boundingBox?.width ?? 0) / MEASUREMENT_FONT_SIZE;
}
