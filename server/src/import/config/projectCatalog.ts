import { createPhotoUrls } from '../catalog/photo.js';
import { InputError } from '../InputError.js';
import { associationCodeCell } from './associations.js';
import {
  allowEmpty,
  capacityCell,
  colorCell,
  countryCodeCell,
  genderCell,
  httpUrlCell,
  idCell,
  latitudeCell,
  listCell,
  longitudeCell,
  textCell,
  timeZoneCell,
  wikidataIdCell,
} from './cellSchemas.js';
import { readDataTable, type DataRow } from './dataTable.js';

// The columns of these two files are also the columns of their tables.

const stadiumEntries = {
  id: idCell,
  name: textCell,
  aliases: listCell,
  city: textCell,
  country_code: countryCodeCell,
  lat: latitudeCell,
  lon: longitudeCell,
  time_zone: timeZoneCell,
  capacity: allowEmpty(capacityCell),
  wikidata_id: allowEmpty(wikidataIdCell),
  photo_url: allowEmpty(httpUrlCell),
  photo_author: allowEmpty(textCell),
  photo_license: allowEmpty(textCell),
  photo_page_url: allowEmpty(httpUrlCell),
};

const clubEntries = {
  id: idCell,
  name: textCell,
  short_name: textCell,
  abbreviation: textCell,
  association_code: associationCodeCell,
  gender: genderCell,
  primary_color: allowEmpty(colorCell),
  website_url: allowEmpty(httpUrlCell),
  home_stadium_id: allowEmpty(idCell),
  wikidata_id: allowEmpty(wikidataIdCell),
  aliases: listCell,
  nicknames: listCell,
};

export type StadiumRow = DataRow<typeof stadiumEntries> & { origin: 'project' | 'external' };
export type ClubRow = DataRow<typeof clubEntries> & { origin: 'project' | 'external' | 'unlisted' };

export interface Catalog {
  stadiums: StadiumRow[];
  clubs: ClubRow[];
}

export const STADIUM_COLUMNS = [...Object.keys(stadiumEntries), 'origin'];
export const CLUB_COLUMNS = [...Object.keys(clubEntries), 'origin'];

export async function readProjectCatalog(dataDirectory: string): Promise<Catalog> {
  const stadiums = await readDataTable(
    dataDirectory,
    { fileName: 'stadiums.csv', entries: stadiumEntries, requiredColumns: ['id', 'lat', 'lon'] },
    (row): StadiumRow => ({
      ...row,
      ...(row.photo_url && createPhotoUrls(row.photo_url, row.photo_page_url)),
      origin: 'project',
    }),
  );
  const stadiumIds = new Set(stadiums.map(({ id }) => id));
  const clubs = await readDataTable(
    dataDirectory,
    { fileName: 'clubs.csv', entries: clubEntries, requiredColumns: ['id', 'home_stadium_id'] },
    (row): ClubRow => {
      if (row.home_stadium_id !== null && !stadiumIds.has(row.home_stadium_id)) {
        throw new InputError(`home_stadium_id "${row.home_stadium_id}" is not in stadiums.csv`);
      }
      return { ...row, origin: 'project' };
    },
  );
  return { stadiums, clubs };
}
