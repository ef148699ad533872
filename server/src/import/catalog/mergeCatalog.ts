import { isDeepStrictEqual } from 'node:util';
import { calculateDistanceKm } from '../../geo/distance.js';
import type { ClubAlias } from '../config/clubAliases.js';
import type { Catalog, ClubRow, StadiumRow } from '../config/projectCatalog.js';
import { groupBy } from '../groupBy.js';
import { getClubNames, normalizeClubName } from '../resolve/clubResolver.js';
import {
  createExternalClub,
  createExternalStadium,
  getGender,
  getPhotoColumns,
  isNamedClub,
} from './externalRows.js';
import type { LocatedRecord } from './locateRecords.js';
import { StadiumIndex } from './StadiumIndex.js';

export interface MergeInput {
  catalog: Catalog;
  records: LocatedRecord[];
  incompleteClubKeys: Set<string>;
  aliases: ClubAlias[];
  addsClubs: boolean;
}

export interface MergeResult {
  /** The whole catalog after the merge. */
  catalog: Catalog;
  /** Clubs that have no stadium because the file gives several. */
  unsettledClubs: string[];
}

/** Without ids on both sides, a club of the same name is the same club only if it plays nearby. */
const MAX_SAME_CLUB_KM = 30;

function fillStadium(stadium: StadiumRow, record: LocatedRecord): void {
  stadium.capacity ??= record.capacity;
  if (stadium.photo_url === null) Object.assign(stadium, getPhotoColumns(record));
}

/** Returns the one ground that all records describe, adding it if it is new, or else null. */
function findOrAddGround(records: LocatedRecord[], catalog: Catalog, index: StadiumIndex) {
  const record = records.find(({ stadium_wikidata_id }) => stadium_wikidata_id) ?? records[0];
  if (!record) return null;
  const knownStadium = index.findSameSite(record);
  const stadium = knownStadium ?? createExternalStadium(record);
  const siteIndex = new StadiumIndex([stadium]);
  if (!records.every((other) => siteIndex.findSameSite(other))) return null;
  if (!knownStadium) {
    catalog.stadiums.push(stadium);
    index.add(stadium);
  }
  return stadium;
}

function createKnownClubFinder({ clubs, stadiums }: Catalog) {
  const clubsByWikidataId = groupBy(clubs, (club) => club.wikidata_id ?? []);
  const clubsByName = groupBy(clubs, getClubNames);
  const stadiumsById = new Map(stadiums.map((stadium) => [stadium.id, stadium]));

  return (record: LocatedRecord): ClubRow | undefined =>
    clubsByWikidataId.get(record.club_wikidata_id ?? '')?.[0] ??
    clubsByName.get(normalizeClubName(record.club_name))?.find((club) => {
      const stadium = stadiumsById.get(club.home_stadium_id ?? '');
      const isComparable =
        club.origin === 'project' && !(club.wikidata_id && record.club_wikidata_id);
      const isNearby = stadium && calculateDistanceKm(stadium, record) <= MAX_SAME_CLUB_KM;
      return isComparable && isNearby && club.gender === getGender(record);
    });
}

/** Fills empty fields and, with `addsClubs`, adds clubs. Never replaces a value of the project's. */
export function mergeCatalog(input: MergeInput): MergeResult {
  const { records, incompleteClubKeys, aliases, addsClubs } = input;
  const catalog = structuredClone(input.catalog);
  const stadiumIndex = new StadiumIndex(catalog.stadiums);
  const findKnownClub = createKnownClubFinder(catalog);
  const clubsById = new Map(catalog.clubs.map((club) => [club.id, club]));
  // The alias table knows the clubs that play in a neighbouring country's leagues.
  const aliasesByWikidataId = groupBy(aliases, (alias) => alias.club);
  const unsettledClubs: string[] = [];

  // Records with a stadium id come first, so that a new stadium takes its id and name from one.
  const sortedRecords = records.toSorted(
    (a, b) => Number(a.stadium_wikidata_id === null) - Number(b.stadium_wikidata_id === null),
  );
  for (const [clubKey, clubRecords] of groupBy(sortedRecords, (record) => record.clubKey)) {
    const [record] = clubRecords;
    if (!record) continue;
    const knownClub = clubRecords.map(findKnownClub).find((club) => club);
    if (knownClub) knownClub.website_url ??= record.website_url;
    if (!addsClubs || knownClub?.origin === 'project' || !isNamedClub(record)) continue;

    const alias = aliasesByWikidataId.get(record.club_wikidata_id ?? '')?.[0];
    const club = createExternalClub(record, alias?.associationCode ?? record.associationCode);
    const ground = incompleteClubKeys.has(clubKey)
      ? null
      : findOrAddGround(clubRecords, catalog, stadiumIndex);
    clubsById.set(club.id, { ...club, home_stadium_id: ground?.id ?? null });
    if (ground) continue;
    const grounds = clubRecords.map(
      ({ stadium_name, lineNumber }) => `${stadium_name} (line ${lineNumber})`,
    );
    if (incompleteClubKeys.has(clubKey)) grounds.push('a rejected row');
    unsettledClubs.push(`${club.name}: ${grounds.join(', ')}`);
  }

  for (const record of records) {
    const stadium = stadiumIndex.findSameStadium(record);
    if (stadium) fillStadium(stadium, record);
  }
  return { catalog: { ...catalog, clubs: [...clubsById.values()] }, unsettledClubs };
}

/** Returns the rows of `after` that `before` lacks, and those that differ from it. */
export function diffRows<Row extends { id: string }>(before: Row[], after: Row[]) {
  const rowsById = new Map(before.map((row) => [row.id, row]));
  const changedRows = after.filter((row) => !isDeepStrictEqual(row, rowsById.get(row.id)));
  return {
    added: changedRows.filter((row) => !rowsById.has(row.id)),
    updated: changedRows.filter((row) => rowsById.has(row.id)),
  };
}
