import type { ClubAlias } from '../config/clubAliases.js';
import type { Competition } from '../config/competitions.js';
import { OVERRIDES_FILE_NAME, type MatchOverride } from '../config/overrides.js';
import type { Catalog, ClubRow, StadiumRow } from '../config/projectCatalog.js';
import { InputError } from '../InputError.js';
import { isUndecided } from '../parsers/statusText.js';
import type { MatchStatus, SourceMatch } from '../sourceMatch.js';
import type { SeasonFixtures } from '../sources/seasons.js';
import type { UnresolvedName } from './closestNames.js';
import { createClubResolver, type ClubResolution, type ClubResolver } from './clubResolver.js';
import { calculateKickoff, type Kickoff } from './kickoff.js';
import { findPlaceholderMatches } from './placeholders.js';
import { isNeutralRound, normalizeRoundName } from './roundName.js';
import { createVenueResolver, type VenueResolver } from './venueResolver.js';

export interface Resolvers {
  resolveClub: ClubResolver;
  resolveVenue: VenueResolver;
  stadiumsById: Map<string, StadiumRow>;
}

interface Pairing {
  source: SourceMatch;
  homeClub: ClubRow;
  awayClub: ClubRow;
  roundName: string | null;
}

export interface ResolvedMatch extends Pairing {
  status: MatchStatus;
  stadium: StadiumRow | null;
  kickoff: Kickoff | null;
  /** Why the match has no stadium or no kick-off, and so cannot be published. */
  omissionReason: string | null;
}

export interface ResolvedSeason {
  season: number;
  matches: ResolvedMatch[];
  unresolvedNames: UnresolvedName[];
  appliedOverrides: MatchOverride[];
}

/** `Winner Match 49`, `Runner-up Group C`, `A1`, `W73`. */
const QUALIFIER_PATTERN = /^(?:(?:winner|loser|runner-up|sieger)\b|[A-LW]\d{1,3}$|\d[A-L]$)/i;

export function createResolvers(catalog: Catalog, aliases: ClubAlias[]): Resolvers {
  return {
    resolveClub: createClubResolver(catalog.clubs, aliases),
    resolveVenue: createVenueResolver(catalog),
    stadiumsById: new Map(catalog.stadiums.map((stadium) => [stadium.id, stadium])),
  };
}

function isUndecidedTeam({ origin, name }: ClubRow): boolean {
  return origin === 'unlisted' && (isUndecided(name) || QUALIFIER_PATTERN.test(name));
}

/** Returns the stadium, the name that prevents finding it, or another reason for having none. */
function locateMatch(
  { source, homeClub, awayClub, roundName }: Pairing,
  venueOverride: string | null | undefined,
  competition: Competition,
  resolvers: Resolvers,
): StadiumRow | UnresolvedName | string {
  if (isUndecidedTeam(homeClub) || isUndecidedTeam(awayClub)) return 'teams undecided';
  const homeStadium = resolvers.stadiumsById.get(homeClub.home_stadium_id ?? '');
  const venue = venueOverride ?? source.venue;
  if (venue !== null) {
    if (isUndecided(venue)) return 'venue undecided';
    return resolvers.resolveVenue(competition, venue, homeStadium);
  }
  if (isNeutralRound(roundName, competition.neutralRounds)) return 'neutral venue not named';
  if (competition.displacedAssociationCodes.includes(homeClub.association_code)) {
    return 'home club plays abroad, venue not named';
  }
  if (homeClub.origin === 'unlisted') return 'home club unresolved';
  const name = source.homeTeam;
  return homeStadium ?? { kind: 'club', name, problem: 'without a stadium', candidates: [] };
}

function assignOverrides(
  pairings: Pairing[],
  overrides: MatchOverride[],
  competition: Competition,
  findClub: (teamName: string) => ClubRow,
): Map<Pairing, MatchOverride> {
  const overridesByPairing = new Map<Pairing, MatchOverride>();
  for (const override of overrides) {
    const round = override.round && normalizeRoundName(override.round, competition.tier !== null);
    const targets = pairings.filter(
      ({ homeClub, awayClub, roundName, source }) =>
        homeClub.id === findClub(override.homeTeam).id &&
        awayClub.id === findClub(override.awayTeam).id &&
        (round === null || round === roundName || round === source.localDate),
    );
    const [target] = targets;
    if (!target) continue;
    const location = `${OVERRIDES_FILE_NAME}: line ${override.lineNumber}`;
    if (targets.length > 1) {
      const rounds = targets.map(({ roundName, source }) => `"${roundName ?? source.localDate}"`);
      throw new InputError(`${location}: the pairing recurs; set round to ${rounds.join(' or ')}`);
    }
    const previous = overridesByPairing.get(target);
    if (previous) {
      throw new InputError(`${location}: line ${previous.lineNumber} overrides the same match`);
    }
    overridesByPairing.set(target, override);
  }
  return overridesByPairing;
}

/** Finds the clubs, the stadium and the kick-off instant of each match, and applies overrides. */
export function resolveSeason(
  competition: Competition,
  { season, matches: sourceMatches }: SeasonFixtures,
  resolvers: Resolvers,
  competitionOverrides: MatchOverride[],
): ResolvedSeason {
  const resolutions = new Map<string, ClubResolution>();
  function findClub(teamName: string): ClubRow {
    const resolution = resolutions.get(teamName) ?? resolvers.resolveClub(competition, teamName);
    resolutions.set(teamName, resolution);
    return resolution.club;
  }
  const pairings = sourceMatches.map((source) => ({
    source,
    homeClub: findClub(source.homeTeam),
    awayClub: findClub(source.awayTeam),
    roundName: source.round && normalizeRoundName(source.round, competition.tier !== null),
  }));
  const unresolvedNames = new Map<string, UnresolvedName>();
  for (const [teamName, { club, unresolvedName }] of resolutions) {
    if (unresolvedName && !isUndecidedTeam(club)) unresolvedNames.set(teamName, unresolvedName);
  }

  const overrides = competitionOverrides.filter((override) => override.season === season);
  const overridesByPairing = assignOverrides(pairings, overrides, competition, findClub);
  const placeholderMatches = findPlaceholderMatches(sourceMatches);

  const matches = pairings.map((pairing): ResolvedMatch => {
    const { source } = pairing;
    const override = overridesByPairing.get(pairing);
    const status = source.status === 'played' ? 'played' : (override?.status ?? source.status);
    const location = locateMatch(pairing, override?.venue, competition, resolvers);
    const unlocatedMatch = { ...pairing, status, stadium: null, kickoff: null };
    if (typeof location === 'string') return { ...unlocatedMatch, omissionReason: location };
    if ('problem' in location) {
      unresolvedNames.set(location.name, location);
      return { ...unlocatedMatch, omissionReason: `${location.kind} ${location.problem}` };
    }
    const kickoff = calculateKickoff(source, {
      competitionTimeZone: competition.timeZone,
      stadiumTimeZone: location.time_zone,
      isPlaceholder: placeholderMatches.has(source),
      override,
    });
    const omissionReason = kickoff ? null : 'no date';
    return { ...pairing, status, stadium: location, kickoff, omissionReason };
  });

  return {
    season,
    matches,
    unresolvedNames: [...unresolvedNames.values()],
    appliedOverrides: [...overridesByPairing.values()],
  };
}
