import { splitWords } from '../text/splitWords.js';

/** Stored names get both spellings, so that either finds them. */
const WORD_SYNONYMS = new Map([
  ['united', 'utd'],
  ['utd', 'united'],
  ['saint', 'st'],
  ['sankt', 'st'],
  ['st', 'saint'],
  ['munchen', 'munich'],
  ['koln', 'cologne'],
]);

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Returns every word by which `text` can be found, in tsvector syntax. */
export function formatIndexedWords(text: string): string {
  const transcription = text
    .toLowerCase()
    .replace(/[äöü]/g, (letter) => UMLAUT_SPELLINGS[letter] ?? letter);
  const words = [...splitWords(text), ...splitWords(transcription)];
  const synonyms = words.flatMap((word) => WORD_SYNONYMS.get(word) ?? []);
  return [...new Set([...words, ...synonyms])].join(' ');
}

/** Returns a tsquery for rows that have every word as a prefix. Normalised words need no quoting. */
export function formatPrefixQuery(words: string[]): string {
  return words.map((word) => `${word}:*`).join(' & ');
}
