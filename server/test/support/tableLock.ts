import type pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';

/** Blocks every query on `matches` until `release` is called or the test ends. */
export async function lockMatchesTable(pool: pg.Pool) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK TABLE matches');

  async function listBlockedProcessIds(): Promise<number[]> {
    const { rows } = await pool.query<{ pid: number }>(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.map(({ pid }) => pid);
  }

  return {
    release: () => client.query('ROLLBACK'),
    listBlockedProcessIds,
    waitForBlockedQuery: () =>
      vi.waitFor(async () => expect(await listBlockedProcessIds()).not.toEqual([]), 20_000),
  };
}
