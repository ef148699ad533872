import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { normalizeName } from '../src/text/normalizeName.js';

type StadiumRow = Record<
  | 'id'
  | 'name'
  | 'aliases'
  | 'city'
  | 'country_code'
  | 'lat'
  | 'lon'
  | 'time_zone'
  | 'capacity'
  | 'wikidata_id',
  string
>;

type ClubRow = Record<
  | 'id'
  | 'name'
  | 'short_name'
  | 'abbreviation'
  | 'association_code'
  | 'gender'
  | 'primary_color'
  | 'website_url'
  | 'home_stadium_id'
  | 'wikidata_id'
  | 'aliases',
  string
>;

const ID_PATTERN = /^(?=.{1,40}$)[a-z0-9]+(-[a-z0-9]+)*$/;
const OPTIONAL_WIKIDATA_ID_PATTERN = /^(Q[1-9]\d*)?$/;
const MIN_CAPACITY = 500;
const MAX_CAPACITY = 120_000;
/** 15° per hour: a zone's standard offset is within two hours of solar time at every stadium. */
const MAX_ZONE_LONGITUDE_ERROR_DEGREES = 30;

function readRows<Row>(fileName: string): Row[] {
  return parse<Row>(readFileSync(new URL(`../data/${fileName}`, import.meta.url)), {
    columns: true,
  });
}

const stadiums = readRows<StadiumRow>('stadiums.csv');
const clubs = readRows<ClubRow>('clubs.csv');

function splitList(value: string): string[] {
  return value === '' ? [] : value.split('|');
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findInvalidIds<Row extends { id: string }>(
  rows: Row[],
  isValid: (row: Row) => boolean,
): string[] {
  return rows.filter((row) => !isValid(row)).map((row) => row.id);
}

/** Returns one key per distinct normalised name of a row. */
function buildNameKeys(scope: string, names: string[]): string[] {
  return [...new Set(names.map((name) => `${scope}: ${normalizeName(name)}`))];
}

/** Returns the lower of the January and July offsets. Throws a RangeError for an unknown zone. */
function getStandardOffsetHours(timeZone: string): number {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'shortOffset' });
  const offsets = ['2026-01-15', '2026-07-15'].map((date) =>
    Number(/GMT([+-]\d+)/.exec(format.format(new Date(date)))?.[1] ?? 0),
  );
  return Math.min(...offsets);
}

function getHomeStadium(clubId: string): StadiumRow | undefined {
  const stadiumId = clubs.find((club) => club.id === clubId)?.home_stadium_id;
  return stadiums.find((stadium) => stadium.id === stadiumId);
}

describe.each<[string, (StadiumRow | ClubRow)[]]>([
  ['stadiums.csv', stadiums],
  ['clubs.csv', clubs],
])('identifiers in %s', (_fileName, rows) => {
  it('has unique ids', () => {
    expect(findDuplicates(rows.map((row) => row.id))).toEqual([]);
  });

  it('has URL-safe ids of at most 40 characters', () => {
    expect(findInvalidIds(rows, (row) => ID_PATTERN.test(row.id))).toEqual([]);
  });

  it('has well-formed Wikidata ids', () => {
    expect(
      findInvalidIds(rows, (row) => OPTIONAL_WIKIDATA_ID_PATTERN.test(row.wikidata_id)),
    ).toEqual([]);
  });

  it('has unique Wikidata ids', () => {
    expect(findDuplicates(rows.map((row) => row.wikidata_id).filter(Boolean))).toEqual([]);
  });

  it('has no name or alias that normalises to an empty string', () => {
    expect(
      findInvalidIds(rows, (row) =>
        [row.name, ...splitList(row.aliases)].every((name) => normalizeName(name) !== ''),
      ),
    ).toEqual([]);
  });
});

describe('stadiums.csv', () => {
  it.each<[keyof StadiumRow, RegExp]>([
    ['city', /^\S(.*\S)?$/],
    ['country_code', /^[A-Z]{2}$/],
    ['lat', /^-?[1-8]?\d\.\d{3,}$/],
    ['lon', /^-?(1[0-7]|[1-9])?\d\.\d{3,}$/],
    ['time_zone', /^[A-Z][a-z]+\/[\w/-]+$/],
  ])('has a well-formed %s in every row', (column, pattern) => {
    expect(findInvalidIds(stadiums, (stadium) => pattern.test(stadium[column]))).toEqual([]);
  });

  it('has plausible capacities', () => {
    expect(
      findInvalidIds(
        stadiums.filter(({ capacity }) => capacity !== ''),
        ({ capacity }) => Number(capacity) >= MIN_CAPACITY && Number(capacity) <= MAX_CAPACITY,
      ),
    ).toEqual([]);
  });

  it('has IANA time zones whose offset fits the longitude', () => {
    expect(
      findInvalidIds(
        stadiums,
        (stadium) =>
          Math.abs(getStandardOffsetHours(stadium.time_zone) * 15 - Number(stadium.lon)) <=
          MAX_ZONE_LONGITUDE_ERROR_DEGREES,
      ),
    ).toEqual([]);
  });

  it('has one row per position', () => {
    const positions = stadiums.map(
      ({ lat, lon }) => `${Number(lat).toFixed(3)},${Number(lon).toFixed(3)}`,
    );

    expect(findDuplicates(positions)).toEqual([]);
  });

  it('has no name or alias shared by two stadiums of a country', () => {
    const keys = stadiums.flatMap((stadium) =>
      buildNameKeys(stadium.country_code, [stadium.name, ...splitList(stadium.aliases)]),
    );

    expect(findDuplicates(keys)).toEqual([]);
  });
});

