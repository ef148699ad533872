import type { Queryable } from '../db/pool.js';
import { splitQueryWords } from '../text/splitWords.js';
import { listCorrections } from './listCorrections.js';
import {
  selectHits,
  selectPairings,
  selectSearchResults,
  type EntityIds,
  type Hit,
  type Pairing,
} from './queries.js';
import { formatPrefixQuery } from './searchWords.js';

const VERSUS_WORDS = new Set(['v', 'vs', 'versus', 'x']);
/** Each way to divide the words between two clubs costs queries. */
const MAX_PAIRING_WORD_COUNT = 8;

interface Findings {
  hits: Hit[];
  pairings: Pairing[];
}

async function findHits(database: Queryable, now: Date, words: string[]): Promise<Hit[]> {
  if (words.length === 0) return [];
  const query = formatPrefixQuery(words, 'name and context');
  return selectHits(database, now, query, formatPrefixQuery(words, 'name'), words.join(' '));
}

/** The hits with fixtures that the query most probably means. Clubs win a tie. */
function filterBestHits(hits: Hit[]): Hit[] {
  const activeHits = hits.filter((hit) => hit.hasFixtures);
  const bestQuality = Math.max(...activeHits.map((hit) => hit.quality));
  const bestHits = activeHits.filter((hit) => hit.quality === bestQuality);
  return bestHits.filter((hit) => hit.kind === bestHits[0]?.kind);
}

function groupIdsByKind(hits: Hit[]): EntityIds {
  const getIds = (kind: Hit['kind']) => hits.filter((hit) => hit.kind === kind).map(({ id }) => id);
  return [getIds('club'), getIds('stadium'), getIds('competition')];
}

function isClubNameHit(hit: Hit): boolean {
  return hit.kind === 'club' && hit.quality > 0;
}

async function findClubIds(database: Queryable, now: Date, words: string[]): Promise<string[]> {
  const clubHits = (await findHits(database, now, words)).filter(isClubNameHit);
  return filterBestHits(clubHits).map(({ id }) => id);
}

/** Reads `words` as the names of two clubs, with or without "v" between them. */
async function findPairings(database: Queryable, now: Date, words: string[]): Promise<Pairing[]> {
  if (words.length > MAX_PAIRING_WORD_COUNT) return [];
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    const secondWords = words.slice(splitIndex);
    if (VERSUS_WORDS.has(secondWords[0] ?? '')) secondWords.shift();
    // The first word is often one that many clubs share, such as "FC", which is slow to look up.
    const secondIds = await findClubIds(database, now, secondWords);
    if (secondIds.length === 0) continue;
    const firstIds = await findClubIds(database, now, words.slice(0, splitIndex));
    if (firstIds.length === 0) break;
    const pairings = await selectPairings(database, now, firstIds, secondIds);
    if (pairings.length > 0) return pairings;
  }
  return [];
}

async function findAsTyped(database: Queryable, now: Date, words: string[]): Promise<Findings> {
  const hasVersusWord = words.slice(1, -1).some((word) => VERSUS_WORDS.has(word));
  let hits = await findHits(database, now, words);
  // "arsenal v" is on its way to "arsenal v chelsea".
  if (hits.length === 0 && VERSUS_WORDS.has(words.at(-1) ?? '')) {
    hits = await findHits(database, now, words.slice(0, -1));
  }

  const mayNameTwoClubs = hasVersusWord || !hits.some(isClubNameHit);
  const pairings = mayNameTwoClubs ? await findPairings(database, now, words) : [];
  return { hits, pairings };
}

function isEmpty({ hits, pairings }: Findings): boolean {
  return hits.length === 0 && pairings.length === 0;
}

async function findWithCorrection(
  database: Queryable,
  now: Date,
  words: string[],
): Promise<Findings> {
  const findings = await findAsTyped(database, now, words);
  if (!isEmpty(findings)) return findings;
  for (const correction of await listCorrections(database, words)) {
    const correctedFindings = await findAsTyped(database, now, correction);
    if (!isEmpty(correctedFindings)) return correctedFindings;
  }
  return findings;
}

/** Returns SearchResults as JSON text. */
export async function searchEntities(database: Queryable, now: Date, query: string) {
  const { hits, pairings } = await findWithCorrection(database, now, splitQueryWords(query));
  const [clubIds, stadiumIds, competitionIds] = groupIdsByKind(hits);
  const pairedClubIds = pairings.flatMap((pairing) => [pairing.homeClubId, pairing.awayClubId]);

  const results = await selectSearchResults(
    database,
    now,
    [...new Set([...pairedClubIds, ...clubIds])],
    stadiumIds,
    competitionIds,
    ...groupIdsByKind(pairings.length > 0 ? [] : filterBestHits(hits)),
    pairings.map(({ id }) => id),
  );
  return results.json;
}
