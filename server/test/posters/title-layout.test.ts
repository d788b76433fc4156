import { describe, expect, it } from 'vitest';

import { measureTextWidth } from '../../dev/posters/font.js';
import { layOutTitle, TITLE_BOX } from '../../dev/posters/title-layout.js';

const LONG_TITLE = 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb';

describe('layOutTitle', () => {
  it('keeps a short title on one line', () => {
    expect(layOutTitle('The Martian').lines).toEqual(['The Martian']);
  });

  it('wraps a longer title into lines of similar length', () => {
    const { lines } = layOutTitle('Eternal Sunshine of the Spotless Mind');

    expect(lines).toEqual(['Eternal Sunshine of', 'the Spotless Mind']);
  });

  it('keeps every word of a long title', () => {
    expect(layOutTitle(LONG_TITLE).lines.join(' ')).toBe(LONG_TITLE);
  });

  it.each([LONG_TITLE, 'Supercalifragilistic'])('fits "%s" into the width of the box', title => {
    const { lines, fontSize } = layOutTitle(title);

    const width = Math.max(...lines.map(measureTextWidth)) * fontSize;

    expect(width).toBeLessThanOrEqual(TITLE_BOX.width);
  });

  it('fits a long title into the height of the box', () => {
    const { lines, fontSize } = layOutTitle(LONG_TITLE);

    expect(lines.length * fontSize).toBeLessThanOrEqual(TITLE_BOX.height);
  });
});
