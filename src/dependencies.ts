import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { MapViewProps } from './components/map/mapViewProps';
import { readEnvironment, type Environment } from './config/environment';
import type { FixturesApi } from './services/api/fixturesApi';
import { createHttpClient } from './services/api/httpClient';
import { createHttpFixturesApi } from './services/api/httpFixturesApi';
import { subscribeToConnectivity, type SubscribeToConnectivity } from './services/connectivity';
import { getDeviceLocale, type DeviceLocale } from './services/deviceLocale';
import { deviceLocation, type LocationService } from './services/location';
import type { KeyValueStorage } from './services/storage/keyValueStorage';
import type { SystemService } from './services/system';
import { createHttpTelemetry } from './services/telemetry/httpTelemetry';
import type { Telemetry } from './services/telemetry/telemetry';

export interface Dependencies {
  environment: Environment;
  api: FixturesApi;
  telemetry: Telemetry;
  storage: KeyValueStorage;
  location: LocationService;
  system: SystemService;
  MapView: ComponentType<MapViewProps>;
  linkPrefixes: string[];
  getDeviceLocale: () => DeviceLocale;
  subscribeToConnectivity: SubscribeToConnectivity;
  createId: () => string;
}

/** The entry point passes in the two dependencies that exist only on a phone, and any stand-ins. */
export function createDependencies(
  overrides: Pick<Dependencies, 'MapView' | 'system'> & Partial<Dependencies>,
): Dependencies {
  const environment = readEnvironment();
  const client = createHttpClient(environment.apiUrl);
  return {
    environment,
    api: createHttpFixturesApi(client),
    telemetry: createHttpTelemetry({
      client,
      storage: AsyncStorage,
      platform: Platform.select({ ios: 'ios', android: 'android', default: 'other' }),
      appVersion: environment.appVersion,
      createId: randomUUID,
    }),
    storage: AsyncStorage,
    location: deviceLocation,
    linkPrefixes: [createURL('/'), environment.publicBaseUrl],
    getDeviceLocale,
    subscribeToConnectivity,
    createId: randomUUID,
    ...overrides,
  };
}
