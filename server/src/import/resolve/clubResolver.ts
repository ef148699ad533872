import { normalizeName } from '../../text/normalizeName.js';
import type { ClubAlias } from '../config/clubAliases.js';
import type { Competition } from '../config/competitions.js';
import type { ClubRow } from '../config/projectCatalog.js';
import { groupBy } from '../groupBy.js';
import { createAbbreviation, createSlug } from '../identifiers.js';
import { findClosestNames, formatEntity, type UnresolvedName } from './closestNames.js';

export interface ClubResolution {
  /** For an unresolved name, an `unlisted` club that has only that name. */
  club: ClubRow;
  unresolvedName: UnresolvedName | null;
}

export type ClubResolver = (competition: Competition, teamName: string) => ClubResolution;

/** The scope of a name without a country suffix in a continental cup. */
const ANY_ASSOCIATION = '*';
const UNLISTED_ID_PREFIX = 'unlisted-';
const MAX_ID_SLUG_LENGTH = 40;

export function isUnlistedClubId(id: string): boolean {
  return id.startsWith(UNLISTED_ID_PREFIX);
}

/** Also ignores the full stops of initials, so that `Woking F.C.` equals `Woking FC`. */
export function normalizeClubName(name: string): string {
  return normalizeName(name.replace(/(?<=(?:^|\P{L})\p{L})\.(?=\p{L}(?:\.|\s|$))/gu, ''));
}

export function getClubNames(club: ClubRow): string[] {
  return [club.name, club.short_name, ...club.aliases].map(normalizeClubName);
}

function createUnlistedClub(competition: Competition, name: string, scope: string): ClubRow {
  const associationCode = scope === ANY_ASSOCIATION ? competition.association.code : scope;
  const genderSuffix = competition.gender === 'women' ? ' women' : '';
  const slug = createSlug(`${associationCode} ${name}${genderSuffix}`, MAX_ID_SLUG_LENGTH);
  return {
    id: UNLISTED_ID_PREFIX + slug,
    name,
    short_name: name,
    abbreviation: createAbbreviation(name),
    association_code: associationCode,
    gender: competition.gender,
    primary_color: null,
    website_url: null,
    home_stadium_id: null,
    wikidata_id: null,
    aliases: [],
    nicknames: [],
    origin: 'unlisted',
  };
}

/** In a continental cup, `Arsenal FC (ENG)` is `Arsenal FC` within ENG. */
function splitCountrySuffix(competition: Competition, teamName: string) {
  const { code, countryCode } = competition.association;
  const suffix = /^(?<name>.+?)\s*\((?<code>[A-Za-z]{3})\)$/.exec(teamName)?.groups;
  const suffixCode = suffix?.code?.toUpperCase();
  if (suffix?.name && suffixCode && (countryCode === null || suffixCode === code)) {
    return { name: suffix.name, scope: suffixCode };
  }
  return { name: teamName, scope: countryCode === null ? ANY_ASSOCIATION : code };
}

/**
 * Resolves team names by exact normalised name within one association and gender. The alias table
 * takes precedence over the project's catalog, and that over clubs from import:catalog.
 */
export function createClubResolver(clubs: ClubRow[], aliases: ClubAlias[]): ClubResolver {
  const clubsByScope = groupBy(clubs, (club) => [club.association_code, ANY_ASSOCIATION]);
  const clubsByReference = groupBy(clubs, (club) => [club.id, club.wikidata_id ?? club.id]);
  const aliasesByScope = groupBy(aliases, (alias) => alias.associationCode);
  const indexesByScope = new Map<string, Map<string, ClubRow[]>>();

  function buildIndex(scope: string, gender: string): Map<string, ClubRow[]> {
    const hasGender = (club: ClubRow) => club.gender === gender;
    const index = groupBy((clubsByScope.get(scope) ?? []).filter(hasGender), getClubNames);
    // Across associations, a name that the project's catalog knows can still mean another club.
    if (scope === ANY_ASSOCIATION) return index;
    for (const [name, namesakes] of index) {
      const projectClubs = namesakes.filter((club) => club.origin === 'project');
      if (projectClubs.length > 0) index.set(name, projectClubs);
    }
    for (const alias of aliasesByScope.get(scope) ?? []) {
      const aliasedClubs = (clubsByReference.get(alias.club) ?? []).filter(hasGender);
      if (aliasedClubs.length === 0) continue;
      for (const name of alias.names) index.set(normalizeClubName(name), aliasedClubs);
    }
    return index;
  }

  return (competition, teamName) => {
    const { name, scope } = splitCountrySuffix(competition, teamName);
    const indexKey = `${scope} ${competition.gender}`;
    const index = indexesByScope.get(indexKey) ?? buildIndex(scope, competition.gender);
    indexesByScope.set(indexKey, index);

    const namesakes = index.get(normalizeClubName(name)) ?? [];
    if (namesakes[0] && namesakes.length === 1) return { club: namesakes[0], unresolvedName: null };
    const isAmbiguous = namesakes.length > 1;
    return {
      club: createUnlistedClub(competition, name, scope),
      unresolvedName: {
        kind: 'club',
        name: teamName,
        problem: isAmbiguous ? 'ambiguous' : 'unknown',
        candidates: isAmbiguous ? namesakes.map(formatEntity) : findClosestNames(name, index),
      },
    };
  };
}
