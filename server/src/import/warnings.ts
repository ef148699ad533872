import type { Competition } from './config/competitions.js';
import { OVERRIDES_FILE_NAME, type MatchOverride } from './config/overrides.js';
import type { MatchChange } from './publish/diffSeason.js';
import { isUpcoming, type MatchRow } from './publish/matchRow.js';
import type { ResolvedSeason } from './resolve/resolveMatches.js';
import { formatSeason } from './sources/seasons.js';

/** Lists the overrides that fit no match of `seasons`, or name a later season that does not exist. */
export function describeUnusedOverrides(
  competition: Competition,
  overrides: MatchOverride[],
  seasons: ResolvedSeason[],
  storedRows: MatchRow[],
): string[] {
  const appliedOverrides = new Set(seasons.flatMap((season) => season.appliedOverrides));
  const importedSeasons = seasons.map(({ season }) => season);
  const isCheckedSeason = (season: number) =>
    importedSeasons.includes(season) ||
    (season > Math.max(...importedSeasons) && !storedRows.some((row) => row.season === season));
  return overrides
    .filter((override) => !appliedOverrides.has(override) && isCheckedSeason(override.season))
    .map(
      ({ lineNumber, homeTeam, awayTeam, season }) =>
        `${OVERRIDES_FILE_NAME}: line ${lineNumber}: the source has no match ${homeTeam} v ${awayTeam} in season ${formatSeason(competition, season)}`,
    );
}

/** A renamed club or venue removes too few matches to reach the removal limit. */
export function describeUnresolvedRemovals(
  seasons: ResolvedSeason[],
  changes: MatchChange[],
  now: Date,
): string[] {
  const removedCount = changes.filter(
    ({ before, after }) => before && !after && isUpcoming(before, now),
  ).length;
  const hasUnresolvedName = seasons.some((season) => season.unresolvedNames.length > 0);
  if (removedCount === 0 || !hasUnresolvedName) return [];
  return [
    `${removedCount} upcoming matches removed while names are unresolved; resolve them and import again`,
  ];
}
