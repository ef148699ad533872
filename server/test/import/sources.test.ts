import { once } from 'node:events';
import { mkdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { countCovered, measureCoverage } from '../../src/import/coverage.js';
import { readSourceFile } from '../../src/import/sources/readSourceFile.js';
import { buildSeason, createTemporaryDirectory, DATA_FILES, NOW, setUpImport } from './support.js';

const { pool, importSources, importText, selectMatches, writeDataFile, getDataDirectory } =
  setUpImport();

const SEASON_TEXT = buildSeason('Feb 6  North v South');

async function startSource(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function setSourceBaseUrl(baseUrl: string): void {
  const text = DATA_FILES['competitions.csv'].replace(/\w+-\{season\}/g, `${baseUrl}/$&`);
  writeDataFile('competitions.csv', text);
}

describe('configured sources', () => {
  it('treats a season without a file as not published', async () => {
    expect(await importSources()).toMatchObject({ imported: [], failed: [] });
  });

  it('imports the next season as soon as it exists', async () => {
    writeDataFile('league-2026-27.txt', SEASON_TEXT);
    writeDataFile('league-2027-28.txt', 'Aug 14 2027  North v South');

    await importSources();

    expect(await selectMatches()).toMatchObject([{ season: 2026 }, { season: 2027 }]);
  });

  it.each(['Jul 3 2027 15:00  North v South', 'Jun 5 2027 15:00  North v South  [postponed]'])(
    'reads the previous season after the rollover for "%s"',
    async (line) => {
      writeDataFile('league-2026-27.txt', line);
      await importSources();
      writeDataFile('league-2026-27.txt', 'Jul 4 2027 17:00  North v South');

      await importSources({ now: new Date('2027-07-01T04:00Z') });

      expect(await selectMatches()).toMatchObject([{ kickoff_utc: new Date('2027-07-04T16:00Z') }]);
    },
  );

  it('stops reading a season whose last match is months old', async () => {
    writeDataFile('league-2026-27.txt', SEASON_TEXT);
    await importSources();

    expect(await importSources({ now: new Date('2027-07-01T04:00Z') })).toMatchObject({
      imported: [],
      failed: [],
    });
  });

  it('fails when the file of a running season disappears', async () => {
    writeDataFile('league-2026-27.txt', SEASON_TEXT);
    await importSources();
    rmSync(join(getDataDirectory(), 'league-2026-27.txt'));

    expect(await importSources()).toMatchObject({ failed: ['league'] });
  });

  it("keeps an operator's file while the source has no such season", async () => {
    await importText(SEASON_TEXT);

    expect(await importSources()).toMatchObject({ failed: [] });
    expect(await selectMatches()).toHaveLength(1);
  });

  it('finishes the other competitions after a failed download', async () => {
    const baseUrl = await startSource(({ url = '' }, response) => {
      response.statusCode = url.includes('league') ? 500 : url.includes('spain-2026') ? 200 : 404;
      response.end(buildSeason('Feb 6  Isla v North'));
    });
    setSourceBaseUrl(baseUrl);

    expect(await importSources()).toMatchObject({ imported: ['spain'], failed: ['league'] });
  });

  it('asks a host that does not answer only once', async () => {
    let requestCount = 0;
    const baseUrl = await startSource((request) => {
      requestCount += 1;
      request.socket.destroy();
    });
    setSourceBaseUrl(baseUrl);

    expect(await importSources()).toMatchObject({ failed: ['league', 'women', 'spain'] });
    expect(requestCount).toBe(1);
  });

  it('reads the mirror instead of the URL', async () => {
    setSourceBaseUrl(await startSource((request) => request.socket.destroy()));
    const mirrorDirectory = createTemporaryDirectory();
    mkdirSync(join(mirrorDirectory, '127.0.0.1'));
    writeFileSync(join(mirrorDirectory, '127.0.0.1', 'league-2026-27.txt'), SEASON_TEXT);

    expect(await importSources({ mirrorDirectory })).toMatchObject({
      imported: ['league'],
      failed: [],
    });
  });

  it('measures coverage on the newest season without writing', async () => {
    writeDataFile('league-2024-25.txt', 'Feb 8 2025\nNorth v Unknown Town\nSouth v West');
    writeDataFile('spain-2026-27.txt', buildSeason('Feb 6', 'Isla v North', 'Nadie v Isla'));

    const rows = await measureCoverage(pool, { now: NOW, dataDirectory: getDataDirectory() });

    expect(rows[0]).toMatchObject({ season: '2024-25', locatedCount: 2, identifiedCount: 1 });
    expect(countCovered(rows, 'locatedCount')).toBe(1);
    expect(await selectMatches()).toEqual([]);
  });
});

describe('a source without a season in its location', () => {
  const NEXT_SEASON_LINES = ['Aug 14 2027  South v West', 'Aug 21 2027  West v North'];

  async function importCalendar(...lines: string[]): Promise<void> {
    writeDataFile('competitions.csv', DATA_FILES['competitions.csv'].replace('-{season}', ''));
    writeDataFile('league.txt', lines.join('\n'));
    await importSources();
  }

  it('keeps the id of a match that moves as the next season is appended', async () => {
    await importCalendar('Feb 6 2027  North v South');

    await importCalendar('Feb 7 2027  North v South', ...NEXT_SEASON_LINES);

    expect((await selectMatches()).map((match) => match.id)).toEqual([
      'league-2026-27-north-south',
      'league-2027-28-south-west',
      'league-2027-28-west-north',
    ]);
  });

  it('applies an override of the running season after the next is appended', async () => {
    writeDataFile(
      'match-overrides.csv',
      'competition_id,season,home_team,away_team,status\nleague,2026-27,North,South,cancelled',
    );

    await importCalendar('Feb 6 2027  North v South', ...NEXT_SEASON_LINES);

    expect((await selectMatches())[0]).toMatchObject({ status: 'cancelled' });
  });

  it('keeps a match postponed beyond the last month in its season', async () => {
    const lines = [1, 2, 3, 4, 5].map((day) => `May ${day} 2027  North v South`);

    await importCalendar(...lines, 'Jul 3 2027  West v North');

    expect((await selectMatches()).at(-1)).toMatchObject({ season: 2026 });
  });
});

describe('readSourceFile', () => {
  function writeFile(content: string | Buffer): string {
    const path = join(createTemporaryDirectory(), 'fixtures.csv');
    writeFileSync(path, content);
    return path;
  }

  it('removes a byte-order mark', async () => {
    expect(await readSourceFile(writeFile('\uFEFFdate'))).toMatchObject({ text: 'date' });
  });

  it('refuses another encoding with the line', async () => {
    const path = writeFile(Buffer.from('date\nKöln', 'latin1'));

    await expect(readSourceFile(path)).rejects.toThrow(/line 2: the file is not UTF-8/);
  });

  it('refuses a file over 20 MB', async () => {
    const path = writeFile('');
    truncateSync(path, 21_000_000);

    await expect(readSourceFile(path)).rejects.toThrow(/larger than 20 MB/);
  });

  it('refuses a download that exceeds 20 MB without declaring its length', async () => {
    const url = await startSource((_request, response) => response.write(Buffer.alloc(21_000_000)));

    await expect(readSourceFile(url)).rejects.toThrow(/larger than 20 MB/);
  });

  it('refuses a download that ends early', async () => {
    const url = await startSource((_request, response) => {
      response.setHeader('content-length', 1000);
      response.write('= League', () => response.destroy());
    });

    await expect(readSourceFile(url)).rejects.toThrow(/cannot be read|download failed/);
  });
});
