import { GLYPH_RANGE_SIZE, GLYPH_RANGE_STARTS } from '../../../../src/config/mapStyle.js';

export function hasGlyphs(text: string): boolean {
  return [...text].every((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return GLYPH_RANGE_STARTS.includes(codePoint - (codePoint % GLYPH_RANGE_SIZE));
  });
}
