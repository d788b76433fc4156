import { getQueryLength, isQueryValid } from '../moodQuery';

describe.each([
  ['a letter', 'A'],
  ['an emoji', '😀'],
  ['an emoji with a variation selector', '❤️'],
  ['a letter with a combining accent', 'e\u0301'],
  ['a curly quote', '“'],
  ['a NUL character', '\0'],
])('%s', (_name, character) => {
  const createQuery = (length: number) => `  ${character.repeat(length)}\n`;

  it('counts as one character', () => {
    expect(getQueryLength(createQuery(10))).toBe(10);
  });

  it('makes a valid query from 10 to 200 times', () => {
    const validLengths = [9, 10, 200, 201].filter(length => isQueryValid(createQuery(length)));

    expect(validLengths).toEqual([10, 200]);
  });
});
