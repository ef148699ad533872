import Constants from 'expo-constants';
import * as v from 'valibot';

export interface Environment {
  apiUrl: string;
  /** The origin of shared stadium links. */
  publicBaseUrl: string;
  appVersion: string;
}

function parseBaseUrl(variableName: string, value: unknown): string {
  if (!v.is(v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/)), value)) {
    throw new Error(`${variableName} must be an http(s) URL, received ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}

export function readEnvironment(): Environment {
  const apiUrl = parseBaseUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  const publicBaseUrl: unknown = Constants.expoConfig?.extra?.publicBaseUrl ?? apiUrl;
  return {
    apiUrl,
    publicBaseUrl: parseBaseUrl('PUBLIC_BASE_URL', publicBaseUrl),
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
