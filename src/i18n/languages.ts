import enTerritories from 'cldr-localenames-full/main/en/territories.json';
import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import en from './locales/en.json';

interface Language {
  translation: typeof en;
  dateLocale: Locale;
  /** By ISO 3166-1 code. Hermes has no `Intl.DisplayNames`. */
  countryNames: Record<string, string>;
}

export const LANGUAGES = {
  en: {
    translation: en,
    dateLocale: enGB,
    countryNames: enTerritories.main.en.localeDisplayNames.territories,
  },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

function isLanguageCode(code: string): code is LanguageCode {
  return code in LANGUAGES;
}

/** The first supported language among the user's preferences, with its regional tag. */
export function selectLanguage(languageTags: string[]): { code: LanguageCode; tag: string } {
  for (const tag of languageTags) {
    const [code = ''] = tag.split('-');
    if (isLanguageCode(code)) return { code, tag };
  }
  return { code: 'en', tag: 'en' };
}
