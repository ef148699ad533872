import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { createDependencies } from '../src/dependencies';
import { registerApp } from '../src/registerApp';
import { createMemoryTelemetry } from './memoryTelemetry';

// Each module is loaded on demand: the phone's map cannot be evaluated in a browser, nor the
// browser's on a phone. `require` keeps registration synchronous, as a phone needs.
declare const require: <Module>(path: string) => Module;

const { platformDependencies } =
  Platform.OS === 'web'
    ? require<typeof import('./browserDependencies')>('./browserDependencies')
    : require<typeof import('./phoneDependencies')>('./phoneDependencies');

const telemetryOverride =
  process.env.EXPO_PUBLIC_TELEMETRY === 'server' ? {} : { telemetry: createMemoryTelemetry() };

registerApp(createDependencies({ ...platformDependencies, ...telemetryOverride }));
