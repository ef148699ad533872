import deTerritories from 'cldr-localenames-full/main/de/territories.json';
import enTerritories from 'cldr-localenames-full/main/en/territories.json';
import esTerritories from 'cldr-localenames-full/main/es/territories.json';
import frTerritories from 'cldr-localenames-full/main/fr/territories.json';
import itTerritories from 'cldr-localenames-full/main/it/territories.json';
import ptTerritories from 'cldr-localenames-full/main/pt-PT/territories.json';
import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pt } from 'date-fns/locale/pt';
import deTranslation from './locales/de.json';
import enTranslation from './locales/en.json';
import esTranslation from './locales/es.json';
import frTranslation from './locales/fr.json';
import itTranslation from './locales/it.json';
import ptTranslation from './locales/pt.json';

interface Language {
  /** locales.test.ts checks the keys, whose plural suffixes differ between languages. */
  translation: object;
  dateLocale: Locale;
  /** Suffixes of the 12-hour clock. */
  dayPeriods: { am: string; pm: string };
  /** By ISO 3166-1 code. Hermes has no `Intl.DisplayNames`. */
  countryNames: Record<string, string>;
}

export const LANGUAGES = {
  en: {
    translation: enTranslation,
    dateLocale: enGB,
    dayPeriods: { am: 'am', pm: 'pm' },
    countryNames: enTerritories.main.en.localeDisplayNames.territories,
  },
  de: {
    translation: deTranslation,
    dateLocale: de,
    dayPeriods: { am: 'AM', pm: 'PM' },
    countryNames: deTerritories.main.de.localeDisplayNames.territories,
  },
  es: {
    translation: esTranslation,
    dateLocale: es,
    dayPeriods: { am: 'a.m.', pm: 'p.m.' },
    countryNames: esTerritories.main.es.localeDisplayNames.territories,
  },
  fr: {
    translation: frTranslation,
    dateLocale: fr,
    dayPeriods: { am: 'AM', pm: 'PM' },
    countryNames: frTerritories.main.fr.localeDisplayNames.territories,
  },
  it: {
    translation: itTranslation,
    dateLocale: it,
    dayPeriods: { am: 'AM', pm: 'PM' },
    countryNames: itTerritories.main.it.localeDisplayNames.territories,
  },
  pt: {
    translation: ptTranslation,
    dateLocale: pt,
    dayPeriods: { am: 'AM', pm: 'PM' },
    countryNames: ptTerritories.main['pt-PT'].localeDisplayNames.territories,
  },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

/** Captures the language and region subtags of a BCP 47 tag, skipping a script subtag. */
const LANGUAGE_TAG_PATTERN = /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?(?:-|$)/i;

function isLanguageCode(code: string): code is LanguageCode {
  return code in LANGUAGES;
}

/**
 * The first supported language among the user's preferences. `tag` keeps only the language and
 * region: an extension such as `-u-nu-arab` would change the digits of numbers but not of dates.
 */
export function selectLanguage(languageTags: string[]): { code: LanguageCode; tag: string } {
  for (const languageTag of languageTags) {
    const [, language = '', region] = LANGUAGE_TAG_PATTERN.exec(languageTag) ?? [];
    const code = language.toLowerCase();
    if (isLanguageCode(code)) {
      return { code, tag: region ? `${code}-${region.toUpperCase()}` : code };
    }
  }
  return { code: 'en', tag: 'en' };
}
