const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
};

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Lower case, without accents and apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłıđßæ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Whether every word of `query` occurs in one of `texts`. */
export function matchesQuery(texts: string[], query: string): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(query)
    .split(/[\s,]+/)
    .every((word) => foldedText.includes(word));
}

/** The part of `text` that equals `query` after folding. */
export function findQueryRange(text: string, query: string): TextRange | null {
  const foldedQuery = foldText(query.trim());
  const foldedCharacters = text.split('').map(foldText);
  const foldedStartIndex = foldedCharacters.join('').indexOf(foldedQuery);
  if (foldedQuery === '' || foldedStartIndex < 0) return null;

  // Folding can change the length, so each folded character maps back to its source index.
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  return {
    startIndex: sourceIndexes[foldedStartIndex] ?? 0,
    endIndex: (sourceIndexes[foldedStartIndex + foldedQuery.length - 1] ?? 0) + 1,
  };
}
