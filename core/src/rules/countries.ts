import { countries } from 'countries-list';

export const FALLBACK_COUNTRY = 'US';

const countryNames = new Map(
  Object.entries(countries).map(([code, { name }]) => [code, name]),
);

export function isCountryCode(code: string) {
  return countryNames.has(code);
}

export function getCountryName(code: string) {
  return countryNames.get(code) ?? code;
}

export function listCountries() {
  return [...countryNames]
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
