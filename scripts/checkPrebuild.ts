import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { PROBE_URLS } from '../src/services/navigationApps';
import {
  findLibraryFiles,
  listMergedPermissions,
  prebuildProjects,
  readAppManifest,
  readPlist,
} from './nativeProjects';
import { RELEASE_ENVIRONMENT, REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const LINK_HOST = new URL(RELEASE_ENVIRONMENT.PUBLIC_BASE_URL).hostname;
const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt'];
const HTTP_URL = 'http://localhost:3000';

const releaseDirectory = prebuildProjects(RELEASE_ENVIRONMENT);

function getIosPath(projectDirectory: string, fileName: string): string {
  return path.join(projectDirectory, 'ios/Floodlit', fileName);
}

function readAndroidFile(relativePath: string): string {
  return readFileSync(path.join(releaseDirectory, 'android', relativePath), 'utf8');
}

function listProbedSchemes(platform: keyof typeof PROBE_URLS): string[] {
  return PROBE_URLS[platform].map(({ url }) => url.slice(0, url.indexOf(':')));
}

/** Each reason of a privacy manifest, as "category reason". */
function listAccessReasons(privacyManifestPath: string): string[] {
  const apiTypes = readPlist(privacyManifestPath).NSPrivacyAccessedAPITypes as {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
  return apiTypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
  );
}

describe('iOS release project', () => {
  const infoPlist = readPlist(getIosPath(releaseDirectory, 'Info.plist'));

  it('declares the schemes that the directions chooser probes', () => {
    assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, listProbedSchemes('ios'));
  });

  it('has only the allowed usage descriptions', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(keys.sort(), [
      'NSCalendarsUsageDescription',
      // expo-dev-client adds this one, with a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  it('includes AsyncStorage in backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  it('translates the location prompt into every language', () => {
    for (const language of LANGUAGES) {
      const filePath = getIosPath(
        releaseDirectory,
        `Supporting/${language}.lproj/InfoPlist.strings`,
      );
      assert.match(readFileSync(filePath, 'utf8'), /NSLocationWhenInUseUsageDescription/);
    }
  });

  it('registers the floodlit scheme', () => {
    const urlTypes = infoPlist.CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];

    assert.ok(urlTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('floodlit')));
  });

  it('is entitled to universal links and nothing else', () => {
    assert.deepEqual(readPlist(getIosPath(releaseDirectory, 'Floodlit.entitlements')), {
      'com.apple.developer.associated-domains': [`applinks:${LINK_HOST}`],
    });
  });

  it('forbids plain HTTP', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it("repeats the libraries' access reasons in its privacy manifest", () => {
    const appReasons = listAccessReasons(getIosPath(releaseDirectory, 'PrivacyInfo.xcprivacy'));
    const libraryReasons = findLibraryFiles('ios/PrivacyInfo.xcprivacy').flatMap(listAccessReasons);

    assert.deepEqual(
      libraryReasons.filter((reason) => !appReasons.includes(reason)),
      [],
    );
  });
});

describe('Android release project', async () => {
  const appManifest = await readAppManifest(releaseDirectory, 'main');

  it('declares the schemes that the directions chooser probes', () => {
    const intents = appManifest.manifest.queries.flatMap((queries) => queries.intent ?? []);
    const schemes = intents.map((intent) => intent.data?.[0]?.$['android:scheme']);

    assert.deepEqual(schemes, ['https', ...listProbedSchemes('android')]);
  });

  it('has only the allowed permissions', async () => {
    assert.deepEqual(await listMergedPermissions(appManifest), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('registers the floodlit scheme', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('floodlit', appManifest));
  });

  it("raises AsyncStorage's size limit", () => {
    assert.match(readAndroidFile('gradle.properties'), /^AsyncStorage_db_size_in_MB=50$/m);
  });

  it('keeps the layout left-to-right', () => {
    assert.match(
      readAndroidFile('app/src/main/res/values/strings.xml'),
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  it('verifies stadium links', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(appManifest);
    const filter = activity['intent-filter']?.find(({ $ }) => $?.['android:autoVerify'] === 'true');

    assert.deepEqual(structuredClone(filter?.data?.[0]?.$), {
      'android:scheme': 'https',
      'android:host': LINK_HOST,
      'android:pathPrefix': '/stadium/',
    });
  });

  it('forbids plain HTTP', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);

    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  });
});

describe('development projects', () => {
  const developmentDirectory = prebuildProjects({
    APP_VARIANT: 'development',
    EXPO_PUBLIC_API_URL: HTTP_URL,
    PUBLIC_BASE_URL: HTTP_URL,
  });

  it('allow HTTP on the local network on iOS', () => {
    const infoPlist = readPlist(getIosPath(developmentDirectory, 'Info.plist'));

    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('allow HTTP on Android', async () => {
    const { manifest } = await readAppManifest(developmentDirectory, 'debug');

    assert.equal(manifest.application?.[0]?.$['android:usesCleartextTraffic'], 'true');
  });
});

describe('release configuration', () => {
  for (const [variableName, value] of [
    ['EXPO_PUBLIC_API_URL', ''],
    ['EXPO_PUBLIC_API_URL', HTTP_URL],
    ['PUBLIC_BASE_URL', HTTP_URL],
  ] as const) {
    it(`rejects ${variableName}="${value}"`, () => {
      const environment = { ...RELEASE_ENVIRONMENT, [variableName]: value };

      assert.throws(
        () => runExpo(REPOSITORY_DIRECTORY, ['config'], environment),
        new RegExp(`${variableName} must be an https:// URL`),
      );
    });
  }
});
