import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { REPOSITORY_DIRECTORY, createTemporaryDirectory, runExpo } from './runExpo';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/identity'];

/** Generates the native projects in a temporary directory, and returns that directory. */
export function prebuildProjects(environment: Record<string, string>): string {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(directory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  const templatePath = path.join(directory, 'node_modules/expo/template.tgz');
  runExpo(directory, ['prebuild', '--no-install', '--template', templatePath], environment);
  return directory;
}

export function readPlist(filePath: string): Record<string, unknown> {
  // The parser's objects have no prototype, which strict equality assertions reject.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8')));
}

export function readAppManifest(
  projectDirectory: string,
  sourceSet: 'main' | 'debug',
): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

/** The files at `relativePath` in every installed package. */
export function findLibraryFiles(relativePath: string): string[] {
  const lockFile = readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockFile) as { packages: Record<string, unknown> };
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) => path.join(REPOSITORY_DIRECTORY, packagePath, relativePath))
    .filter((filePath) => existsSync(filePath));
}

/**
 * The permissions after Gradle merges the libraries' manifests into the app's. Manifests inside
 * Maven artifacts are not covered, because only a native build downloads them.
 */
export async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryManifests = await Promise.all(
    findLibraryFiles('android/src/main/AndroidManifest.xml').map((filePath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(filePath),
    ),
  );
  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}
