import type { Gender } from '../config/cellSchemas.js';
import type { ClubRow, StadiumRow } from '../config/projectCatalog.js';
import { calculateChecksum, createAbbreviation, createSlug } from '../identifiers.js';
import type { CatalogRecord } from './catalogFile.js';
import type { LocatedRecord } from './locateRecords.js';
import { createPhotoUrls } from './photo.js';

const MAX_ID_LENGTH = 40;
/** Wikidata's label service returns the id of an item that has no label. */
const MISSING_LABEL_PATTERN = /^Q\d+$/;
const NATIONAL_TEAM_PATTERN = /\bnational\b.*\bteam$/i;
const WOMEN_PATTERN =
  /\b(?:wom[ae]n|ladies|frauen|damen?|dames|vrouwen|f[eé]m[ei]n[ií]|[LW]\.?F\.?C\b)/i;

export function getGender({ gender, club_name }: CatalogRecord): Gender {
  return gender ?? (WOMEN_PATTERN.test(club_name) ? 'women' : 'men');
}

export function isNamedClub({ club_name }: CatalogRecord): boolean {
  return !MISSING_LABEL_PATTERN.test(club_name) && !NATIONAL_TEAM_PATTERN.test(club_name);
}

export function getPhotoColumns(record: CatalogRecord) {
  const { photo_url, photo_page_url, photo_author, photo_license } = record;
  return photo_url === null
    ? { photo_url, photo_page_url: null, photo_author: null, photo_license: null }
    : { ...createPhotoUrls(photo_url, photo_page_url), photo_author, photo_license };
}

/** Ids do not depend on names where Wikidata has one, because sponsors rename stadiums. */
export function createExternalStadium(record: LocatedRecord): StadiumRow {
  const { stadium_name, stadium_wikidata_id, lat, lon, place } = record;
  const name = MISSING_LABEL_PATTERN.test(stadium_name)
    ? `${record.club_name} ground`
    : stadium_name;
  return {
    id: createSlug(
      stadium_wikidata_id ?? `ground ${calculateChecksum(`${lat} ${lon}`).slice(0, 10)}`,
      MAX_ID_LENGTH,
    ),
    name,
    aliases: [],
    city: place.city,
    country_code: place.countryCode,
    lat,
    lon,
    time_zone: place.timeZone,
    capacity: record.capacity,
    wikidata_id: stadium_wikidata_id,
    ...getPhotoColumns(record),
    origin: 'external',
  };
}

export function createExternalClub(record: LocatedRecord, associationCode: string): ClubRow {
  const { club_name, club_wikidata_id } = record;
  return {
    id: createSlug(club_wikidata_id ?? `${associationCode} club ${club_name}`, MAX_ID_LENGTH),
    name: club_name,
    short_name: club_name,
    abbreviation: createAbbreviation(club_name),
    association_code: associationCode,
    gender: getGender(record),
    primary_color: record.primary_color,
    website_url: record.website_url,
    home_stadium_id: null,
    wikidata_id: club_wikidata_id,
    aliases: record.club_aliases,
    nicknames: [],
    origin: 'external',
  };
}
