import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

describe('loadConfig', () => {
  it('uses the defaults for unset and empty variables', () => {
    expect(loadConfig({ PORT: '' })).toMatchObject({
      databaseUrl: 'postgres://localhost:5432/floodlit',
      port: 3000,
      publicBaseUrl: 'http://localhost:3000',
      trustedProxyCount: 0,
    });
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/floodlit'],
    ['DATABASE_URL', 'postgres://localhost'],
    ['PORT', '80a'],
    ['PORT', '65536'],
    ['PUBLIC_BASE_URL', 'floodlit.example'],
    ['PUBLIC_BASE_URL', 'https://floodlit.example/app'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['IOS_APP_ID', 'app.floodlit.mobile'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
    ['ANDROID_PACKAGE_NAME', 'app.floodlit.mobile'],
  ])('rejects %s=%s alone and names the variable', (name, value) => {
    expect(() => loadConfig({ [name]: value })).toThrow(name);
  });

  it('does not repeat an invalid DATABASE_URL, which may hold a password', () => {
    expect(() => loadConfig({ DATABASE_URL: 'user:secret@host' })).toThrow(/^(?!.*secret)/s);
  });
});
