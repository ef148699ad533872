import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, onTestFinished } from 'vitest';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { writeProjectCatalog } from '../../src/import/catalog/storedCatalog.js';
import {
  importConfiguredSources,
  importFixtureFile,
  type ConfiguredImportOptions,
  type FileImportOptions,
} from '../../src/import/importFixtures.js';
import { parseFixtures } from '../../src/import/parsers/parseFixtures.js';
import type { MatchRow } from '../../src/import/publish/matchRow.js';
import { summarizeMatch } from '../../src/import/sourceMatch.js';
import { clearFixtureData, setUpTestDatabase } from '../support/database.js';

export const NOW = new Date('2027-01-10T12:00:00Z');

export const COMPETITIONS_HEADER =
  'id,name,association_code,tier,gender,time_zone,season_start_month,neutral_rounds,displaced_associations,source_name,source';

export const DATA_FILES = {
  'competitions.csv': `${COMPETITIONS_HEADER}
league,League,ENG,1,men,Europe/London,7,,,Test source,league-{season}.txt
women,Women's League,ENG,1,women,Europe/London,7,,,Test source,women-{season}.txt
cup,Cup,ENG,,men,Europe/London,7,Final,,Test source,
spain,Liga,ESP,1,men,Europe/Madrid,7,,,Test source,spain-{season}.txt
europe,European Cup,UEFA,,men,Europe/Paris,7,Final,UKR,Test source,
`,
  'stadiums.csv': `id,name,aliases,city,country_code,lat,lon,time_zone,capacity,wikidata_id
north-park,North Park,Sponsor Arena,London,GB,51.555,-0.108,Europe/London,60000,Q1
south-road,South Road,,London,GB,51.482,-0.191,Europe/London,,Q2
west-lane,West Lane,,Bristol,GB,51.44,-2.62,Europe/London,,
national,National Stadium,,London,GB,51.556,-0.28,Europe/London,90000,Q4
isla,Estadio Isla,,Las Palmas,ES,28.1,-15.457,Atlantic/Canary,,
kyiv-arena,Kyiv Arena,,Kyiv,UA,50.433,30.521,Europe/Kyiv,,
`,
  'clubs.csv': `id,name,short_name,abbreviation,association_code,gender,website_url,home_stadium_id,wikidata_id,aliases,nicknames
north,North FC,North,NOR,ENG,men,,north-park,Q11,North London,Gunners
south,South FC,South,SOU,ENG,men,https://south.example,south-road,Q12,,
west,West FC,West,WES,ENG,men,,west-lane,,,
homeless,Homeless FC,Homeless,HOM,ENG,men,,,,,
north-women,North Women,North,NOR,ENG,women,,west-lane,,,
isla,UD Isla,Isla,ISL,ESP,men,,isla,,,
north-spain,CD North,North,NOR,ESP,men,,isla,,,
kyiv,FC Kyiv,Kyiv,KYI,UKR,men,,kyiv-arena,,,
`,
};

export function inspect(location: string, text: string, timeZone = 'Europe/London') {
  return parseFixtures({ location, text }).map((match) => summarizeMatch(match, timeZone));
}

export function buildSeason(...lines: string[]): string {
  return ['= League 2026/27', ...lines].join('\n');
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'floodlit-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Gives each test empty tables and a data directory that holds DATA_FILES. */
export function setUpImport(databaseOptions?: Parameters<typeof setUpTestDatabase>[0]) {
  const { pool, url } = setUpTestDatabase(databaseOptions);
  let dataDirectory = '';
  const writeDataFile = (name: string, text: string) =>
    writeFileSync(join(dataDirectory, name), text);

  beforeEach(async () => {
    await clearFixtureData(pool);
    dataDirectory = createTemporaryDirectory();
    for (const [name, text] of Object.entries(DATA_FILES)) writeDataFile(name, text);
  });

  async function selectRows<Row extends object>(sql: string): Promise<Row[]> {
    return (await pool.query<Row>(sql)).rows;
  }

  return {
    pool,
    url,
    writeDataFile,
    selectRows,
    getDataDirectory: () => dataDirectory,
    loadCatalog: () =>
      runInTransaction(pool, (client) => writeProjectCatalog(client, dataDirectory)),
    selectMatches: () =>
      selectRows<MatchRow & { updated_at: Date }>('SELECT * FROM matches ORDER BY kickoff_utc, id'),
    importText: (text: string, options: Partial<FileImportOptions> = {}) =>
      importFixtureFile(pool, {
        competitionId: 'league',
        file: { location: 'fixtures', text },
        now: NOW,
        dataDirectory,
        ...options,
      }),
    importSources: (options: Partial<ConfiguredImportOptions> = {}) =>
      importConfiguredSources(pool, { now: NOW, dataDirectory, ...options }),
  };
}
