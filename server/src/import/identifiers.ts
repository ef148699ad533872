import { createHash } from 'node:crypto';
import { normalizeName } from '../text/normalizeName.js';

const HASH_LENGTH = 8;

export function calculateChecksum(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns a URL-safe id. A hash stands in for non-Latin letters and for text beyond `maxLength`. */
export function createSlug(text: string, maxLength: number): string {
  const name = normalizeName(text).replaceAll(' ', '-');
  if (name.length <= maxLength && /^[a-z0-9-]+$/.test(name)) return name;
  const prefix = name.replace(/[^a-z0-9]+/g, '-').slice(0, maxLength - HASH_LENGTH - 1);
  return `${prefix}-${calculateChecksum(name).slice(0, HASH_LENGTH)}`.replace(/^-+|-(?=-)/g, '');
}

/** Returns up to three letters for the badge of a club that has no abbreviation of its own. */
export function createAbbreviation(name: string): string {
  const words = normalizeName(name).split(' ');
  const word = words.find((candidate) => /^\p{L}{4,}$/u.test(candidate)) ?? words.join('');
  return [...word].slice(0, 3).join('').toUpperCase();
}
