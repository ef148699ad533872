import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findLanAddress } from './findLanAddress';
import { REPOSITORY_DIRECTORY, runExpo, runTsx, stopAllProcesses } from './processes';

const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
const SERVER_START_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 250;

async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535, received ${value}`);
  }
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
  });
  await once(probe.close(), 'close');
  return port;
}

/** Variables that the developer has set take precedence. Child processes inherit the result. */
function setEnvironmentDefaults(serverPort: number): void {
  const { env } = process;
  env.REACT_NATIVE_PACKAGER_HOSTNAME ||= findLanAddress(networkInterfaces()) ?? 'localhost';
  env.EXPO_PUBLIC_API_URL ||= `http://${env.REACT_NATIVE_PACKAGER_HOSTNAME}:${serverPort}`;
  env.PUBLIC_BASE_URL ||= env.EXPO_PUBLIC_API_URL;
  // A development build needs nothing from Expo's servers.
  env.EXPO_OFFLINE ||= '1';
  // A log line per request would scroll Expo's QR code away.
  env.LOG_LEVEL ||= 'warn';
}

async function loadFixtures(): Promise<void> {
  if ((await runTsx(SERVER_DIRECTORY, ['src/cli/importFixtures.ts'])) === 0) return;

  console.log('\nNot every source was imported. Starting with the data that is available.');
  await runTsx(REPOSITORY_DIRECTORY, ['dev/scripts/generateSamples.ts']);
}

async function waitUntilServerIsHealthy(port: number): Promise<void> {
  const signal = AbortSignal.timeout(SERVER_START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(`http://localhost:${port}/healthz`, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`The server was not healthy within ${SERVER_START_TIMEOUT_MS} ms.`);
}

function printAddresses(metroPort: number): void {
  console.log(`
  Server           ${process.env.EXPO_PUBLIC_API_URL}
  App on a phone   http://${process.env.REACT_NATIVE_PACKAGER_HOSTNAME}:${metroPort} (development build)
  Browser preview  http://localhost:${metroPort}
`);
}

/** Resolves with the exit code once the server or Expo ends. Arguments go to `expo start`. */
async function runDevelopmentServers(): Promise<number> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  const serverPort = await getFreePort('PORT', 3000);
  const metroPort = await getFreePort('RCT_METRO_PORT', 8081);
  setEnvironmentDefaults(serverPort);

  // `migrate` creates a missing database, and explains an unreachable one.
  const migrationExitCode = await runTsx(SERVER_DIRECTORY, ['src/cli/migrate.ts']);
  if (migrationExitCode !== 0) return migrationExitCode;
  await loadFixtures();

  const serverExit = runTsx(SERVER_DIRECTORY, ['watch', '--clear-screen=false', 'src/main.ts']);
  await waitUntilServerIsHealthy(serverPort);
  printAddresses(metroPort);
  const expoArguments = ['--dev-client', '--port', String(metroPort), ...process.argv.slice(2)];
  return Promise.race([serverExit, runExpo(['start', 'dev', ...expoArguments])]);
}

async function shutDown(exitCode: number): Promise<never> {
  await stopAllProcesses();
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => shutDown(0));
}

runDevelopmentServers().then(shutDown, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  return shutDown(1);
});
