const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 40;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** The values of $1 to $3 in a statement that uses selectSimilarRows. */
export type SpellingParameters = [text: string, maxDistance: number, variants: string[]];

/** The single mistakes that selectSimilarRows does not find by edit distance. */
function listSpellingVariants(text: string): string[] {
  const characters = [...text];
  const tail = characters.slice(1).join('');
  const transpositions = characters.slice(1).map((next, index) =>
    characters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, next)
      .join(''),
  );
  const firstLetterEdits = LETTERS.flatMap((letter) => [letter + tail, letter + text]);
  return [...transpositions, ...firstLetterEdits, tail];
}

/** Returns null if `text` is too short or too long to correct. */
export function buildSpellingParameters(text: string): SpellingParameters | null {
  if (text.length < MIN_CORRECTED_LENGTH || text.length > MAX_CORRECTED_LENGTH) return null;
  return [text, text.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1, listSpellingVariants(text)];
}

/**
 * A query for the rows of `relation`, with their edit `distance`, whose indexed `column` is within
 * `maxDistance` edits of `text` and has its first letter, or is one of `variants`.
 */
export const selectSimilarRows = (relation: string, column: string) => `
  SELECT *, levenshtein(${column}, $1) AS distance FROM ${relation}
  WHERE ${column} >= left($1, 1) AND ${column} < left($1, 1) || chr(1114111)
    AND abs(length(${column}) - length($1)) <= $2
    AND levenshtein_less_equal(${column}, $1, $2) <= $2
  UNION ALL
  SELECT *, 1 FROM ${relation} WHERE ${column} = ANY ($3)`;
