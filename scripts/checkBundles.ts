import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import {
  RELEASE_ENVIRONMENT,
  REPOSITORY_DIRECTORY,
  createTemporaryDirectory,
  runExpo,
} from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e)\/|\.test\.tsx?$|\/node_modules\/(maplibre-gl|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const outputDirectory = createTemporaryDirectory();
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(
  REPOSITORY_DIRECTORY,
  ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
  // Metro caches in TMPDIR. A shared cache could pass the inlined placeholder URL to a real build.
  { ...RELEASE_ENVIRONMENT, TMPDIR: createTemporaryDirectory() },
);

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')) as Content;
}

for (const platform of PLATFORMS) {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const { size } = statSync(path.join(outputDirectory, bundle));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  describe(`${platform} release bundle`, () => {
    it('is Hermes bytecode', () => {
      assert.equal(path.extname(bundle), '.hbc');
    });

    it(`has at most ${MAX_BUNDLE_BYTES} bytes`, () => {
      assert.ok(size <= MAX_BUNDLE_BYTES, `${bundle} has ${size} bytes`);
    });

    it('contains the production entry', () => {
      assert.ok(sources.includes('/index.ts'), 'The source map does not list /index.ts');
    });

    it('contains no development or test code', () => {
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });
  });
}
