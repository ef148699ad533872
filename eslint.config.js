const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORT_RESTRICTION = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import from dev/ or test/; inject the dependency.',
};

const RAW_TEXT_RESTRICTION = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use components/ui/AppText.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/*.generated.ts', 'android/', 'ios/', 'test-results/'] },
  { ignores: ['server/**', 'tools/**'], extends: [expoConfig] },
  { files: ['{server,tools}/**/*.ts'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORT_RESTRICTION], paths: [RAW_TEXT_RESTRICTION] },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/components/ui/AppText.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_RESTRICTION] }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/config/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Colours belong in src/config.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!="AppText"] > JSXExpressionContainer > Literal',
          message: 'A string outside AppText crashes on a phone.',
        },
      ],
    },
  },
]);
