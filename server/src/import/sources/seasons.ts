import type { Competition } from '../config/competitions.js';
import type { SourceMatch } from '../sourceMatch.js';

// A season is identified by the year in which it starts.

export function getSeasonOfDate(competition: Competition, isoDate: string): number {
  const year = Number(isoDate.slice(0, 4));
  return Number(isoDate.slice(5, 7)) >= competition.seasonStartMonth ? year : year - 1;
}

/** Returns the season of the median date, which no single rescheduled match can change. */
export function inferSeason(competition: Competition, matches: SourceMatch[], now: Date): number {
  const dates = matches.flatMap((match) => match.localDate ?? []).sort();
  return getSeasonOfDate(competition, dates[Math.floor(dates.length / 2)] ?? now.toISOString());
}

/** Returns `2026-27`, or `2026` for a season within a calendar year. */
export function formatSeason(competition: Competition, season: number): string {
  return competition.seasonStartMonth === 1
    ? String(season)
    : `${season}-${String(season + 1).slice(2)}`;
}

export function expandSourcePattern(competition: Competition, pattern: string, season: number) {
  const seasonName = formatSeason(competition, season);
  return pattern
    .replaceAll('{season}', seasonName)
    .replaceAll('{short_season}', seasonName.slice(2));
}
