import type { Queryable } from '../db/pool.js';
import type { Competition } from './config/competitions.js';
import type { MatchOverride } from './config/overrides.js';
import { InputError } from './InputError.js';
import { deleteSampleMatches } from './publish/deleteSampleMatches.js';
import { diffSeason, type MatchChange } from './publish/diffSeason.js';
import { isUpcoming, selectMatches, type MatchRow } from './publish/matchRow.js';
import { publishCompetition, recordEmptyCheck } from './publish/publishCompetition.js';
import { resolveSeason, type ResolvedSeason, type Resolvers } from './resolve/resolveMatches.js';
import { formatSeason } from './sources/seasons.js';
import type { SourceFixtures } from './sources/sourceReader.js';
import { describeUnresolvedRemovals, describeUnusedOverrides } from './warnings.js';

export interface ImportContext {
  now: Date;
  isDryRun: boolean;
  allowsRemovals: boolean;
  competitions: Competition[];
  resolvers: Resolvers;
  overrides: MatchOverride[];
}

/** Everything about one competition's import. It is large, so a run keeps only a summary. */
export interface CompetitionReport {
  competition: Competition;
  outcome: 'imported' | 'not published' | 'failed';
  error: string | null;
  seasons: ResolvedSeason[];
  changes: MatchChange[];
  upcomingCount: number;
  /** Faults that did not prevent the import, but that the operator must correct. */
  warnings: string[];
}

const MAX_DROPPED_SHARE = 0.2;

export function createEmptyReport(
  competition: Competition,
  error: string | null,
): CompetitionReport {
  const outcome = error === null ? 'not published' : 'failed';
  return { competition, outcome, error, seasons: [], changes: [], upcomingCount: 0, warnings: [] };
}

/** A missing file is an unpublished season, unless this source has supplied matches for it. */
async function checkMissingSeasons(
  client: Queryable,
  competition: Competition,
  { missingSeasons, sourceName }: SourceFixtures,
  upcomingRows: MatchRow[],
): Promise<void> {
  const season = missingSeasons.find((missing) =>
    upcomingRows.some((row) => row.season === missing),
  );
  if (season === undefined) return;
  const { rowCount } = await client.query(
    'SELECT FROM competitions WHERE id = $1 AND source_name = $2',
    [competition.id, sourceName],
  );
  if (!rowCount) return;
  throw new InputError(`the source no longer has season ${formatSeason(competition, season)}`);
}

function describeExcessiveDrop(droppedCount: number, upcomingCount: number): string | null {
  if (droppedCount <= upcomingCount * MAX_DROPPED_SHARE) return null;
  return (
    `the source drops ${droppedCount} of ${upcomingCount} upcoming matches, more than a fifth; ` +
    'check it with --dry-run, then accept it with --allow-removals'
  );
}

/** Resolves, compares and publishes one competition. The caller provides the transaction. */
export async function importCompetition(
  client: Queryable,
  competition: Competition,
  fixtures: SourceFixtures,
  { now, isDryRun, allowsRemovals, competitions, resolvers, overrides }: ImportContext,
): Promise<CompetitionReport> {
  const storedRows = await selectMatches(client, competition.id);
  const upcomingRows = storedRows.filter((row) => isUpcoming(row, now));
  await checkMissingSeasons(client, competition, fixtures, upcomingRows);
  if (fixtures.seasons.every(({ matches }) => matches.length === 0) && upcomingRows.length === 0) {
    if (!isDryRun && competition.sourcePatterns.length > 0) {
      await recordEmptyCheck(client, competition.id, now);
    }
    return createEmptyReport(competition, null);
  }
  if (fixtures.seasons.length === 0) return createEmptyReport(competition, null);

  const competitionOverrides = overrides.filter(
    (override) => override.competitionId === competition.id,
  );
  const seasons = fixtures.seasons.map((season) =>
    resolveSeason(competition, season, resolvers, competitionOverrides),
  );
  const diffs = seasons.map((season) => diffSeason(competition, season, storedRows));
  const changes = diffs.flatMap((diff) => diff.changes);
  const rows = diffs.flatMap((diff) => diff.rows);
  const droppedRows = diffs
    .flatMap((diff) => diff.droppedRows)
    .filter((row) => isUpcoming(row, now));
  const error = allowsRemovals
    ? null
    : describeExcessiveDrop(droppedRows.length, upcomingRows.length);

  if (error === null && !isDryRun) {
    if (rows.length > 0) await deleteSampleMatches(client, competitions);
    const { sourceName } = fixtures;
    await publishCompetition(client, { competition, sourceName, seasons, changes, rows }, now);
  }
  const upcomingCount = rows.filter((row) => isUpcoming(row, now)).length;
  const outcome = error === null ? 'imported' : 'failed';
  const warnings = [
    ...describeUnusedOverrides(competition, competitionOverrides, seasons, storedRows),
    ...(error === null ? describeUnresolvedRemovals(seasons, changes, now) : []),
  ];
  return { competition, outcome, error, seasons, changes, upcomingCount, warnings };
}
