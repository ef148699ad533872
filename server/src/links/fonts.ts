import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Inter, the app's typeface. A browser loads a file only if the page uses its range. */
const FONT_SUBSETS = [
  { fileName: 'inter-latin-wght-normal.woff2', unicodeRange: 'U+0-FF, U+131, U+2000-206F' },
  { fileName: 'inter-latin-ext-wght-normal.woff2', unicodeRange: 'U+100-130, U+132-2AF' },
];

export const FONT_PATHS_BY_FILE_NAME = new Map(
  FONT_SUBSETS.map(({ fileName }) => [
    fileName,
    require.resolve(`@fontsource-variable/inter/files/${fileName}`),
  ]),
);

export const FONT_FACE_RULES = FONT_SUBSETS.map(
  ({ fileName, unicodeRange }) => `
@font-face {
  font-family: Inter; font-weight: 100 900; font-display: swap;
  src: url(/fonts/${fileName}) format('woff2'); unicode-range: ${unicodeRange};
}`,
).join('');
