import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../src/db/connection.js';
import { migrate } from '../src/db/migrate.js';
import { runInTransaction } from '../src/db/runInTransaction.js';
import { runInSnapshot } from '../src/db/statement.js';
import { setUpTestDatabase } from './support/database.js';

const { pool, url } = setUpTestDatabase();

describe('migrate', () => {
  it('applies each migration once to a new database when run concurrently', async () => {
    const newUrl = replaceDatabaseName(url, `${getDatabaseName(url)} "new"`);
    onTestFinished(() => dropDatabase(newUrl));
    await createDatabaseIfMissing(newUrl);

    const appliedNames = (await Promise.all([migrate(newUrl), migrate(newUrl)])).flat();

    expect(appliedNames.filter((name) => name === '001_fixtures')).toHaveLength(1);
  });
});

describe('runInTransaction', () => {
  it('rolls back when the operation rejects', async () => {
    const transaction = runInTransaction(pool, async (client) => {
      await client.query('DELETE FROM data_version');
      throw new Error('Operation failed');
    });

    await expect(transaction).rejects.toThrow('Operation failed');
    expect((await pool.query('SELECT FROM data_version')).rowCount).toBe(1);
  });

  it('rejects and leaves the pool usable when the connection is lost', async () => {
    const transaction = runInTransaction(pool, (client) =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(transaction).rejects.toThrow('terminating connection');
    expect((await pool.query('SELECT 1')).rowCount).toBe(1);
  });
});

describe('runInSnapshot', () => {
  it('does not see a change committed between its statements', async () => {
    const [before, after] = await runInSnapshot(pool, async (snapshot) => {
      const first = await snapshot.query('SELECT version FROM data_version');
      await pool.query('UPDATE data_version SET version = version + 1');
      return [first, await snapshot.query('SELECT version FROM data_version')] as const;
    });

    expect(after.rows).toEqual(before.rows);
  });
});

describe('createPool', () => {
  it('reads a date as text, independent of the process zone', async () => {
    const { rows } = await pool.query(`SELECT date '2027-04-09' AS date`);

    expect(rows).toEqual([{ date: '2027-04-09' }]);
  });
});
