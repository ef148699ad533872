import { splitWords } from '../text/splitWords.js';
import { transcribeUmlauts } from '../text/transcribeUmlauts.js';

/** Stored names get both spellings, so that either finds them. */
const WORD_SYNONYMS = new Map([
  ['united', 'utd'],
  ['utd', 'united'],
  ['saint', 'st'],
  ['sankt', 'st'],
  ['st', 'saint'],
  ['munchen', 'munich'],
  ['koln', 'cologne'],
  ['nurnberg', 'nuremberg'],
  ['sevilla', 'seville'],
]);

const COMPETITION_NICKNAMES = new Map([
  ['Premier League', ['EPL']],
  ['La Liga', ['LaLiga']],
  ['Major League Soccer', ['MLS']],
  ['UEFA Champions League', ['Champions League', 'UCL']],
]);

/** The tsvector weight that marks the words of a name, as opposed to those of its context. */
const NAME_WEIGHT = 'A';

export function listCompetitionNames(name: string): string[] {
  return [name, ...(COMPETITION_NICKNAMES.get(name) ?? [])];
}

function listSpellings(text: string): string[] {
  const words = [...splitWords(text), ...splitWords(transcribeUmlauts(text))];
  return [...words, ...words.flatMap((word) => WORD_SYNONYMS.get(word) ?? [])];
}

// Normalised words have only letters, marks and digits, so they need no quoting below.

/** Returns a tsvector of every word by which a name can be found. */
export function formatIndexedWords(name: string, context: string): string {
  const nameWords = listSpellings(name).map((word) => `${word}:1${NAME_WEIGHT}`);
  const contextWords = listSpellings(context).map((word) => `${word}:2`);
  return [...new Set([...nameWords, ...contextWords])].join(' ');
}

/** Returns a tsquery for rows in which each of `words` starts a word within `scope`. */
export function formatPrefixQuery(words: string[], scope: 'name' | 'name and context'): string {
  return words.map((word) => `${word}:*${scope === 'name' ? NAME_WEIGHT : ''}`).join(' & ');
}
