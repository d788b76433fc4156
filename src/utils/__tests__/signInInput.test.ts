import { extractSignInCode, parseEmail } from '../signInInput';

it('trims and lower-cases an address', () => {
  expect(parseEmail(' Ann+Films@Example.com\n')).toBe('ann+films@example.com');
});

it.each(['', 'ann', 'ann@example', 'ann @example.com'])('refuses the address "%s"', text => {
  expect(parseEmail(text)).toBeUndefined();
});

it.each([
  ['Your code is 008 003', '008003'],
  ['008003. It works for 10 minutes.', '008003'],
  ['00a8', '008'],
])('extracts the code from "%s"', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
