import { isDeepStrictEqual } from 'node:util';
import type { Competition } from '../config/competitions.js';
import { createSlug } from '../identifiers.js';
import type { ResolvedMatch, ResolvedSeason } from '../resolve/resolveMatches.js';
import { formatSeason } from '../sources/seasons.js';
import type { MatchRow } from './matchRow.js';
import { pairMatches } from './pairMatches.js';

export const CHANGE_KINDS = [
  'added',
  'moved',
  'postponed',
  'cancelled',
  'played',
  'updated',
  'removed',
] as const;

export interface MatchChange {
  kind: (typeof CHANGE_KINDS)[number];
  before: MatchRow | null;
  after: MatchRow | null;
}

export interface SeasonDiff {
  changes: MatchChange[];
  /** The season's rows once the changes are applied. */
  rows: MatchRow[];
  /** Stored rows that the source no longer dates or locates. */
  droppedRows: MatchRow[];
}

/** Leaves room for a numeric suffix within 100 characters. */
const MAX_BASE_ID_LENGTH = 92;

/** Returns `eng1-2026-27-arsenal-chelsea`, with `-2` for the second such pairing, and reserves it. */
function createMatchId(prefix: string, match: ResolvedMatch, usedIds: Set<string>): string {
  const baseId = createSlug(
    `${prefix} ${match.homeClub.id} ${match.awayClub.id}`,
    MAX_BASE_ID_LENGTH,
  );
  let id = baseId;
  for (let number = 2; usedIds.has(id); number += 1) id = `${baseId}-${number}`;
  usedIds.add(id);
  return id;
}

function classifyChange(before: MatchRow, after: MatchRow): MatchChange['kind'] {
  if (after.status !== before.status && after.status !== 'scheduled') return after.status;
  const isMoved =
    after.stadium_id !== before.stadium_id ||
    after.kickoff_utc.getTime() !== before.kickoff_utc.getTime();
  return isMoved ? 'moved' : 'updated';
}

/** Compares one season of a source with `storedRows`, which are all of the competition's rows. */
export function diffSeason(
  competition: Competition,
  { season, matches }: ResolvedSeason,
  storedRows: MatchRow[],
): SeasonDiff {
  // A file can keep a few matches of another season, so a row at one of its kick-offs counts too.
  const kickoffTimes = new Set(matches.map((match) => match.kickoff?.kickoff_utc.getTime()));
  const seasonRows = storedRows.filter((row) => row.season === season);
  const overlappingRows = storedRows.filter(
    (row) => row.season !== season && kickoffTimes.has(row.kickoff_utc.getTime()),
  );
  const rowsByMatch = pairMatches(matches, [...seasonRows, ...overlappingRows]);
  const usedIds = new Set(storedRows.map((row) => row.id));
  const idPrefix = `${competition.id} ${formatSeason(competition, season)}`;
  const diff: SeasonDiff = { changes: [], rows: [], droppedRows: [] };

  for (const match of matches) {
    const before = rowsByMatch.get(match) ?? null;
    if (!match.stadium) continue;
    let after: MatchRow;
    if (match.kickoff) {
      after = {
        id: before?.id ?? createMatchId(idPrefix, match, usedIds),
        competition_id: competition.id,
        season,
        home_club_id: match.homeClub.id,
        away_club_id: match.awayClub.id,
        stadium_id: match.stadium.id,
        status: match.status,
        round_name: match.roundName,
        ...match.kickoff,
      };
    } else if (before) {
      // The source withdrew the date. People who planned for it see a badge, not a missing match.
      const status = match.status === 'scheduled' ? 'postponed' : match.status;
      after = { ...before, status, kickoff_confirmed: false };
      if (before.status === 'scheduled') diff.droppedRows.push(before);
    } else {
      continue;
    }
    diff.rows.push(after);
    if (isDeepStrictEqual(before, after)) continue;
    diff.changes.push({ kind: before ? classifyChange(before, after) : 'added', before, after });
  }

  const keptIds = new Set(diff.rows.map((row) => row.id));
  for (const before of seasonRows.filter((row) => !keptIds.has(row.id))) {
    diff.changes.push({ kind: 'removed', before, after: null });
    diff.droppedRows.push(before);
  }
  return diff;
}
