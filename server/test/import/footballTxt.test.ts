import { describe, expect, it } from 'vitest';
import { parseFootballTxt } from '../../src/import/parsers/footballTxt.js';
import { buildSeason, inspect } from './support.js';

const parseLines = (...lines: string[]) => parseFootballTxt(buildSeason(...lines));

describe('dates', () => {
  it.each([
    'Sat Jan 16',
    'Sat Jan 16 2027',
    'Saturday, January 16, 2027',
    'Sa, 16 January',
    '16 Jan 27',
    'Jan 16',
    '[Sat Jan/16]',
    '16.01.2027',
    'Sa 16.1.',
    '2027-1-16',
    '16-01-2027',
    'Sa 16/1/27',
    '16/1',
  ])('reads %s', (dateLine) => {
    expect(parseLines(dateLine, 'A v B')).toMatchObject([{ localDate: '2027-01-16' }]);
  });

  it('keeps the year when a later round has an earlier month', () => {
    const matches = parseLines('Wed Apr 21', 'A v B', '▪ Matchday 6', 'Sat Sep 19', 'C v D');

    expect(matches.map((match) => match.localDate)).toEqual(['2027-04-21', '2026-09-19']);
  });

  it('chooses the year of a summer date by its weekday', () => {
    expect(parseLines('Sat Jun 5', 'A v B')).toMatchObject([{ localDate: '2027-06-05' }]);
  });

  it('crosses New Year without a season heading', () => {
    const matches = parseFootballTxt('Dec 26 2026\nA v B\nJan 2\nC v D');

    expect(matches[1]?.localDate).toBe('2027-01-02');
  });

  it('refuses a weekday that matches only outside the season', () => {
    expect(() => parseLines('Sat Jan 17', 'A v B')).toThrow(/line 2: .* wrong weekday/);
  });

  it('refuses a date whose year cannot be known', () => {
    expect(() => parseFootballTxt('Jan 16\nA v B')).toThrow(/line 1: .* has no year/);
  });

  it.each(['▪ 8. Round (datum TBC)', 'TBC (new date follows)'])(
    'does not carry a date past "%s"',
    (line) => {
      const matches = parseLines('Sat Jan 16', '15:00  A v B', line, 'C v D');

      expect(matches[1]).toMatchObject({ localDate: null, localTime: null });
    },
  );
});

describe('times', () => {
  const listTimes = (...lines: string[]) => parseLines(...lines).map((match) => match.localTime);

  it('inherits the time of the previous line', () => {
    expect(listTimes('Jan 16', '15:00  A v B', 'C v D')).toEqual(['15:00', '15:00']);
  });

  it('forgets the time at a date line', () => {
    expect(listTimes('Jan 16', '15:00  A v B', 'Jan 17', 'C v D')).toEqual(['15:00', null]);
  });

  it('forgets the time at --:--', () => {
    expect(listTimes('Jan 16', '15.00  A v B', '--:--  C v D')).toEqual(['15:00', null]);
  });

  it.each([
    'Jan 16 13:00 UTC-6  A v B',
    'Jan 16 20:00 CET (19:00 UTC±0)  A v B',
    'Jan 16 16:00  A v B  @ Arena, Natal (UTC-3)',
  ])('applies the explicit zone of "%s"', (line) => {
    expect(inspect('a.txt', buildSeason(line), 'UTC')).toMatchObject([{ localTime: '19:00' }]);
  });

  it('does not take the start of a team name for a zone', () => {
    expect(parseLines('Jan 16', '15:00 WEST HAM v B')).toMatchObject([
      { homeTeam: 'WEST HAM', timeZone: null },
    ]);
  });
});

