import { describe, expect, it } from 'vitest';
import { importCatalog } from '../../src/import/catalog/importCatalog.js';
import { createPhotoUrls } from '../../src/import/catalog/photo.js';
import { buildSeason, DATA_FILES, setUpImport } from './support.js';

const {
  pool,
  loadCatalog,
  importText,
  selectMatches,
  selectRows,
  writeDataFile,
  getDataDirectory,
} = setUpImport({ withGazetteer: true });

const NORTH_ROW = {
  club_wikidata_id: 'Q11',
  club_name: 'North F.C.',
  website_url: 'https://north.example',
  stadium_wikidata_id: 'Q1',
  stadium_name: 'North Park',
  country_code: 'GB',
  lat: '51.555',
  lon: '-0.108',
  capacity: '"38,000"',
  photo_url: 'http://commons.wikimedia.org/wiki/Special:FilePath/North%20Park.jpg',
  photo_author: 'Author',
};
type Row = typeof NORTH_ROW;

const LEEDS_ROW: Row = {
  ...NORTH_ROW,
  club_wikidata_id: 'Q20',
  club_name: 'Aire Rovers',
  stadium_wikidata_id: 'Q21',
  stadium_name: 'Aire Road',
  lat: '53.778',
  lon: '-1.572',
};

function importRows(rows: Row[], addsClubs = true) {
  const text = [Object.keys(NORTH_ROW), ...rows.map(Object.values)].join('\n');
  const file = { location: 'catalog.csv', text };
  return importCatalog(pool, { file, addsClubs, dataDirectory: getDataDirectory() });
}

const selectStadium = async (id: string) =>
  (await selectRows(`SELECT * FROM stadiums WHERE id = '${id}'`))[0];
const selectClub = async (id: string) =>
  (await selectRows(`SELECT * FROM clubs WHERE id = '${id}'`))[0];

describe('filling known rows', () => {
  it('fills a photo and keeps the capacity', async () => {
    await importRows([NORTH_ROW], false);

    expect(await selectStadium('north-park')).toMatchObject({
      capacity: 60000,
      photo_url: 'https://commons.wikimedia.org/wiki/Special:FilePath/North_Park.jpg?width=960',
      photo_page_url: 'https://commons.wikimedia.org/wiki/File:North_Park.jpg',
      photo_author: 'Author',
    });
  });

  it('fills only an empty website', async () => {
    await importRows([NORTH_ROW, { ...NORTH_ROW, club_wikidata_id: 'Q12' }], false);

    expect([await selectClub('north'), await selectClub('south')]).toMatchObject([
      { website_url: 'https://north.example' },
      { website_url: 'https://south.example' },
    ]);
  });

  it('adds nothing by default', async () => {
    expect(await importRows([LEEDS_ROW], false)).toMatchObject({
      addedClubCount: 0,
      addedStadiumCount: 0,
    });
  });

  it.each([
    ['on the same site', { stadium_wikidata_id: 'Q99' }],
    ['elsewhere', { stadium_wikidata_id: 'Q99', stadium_name: 'Old Park', lat: '51.5' }],
  ])('takes nothing from a former ground %s', async (_name, formerGround) => {
    await importRows([{ ...NORTH_ROW, ...formerGround }]);

    expect(await selectStadium('north-park')).toMatchObject({ photo_url: null });
    expect(await selectClub('north')).toMatchObject({ home_stadium_id: 'north-park' });
  });

  it('keeps filled values when the project catalog is reloaded', async () => {
    await importRows([NORTH_ROW]);
    writeDataFile('stadiums.csv', DATA_FILES['stadiums.csv'].replace('North Park', 'New Name'));

    await loadCatalog();

    expect(await selectStadium('north-park')).toMatchObject({
      name: 'New Name',
      photo_author: 'Author',
    });
  });
});

