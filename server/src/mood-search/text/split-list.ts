/**
 * Splits a comma-separated template literal. The word lists use it because Prettier would put each
 * item of a long array literal on its own line.
 */
export function splitList(strings: TemplateStringsArray): string[] {
  return strings
    .join('')
    .split(',')
    .map(item => item.trim());
}
