import { findCountry, searchCountries } from '../countries';

const searchCodes = (searchText: string) => searchCountries(searchText).map(({ code }) => code);

it.each([
  ['  GERMANY ', 'DE'],
  ['newzealand', 'NZ'],
  ['curaçao', 'CW'],
  ['cote d’ivoire', 'CI'],
  ['U.S.A.', 'US'],
  ['uk', 'GB'],
  ['turkey', 'TR'],
])('finds "%s" as %s', (searchText, expectedCode) => {
  expect(searchCodes(searchText)).toContain(expectedCode);
});

it('lists every ISO 3166-1 country from A to Z for an empty search', () => {
  const codes = searchCodes('');

  expect(codes).toHaveLength(249);
  expect([codes.at(0), codes.at(-1)]).toEqual(['AF', 'ZW']);
});

it.each(['419', 'AC', null])('has no country for the region %s', regionCode => {
  expect(findCountry(regionCode)).toBeUndefined();
});
