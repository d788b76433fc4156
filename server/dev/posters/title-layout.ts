import { measureTextWidth } from './font.js';

export const TITLE_BOX = { width: 420, height: 124 };

const MAX_FONT_SIZE = 82;
// A title takes another line rather than shrink below this, so that a thumbnail stays legible.
const MIN_FONT_SIZE_BY_LINE_COUNT = new Map([
  [1, 60],
  [2, 41],
]);
const MAX_LINE_COUNT = 3;

interface TitleLayout {
  lines: string[];
  /** Also the line height. */
  fontSize: number;
}

/** Wraps and scales `title` to fit TITLE_BOX. */
export function layOutTitle(title: string): TitleLayout {
  for (const [lineCount, minFontSize] of MIN_FONT_SIZE_BY_LINE_COUNT) {
    const layout = fitLines(wrapEvenly(title, lineCount));
    if (layout.fontSize >= minFontSize) return layout;
  }
  return fitLines(wrapEvenly(title, MAX_LINE_COUNT));
}

function fitLines(lines: string[]): TitleLayout {
  const widthLimit = TITLE_BOX.width / Math.max(...lines.map(measureTextWidth));
  const heightLimit = TITLE_BOX.height / lines.length;
  return { lines, fontSize: Math.floor(Math.min(MAX_FONT_SIZE, widthLimit, heightLimit)) };
}

/** Wraps at the shortest line length that needs at most `maxLineCount` lines. */
function wrapEvenly(text: string, maxLineCount: number): string[] {
  let lineLength = Math.floor(text.length / maxLineCount);
  while (wrapText(text, lineLength).length > maxLineCount) lineLength += 1;
  return wrapText(text, lineLength);
}

function wrapText(text: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    if (line === '') {
      line = word;
    } else if (`${line} ${word}`.length <= maxLineLength) {
      line = `${line} ${word}`;
    } else {
      lines.push(line);
      line = word;
    }
  }
  return [...lines, line];
}
