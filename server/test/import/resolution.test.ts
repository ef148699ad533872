import { describe, expect, it } from 'vitest';
import { formatReport } from '../../src/import/formatReport.js';
import { normalizeRoundName } from '../../src/import/resolve/roundName.js';
import { buildSeason, setUpImport } from './support.js';

const { importText, selectMatches, writeDataFile } = setUpImport();

async function importLines(competitionId: string, ...lines: string[]) {
  const report = await importText(buildSeason(...lines), { competitionId });
  return { matches: await selectMatches(), output: formatReport(report, false) };
}

describe('clubs', () => {
  it.each(['North FC', 'NORTH', 'North London', 'North F.C.'])('resolves %s', async (name) => {
    const { matches } = await importLines('league', `Jan 16  ${name} v South`);

    expect(matches).toMatchObject([{ home_club_id: 'north', stadium_id: 'north-park' }]);
  });

  it.each([
    ['spain', 'North', 'north-spain'],
    ['women', 'North', 'north-women'],
    ['europe', 'North (ESP)', 'north-spain'],
  ])('in %s resolves %s to %s', async (competitionId, name, clubId) => {
    const { matches } = await importLines(competitionId, `Jan 16  ${name} v Other`);

    expect(matches).toMatchObject([{ home_club_id: clubId }]);
  });

  it.each(['Gunners', 'UD Isla', 'North AFC'])('does not guess %s', async (name) => {
    expect((await importLines('league', `Jan 16  ${name} v South`)).matches).toEqual([]);
  });

  it('lists the closest candidates of an unknown name', async () => {
    const { output } = await importLines('league', 'Jan 16  Nort FC v South');

    expect(output).toContain('club "Nort FC" is unknown; closest: North FC (north)');
  });

  it('reports a name that two associations share in a continental cup', async () => {
    const { output } = await importLines('europe', 'Jan 16  North v South');

    expect(output).toContain('club "North" is ambiguous');
  });

  it('resolves through the alias table', async () => {
    writeDataFile('club-aliases.csv', 'association_code,club,names\nWAL,Q11,Gogledd');

    const { matches } = await importLines('europe', 'Jan 16  Gogledd (WAL) v South (ENG)');

    expect(matches).toMatchObject([{ home_club_id: 'north' }]);
  });

  it.each(['Homeless', 'Village Rovers'])('publishes a home match against %s', async (name) => {
    expect((await importLines('cup', `Jan 16  North v ${name}`)).matches).toHaveLength(1);
  });
});

describe('venues', () => {
  it.each(['National Stadium', 'National Stadium, London', 'national'])(
    'prefers the named venue %s to the home ground',
    async (venue) => {
      const { matches } = await importLines('league', `Jan 16  North v South  @ ${venue}`);

      expect(matches).toMatchObject([{ stadium_id: 'national' }]);
    },
  );

  it.each([
    ['league', ['North v South  @ Unheard Of Park'], 'venue unknown'],
    ['league', ['North v South  @ Estadio Isla'], 'venue unknown'],
    ['league', ['North v South  @ TBC, unknown'], 'venue undecided'],
    ['league', ['Homeless v South'], 'club without a stadium'],
    ['cup', ['North v Winner Match 49'], 'teams undecided'],
    ['cup', ['▪ Finals, Final', 'May 22  North v South'], 'neutral venue not named'],
    ['europe', ['Kyiv (UKR) v South (ENG)'], 'home club plays abroad'],
  ])('in %s leaves out %j: %s', async (competitionId, lines, reason) => {
    const { matches, output } = await importLines(competitionId, 'Jan 16', ...lines);

    expect(matches).toEqual([]);
    expect(output).toContain(`1 left out: ${reason}`);
  });
});

describe('kick-offs', () => {
  it("converts from the competition's zone, not the stadium's", async () => {
    const { matches } = await importLines('spain', 'Apr 11 21:00  Isla v North');

    expect(matches).toMatchObject([
      { kickoff_utc: new Date('2027-04-11T19:00Z'), stadium_utc_offset_minutes: 60 },
    ]);
  });

  it('stores a match without a time at noon stadium time', async () => {
    const { matches } = await importLines('spain', 'Jan 17  Isla v North');

    expect(matches).toMatchObject([
      {
        kickoff_utc: new Date('2027-01-17T12:00Z'),
        has_kickoff_time: false,
        kickoff_confirmed: false,
      },
    ]);
  });

  it.each([
    [['15:00  North v South', 'West v Homeless'], false],
    [['15:00  North v South', '17:30  West v Homeless'], true],
    [['00:00  North v South'], true],
    [['15:00  North v South  [TBC]'], false],
  ])('gives the round %j the confirmation %s', async (lines, isConfirmed) => {
    const { matches } = await importLines('league', '▪ Matchday 21', 'Jan 16', ...lines);

    expect(matches[0]).toMatchObject({ has_kickoff_time: true, kickoff_confirmed: isConfirmed });
  });
});

it.each([
  ['21. Spieltag', true, 'Matchday 21'],
  ['Regular Season - 3', true, 'Matchday 3'],
  ['1st Phase - 31', true, 'Matchday 31'],
  ['8. Round (datum TBC)', true, 'Matchday 8'],
  ['7', true, 'Matchday 7'],
  ['7.0', true, 'Matchday 7'],
  ['Championship, Matchday 2', true, 'Championship, Matchday 2'],
  ['2. Runde', false, 'Round 2'],
  ['３回戦', false, 'Round 3'],
  ['準決勝', false, 'Semi-finals'],
  ['Finals, Quarterfinals', false, 'Quarter-finals'],
])('normalises the round %s', (round, isLeague, expectedName) => {
  expect(normalizeRoundName(round, isLeague)).toBe(expectedName);
});