describe('clubs.csv', () => {
  it.each<[keyof ClubRow, RegExp]>([
    ['short_name', /^.{2,18}$/],
    ['abbreviation', /^[A-Z]{2,4}$/],
    ['association_code', /^[A-Z]{3}$/],
    ['gender', /^(men|women)$/],
    ['primary_color', /^#[0-9a-f]{6}$/],
    ['website_url', /^(https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+(\/\S*)?)?$/],
  ])('has a well-formed %s in every row', (column, pattern) => {
    expect(findInvalidIds(clubs, (club) => pattern.test(club[column]))).toEqual([]);
  });

  it('has no short name shared by two clubs, because lists mix countries', () => {
    expect(findDuplicates(clubs.map((club) => normalizeName(club.short_name)))).toEqual([]);
  });

  it('references only stadiums that exist', () => {
    const stadiumIds = new Set(stadiums.map((stadium) => stadium.id));

    expect(
      findInvalidIds(
        clubs.filter((club) => club.home_stadium_id !== ''),
        (club) => stadiumIds.has(club.home_stadium_id),
      ),
    ).toEqual([]);
  });

  it('has no name or alias shared by two clubs of an association and gender', () => {
    const keys = clubs.flatMap((club) =>
      buildNameKeys(`${club.association_code} ${club.gender}`, [
        club.name,
        club.short_name,
        ...splitList(club.aliases),
      ]),
    );

    expect(findDuplicates(keys)).toEqual([]);
  });
});

describe('home stadiums', () => {
  // Wikidata-derived lists give a former stadium, a former site or no stadium for these clubs.
  it.each([
    ['adana-demirspor', 37.063, 35.375],
    ['adanaspor', 37.063, 35.375],
    ['banik-ostrava', 49.804, 18.255],
    ['basaksehir', 41.123, 28.809],
    ['boston-united', 52.956, -0.029],
    ['brentford', 51.491, -0.289],
    ['bursaspor', 40.21, 29.009],
    ['cambuur', 53.201, 5.768],
    ['casa-pia', 39.345, -8.935],
    ['debrecen', 47.554, 21.633],
    ['farul-constanta', 44.264, 28.556],
    ['freiburg', 48.022, 7.83],
    ['gent', 51.016, 3.734],
    ['goias', -16.711, -49.261],
    ['goztepe', 38.397, 27.076],
    ['inter-miami', 25.793, -80.259],
    ['istanbulspor', 41.024, 28.698],
    ['lausanne-sport', 46.543, 6.622],
    ['noah', 40.268, 44.635],
    ['panathinaikos', 38.036, 23.788],
    ['pardubice', 50.041, 15.771],
    ['paris-fc', 48.843, 2.253],
    ['partizani', 41.356, 19.851],
    ['real-betis', 37.417, -6.005],
    ['rijeka', 45.347, 14.401],
    ['rubin-kazan', 55.821, 49.161],
    ['schaffhausen', 47.717, 8.667],
    ['slovan-bratislava', 48.164, 17.137],
  ])('locates %s at its current stadium', (clubId, lat, lon) => {
    const stadium = getHomeStadium(clubId);

    expect([Number(stadium?.lat), Number(stadium?.lon)]).toEqual([
      expect.closeTo(lat, 2),
      expect.closeTo(lon, 2),
    ]);
  });

  it.each(['albinoleffe', 'carpi', 'komarno', 'picerno'])(
    'gives %s no stadium, because Wikidata gives one in another town',
    (clubId) => {
      expect(clubs.find(({ id }) => id === clubId)).toMatchObject({ home_stadium_id: '' });
    },
  );

  it.each([
    ['hoffenheim-ii', 'dietmar-hopp-stadion'],
    ['stuttgart-ii', 'sportpark-fautenhau'],
  ])('locates the reserve team %s at %s', (clubId, stadiumId) => {
    expect(getHomeStadium(clubId)?.id).toBe(stadiumId);
  });

  it.each([
    ['monaco', 'MC', 'Europe/Monaco'],
    ['santa-clara', 'PT', 'Atlantic/Azores'],
    ['toronto-fc', 'CA', 'America/Toronto'],
    ['vaduz', 'LI', 'Europe/Vaduz'],
  ])('gives %s the country and zone of its stadium, not its league', (clubId, country, zone) => {
    expect(getHomeStadium(clubId)).toMatchObject({ country_code: country, time_zone: zone });
  });
});
