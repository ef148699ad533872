import { describe, expect, it } from 'vitest';
import { DEFAULT_CSV_LAYOUT, parseFixtureCsv } from '../../src/import/parsers/fixtureCsv.js';
import { inspect } from './support.js';

const HEADER = 'date,time,home_team,away_team';
const CLEAN_TEXT = `${HEADER}\n2027-01-16,15:00,North,South\n`;
const EXPECTED_MATCH = {
  homeTeam: 'North',
  awayTeam: 'South',
  localDate: '2027-01-16',
  localTime: '15:00',
  status: 'scheduled',
};

const inspectRows = (...rows: string[]) => inspect('a.csv', [HEADER, ...rows].join('\n'));

describe('spreadsheet files', () => {
  it.each([
    ['commas', CLEAN_TEXT],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['a title row', `Fixtures "2027,,,\n\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,\n\n')],
    ['a repeated header', `${CLEAN_TEXT}${HEADER}`],
    ['other headers', 'Away,HOME TEAM, Kick-off ,"Date",Notes\nSouth,North,15:00,2027-01-16,x'],
  ])('reads %s', (_name, text) => {
    expect(inspect('a.csv', text)).toEqual([EXPECTED_MATCH]);
  });

  it.each(['Venue name', 'Stadium Name'])('reads the venue from the column "%s"', (header) => {
    const text = `${HEADER},${header}\n2027-01-16,15:00,North,South,Wembley`;

    expect(parseFixtureCsv(text, DEFAULT_CSV_LAYOUT)).toMatchObject([{ venue: 'Wembley' }]);
  });

  it('recognises CSV without an extension', () => {
    expect(inspect('https://example.org/export', CLEAN_TEXT)).toEqual([EXPECTED_MATCH]);
  });

  it.each([
    '2027/1/16',
    '20270116',
    '16.01.2027',
    '16/01/27',
    '1/16/2027',
    '16-Jan-27',
    'Sat 16th January 2027',
    '"Jan 16, 2027"',
    '2027-01-16 00:00:00',
    '46403',
  ])('reads the date %s', (date) => {
    expect(inspectRows(`${date},15:00,North,South`)).toEqual([EXPECTED_MATCH]);
  });

  it.each(['15:00:00', '3:00 PM', '3pm', '3 p.m.', '15.00', '15h', '15h00', '1500', '0.625'])(
    'reads the time %s',
    (time) => {
      expect(inspectRows(`2027-01-16,${time},North,South`)).toEqual([EXPECTED_MATCH]);
    },
  );

  it.each([
    '2027-01-16 15:00',
    '2027-01-16T16:00:00+01:00',
    '2027-01-16T15:00:00.000Z',
    '46403.625',
  ])('reads the time within the date %s', (date) => {
    expect(inspectRows(`${date},,North,South`)).toEqual([EXPECTED_MATCH]);
  });

  it.each(['2027-01-16,', '2027-01-16,TBC', '2027-01-16 00:00:00,', '2027-01-16T00:00:00,'])(
    'reads no time from %s',
    (cells) => {
      expect(inspectRows(`${cells},North,South`)).toEqual([{ ...EXPECTED_MATCH, localTime: null }]);
    },
  );
});

describe('date order', () => {
  it('refuses an ambiguous date with its line and the option', () => {
    expect(() => inspectRows('2027-01-16,,A,B', '', '03/04/2027,,C,D')).toThrow(
      /line 4: date "03\/04\/2027" is ambiguous; .*pass --date-order dmy/,
    );
  });

  it('uses the order that another date proves', () => {
    expect(inspectRows('03/04/2027,,A,B', '04/25/2027,,C,D')[0]?.localDate).toBe('2027-03-04');
  });

  it('refuses a file that uses both orders', () => {
    expect(() => inspectRows('25/04/2027,,A,B', '04/25/2027,,C,D')).toThrow(/line 2: .*ambiguous/);
  });

  it.each([
    ['dmy', '2027-04-03'],
    ['mdy', '2027-03-04'],
  ] as const)('uses the stated order %s', (dateOrder, localDate) => {
    const matches = parseFixtureCsv(`${HEADER}\n03/04/2027,,A,B`, {
      ...DEFAULT_CSV_LAYOUT,
      dateOrder,
    });

    expect(matches).toMatchObject([{ localDate }]);
  });
});

describe('columns', () => {
  it('applies a column mapping', () => {
    const layout = {
      columns: { date: ['Datum'], home_team: ['Heim'], away_team: ['Gast'], venue: ['Ort'] },
      dateOrder: null,
      isEmptyVenueUndecided: true,
    };

    expect(parseFixtureCsv('Datum;Heim;Gast;Ort\n16.1.2027;A;B;', layout)).toMatchObject([
      { localDate: '2027-01-16', homeTeam: 'A', awayTeam: 'B', venue: 'TBC' },
    ]);
  });

  it.each([
    ['Postponed,', 'postponed'],
    ['試合終了,', 'played'],
    ['ＶＳ,', 'scheduled'],
    ['試合中止,', 'cancelled'],
    [',2 - 1', 'played'],
  ])('reads status and score "%s" as %s', (cells, status) => {
    const text = `date,home,away,status,score\n2027-01-16,A,B,${cells}`;

    expect(inspect('a.csv', text)).toMatchObject([{ status }]);
  });

  it.each([
    ['date,home\n', /lacks the columns "away_team"/],
    ['date,home,away,Date\n', /line 1: the column "date" occurs twice/],
    ['date,home,away\n2027-01-16,A,B,C', /line 2: 4 cells under 3 headers/],
    ['date,home,away\n2027-01-16,"A,B', /line 2: invalid CSV/],
    ['date,home,away\n2027-01-16,A,', /line 2: home_team and away_team are required/],
    ['date,home,away\n2027-02-30,A,B', /line 2: "2027-02-30" is not a calendar date/],
    ['date,home,away\n16 Jan,A,B', /line 2: date "16 Jan" must be a full date/],
    ['date,home,away,time\n2027-01-16,A,B,noonish', /line 2: time "noonish"/],
    ['date,home,away,status\n2027-01-16,A,B,maybe', /line 2: status "maybe"/],
  ])('refuses %j', (text, message) => {
    expect(() => inspect('a.csv', text)).toThrow(message);
  });
});
