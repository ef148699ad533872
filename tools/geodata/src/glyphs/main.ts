import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

import { GLYPH_RANGE_SIZE, GLYPH_RANGE_STARTS } from '../../../../src/config/mapStyle.js';

const OUTPUT_DIRECTORY = new URL('../../../../assets/map/glyphs/', import.meta.url);

// The font stack names have no spaces, because they become part of a file URL.
const FONT_FILES = {
  InterMedium: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  InterBold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

const require = createRequire(import.meta.url);
const renderRange = promisify(fontnik.range);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fontStack, fontFile] of Object.entries(FONT_FILES)) {
  const font = await readFile(require.resolve(fontFile));
  for (const start of GLYPH_RANGE_STARTS) {
    const end = start + GLYPH_RANGE_SIZE - 1;
    const fileName = `${fontStack}_${start}-${end}.pbf`;
    const glyphs = await renderRange({ font, start, end });
    await writeFile(new URL(fileName, OUTPUT_DIRECTORY), glyphs);
    console.log(`${fileName}: ${glyphs.length} bytes`);
  }
}
