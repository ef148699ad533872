import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { API_URL, PUBLIC_BASE_URL } from './settings.js';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const METRO_CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules/.cache/floodlit-e2e');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

async function exportPreview(outputDirectory: string): Promise<void> {
  await mkdir(METRO_CACHE_DIRECTORY, { recursive: true });
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
      env: {
        ...process.env,
        APP_VARIANT: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_PUBLIC_TELEMETRY: 'server',
        PUBLIC_BASE_URL,
        // Metro caches in TMPDIR, with the values above inlined; no other build may share them.
        TMPDIR: METRO_CACHE_DIRECTORY,
      },
    },
  );
}

/** Exports the browser preview and serves it with Range support and an index fallback. */
export async function startPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'floodlit-preview-'));
  await exportPreview(outputDirectory);
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
