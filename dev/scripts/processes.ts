import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

/** Resolves with the exit code, unless `stopAllProcesses` ended it: no next step may start then. */
async function runNode(cliArguments: string[], options: SpawnOptions): Promise<number> {
  const child = spawn(process.execPath, cliArguments, options);
  runningProcesses.add(child);
  await once(child, 'exit').finally(() => runningProcesses.delete(child));
  return isStopping ? new Promise<never>(() => undefined) : (child.exitCode ?? 1);
}

/** Not through `npm run`, whose shell does not pass a termination signal on to the script. */
export function runTsx(workingDirectory: string, cliArguments: string[]): Promise<number> {
  return runNode([require.resolve('tsx/cli'), ...cliArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Expo alone receives the terminal's input, for its keyboard commands. */
export function runExpo(cliArguments: string[]): Promise<number> {
  return runNode([require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
  });
}

export async function stopAllProcesses(): Promise<void> {
  isStopping = true;
  const exits = [...runningProcesses].map((child) => once(child, 'exit'));
  for (const child of runningProcesses) child.kill();
  await Promise.allSettled(exits);
}
