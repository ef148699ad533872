import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import permissionTexts from './assets/identity/permission-texts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.floodlit.mobile';
const DARK_BACKGROUND = '#14181c';
const LIGHT_BACKGROUND = '#f5f4f1';

/** Absolute, because the Expo project in dev/ reuses this configuration from another root. */
function resolveIdentityAsset(fileName: string): string {
  return path.join(__dirname, 'assets/identity', fileName);
}

/** eas.json sets APP_VARIANT; `expo run:* --configuration Release` sets NODE_ENV. */
function isReleaseBuild(): boolean {
  const variant = process.env.APP_VARIANT;
  return variant ? variant === 'release' : process.env.NODE_ENV === 'production';
}

function assertHttpsUrl(variableName: string, value: string | undefined): void {
  if (!value || !URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(
      `${variableName} must be an https:// URL in a release build, received ${value || 'no value'}`,
    );
  }
}

/** Both systems verify links over HTTPS only, so a LAN address has no link host. */
function getLinkHost(baseUrl: string | undefined): string | null {
  return baseUrl?.startsWith('https://') ? new URL(baseUrl).hostname : null;
}

function describeCollectedData(dataType: string, purpose: 'Analytics' | 'AppFunctionality') {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

function describeAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

function createIosConfig(linkHost: string | null, isRelease: boolean): ExpoConfig['ios'] {
  return {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['maps', 'comgooglemaps', 'waze'],
      NSLocationDefaultAccuracyReduced: true,
      // By default AsyncStorage is left out of backups, so a new iPhone would lose places and trip.
      RCTAsyncStorageExcludeFromBackup: false,
      // Android's equivalent is in the debug manifest that prebuild generates.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        // The rounded anchor of fixture and drive-time requests.
        describeCollectedData('CoarseLocation', 'AppFunctionality'),
        // EventBatch in server/openapi.yaml: installId, events and crash reports.
        describeCollectedData('DeviceID', 'Analytics'),
        describeCollectedData('ProductInteraction', 'Analytics'),
        describeCollectedData('CrashData', 'AppFunctionality'),
      ],
      // The union of the manifests that the native libraries ship.
      NSPrivacyAccessedAPITypes: [
        describeAccessedApi('UserDefaults', ['CA92.1']),
        describeAccessedApi('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
        describeAccessedApi('DiskSpace', ['E174.1', '85F4.1']),
        describeAccessedApi('SystemBootTime', ['35F9.1']),
      ],
    },
  };
}

function createAndroidConfig(linkHost: string | null): ExpoConfig['android'] {
  return {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: resolveIdentityAsset('adaptive-foreground.png'),
      backgroundImage: resolveIdentityAsset('adaptive-background.png'),
      monochromeImage: resolveIdentityAsset('adaptive-monochrome.png'),
    },
    // Libraries and the native template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/stadium/' }],
          },
        ]
      : [],
  };
}

function createPlugins(isRelease: boolean): ExpoConfig['plugins'] {
  return [
    '@maplibre/maplibre-react-native',
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    // Without supportsRTL: false, Android mirrors the English layout on an Arabic or Hebrew device.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      // The system's event dialog needs a permission on iOS 16 only. This combination writes
      // that version's usage description and none of the later ones.
      'expo-calendar',
      {
        calendarPermission: permissionTexts.en.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 160,
        image: resolveIdentityAsset('splash-light.png'),
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: resolveIdentityAsset('splash-dark.png'), backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      path.join(__dirname, 'plugins/withAndroidQuerySchemes.js'),
      { schemes: ['google.streetview', 'waze'] },
    ],
    // Replacing the offline snapshot stores the old and the new one at once, each of several MB.
    [path.join(__dirname, 'plugins/withAsyncStorageSize.js'), { maxSizeMb: 50 }],
  ];
}

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const publicBaseUrl = process.env.PUBLIC_BASE_URL || undefined;
  const isRelease = isReleaseBuild();
  if (isRelease) {
    assertHttpsUrl('EXPO_PUBLIC_API_URL', apiUrl);
    assertHttpsUrl('PUBLIC_BASE_URL', publicBaseUrl ?? apiUrl);
  }
  const linkHost = getLinkHost(publicBaseUrl ?? apiUrl);

  return {
    name: 'Floodlit',
    slug: 'floodlit',
    scheme: 'floodlit',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveIdentityAsset('icon.png'),
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
    ),
    ios: createIosConfig(linkHost, isRelease),
    android: createAndroidConfig(linkHost),
    plugins: createPlugins(isRelease),
    extra: { publicBaseUrl },
  };
}
