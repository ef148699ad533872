export const GLYPH_RANGE_SIZE = 256;

/** Latin with its extensions, and punctuation. The app lists the same ranges in mapStyle.ts. */
export const GLYPH_RANGE_STARTS = [0, 256, 512, 7680, 8192];

export function hasGlyphs(text: string): boolean {
  return [...text].every((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return GLYPH_RANGE_STARTS.includes(codePoint - (codePoint % GLYPH_RANGE_SIZE));
  });
}
