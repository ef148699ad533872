import { DateTime } from 'luxon';
import { groupBy } from './groupBy.js';
import type { CompetitionReport } from './importCompetition.js';
import type { ImportSummary } from './importFixtures.js';
import { CHANGE_KINDS, type MatchChange } from './publish/diffSeason.js';
import type { MatchRow } from './publish/matchRow.js';
import type { UnresolvedName } from './resolve/closestNames.js';
import type { ResolvedMatch } from './resolve/resolveMatches.js';
import { formatDate, formatTime } from './sourceMatch.js';
import { formatSeason } from './sources/seasons.js';

const MAX_LISTED_OMISSION_COUNT = 5;

/** Returns the kick-off in stadium time, and the stadium. */
function formatSchedule(row: MatchRow): string {
  const kickoff = DateTime.fromJSDate(row.kickoff_utc).toUTC(row.stadium_utc_offset_minutes);
  const time = row.has_kickoff_time ? ` ${formatTime(kickoff)}` : '';
  return `${formatDate(kickoff)}${time}${row.kickoff_confirmed ? '' : ' TBC'} at ${row.stadium_id}`;
}

function formatChange({ kind, before, after }: MatchChange): string {
  const rows = [before, after].filter((row) => row !== null);
  const pairing = `${rows.at(-1)?.home_club_id} v ${rows.at(-1)?.away_club_id}`;
  return `${kind.padEnd(9)} ${pairing}: ${[...new Set(rows.map(formatSchedule))].join(' -> ')}`;
}

function formatChangeCounts(changes: MatchChange[]): string {
  const changesByKind = groupBy(changes, (change) => change.kind);
  const counts = CHANGE_KINDS.filter((kind) => changesByKind.has(kind)).map(
    (kind) => `${changesByKind.get(kind)?.length} ${kind}`,
  );
  return counts.join(', ') || 'no changes';
}

function formatUnresolvedName({ kind, name, problem, candidates }: UnresolvedName): string {
  const label = problem === 'ambiguous' ? 'candidates' : 'closest';
  const suffix = candidates.length > 0 ? `; ${label}: ${candidates.join(', ')}` : '';
  return `${kind} "${name}" is ${problem}${suffix}`;
}

function formatOmissions(matches: ResolvedMatch[], maxListedCount: number): string[] {
  const matchesByReason = groupBy(matches, (match) => match.omissionReason ?? []);
  return [...matchesByReason].flatMap(([reason, omitted]) => [
    `${omitted.length} left out: ${reason}`,
    ...omitted
      .filter(({ status, stadium }) => status !== 'played' && stadium === null)
      .slice(0, maxListedCount)
      .map(
        ({ source }) =>
          `  line ${source.lineNumber}: ${source.localDate ?? 'no date'} ${source.homeTeam} v ${source.awayTeam}`,
      ),
  ]);
}

/** Returns one summary line and its indented details. `isDetailed` lists every change, not only removals. */
export function formatReport(report: CompetitionReport, isDetailed: boolean): string {
  const { competition, error, seasons, changes, upcomingCount, warnings } = report;
  const matches = seasons.flatMap((season) => season.matches);
  const locatedCount = matches.filter((match) => match.stadium).length;
  const seasonNames = seasons.map(({ season }) => formatSeason(competition, season)).join(' and ');
  const result =
    seasons.length === 0
      ? 'no season published'
      : `${seasonNames}: ${locatedCount} of ${matches.length} located, ${upcomingCount} upcoming; ${formatChangeCounts(changes)}`;
  const publishedRemovals = changes.filter(({ kind }) => kind === 'removed' && error === null);
  const details = [
    ...(isDetailed ? changes : publishedRemovals).map(formatChange),
    ...seasons.flatMap((season) => season.unresolvedNames.map(formatUnresolvedName)),
    ...formatOmissions(matches, isDetailed ? Infinity : MAX_LISTED_OMISSION_COUNT),
    ...warnings.map((warning) => `WARNING: ${warning}`),
  ];
  const headline = error === null ? result : `FAILED, nothing changed: ${error}`;
  return [`${competition.id} (${competition.name}) ${headline}`, ...details].join('\n    ');
}

export function formatSummary(summary: ImportSummary): string {
  const { imported, notPublished, failed, upcomingCount, changeCount } = summary;
  return [
    `${imported.length} competitions imported: ${upcomingCount} upcoming matches, ${changeCount} changes`,
    notPublished.length > 0 &&
      `${notPublished.length} not published yet: ${notPublished.join(' ')}`,
    failed.length > 0 && `${failed.length} FAILED: ${failed.join(' ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
