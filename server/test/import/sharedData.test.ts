import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { importCatalog } from '../../src/import/catalog/importCatalog.js';
import { readCompetitions } from '../../src/import/config/competitions.js';
import { DEFAULT_DATA_DIRECTORY } from '../../src/import/config/dataTable.js';
import { countCovered, measureCoverage } from '../../src/import/coverage.js';
import { importConfiguredSources } from '../../src/import/importFixtures.js';
import type { ResolvedMatch } from '../../src/import/resolve/resolveMatches.js';
import { readSourceFile } from '../../src/import/sources/readSourceFile.js';
import { setUpTestDatabase } from '../support/database.js';
import { inspect, NOW } from './support.js';

const SHARED_DIRECTORY = fileURLToPath(new URL('../../../../shared/data', import.meta.url));
const mirrorDirectory = join(SHARED_DIRECTORY, 'fixtures');

it('configures at least 100 competitions', async () => {
  expect((await readCompetitions(DEFAULT_DATA_DIRECTORY)).length).toBeGreaterThanOrEqual(100);
});

describe.skipIf(!existsSync(mirrorDirectory))('the sources as of 2027-01-10', () => {
  const { pool } = setUpTestDatabase({ withGazetteer: true });

  async function importFutureMatches() {
    const matchesBySource = new Map<string, ResolvedMatch[]>();
    await importConfiguredSources(pool, {
      now: NOW,
      mirrorDirectory,
      onReport: ({ competition, seasons }) => {
        const matches = seasons
          .flatMap((season) => season.matches)
          .filter(({ source }) => (source.localDate ?? '') > '2027-01-10');
        const [pattern = ''] = competition.sourcePatterns;
        if (matches.length > 0) matchesBySource.set(pattern, matches);
      },
    });
    return matchesBySource;
  }

  it('parses every Football.TXT file to the count in its header', () => {
    const directory = join(mirrorDirectory, 'openfootball');
    const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
      (path) => path.endsWith('.txt') && !/^(?:clubs|leagues)\b/.test(path),
    );

    const mismatchedPaths = paths.filter((path) => {
      const text = readFileSync(join(directory, path), 'utf8');
      const matchCount = inspect(path, text).length;
      const headerCount = /^# Matches +(\d+)/m.exec(text)?.[1];
      return headerCount ? matchCount !== Number(headerCount) : matchCount === 0;
    });

    expect(paths.length).toBeGreaterThan(190);
    expect(mismatchedPaths).toEqual([]);
  });

  it('locates all 2,262 future matches of openfootball', async () => {
    const matches = [...(await importFutureMatches())].flatMap(([pattern, sourceMatches]) =>
      pattern.includes('/openfootball/') ? sourceMatches : [],
    );

    expect(matches.filter((match) => match.omissionReason === null)).toHaveLength(2262);
  });

  it('leaves out only undecided matches of the 3,062 in 23 competitions', async () => {
    const matchesBySource = await importFutureMatches();
    const matches = [...matchesBySource.values()].flat();

    expect([matchesBySource.size, matches.length]).toEqual([23, 3062]);
    expect(matches.flatMap((match) => match.omissionReason ?? [])).toEqual(
      Array(11).fill(expect.stringContaining('undecided')),
    );
  });

  it('changes no match on a second import', async () => {
    await importFutureMatches();

    expect(await importConfiguredSources(pool, { now: NOW, mirrorDirectory })).toMatchObject({
      changeCount: 0,
      failed: [],
    });
  });

  it('covers at least 90 competitions with the Wikidata catalog', async () => {
    const file = await readSourceFile(join(SHARED_DIRECTORY, 'stadiums', 'club-catalog.csv'));
    await importCatalog(pool, { file, addsClubs: true });

    const rows = await measureCoverage(pool, { now: NOW, mirrorDirectory });

    expect(countCovered(rows, 'locatedCount')).toBeGreaterThanOrEqual(90);
  }, 180_000);
});