describe('match lines', () => {
  it.each([
    ['1. FC Nord 05 v Süd (ENG)', 'scheduled'],
    ['1. FC Nord 05  -  Süd (ENG)', 'scheduled'],
    ['(50)  1. FC Nord 05 vs. Süd (ENG) (*)', 'scheduled'],
    ['1. FC Nord 05 v Süd (ENG) 2-1 (1-0)', 'played'],
    ['1. FC Nord 05  3–0 (2–0)  Süd (ENG)', 'played'],
    ['1. FC Nord 05 v Süd (ENG)  4-3 pen. 1-1 a.e.t. (1-1, 0-1)', 'played'],
    ['1. FC Nord 05  1-1 aet, 3-4 pen  Süd (ENG)', 'played'],
    ['1. FC Nord 05 1-1 Süd (ENG) (aet, win 3-4 on pens)', 'played'],
    ['1. FC Nord 05 v Süd (ENG)  [awarded]', 'played'],
    ['1. FC Nord 05 v Süd (ENG)  [postponed]', 'postponed'],
    ['1. FC Nord 05  ppd.  Süd (ENG)', 'postponed'],
    ['1. FC Nord 05 v Süd (ENG)  [canceled]', 'cancelled'],
    ["1. FC Nord 05  abd.  Süd (ENG)  [abandoned at 1-0 in 30']", 'cancelled'],
  ])('reads "%s" as %s', (line, status) => {
    expect(parseLines(line)).toMatchObject([
      { homeTeam: '1. FC Nord 05', awayTeam: 'Süd (ENG)', status },
    ]);
  });

  it.each([
    ['Jan 16  A v B  @ North Park, London'],
    ['Jan 16 @ North Park, London  A v B'],
    ['Jan 16 @ North Park, London,  att: 3_000', 'A v B'],
  ])('reads the venue of "%s"', (...lines) => {
    expect(parseLines(...lines)).toMatchObject([{ homeTeam: 'A', venue: 'North Park, London' }]);
  });

  it("reads one team's schedule", () => {
    const text = '= League | North FC\n16.01.2027 15:00  ▪21  (a) South FC  1-0';

    expect(parseFootballTxt(text)).toMatchObject([
      { homeTeam: 'South FC', awayTeam: 'North FC', round: '21' },
    ]);
  });

  it('joins the levels of a round outline', () => {
    expect(parseLines('▪ Play-offs', '▪▪ Final', 'A v B')[0]?.round).toBe('Play-offs, Final');
  });

  it('skips scorers, line-ups, definitions and comments', () => {
    const matches = parseLines(
      'Group A | A  B',
      '<!-- C v D',
      'E v F -->',
      'A v B  2-0  # G v H',
      "  (1-0  One 10'",
      "   2-0  Two 90+2' (p))",
      'A: One - Two,',
      '   Three - Four',
      'Referee: Five',
    );

    expect(matches).toMatchObject([{ homeTeam: 'A', awayTeam: 'B' }]);
  });

  it.each([
    ['A  B', /line 2: expected a date, a round or a match/],
    ['25:00  A v B', /line 2: "25:00" is not a time of day/],
    ['Feb 30  A v B', /line 2: "Feb 30" is not a calendar date/],
    ['A v B 15:00', /line 2: "B 15:00" is not a team name/],
    ["(One 10'\nA v B", /line 2: the goal scorers lack/],
    ['<!--\nA v B', /line 2: "<!--" is not closed/],
  ])('refuses "%s"', (line, message) => {
    expect(() => parseLines(line)).toThrow(message);
  });
});

describe('repeated matches', () => {
  const inspectLines = (...lines: string[]) => inspect('a.txt', buildSeason(...lines));

  it('keeps the result of a match that is listed twice', () => {
    expect(inspectLines('Jan 2', 'A v B  1-0', 'A v B')).toMatchObject([{ status: 'played' }]);
  });

  it('keeps the new date of a match that is rearranged within its round', () => {
    const matches = inspectLines('▪ Round 1', 'Jan 2', 'A v B [postponed]', 'Feb 2', 'A v B');

    expect(matches).toMatchObject([{ localDate: '2027-02-02', status: 'scheduled' }]);
  });

  it('keeps every match between undecided teams', () => {
    expect(inspectLines('Jan 2', 'N.N. v N.N.', 'N.N. v N.N.')).toHaveLength(2);
  });
});
