import type { Queryable } from './pool.js';
import { defineRowStatement } from './statement.js';

const selectDataVersion = defineRowStatement<[], { version: string }>(
  'SELECT version FROM data_version',
);

/** Returns a function that gives the data version, querying at most once per `maxAgeMs`. */
export function createDataVersionReader(database: Queryable, maxAgeMs: number) {
  let latest: { version: Promise<string>; expiresAtMs: number } | undefined;

  return function getDataVersion(): Promise<string> {
    const nowMs = performance.now();
    if (!latest || nowMs >= latest.expiresAtMs) {
      const version = selectDataVersion(database).then((row) => row.version);
      latest = { version, expiresAtMs: nowMs + maxAgeMs };
    }
    return latest.version;
  };
}
