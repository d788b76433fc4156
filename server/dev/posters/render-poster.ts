import { renderAsync } from '@resvg/resvg-js';

import { createTextElement, FONT_OPTIONS } from './font.js';
import type { PosterDesign } from './poster-design.js';
import { layOutTitle } from './title-layout.js';

const WIDTH = 500;
const HEIGHT = 750;
const CENTER_X = WIDTH / 2;
const ICON_CENTER_Y = 275;
const ICON_SCALE = 10.5;
const HALO_RADII = [150, 215, 290];
// The title ends near y = 620, because Tonight's cards crop the bottom of a poster.
const TITLE_CENTER_Y = 560;
const CAP_HEIGHT_EM = 0.7;

/** Renders a 2:3 PNG that is `width` pixels wide. Rasterization runs on libuv's thread pool. */
export async function renderPoster(
  title: string,
  design: PosterDesign,
  width: number,
): Promise<Buffer> {
  const image = await renderAsync(createPosterSvg(title, design), {
    font: FONT_OPTIONS,
    fitTo: { mode: 'width', value: width },
  });
  return image.asPng();
}

function createPosterSvg(title: string, { palette, iconPath }: PosterDesign): string {
  const halos = HALO_RADII.map(radius => `<circle r="${radius}" fill-opacity="0.07"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${palette.top}"/>
      <stop stop-color="${palette.bottom}" offset="0.95"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#background)"/>
    <g transform="translate(${CENTER_X} ${ICON_CENTER_Y})" fill="${palette.icon}">
      <g fill="${palette.halo ?? palette.icon}">${halos.join('')}</g>
      <path transform="scale(${ICON_SCALE}) translate(-12 -12)" d="${iconPath}"/>
    </g>
    <g fill="#FFFFFF">${createTitleElements(title).join('')}</g>
  </svg>`;
}

function createTitleElements(title: string): string[] {
  const { lines, fontSize } = layOutTitle(title);
  const firstBaseline = TITLE_CENTER_Y + (fontSize * (CAP_HEIGHT_EM - (lines.length - 1))) / 2;
  return lines.map((line, index) =>
    createTextElement(line, fontSize, CENTER_X, firstBaseline + index * fontSize),
  );
}
