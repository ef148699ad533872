import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

const LOCALE_DIRECTORY = path.join(import.meta.dirname, '../../src/i18n/locales');

/** Stands for any text in the values of `createPattern`. */
export const ANY_TEXT = '\u0001';

type Values = Record<string, string | number>;

export function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Reads the app's own strings, so that one list of states serves every language. */
export function loadTranslations(locale: string) {
  const { language } = new Intl.Locale(locale);
  const filePath = path.join(LOCALE_DIRECTORY, `${language}.json`);
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { [language]: { translation: JSON.parse(readFileSync(filePath, 'utf8')) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  function t(key: string, values: Values = {}): string {
    if (!i18n.exists(key, values)) throw new Error(`${filePath} has no key ${key}`);
    return i18n.t(key, values);
  }

  function createPattern(key: string, values: Values): RegExp {
    return new RegExp(`^${escapeRegExp(t(key, values)).replaceAll(ANY_TEXT, '.+')}`);
  }

  return { t, createPattern };
}
