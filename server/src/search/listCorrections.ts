import type { Queryable } from '../db/pool.js';
import { buildSpellingParameters } from '../text/spelling.js';
import { selectIsOtherPlace, selectSimilarWords } from './queries.js';

/** Each correction costs a search. */
const MAX_CORRECTION_COUNT = 6;
const MAX_CORRECTED_WORD_COUNT = 8;

async function listSimilarWords(database: Queryable, word: string): Promise<string[]> {
  const parameters = buildSpellingParameters(word);
  const rows = parameters ? await selectSimilarWords(database, ...parameters) : [];
  return rows.map((row) => row.word);
}

/** Returns copies of `words` with one word replaced by a similar indexed word, likeliest first. */
export async function listCorrections(database: Queryable, words: string[]): Promise<string[][]> {
  if (words.length > MAX_CORRECTED_WORD_COUNT) return [];
  // A long word is more often mistyped, and resembles fewer others.
  const entries = [...words.entries()].sort(
    ([, first], [, second]) => second.length - first.length,
  );
  const corrections: string[][] = [];

  for (const [index, word] of entries) {
    for (const similarWord of await listSimilarWords(database, word)) {
      const correction = words.with(index, similarWord);
      const { isOtherPlace } = await selectIsOtherPlace(
        database,
        words.join(' '),
        correction.join(' '),
      );
      if (!isOtherPlace) corrections.push(correction);
      if (corrections.length === MAX_CORRECTION_COUNT) return corrections;
    }
  }
  return corrections;
}
