import type pg from 'pg';
import type { CompetitionReport } from './importCompetition.js';
import { importConfiguredSources, type ConfiguredImportOptions } from './importFixtures.js';
import { formatSeason } from './sources/seasons.js';

export interface CoverageRow {
  id: string;
  name: string;
  /** The newest published season, or why there is none. */
  season: string;
  matchCount: number;
  locatedCount: number;
  /** Located matches of which both clubs are in the catalog. */
  identifiedCount: number;
}

const COVERED_SHARE = 0.8;

function createCoverageRow({ competition, seasons, error }: CompetitionReport): CoverageRow {
  const latest = seasons.at(-1);
  const located = latest?.matches.filter((match) => match.stadium) ?? [];
  return {
    id: competition.id,
    name: competition.name,
    season: latest ? formatSeason(competition, latest.season) : error ? 'failed' : 'none',
    matchCount: latest?.matches.length ?? 0,
    locatedCount: located.length,
    identifiedCount: located.filter(({ homeClub, awayClub }) =>
      [homeClub, awayClub].every((club) => club.origin !== 'unlisted'),
    ).length,
  };
}

/** Imports the newest season of every competition as a dry run, and counts what it locates. */
export async function measureCoverage(
  pool: pg.Pool,
  options: ConfiguredImportOptions,
): Promise<CoverageRow[]> {
  const rows: CoverageRow[] = [];
  await importConfiguredSources(pool, {
    ...options,
    isDryRun: true,
    isLatestOnly: true,
    allowsRemovals: true,
    onReport: (report) => {
      rows.push(createCoverageRow(report));
      options.onReport?.(report);
    },
  });
  return rows;
}

export function countCovered(rows: CoverageRow[], count: 'locatedCount' | 'identifiedCount') {
  return rows.filter((row) => row[count] / row.matchCount >= COVERED_SHARE).length;
}

export function formatCoverage(rows: CoverageRow[]): string {
  const formatShare = (count: number, total: number) =>
    total === 0 ? '-' : `${Math.floor((100 * count) / total)}%`;
  const formatCells = (id: string, name: string, ...figures: string[]) =>
    id.padEnd(16) + name.padEnd(42) + figures.map((figure) => figure.padStart(11)).join('');
  return [
    formatCells('id', 'competition', 'season', 'matches', 'located', 'both clubs'),
    ...rows.map(({ id, name, season, matchCount, locatedCount, identifiedCount }) =>
      formatCells(
        id,
        name,
        season,
        String(matchCount),
        formatShare(locatedCount, matchCount),
        formatShare(identifiedCount, matchCount),
      ),
    ),
    `${countCovered(rows, 'locatedCount')} of ${rows.length} competitions have at least ${COVERED_SHARE * 100}% of their matches located`,
    `${countCovered(rows, 'identifiedCount')} reach that share with both clubs in the catalog`,
  ].join('\n');
}
