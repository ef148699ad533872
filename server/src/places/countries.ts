import { normalizeName } from '../text/normalizeName.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const QUERY_LOCALES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const INFORMAL_NAMES: [name: string, countryCode: string][] = [
  ['uk', 'GB'],
  ['britain', 'GB'],
  ['great britain', 'GB'],
  ['usa', 'US'],
  ['america', 'US'],
  ['holland', 'NL'],
  ['the netherlands', 'NL'],
  ['czech republic', 'CZ'],
  ['turkey', 'TR'],
  ['korea', 'KR'],
  ['uae', 'AE'],
];

const englishNames = new Intl.DisplayNames('en', { type: 'region' });

function listCountryNames(): [name: string, countryCode: string][] {
  const countryCodes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  return QUERY_LOCALES.flatMap((locale) => {
    const names = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
    return countryCodes.flatMap((code): [string, string][] => {
      const name = names.of(code);
      return name ? [[normalizeName(name), code]] : [];
    });
  });
}

const countryNames = [...listCountryNames(), ...INFORMAL_NAMES];

export function getCountryName(countryCode: string): string {
  return englishNames.of(countryCode) ?? countryCode;
}

/** Returns the countries whose code is `normalizedPrefix` or whose name starts with it. */
export function findCountryCodes(normalizedPrefix: string): string[] {
  const codes = countryNames
    .filter(([name]) => name.startsWith(normalizedPrefix))
    .map(([, code]) => code);
  return [...new Set([normalizedPrefix.toUpperCase(), ...codes])];
}
