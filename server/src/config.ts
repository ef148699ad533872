import * as v from 'valibot';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/floodlit';

/** An error that the operator can correct. Commands print its message without a stack trace. */
export class ConfigurationError extends Error {}

function createIntegerSchema(minimum: number, maximum: number, defaultValue: number) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.optional(v.string(), String(defaultValue)),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

function createUrlSchema(pattern: RegExp, message: string) {
  return v.pipe(v.string(), v.url(message), v.regex(pattern, message));
}

const environmentSchema = v.object({
  DATABASE_URL: v.optional(
    createUrlSchema(
      /^postgres(ql)?:\/\/[^/]*\/[^/?]+/,
      'must have the form postgres://user:password@host:5432/database',
    ),
    DEFAULT_DATABASE_URL,
  ),
  PORT: createIntegerSchema(0, 65535, 3000),
  PUBLIC_BASE_URL: v.optional(
    createUrlSchema(/^https?:\/\/[^/?#]+\/?$/, 'must be an http or https origin without a path'),
  ),
  FIXTURE_SOURCE_DIRECTORY: v.optional(v.string()),
  LOG_LEVEL: v.optional(
    v.picklist(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'),
    'info',
  ),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10, 0),
  REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000, 12_000),
  EVENT_BATCHES_PER_MINUTE: createIntegerSchema(1, 1_000_000_000, 600),
  IOS_APP_ID: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must have the form <team id>.<bundle identifier>'),
    ),
  ),
  ANDROID_PACKAGE_NAME: v.optional(
    v.pipe(v.string(), v.regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an Android package name')),
  ),
  ANDROID_CERT_FINGERPRINTS: v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.split(',').map((item) => item.trim().toUpperCase())),
      v.everyItem(
        (fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint),
        'must be comma-separated SHA-256 fingerprints of the form AB:CD:…',
      ),
    ),
  ),
});

export type Config = ReturnType<typeof loadConfig>;

/** Validates the environment variables. An empty variable counts as unset. */
export function loadConfig(environment: Record<string, string | undefined> = process.env) {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(environmentSchema, Object.fromEntries(setVariables), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const messages = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new ConfigurationError(messages.join('\n'));
  }
  const variables = result.output;
  if (!variables.ANDROID_PACKAGE_NAME !== !variables.ANDROID_CERT_FINGERPRINTS) {
    throw new ConfigurationError(
      'ANDROID_PACKAGE_NAME and ANDROID_CERT_FINGERPRINTS must be set together',
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicBaseUrl: new URL(variables.PUBLIC_BASE_URL ?? `http://localhost:${variables.PORT}`)
      .origin,
    fixtureSourceDirectory: variables.FIXTURE_SOURCE_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    eventBatchesPerMinute: variables.EVENT_BATCHES_PER_MINUTE,
    iosAppId: variables.IOS_APP_ID,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}
