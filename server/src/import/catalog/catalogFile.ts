import * as v from 'valibot';
import { normalizeName } from '../../text/normalizeName.js';
import {
  allowEmpty,
  capacityCell,
  colorCell,
  countryCodeCell,
  createChoiceCell,
  GENDERS,
  httpUrlCell,
  latitudeCell,
  listCell,
  longitudeCell,
  textCell,
  wikidataIdCell,
} from '../config/cellSchemas.js';
import { describeIssue, type DataRow } from '../config/dataTable.js';
import { runInFile } from '../InputError.js';
import { parseCsvTable } from '../parsers/csvTable.js';
import type { SourceFile } from '../parsers/parseFixtures.js';

const entries = {
  club_name: textCell,
  stadium_name: textCell,
  country_code: countryCodeCell,
  lat: latitudeCell,
  lon: longitudeCell,
  club_wikidata_id: allowEmpty(wikidataIdCell),
  club_aliases: listCell,
  gender: allowEmpty(createChoiceCell(GENDERS)),
  website_url: allowEmpty(httpUrlCell),
  primary_color: allowEmpty(colorCell),
  stadium_wikidata_id: allowEmpty(wikidataIdCell),
  capacity: allowEmpty(capacityCell),
  photo_url: allowEmpty(httpUrlCell),
  photo_author: allowEmpty(textCell),
  photo_license: allowEmpty(textCell),
  photo_page_url: allowEmpty(httpUrlCell),
};
const schema = v.object(entries);
const REQUIRED_COLUMNS = ['club_name', 'stadium_name', 'country_code', 'lat', 'lon'];

/** One club and one of its home grounds. */
export type CatalogRecord = DataRow<typeof entries> & { lineNumber: number; clubKey: string };

export interface CatalogFile {
  records: CatalogRecord[];
  /** Clubs with a rejected row, whose remaining row may be the wrong one of two grounds. */
  incompleteClubKeys: Set<string>;
  rejections: string[];
}

function getClubKey(values: Record<string, string>): string {
  const { club_wikidata_id, country_code, club_name = '' } = values;
  return club_wikidata_id || `${country_code} ${normalizeName(club_name)}`;
}

/** An invalid optional value is left out; an invalid required value leaves out its row. */
export function parseCatalogFile({ location, text }: SourceFile): CatalogFile {
  const columns = Object.fromEntries(Object.keys(entries).map((name) => [name, [name]]));
  const { rows } = runInFile(location, () => parseCsvTable(text, columns, REQUIRED_COLUMNS));
  const file: CatalogFile = { records: [], incompleteClubKeys: new Set(), rejections: [] };

  for (const { lineNumber, values } of rows) {
    const clubKey = getClubKey(values);
    const issues = v.safeParse(schema, values, { abortPipeEarly: true }).issues ?? [];
    const invalidColumns = issues.map((issue) => v.getDotPath(issue) ?? '');
    const isRowRejected = invalidColumns.some((column) => REQUIRED_COLUMNS.includes(column));
    const consequence = isRowRejected ? 'row rejected' : 'value rejected';
    for (const issue of issues) {
      file.rejections.push(`line ${lineNumber}: ${consequence}: ${describeIssue(issue)}`);
    }
    if (isRowRejected) {
      file.incompleteClubKeys.add(clubKey);
      continue;
    }
    const emptyValues = Object.fromEntries(invalidColumns.map((column) => [column, '']));
    file.records.push({ ...v.parse(schema, { ...values, ...emptyValues }), lineNumber, clubKey });
  }
  return file;
}
