import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '..');

/** Placeholders under a reserved domain; the checks never contact them. */
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.floodlit.example',
  PUBLIC_BASE_URL: 'https://floodlit.example',
};

/** Runs the Expo CLI offline. Throws an error with its output if it fails. */
export function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string>,
): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    },
  );
  if (status !== 0) {
    throw new Error(`expo ${cliArguments.join(' ')} exited with ${status}\n${stdout}${stderr}`);
  }
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'floodlit-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
