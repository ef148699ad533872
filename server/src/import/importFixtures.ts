import type pg from 'pg';
import { rebuildSearchIndex } from '../search/rebuildSearchIndex.js';
import { deleteUnusedClubs, selectCatalog, writeProjectCatalog } from './catalog/storedCatalog.js';
import { readClubAliases } from './config/clubAliases.js';
import { getCompetition, readCompetitions, type Competition } from './config/competitions.js';
import { DEFAULT_DATA_DIRECTORY } from './config/dataTable.js';
import { readOverrides } from './config/overrides.js';
import { runImportSession, type ImportSessionOptions } from './database.js';
import {
  createEmptyReport,
  importCompetition,
  type CompetitionReport,
} from './importCompetition.js';
import { InputError } from './InputError.js';
import type { DateOrder } from './parsers/kickoffCells.js';
import { parseFixtures, type SourceFile } from './parsers/parseFixtures.js';
import { selectUnfinishedSeasons } from './publish/matchRow.js';
import { createResolvers } from './resolve/resolveMatches.js';
import { splitIntoSeasons } from './sources/seasons.js';
import {
  createSourceReader,
  readConfiguredFixtures,
  type SourceFixtures,
} from './sources/sourceReader.js';

const OPERATOR_SOURCE_NAME = 'Operator file';

export interface ImportOptions extends ImportSessionOptions {
  now: Date;
  dataDirectory?: string;
  allowsRemovals?: boolean;
}

export interface ConfiguredImportOptions extends ImportOptions {
  /** Called as each competition finishes. */
  onReport?: (report: CompetitionReport) => void;
  /** By default, every competition. */
  competitionId?: string;
  /** Read instead of the sources' URLs. */
  mirrorDirectory?: string;
  /** Import the newest season that exists, even a finished one. */
  isLatestOnly?: boolean;
}

export interface FileImportOptions extends ImportOptions {
  competitionId: string;
  file: SourceFile;
  sourceName?: string;
  dateOrder?: DateOrder;
}

export interface ImportSummary {
  imported: string[];
  notPublished: string[];
  failed: string[];
  upcomingCount: number;
  changeCount: number;
  warningCount: number;
}

function addToSummary(summary: ImportSummary, report: CompetitionReport): void {
  const { competition, outcome, changes, upcomingCount, warnings } = report;
  summary[outcome === 'not published' ? 'notPublished' : outcome].push(competition.id);
  if (outcome !== 'imported') return;
  summary.upcomingCount += upcomingCount;
  summary.changeCount += changes.length;
  summary.warningCount += warnings.length;
}

async function runImport(
  pool: pg.Pool,
  options: ConfiguredImportOptions,
  readFixtures: (competition: Competition) => Promise<SourceFixtures> | SourceFixtures,
): Promise<ImportSummary> {
  const { now, competitionId, isDryRun = false, allowsRemovals = false } = options;
  const dataDirectory = options.dataDirectory ?? DEFAULT_DATA_DIRECTORY;
  const competitions = await readCompetitions(dataDirectory);
  const selected = competitionId ? [getCompetition(competitions, competitionId)] : competitions;
  const overrides = await readOverrides(dataDirectory, competitions);
  const aliases = await readClubAliases(dataDirectory);

  return runImportSession(pool, options, async (runTransaction) => {
    const resolvers = await runTransaction(async (client) => {
      if (await writeProjectCatalog(client, dataDirectory)) options.onProgress?.('Catalog loaded');
      return createResolvers(await selectCatalog(client), aliases);
    });
    const context = { now, isDryRun, allowsRemovals, competitions, resolvers, overrides };
    const summary: ImportSummary = {
      imported: [],
      notPublished: [],
      failed: [],
      upcomingCount: 0,
      changeCount: 0,
      warningCount: 0,
    };

    for (const competition of selected) {
      let report: CompetitionReport;
      try {
        const fixtures = await readFixtures(competition);
        report = await runTransaction((client) =>
          importCompetition(client, competition, fixtures, context),
        );
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        report = createEmptyReport(competition, error.message);
      }
      addToSummary(summary, report);
      options.onReport?.(report);
    }

    if (summary.imported.length > 0 && !isDryRun) {
      await runTransaction(async (client) => {
        await deleteUnusedClubs(client);
        await rebuildSearchIndex(client);
        if (summary.changeCount > 0) await client.query('ANALYZE matches, clubs, stadiums');
      });
    }
    return summary;
  });
}

/** Loads the catalog if it changed, then imports each competition from its configured source. */
export async function importConfiguredSources(
  pool: pg.Pool,
  options: ConfiguredImportOptions,
): Promise<ImportSummary> {
  const dataDirectory = options.dataDirectory ?? DEFAULT_DATA_DIRECTORY;
  const readFile = createSourceReader(dataDirectory, options.mirrorDirectory);
  const unfinishedSeasons = await selectUnfinishedSeasons(pool, options.now);
  return runImport(pool, options, (competition) =>
    readConfiguredFixtures(competition, readFile, {
      ...options,
      unfinishedSeason: unfinishedSeasons.get(competition.id),
    }),
  );
}

/**
 * Loads the catalog if it changed, then replaces the seasons that `file` has of one competition.
 * Throws nothing for a faulty file: the report's `error` says why it was refused.
 */
export async function importFixtureFile(
  pool: pg.Pool,
  options: FileImportOptions,
): Promise<CompetitionReport> {
  const reports: CompetitionReport[] = [];
  const onReport = (report: CompetitionReport) => reports.push(report);
  await runImport(pool, { ...options, onReport }, (competition) => {
    const dateOrder = options.dateOrder ?? competition.csvLayout.dateOrder;
    const matches = parseFixtures(options.file, { ...competition.csvLayout, dateOrder });
    if (matches.length === 0) throw new InputError(`${options.file.location}: no match found`);
    return {
      sourceName: options.sourceName ?? OPERATOR_SOURCE_NAME,
      seasons: splitIntoSeasons(competition, matches, options.now),
      missingSeasons: [],
    };
  });
  const [report] = reports;
  if (!report) throw new Error(`runImport returned no report for ${options.competitionId}`);
  return report;
}
