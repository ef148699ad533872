import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DEFAULT_DATA_DIRECTORY } from '../../src/import/config/dataTable.js';
import { buildSeason, createTemporaryDirectory, setUpImport } from './support.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const { pool, url, importText, selectMatches, selectRows } = setUpImport({ withGazetteer: true });

/** Runs a command as npm does from a directory that holds `fixtures.txt`. */
function spawnCommand(name: string, commandArguments: string[], fileText: string) {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'fixtures.txt'), fileText);
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/cli/${name}.ts`, ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: url,
        INIT_CWD: directory,
        FIXTURE_SOURCE_DIRECTORY: directory,
      },
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const result = Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'close'),
  ]);
  return {
    child,
    result: result.then(([stdout, stderr, [exitCode]]) => ({ stdout, stderr, exitCode })),
  };
}

const FILE_ARGUMENTS = ['--competition', 'eng1', '--file', 'fixtures.txt'];

/** Stops imports at their last write, after they have changed matches, until `release`. */
async function blockPublication() {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK TABLE competitions IN SHARE MODE');
  const waitForLock = (lockType: string) =>
    vi.waitFor(async () => {
      const waitingSessions = await selectRows(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = '${lockType}'`,
      );
      expect(waitingSessions).toHaveLength(1);
    }, 50_000);
  return { waitForLock, release: () => client.query('ROLLBACK') };
}

describe('inspect:fixtures', () => {
  it('prints only JSON, for a path relative to the caller', async () => {
    const commandArguments = ['fixtures.txt', '--time-zone', 'Europe/London'];

    const { stdout } = await spawnCommand('inspectFixtures', commandArguments, 'A v B').result;

    expect(JSON.parse(stdout)).toEqual([
      { homeTeam: 'A', awayTeam: 'B', localDate: null, localTime: null, status: 'scheduled' },
    ]);
  });

  it('prints one line and exits with 1 for a faulty file', async () => {
    const commandArguments = ['fixtures.txt', '--competition', 'eng1'];

    expect(await spawnCommand('inspectFixtures', commandArguments, '\nA').result).toEqual({
      stdout: '',
      stderr: expect.stringMatching(/^.*fixtures.txt: line 2: .*\n$/),
      exitCode: 1,
    });
  });
});

describe('import:fixtures', () => {
  it('exits with 0 when no season is published', async () => {
    expect(await spawnCommand('importFixtures', [], '').result).toMatchObject({ exitCode: 0 });
  });

  it('exits with 1 when a competition fails', async () => {
    expect(await spawnCommand('importFixtures', FILE_ARGUMENTS, 'A').result).toMatchObject({
      stdout: expect.stringContaining('FAILED, nothing changed'),
      exitCode: 1,
    });
  });

  it('says that the daily import can replace a file', async () => {
    const text = buildSeason('Feb 6  Arsenal v Chelsea');

    expect(await spawnCommand('importFixtures', FILE_ARGUMENTS, text).result).toMatchObject({
      stdout: expect.stringContaining('replaces this season whenever openfootball has it'),
      exitCode: 0,
    });
  });

  it('leaves the previous data whole, and the lock free, when killed midway', async () => {
    const options = { competitionId: 'eng1', dataDirectory: DEFAULT_DATA_DIRECTORY };
    const newText = buildSeason('Feb 7  Arsenal v Chelsea', 'Feb 14  Chelsea v Arsenal');
    await importText(buildSeason('Feb 6  Arsenal v Chelsea'), options);
    const previousMatches = await selectMatches();
    const block = await blockPublication();
    const { child, result } = spawnCommand('importFixtures', FILE_ARGUMENTS, newText);
    await block.waitForLock('relation');

    child.kill('SIGKILL');
    await result;
    await block.release();

    expect(await selectMatches()).toEqual(previousMatches);
    expect((await importText(newText, options)).changes).toHaveLength(2);
  });

  it('runs concurrent imports in turn, and shows readers neither until it commits', async () => {
    await importText(buildSeason('Feb 6  North v South'));
    const previousMatches = await selectMatches();
    const block = await blockPublication();

    const firstImport = importText(buildSeason('Feb 7  North v South'));
    await block.waitForLock('relation');
    const secondImport = importText(buildSeason('Feb 7  North v South'));
    await block.waitForLock('advisory');

    expect(await selectMatches()).toEqual(previousMatches);
    await block.release();
    expect([(await firstImport).changes.length, (await secondImport).changes.length]).toEqual([
      1, 0,
    ]);
  });
});
