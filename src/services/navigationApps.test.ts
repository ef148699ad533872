import { buildDirectionsUrl, listInstalledNavigationApps } from './navigationApps';

const STADIUM = { lat: 51.555, lon: -0.1086 };
const ANCHOR = { lat: 51.51, lon: -0.13 };

function createCanOpenUrl(...schemes: string[]) {
  return async (url: string) => schemes.some((scheme) => url.startsWith(`${scheme}:`));
}

describe('listInstalledNavigationApps', () => {
  it('lists all three apps on an iPhone that has them', async () => {
    const canOpenUrl = createCanOpenUrl('maps', 'comgooglemaps', 'waze');

    expect(await listInstalledNavigationApps(canOpenUrl, 'ios')).toEqual([
      'apple',
      'google',
      'waze',
    ]);
  });

  it('lists only Waze on an Android phone that has only Waze', async () => {
    const canOpenUrl = createCanOpenUrl('waze', 'google.navigation');

    expect(await listInstalledNavigationApps(canOpenUrl, 'android')).toEqual(['waze']);
  });

  it('never lists Apple Maps on Android', async () => {
    const canOpenUrl = async () => true;

    expect(await listInstalledNavigationApps(canOpenUrl, 'android')).toEqual(['google', 'waze']);
  });

  it('omits an app whose query is rejected', async () => {
    const canOpenUrl = async (url: string) => {
      if (url === 'waze://') throw new Error('Scheme waze is not declared');
      return true;
    };

    expect(await listInstalledNavigationApps(canOpenUrl, 'ios')).toEqual(['apple', 'google']);
  });
});

describe('buildDirectionsUrl', () => {
  it.each([
    ['apple', 'ios', 'https://maps.apple.com/?daddr=51.555,-0.1086&dirflg=d'],
    ['google', 'ios', 'comgooglemaps://?daddr=51.555,-0.1086&directionsmode=driving'],
    [
      'google',
      'android',
      'https://www.google.com/maps/dir/?api=1&destination=51.555,-0.1086&travelmode=driving',
    ],
    ['waze', 'android', 'waze://?ll=51.555,-0.1086&navigate=yes'],
  ] as const)('starts %s on %s from the current position', (appId, platform, expectedUrl) => {
    expect(buildDirectionsUrl(appId, platform, STADIUM, null)).toBe(expectedUrl);
  });

  it.each([
    ['apple', 'ios', 'saddr=51.51,-0.13&'],
    ['google', 'ios', 'saddr=51.51,-0.13&'],
    ['google', 'android', 'origin=51.51,-0.13&'],
  ] as const)('passes the origin to %s on %s', (appId, platform, expectedParameter) => {
    expect(buildDirectionsUrl(appId, platform, STADIUM, ANCHOR)).toContain(expectedParameter);
  });

  it('writes a longitude near zero without an exponent', () => {
    const url = buildDirectionsUrl('waze', 'ios', { lat: 51.48, lon: 1e-7 }, null);

    expect(url).toContain('ll=51.48,0&');
  });
});
