import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import permissionTexts from '../../assets/identity/permission-texts.json';
import { LANGUAGES } from './languages';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node: object, keyPrefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

const removePluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX_PATTERN, '');

const sortUnique = (values: string[]) => [...new Set(values)].sort();

const listKeys = (translation: object) => flattenMessages(translation).map(([key]) => key);

const listBaseKeys = (translation: object) =>
  sortUnique(listKeys(translation).map(removePluralSuffix));

/** One "key: placeholders" line per message; plural forms with equal placeholders share a line. */
function listPlaceholders(translation: object): string[] {
  return sortUnique(
    flattenMessages(translation).map(([key, message]) => {
      const placeholders = sortUnique(message.match(/\{\{.*?\}\}/g) ?? []);
      return `${removePluralSuffix(key)}: ${placeholders.join(' ')}`;
    }),
  );
}

function readAppSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

/** Patterns for the keys that calls such as t(`match.status.${status}`) can produce. */
function findComputedKeyPatterns(source: string): RegExp[] {
  return [...source.matchAll(/\bt\(`([^`]+)`/g)].map(
    ([, template = '']) =>
      new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
}

describe.each(Object.entries(LANGUAGES))('the %s translation', (code, { translation }) => {
  it('has the keys of the English translation', () => {
    expect(listBaseKeys(translation)).toEqual(listBaseKeys(LANGUAGES.en.translation));
  });

  it('has the placeholders of the English translation', () => {
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(LANGUAGES.en.translation));
  });

  it('has every CLDR plural form of each counted message', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = listKeys(LANGUAGES.en.translation)
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((form) => `${removePluralSuffix(key)}_${form}`));

    expect(listKeys(translation)).toEqual(expect.arrayContaining(expectedKeys));
  });

  it('has no empty message', () => {
    expect(flattenMessages(translation).filter(([, message]) => !message.trim())).toEqual([]);
  });
});

it('has no key that the source does not use', () => {
  const source = readAppSource();
  const computedKeyPatterns = findComputedKeyPatterns(source);

  const unusedKeys = listBaseKeys(LANGUAGES.en.translation).filter(
    (key) =>
      !source.includes(`'${key}'`) && !computedKeyPatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

it('has native permission texts for exactly the supported languages', () => {
  expect(Object.keys(permissionTexts).sort()).toEqual(Object.keys(LANGUAGES).sort());
});
