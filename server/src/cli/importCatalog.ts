import { importCatalog } from '../import/catalog/importCatalog.js';
import { parseArguments, resolveLocation, runWithPool } from '../import/commandSupport.js';
import { InputError } from '../import/InputError.js';
import { readSourceFile } from '../import/sources/readSourceFile.js';
import { loadGazetteer } from '../places/loadGazetteer.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: import:catalog <path or URL> [--add-clubs] [--dry-run]';

await runCommand(async () => {
  const { values, positionals } = parseArguments(USAGE, {
    allowPositionals: true,
    options: { 'add-clubs': { type: 'boolean' }, 'dry-run': { type: 'boolean' } },
  });
  const [location] = positionals;
  if (!location || positionals.length > 1) throw new InputError(USAGE);
  const file = await readSourceFile(resolveLocation(location));

  await runWithPool(async (pool) => {
    if (await loadGazetteer(pool)) console.log('Gazetteer loaded');
    const report = await importCatalog(pool, {
      file,
      addsClubs: values['add-clubs'],
      isDryRun: values['dry-run'],
      onProgress: console.log,
    });
    const lines = [
      ...report.rejections,
      ...report.unsettledClubs.map((club) => `several grounds, none chosen: ${club}`),
      `${report.acceptedRowCount} rows accepted, ${report.rejections.length} rejections`,
      `Stadiums: ${report.addedStadiumCount} added, ${report.updatedStadiumCount} updated; ${report.photoCount} have a photo`,
      `Clubs: ${report.addedClubCount} added, ${report.updatedClubCount} updated; ${report.unsettledClubs.length} with several grounds`,
    ];
    console.log(lines.join('\n'));
    if (values['dry-run']) console.log('Dry run: no club or stadium was written');
  });
});
