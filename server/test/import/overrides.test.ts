import { expect, it } from 'vitest';
import { formatReport } from '../../src/import/formatReport.js';
import { buildSeason, setUpImport } from './support.js';

const { importText, selectMatches, writeDataFile } = setUpImport();

const PLACEHOLDER_ROUND = buildSeason(
  '▪ Matchday 21',
  'Jan 16 15:00  North FC v South FC',
  'West v Homeless',
);
const RECURRING_PAIRING = buildSeason(
  '▪ Round 1',
  'Feb 6  North v South',
  '▪ Round 23',
  'Mar 6  North v South',
);

function writeOverride(row: string): void {
  const header = 'competition_id,season,home_team,away_team,round,date,time,status,venue';
  writeDataFile('match-overrides.csv', `${header}\n${row}`);
}

it.each([
  ['2027-01-17,14:00,,', { kickoff_utc: new Date('2027-01-17T14:00Z'), kickoff_confirmed: true }],
  [',15:00,,', { kickoff_utc: new Date('2027-01-16T15:00Z'), kickoff_confirmed: true }],
  ['2027-01-17,,,', { kickoff_utc: new Date('2027-01-17T12:00Z'), has_kickoff_time: false }],
  [',,postponed,', { status: 'postponed' }],
  [',,,national', { stadium_id: 'national' }],
])('keeps the override %s through later imports', async (cells, expectedMatch) => {
  writeOverride(`league,2026-27,North,South,,${cells}`);

  await importText(PLACEHOLDER_ROUND);
  await importText(PLACEHOLDER_ROUND);

  const matches = await selectMatches();
  expect(matches.find((match) => match.home_club_id === 'north')).toMatchObject(expectedMatch);
});

it("reads the time in the stadium's zone", async () => {
  writeOverride('spain,2026-27,Isla,North,,,20:00');

  await importText(buildSeason('Jan 17  Isla v North'), { competitionId: 'spain' });

  expect(await selectMatches()).toMatchObject([{ kickoff_utc: new Date('2027-01-17T20:00Z') }]);
});

it.each(['17/01/2027', '1/17/2027'])('reads the spreadsheet date %s', async (date) => {
  writeOverride(`league,2026-27,North,South,,${date},14:00`);

  await importText(buildSeason('Jan 16  North v South'));

  expect(await selectMatches()).toMatchObject([{ kickoff_utc: new Date('2027-01-17T14:00Z') }]);
});

it('refuses an ambiguous date with a remedy that applies to overrides', async () => {
  writeOverride('league,2026-27,North,South,,03/04/2027');

  await expect(importText(PLACEHOLDER_ROUND)).rejects.toThrow(/line 2: .*; write dates as YYYY/);
});

it('locates a neutral final', async () => {
  writeOverride('cup,2026-27,North,South,,,,,National Stadium');

  await importText(buildSeason('▪ Final', 'May 22  North v South'), { competitionId: 'cup' });

  expect(await selectMatches()).toMatchObject([{ stadium_id: 'national' }]);
});

it('gives way to a result', async () => {
  writeOverride('league,2026-27,North,South,,,,postponed');

  await importText(buildSeason('Jan 2  North v South  1-0'));

  expect(await selectMatches()).toMatchObject([{ status: 'played' }]);
});

it('does not apply to another season', async () => {
  writeOverride('league,2025-26,North,South,,,,cancelled');

  await importText(buildSeason('Feb 6  North v South'));

  expect(await selectMatches()).toMatchObject([{ status: 'scheduled' }]);
});

it('selects one meeting of a recurring pairing by its round', async () => {
  writeOverride('league,2026-27,North,South,23,,,cancelled');

  await importText(RECURRING_PAIRING);

  expect(await selectMatches()).toMatchObject([{ status: 'scheduled' }, { status: 'cancelled' }]);
});

it('refuses an override that fits two matches', async () => {
  writeOverride('league,2026-27,North,South,,,,cancelled');

  const { error } = await importText(RECURRING_PAIRING);

  expect(error).toMatch(/line 2: the pairing recurs; set round to "Matchday 1" or "Matchday 23"/);
});

it('reports an override that fits no match', async () => {
  writeOverride('league,2026-27,South,North,,,,cancelled');

  const output = formatReport(await importText(PLACEHOLDER_ROUND), false);

  expect(output).toContain('line 2: the source has no match South v North');
});

it('reports an override for a later season that does not exist', async () => {
  writeOverride('league,2027,North,South,,,,cancelled');

  const { warnings } = await importText(PLACEHOLDER_ROUND);

  expect(warnings).toEqual([expect.stringContaining('no match North v South in season 2027-28')]);
});
