import type { Competition } from '../config/competitions.js';
import type { SourceMatch } from '../sourceMatch.js';

// A season is identified by the year in which it starts.

export interface SeasonFixtures {
  season: number;
  matches: SourceMatch[];
}

/** A smaller share of a file is rescheduled or mistyped matches, not a season of its own. */
const MIN_SEASON_SHARE = 0.2;

export function getSeasonOfDate(competition: Competition, isoDate: string): number {
  const year = Number(isoDate.slice(0, 4));
  return Number(isoDate.slice(5, 7)) >= competition.seasonStartMonth ? year : year - 1;
}

/** Returns the season of the median date, which no single rescheduled match can change. */
function inferSeason(competition: Competition, matches: SourceMatch[], now: Date): number {
  const dates = matches.flatMap((match) => match.localDate ?? []).sort();
  return getSeasonOfDate(competition, dates[Math.floor(dates.length / 2)] ?? now.toISOString());
}

/** Divides a file whose location names no season into its seasons, oldest first. */
export function splitIntoSeasons(
  competition: Competition,
  matches: SourceMatch[],
  now: Date,
): SeasonFixtures[] {
  const mainSeason = inferSeason(competition, matches, now);
  const getDatedSeason = ({ localDate }: SourceMatch) =>
    localDate === null ? mainSeason : getSeasonOfDate(competition, localDate);
  const minMatchCount = matches.length * MIN_SEASON_SHARE;
  const otherSeasons = [...new Set(matches.map(getDatedSeason))]
    .filter((season) => season !== mainSeason)
    .map((season) => ({
      season,
      matches: matches.filter((match) => getDatedSeason(match) === season),
    }))
    .filter((other) => other.matches.length >= minMatchCount);
  const otherMatches = new Set(otherSeasons.flatMap((other) => other.matches));
  const mainMatches = matches.filter((match) => !otherMatches.has(match));
  return [{ season: mainSeason, matches: mainMatches }, ...otherSeasons].sort(
    (a, b) => a.season - b.season,
  );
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
