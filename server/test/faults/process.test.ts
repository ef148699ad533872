import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { replaceDatabaseName } from '../../src/db/connection.js';
import { setUpTestDatabase } from '../support/database.js';
import { LONDON_WEEK, seedDatabase } from '../support/seed.js';
import { createApiClient } from '../support/server.js';
import { lockMatchesTable } from '../support/tableLock.js';
import { startDatabaseProxy } from '../support/tcpProxy.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const { pool, url } = setUpTestDatabase();

function spawnServer(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'info' },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  const waitForLog = (text: string) =>
    vi.waitFor(() => expect(output.stdout).toContain(text), 50_000);
  return { child, output, exitCode, waitForLog };
}

describe('the server process', () => {
  it('completes a request in progress after SIGTERM, refuses new ones and exits', async () => {
    await seedDatabase(pool, { matches: [{ id: 'match' }] });
    const { child, output, exitCode, waitForLog } = spawnServer(url);
    await waitForLog('Listening');
    const api = createApiClient(() => Number(/"port":(\d+)/.exec(output.stdout)?.[1]));
    const lock = await lockMatchesTable(pool);
    const body = api.getBody('/v1/fixtures', LONDON_WEEK);
    await lock.waitForBlockedQuery();

    child.kill('SIGTERM');
    await waitForLog('Shutting down');
    await expect(api.get('/healthz')).rejects.toThrow(/ECONN(REFUSED|RESET)/);
    await lock.release();

    expect(await body).toMatchObject({ matches: [{ id: 'match' }] });
    expect(await exitCode).toBe(0);
  });

  it('prints one line that names DATABASE_URL if PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(url);
    proxy.stop();

    const { output, exitCode } = spawnServer(proxy.url);

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/);
  });

  it('refuses to start on a database with pending migrations', async () => {
    const { output, exitCode } = spawnServer(replaceDatabaseName(url, 'postgres'));

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('npm run migrate');
  });
});
