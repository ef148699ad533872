import { distance } from 'fastest-levenshtein';
import { normalizeName } from '../../text/normalizeName.js';

const MAX_CANDIDATE_COUNT = 3;
const MIN_SIMILARITY = 0.45;

export interface NamedEntity {
  id: string;
  name: string;
}

/** From 0 to 1. A shared word counts as much as similar spelling, for `Wolves` in `Wolves FC`. */
function calculateSimilarity(name: string, other: string): number {
  const words = name.split(' ').filter((word) => word.length > 3);
  const otherWords = other.split(' ');
  const sharedWordCount = words.filter((word) => otherWords.includes(word)).length;
  const spelling = 1 - distance(name, other) / Math.max(name.length, other.length);
  return Math.max(spelling, (spelling + sharedWordCount / Math.max(words.length, 1)) / 2);
}

export function formatEntity({ id, name }: NamedEntity): string {
  return `${name} (${id})`;
}

/** Returns suggestions for the operator. They never resolve a name. */
export function findClosestNames<Entity extends NamedEntity>(
  name: string,
  entitiesByName: ReadonlyMap<string, Entity[]>,
): string[] {
  const normalizedName = normalizeName(name);
  const candidates = [...entitiesByName]
    .map(([other, entities]) => ({ entities, score: calculateSimilarity(normalizedName, other) }))
    .filter(({ score }) => score >= MIN_SIMILARITY)
    .sort((first, second) => second.score - first.score)
    .flatMap(({ entities }) => entities.map(formatEntity));
  return [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT);
}

export interface UnresolvedName {
  kind: 'club' | 'venue';
  name: string;
  problem: 'unknown' | 'ambiguous' | 'without a stadium';
  candidates: string[];
}
