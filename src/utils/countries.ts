import countryNames from 'countries-list/minimal/countries.en.min.json';
import sortBy from 'lodash/sortBy';
import isISO31661Alpha2 from 'validator/lib/isISO31661Alpha2';

import { matchesSearchText } from './searchText';

interface Country {
  code: string;
  name: string;
}

// The package also lists reserved codes such as "AC", which the server rejects.
const COUNTRIES: Country[] = sortBy(
  Object.entries(countryNames).map(([code, name]) => ({ code, name })),
  'name',
).filter(({ code }) => isISO31661Alpha2(code));

const ALIASES: Readonly<Record<string, string[]>> = {
  AE: ['UAE'],
  CI: ["Côte d'Ivoire"],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'America'],
};

export function findCountry(code: string | null): Country | undefined {
  return COUNTRIES.find(country => country.code === code);
}

export function searchCountries(searchText: string): Country[] {
  return COUNTRIES.filter(({ code, name }) =>
    [name, ...(ALIASES[code] ?? [])].some(candidate => matchesSearchText(candidate, searchText)),
  );
}
