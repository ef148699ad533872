import { describe, expect, it } from 'vitest';
import { formatReport } from '../../src/import/formatReport.js';
import { buildSeason, DATA_FILES, NOW, setUpImport } from './support.js';

const { pool, loadCatalog, importText, selectMatches, selectRows, writeDataFile } = setUpImport();

const LATER = new Date('2027-01-11T12:00:00Z');
const FIVE_MATCHES = [
  'Feb 6 15:00  North v South',
  'Feb 13 15:00  South v West',
  'Feb 20 15:00  West v North',
  'Feb 27 15:00  South v North',
  'Mar 6 15:00  West v South',
];

const selectIds = async () => (await selectMatches()).map((match) => match.id);

describe('match ids', () => {
  it('keeps the id of a match that moves from 16 March to 24 April', async () => {
    await importText(buildSeason('Mar 16  North v South'));
    await importText(buildSeason('Apr 24  North v South'), { now: LATER });

    expect(await selectMatches()).toMatchObject([
      {
        id: 'league-2026-27-north-south',
        kickoff_utc: new Date('2027-04-24T11:00Z'),
        updated_at: LATER,
      },
    ]);
  });

  it('keeps the ids of a recurring pairing whose dates change order', async () => {
    const buildText = (date: string) =>
      buildSeason('▪ Round 1', `${date}  North v South`, '▪ Round 23', 'Mar 6  North v South');
    await importText(buildText('Feb 6'));
    const ids = await selectIds();

    await importText(buildText('Apr 6'));

    expect(await selectIds()).toEqual(ids.toReversed());
  });

  it('keeps the id of the second meeting when the file omits the first', async () => {
    await importText(buildSeason('Jan 2  North v South', 'Mar 6  North v South'));
    await importText(buildSeason('Mar 7  North v South'));

    expect(await selectIds()).toEqual(['league-2026-27-north-south-2']);
  });

  it('keeps the id when the opponent becomes resolvable', async () => {
    const text = buildSeason('Mar 6  North v Southern');
    await importText(text);
    const [id] = await selectIds();
    writeDataFile('club-aliases.csv', 'association_code,club,names\nENG,south,Southern');

    await importText(text);

    expect(await selectMatches()).toMatchObject([{ id, away_club_id: 'south' }]);
  });

  it('keeps the id when the opponent is renamed and the match moves', async () => {
    await importText(buildSeason('▪ Round 5', 'Mar 6  North v South'));
    await importText(buildSeason('▪ Round 5', 'Mar 7  North v Sponsor South'));

    expect(await selectIds()).toEqual(['league-2026-27-north-south']);
  });

  it('keeps the id when the round is renamed and the match moves', async () => {
    await importText(buildSeason('▪ Round 5', 'Mar 6  North v South'));
    await importText(buildSeason('▪ Play-offs', 'Apr 7  North v South'));

    expect(await selectIds()).toEqual(['league-2026-27-north-south']);
  });

  it('keeps the id, at the other ground, when home and away are swapped', async () => {
    await importText(buildSeason('▪ Round 5', 'Mar 6  North v South'));
    await importText(buildSeason('▪ Round 5', 'Mar 7  South v North'));

    expect(await selectMatches()).toMatchObject([
      { id: 'league-2026-27-north-south', home_club_id: 'south', stadium_id: 'south-road' },
    ]);
  });

  it('keeps each id in its round when both meetings are swapped', async () => {
    const buildText = (first: string, second: string) =>
      buildSeason('▪ Round 5', `Feb 6  ${first}`, '▪ Round 24', `Apr 3  ${second}`);
    await importText(buildText('North v South', 'South v North'));
    const ids = await selectIds();

    await importText(buildText('South v North', 'North v South'));

    expect(await selectIds()).toEqual(ids);
  });

  it('gives the return match of another round its own id', async () => {
    await importText(buildSeason('▪ Round 5', 'Jan 2  North v South'));
    await importText(buildSeason('▪ Round 24', 'Mar 6  South v North'));

    expect(await selectIds()).toEqual(['league-2026-27-south-north']);
  });

  it('keeps both seasons of a pairing', async () => {
    await importText(buildSeason('Mar 6  North v South'));
    await importText('Aug 14 2027  North v South');

    expect(await selectIds()).toEqual(['league-2026-27-north-south', 'league-2027-28-north-south']);
  });

  it('creates a URL-safe id of at most 100 characters from any name', async () => {
    await importText(buildSeason(`Mar 6  ${'長'.repeat(90)} v ${'Ü'.repeat(90)}  @ North Park`));

    expect(await selectIds()).toEqual([expect.stringMatching(/^[a-z0-9-]{1,100}$/)]);
  });
});

