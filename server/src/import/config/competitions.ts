import { InputError } from '../InputError.js';
import { DEFAULT_CSV_LAYOUT, type CsvLayout } from '../parsers/fixtureCsv.js';
import { DATE_ORDERS } from '../parsers/kickoffCells.js';
import { associationCodeCell, readAssociations, type Association } from './associations.js';
import {
  allowEmpty,
  createChoiceCell,
  createIntegerCell,
  genderCell,
  idCell,
  listCell,
  textCell,
  timeZoneCell,
  type Gender,
} from './cellSchemas.js';
import { readDataTable } from './dataTable.js';

export interface Competition {
  id: string;
  name: string;
  association: Association;
  tier: number | null;
  gender: Gender;
  /** The zone of the source's times, which need not be a stadium's. */
  timeZone: string;
  seasonStartMonth: number;
  sourceName: string;
  sourcePatterns: string[];
  csvLayout: CsvLayout;
  neutralRounds: string[];
  /** Associations whose clubs play their home matches in this competition abroad. */
  displacedAssociationCodes: string[];
}

async function readCsvLayouts(dataDirectory: string): Promise<Map<string, CsvLayout>> {
  const layouts = await readDataTable(
    dataDirectory,
    {
      fileName: 'csv-layouts.csv',
      isOptional: true,
      entries: {
        id: idCell,
        date: listCell,
        time: listCell,
        home_team: listCell,
        away_team: listCell,
        venue: listCell,
        round: listCell,
        status: listCell,
        score: listCell,
        date_order: allowEmpty(createChoiceCell(DATE_ORDERS)),
        empty_venue: allowEmpty(createChoiceCell(['home', 'undecided'])),
      },
      requiredColumns: ['id'],
    },
    ({ id, date_order, empty_venue, ...columns }): [string, CsvLayout] => [
      id,
      { columns, dateOrder: date_order, isEmptyVenueUndecided: empty_venue === 'undecided' },
    ],
  );
  return new Map(layouts);
}

export async function readCompetitions(dataDirectory: string): Promise<Competition[]> {
  const associations = await readAssociations();
  const layouts = await readCsvLayouts(dataDirectory);
  return readDataTable(
    dataDirectory,
    {
      fileName: 'competitions.csv',
      entries: {
        id: idCell,
        name: textCell,
        association_code: associationCodeCell,
        tier: allowEmpty(createIntegerCell(1, 20)),
        gender: genderCell,
        time_zone: timeZoneCell,
        season_start_month: createIntegerCell(1, 12),
        neutral_rounds: listCell,
        displaced_associations: listCell,
        csv_layout: allowEmpty(idCell),
        source_name: textCell,
        source: listCell,
      },
      requiredColumns: ['id', 'name', 'association_code', 'time_zone', 'season_start_month'],
    },
    (row) => {
      const association = associations.find(({ code }) => code === row.association_code);
      if (!association) {
        throw new InputError(`association_code ${row.association_code} is not in associations.csv`);
      }
      const csvLayout = row.csv_layout ? layouts.get(row.csv_layout) : DEFAULT_CSV_LAYOUT;
      if (!csvLayout)
        throw new InputError(`csv_layout ${row.csv_layout} is not in csv-layouts.csv`);
      return {
        id: row.id,
        name: row.name,
        association,
        tier: row.tier,
        gender: row.gender,
        timeZone: row.time_zone,
        seasonStartMonth: row.season_start_month,
        sourceName: row.source_name,
        sourcePatterns: row.source,
        csvLayout,
        neutralRounds: row.neutral_rounds,
        displacedAssociationCodes: row.displaced_associations,
      };
    },
  );
}

export function getCompetition(competitions: Competition[], id: string): Competition {
  const competition = competitions.find((candidate) => candidate.id === id);
  if (!competition) throw new InputError(`competition "${id}" is not in competitions.csv`);
  return competition;
}
