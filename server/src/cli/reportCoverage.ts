import { getMirrorDirectory, parseArguments, runWithPool } from '../import/commandSupport.js';
import { formatCoverage, measureCoverage } from '../import/coverage.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  parseArguments('Usage: report:coverage', {});
  await runWithPool(async (pool) => {
    const errors = new Set<string>();
    const rows = await measureCoverage(pool, {
      now: new Date(),
      mirrorDirectory: getMirrorDirectory(),
      onProgress: console.error,
      onReport: ({ error }) => error && errors.add(error),
    });
    console.log(formatCoverage(rows));
    for (const error of errors) console.error(error);
    if (errors.size > 0) process.exitCode = 1;
  });
});