describe('changes', () => {
  it('changes no match on a second import', async () => {
    await importText(buildSeason(...FIVE_MATCHES));
    const matches = await selectMatches();

    await importText(buildSeason(...FIVE_MATCHES), { now: LATER });

    expect(await selectMatches()).toEqual(matches);
  });

  it('shows a match whose date is withdrawn as postponed', async () => {
    await importText(buildSeason(...FIVE_MATCHES));
    await importText(buildSeason('North v South', ...FIVE_MATCHES.slice(1)));

    expect((await selectMatches())[0]).toMatchObject({
      home_club_id: 'north',
      status: 'postponed',
    });
  });

  it.each([
    { keptCount: 4, allowsRemovals: false, expectedCount: 4 },
    { keptCount: 3, allowsRemovals: false, expectedCount: 5 },
    { keptCount: 3, allowsRemovals: true, expectedCount: 3 },
  ])('applies the removal limit: %j', async ({ keptCount, allowsRemovals, expectedCount }) => {
    await importText(buildSeason(...FIVE_MATCHES));
    await importText(buildSeason(...FIVE_MATCHES.slice(0, keptCount)), { allowsRemovals });

    expect(await selectMatches()).toHaveLength(expectedCount);
  });

  it.each(['', '<!DOCTYPE html>', buildSeason(), buildSeason('nonsense')])(
    'keeps the matches and fails for the file %j',
    async (text) => {
      await importText(buildSeason(...FIVE_MATCHES));

      expect(await importText(text)).toMatchObject({ outcome: 'failed' });
      expect(await selectMatches()).toHaveLength(5);
    },
  );

  it('lists a removed match outside a dry run', async () => {
    await importText(buildSeason(...FIVE_MATCHES));

    const report = await importText(buildSeason(...FIVE_MATCHES.slice(0, 4)));

    expect(formatReport(report, false)).toContain('removed   west v south: 2027-03-06 15:00');
  });

  it('warns when a renamed home club removes an upcoming match', async () => {
    await importText(buildSeason(...FIVE_MATCHES));

    const report = await importText(
      buildSeason('Feb 6 15:00  Sponsor North v South', ...FIVE_MATCHES.slice(1)),
    );

    expect(report.warnings).toEqual([expect.stringContaining('1 upcoming matches removed')]);
  });

  it('prints the diff of a dry run', async () => {
    await importText(buildSeason(...FIVE_MATCHES));
    const text = buildSeason(
      'Feb 7 14:00  North v South',
      `${FIVE_MATCHES[1]}  [postponed]`,
      ...FIVE_MATCHES.slice(2, 4),
      'Apr 3  North v West',
    );

    const report = await importText(text, { isDryRun: true });

    expect(formatReport(report, true).split('\n    ').slice(1)).toEqual([
      'moved     north v south: 2027-02-06 15:00 at north-park -> 2027-02-07 14:00 at north-park',
      'postponed south v west: 2027-02-13 15:00 at south-road',
      'added     north v west: 2027-04-03 TBC at north-park',
      'removed   west v south: 2027-03-06 15:00 at west-lane',
    ]);
  });

  it('writes nothing in a dry run, not even the catalog', async () => {
    const version = await selectRows('SELECT * FROM data_version');

    await importText(buildSeason(...FIVE_MATCHES), { isDryRun: true });

    expect(await selectRows('SELECT * FROM data_version')).toEqual(version);
  });

  it('removes the samples of every competition with the first real import', async () => {
    await importText(buildSeason(...FIVE_MATCHES), { competitionId: 'cup' });
    await importText(buildSeason(...FIVE_MATCHES));
    await pool.query('UPDATE competitions SET is_sample = true');

    await importText(buildSeason('Feb 6 15:00  North v South'));

    expect(await selectIds()).toEqual(['league-2026-27-north-south']);
    expect(await selectRows('SELECT FROM competitions WHERE is_sample')).toEqual([]);
  });

  it('restores the source name of a competition that had only samples', async () => {
    await loadCatalog();
    await pool.query("UPDATE competitions SET is_sample = true, source_name = 'Sample fixtures'");

    await importText(buildSeason('Feb 6 15:00  North v South'));

    expect(await selectRows("SELECT source_name FROM competitions WHERE id = 'spain'")).toEqual([
      { source_name: 'Test source' },
    ]);
  });
});

describe('derived columns', () => {
  it('records the check and the first result that is missing', async () => {
    const lines = ['Sep 5  West v South', 'Oct 3  North v South  1-0', 'Oct 17  South v North'];

    await importText(buildSeason(...lines, 'Feb 6  West v North'), { sourceName: 'The league' });

    expect(await selectRows("SELECT * FROM competitions WHERE id = 'league'")).toMatchObject([
      {
        source_name: 'The league',
        last_checked_at: NOW,
        last_result_date: '2026-10-03',
        first_missing_result_date: '2026-10-17',
      },
    ]);
  });

  it("sets a club's league from leagues only", async () => {
    await importText(buildSeason('Feb 6  North v South'));
    await importText(buildSeason('Mar 6  North v West'), { competitionId: 'cup' });

    expect(await selectRows("SELECT id FROM clubs WHERE league_id = 'league' ORDER BY id")).toEqual(
      [{ id: 'north' }, { id: 'south' }],
    );
  });
});

describe('the project catalog', () => {
  it('is not written again while unchanged', async () => {
    await loadCatalog();

    expect(await loadCatalog()).toBe(false);
  });

  it("moves a club's matches with its home ground", async () => {
    await importText(buildSeason('Feb 6  North v South'));
    writeDataFile('clubs.csv', DATA_FILES['clubs.csv'].replace('north-park', 'national'));

    await importText(buildSeason('Feb 6  North v South'));

    expect(await selectMatches()).toMatchObject([{ stadium_id: 'national' }]);
  });

  it.each([
    ['stadiums.csv', '51.555', '151.555', /stadiums.csv: line 2: lat must be/],
    ['stadiums.csv', 'south-road', 'north-park', /line 3: id "north-park" occurs twice/],
    ['clubs.csv', 'north-park', 'nowhere', /clubs.csv: line 2: home_stadium_id "nowhere"/],
    ['competitions.csv', 'Europe/London', 'London', /line 2: time_zone must be/],
  ] as const)('refuses %s with %s changed to %s', async (name, value, replacement, message) => {
    writeDataFile(name, DATA_FILES[name].replace(value, replacement));

    await expect(loadCatalog()).rejects.toThrow(message);
  });
});
