import {
  getMirrorDirectory,
  parseArguments,
  parseDateOrder,
  resolveLocation,
  runWithPool,
} from '../import/commandSupport.js';
import { formatReport, formatSummary } from '../import/formatReport.js';
import { importConfiguredSources, importFixtureFile } from '../import/importFixtures.js';
import { InputError } from '../import/InputError.js';
import { readSourceFile } from '../import/sources/readSourceFile.js';
import { loadGazetteer } from '../places/loadGazetteer.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: import:fixtures [--competition <id>] [--latest-season] [--dry-run] [--allow-removals]
       import:fixtures --competition <id> --file <path or URL> [--source-name <name>]
                       [--date-order dmy|mdy] [--dry-run] [--allow-removals]`;

await runCommand(async () => {
  const { values } = parseArguments(USAGE, {
    options: {
      competition: { type: 'string' },
      file: { type: 'string' },
      'source-name': { type: 'string' },
      'date-order': { type: 'string' },
      'latest-season': { type: 'boolean' },
      'dry-run': { type: 'boolean', default: false },
      'allow-removals': { type: 'boolean' },
    },
  });
  const { competition: competitionId, 'dry-run': isDryRun } = values;
  if (values.file !== undefined && !competitionId) {
    throw new InputError(`--file requires --competition\n${USAGE}`);
  }
  if (values.file === undefined && (values['date-order'] ?? values['source-name'])) {
    throw new InputError(`--date-order and --source-name require --file\n${USAGE}`);
  }
  const dateOrder = parseDateOrder(values['date-order']);
  const file =
    values.file === undefined ? null : await readSourceFile(resolveLocation(values.file));
  const options = {
    now: new Date(),
    isDryRun,
    allowsRemovals: values['allow-removals'],
    onProgress: console.log,
  };

  await runWithPool(async (pool) => {
    if (!isDryRun && (await loadGazetteer(pool))) console.log('Gazetteer loaded');
    if (file && competitionId) {
      const sourceName = values['source-name'];
      const fileOptions = { ...options, competitionId, file, sourceName, dateOrder };
      const report = await importFixtureFile(pool, fileOptions);
      console.log(formatReport(report, isDryRun));
      if (report.error === null && report.competition.sourcePatterns.length > 0) {
        console.log(
          `Note: the daily import replaces this season whenever ${report.competition.sourceName} has it. To keep the file in force, make it the source in competitions.csv`,
        );
      }
      if (report.error !== null || report.warnings.length > 0) process.exitCode = 1;
    } else {
      const printedErrors = new Set<string | null>();
      const summary = await importConfiguredSources(pool, {
        ...options,
        competitionId,
        mirrorDirectory: getMirrorDirectory(),
        isLatestOnly: values['latest-season'],
        onReport: (report) => {
          // Without a network every competition fails for one reason; the summary lists them.
          const isRepeatedError = report.seasons.length === 0 && printedErrors.has(report.error);
          if (report.outcome === 'not published' || isRepeatedError) return;
          printedErrors.add(report.error);
          console.log(formatReport(report, isDryRun));
        },
      });
      console.log(formatSummary(summary));
      if (summary.failed.length > 0 || summary.warningCount > 0) process.exitCode = 1;
    }
    if (isDryRun) console.log('Dry run: nothing was written');
  });
});
