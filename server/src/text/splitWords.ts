import { normalizeName } from './normalizeName.js';

export function splitWords(text: string): string[] {
  return normalizeName(text).split(' ').filter(Boolean);
}

/**
 * Returns the normalised words of a search query. Pattern characters are literal text that no
 * name contains, so "100%" has no words and does not find "100 Mile House".
 */
export function splitQueryWords(query: string): string[] {
  return /[%*\\]/.test(query) ? [] : splitWords(query);
}