describe('adding clubs', () => {
  it("derives a new stadium's city and zone", async () => {
    await importRows([LEEDS_ROW]);

    expect(await selectStadium('q21')).toMatchObject({
      city: 'Leeds',
      time_zone: 'Europe/London',
      capacity: 38000,
    });
  });

  it('changes nothing on a second import', async () => {
    await importRows([LEEDS_ROW]);

    expect(await importRows([LEEDS_ROW])).toMatchObject({
      addedClubCount: 0,
      updatedClubCount: 0,
      addedStadiumCount: 0,
      updatedStadiumCount: 0,
    });
  });

  it('shares a known stadium that the file names differently', async () => {
    await importRows([{ ...LEEDS_ROW, stadium_wikidata_id: '', lat: '51.5553', lon: '-0.108' }]);

    expect(await selectClub('q20')).toMatchObject({ home_stadium_id: 'north-park' });
  });

  it('keeps two stadiums that are 200 m apart', async () => {
    await importRows([{ ...LEEDS_ROW, lat: '51.5568', lon: '-0.108' }]);

    expect(await selectClub('q20')).toMatchObject({ home_stadium_id: 'q21' });
  });

  it('reports a club with several grounds instead of choosing', async () => {
    const secondGround = { stadium_wikidata_id: 'Q22', stadium_name: 'Old Road', lat: '53.8' };

    const report = await importRows([LEEDS_ROW, { ...LEEDS_ROW, ...secondGround }]);

    expect(report.unsettledClubs).toEqual(['Aire Rovers: Aire Road (line 2), Old Road (line 3)']);
    expect(await selectClub('q20')).toMatchObject({ home_stadium_id: null });
  });

  it.each([
    ['an added club', [LEEDS_ROW], 'Aire Rovers', ['q21']],
    ['no club of Scotland', [{ ...LEEDS_ROW, lat: '55.85', lon: '-4.2' }], 'Aire Rovers', []],
    [
      'neither of two namesakes',
      [LEEDS_ROW, { ...LEEDS_ROW, club_wikidata_id: 'Q30' }],
      'Aire Rovers',
      [],
    ],
    ["the project's namesake", [{ ...LEEDS_ROW, club_name: 'North' }], 'North', ['north-park']],
  ])('resolves %s in an English league', async (_name, rows, homeTeam, stadiumIds) => {
    await importRows(rows);
    await importText(buildSeason(`Feb 6  ${homeTeam} v South`));

    expect((await selectMatches()).map((match) => match.stadium_id)).toEqual(stadiumIds);
  });

  it('replaces an added club with a later project row, and keeps its match ids', async () => {
    const text = buildSeason('Feb 6  Aire Rovers v South');
    await importRows([LEEDS_ROW]);
    await importText(text);
    const clubRow = 'aire,Aire Rovers,Aire,AIR,ENG,men,,west-lane,Q20,,';
    writeDataFile('clubs.csv', DATA_FILES['clubs.csv'] + clubRow);

    await importText(text);

    expect(await selectMatches()).toMatchObject([
      { id: 'league-2026-27-q20-south', home_club_id: 'aire', stadium_id: 'west-lane' },
    ]);
  });
});

describe('rejections', () => {
  it.each([
    [{ capacity: '23' }, 'value rejected: capacity', 1],
    [{ website_url: 'javascript:alert(1)' }, 'value rejected: website_url', 1],
    [{ photo_url: 'ftp://example.org/a.jpg' }, 'value rejected: photo_url', 1],
    [{ lat: '95' }, 'row rejected: lat', 0],
    [{ lat: '0', lon: '0' }, 'row rejected: lat 0, lon 0', 0],
    [{ lat: '-1.572', lon: '53.778' }, 'row rejected: lat -1.572', 0],
  ])('rejects %j', async (values, message, addedClubCount) => {
    expect(await importRows([NORTH_ROW, { ...LEEDS_ROW, ...values }])).toMatchObject({
      rejections: [expect.stringContaining(`line 3: ${message}`)],
      addedClubCount,
    });
  });

  it('refuses a file without a valid row', async () => {
    await expect(importRows([])).rejects.toThrow('catalog.csv: no valid row');
  });
});

it('requests a Commons thumbnail of another width at a supported one', () => {
  const url = 'https://upload.wikimedia.org/wikipedia/commons/thumb/a/ab/Park.jpg/800px-Park.jpg';

  expect(createPhotoUrls(url, null).photo_url).toBe(
    'https://commons.wikimedia.org/wiki/Special:FilePath/Park.jpg?width=960',
  );
});
