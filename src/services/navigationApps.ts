import type { Coordinates } from '../domain/distance';

export type NavigationAppId = 'apple' | 'google' | 'waze';

type MobilePlatform = 'ios' | 'android';

/** `canOpenURL` answers only for schemes that app.config.ts declares; `check:prebuild` compares. */
export const PROBE_URLS: Record<MobilePlatform, { appId: NavigationAppId; url: string }[]> = {
  ios: [
    { appId: 'apple', url: 'maps://' },
    { appId: 'google', url: 'comgooglemaps://' },
    { appId: 'waze', url: 'waze://' },
  ],
  android: [
    // Waze handles `google.navigation:` too, so that scheme cannot identify Google Maps.
    { appId: 'google', url: 'google.streetview:cbll=0,0' },
    { appId: 'waze', url: 'waze://' },
  ],
};

export async function listInstalledNavigationApps(
  canOpenUrl: (url: string) => Promise<boolean>,
  platform: MobilePlatform,
): Promise<NavigationAppId[]> {
  const probes = PROBE_URLS[platform];
  const results = await Promise.all(probes.map(({ url }) => canOpenUrl(url).catch(() => false)));
  return probes.filter((_probe, index) => results[index]).map(({ appId }) => appId);
}

/** A null `origin` means the device's current position. Waze always starts from there. */
export function buildDirectionsUrl(
  appId: NavigationAppId,
  platform: MobilePlatform,
  destination: Coordinates,
  origin: Coordinates | null,
): string {
  const to = formatCoordinates(destination);
  const from = origin ? formatCoordinates(origin) : null;

  switch (appId) {
    case 'apple':
      return `https://maps.apple.com/?${formatQuery({ saddr: from, daddr: to, dirflg: 'd' })}`;
    case 'waze':
      return `waze://?${formatQuery({ ll: to, navigate: 'yes' })}`;
    case 'google': {
      if (platform === 'ios') {
        const query = formatQuery({ saddr: from, daddr: to, directionsmode: 'driving' });
        return `comgooglemaps://?${query}`;
      }
      // Unlike `google.navigation:`, a Maps URL accepts an origin.
      const query = formatQuery({ api: '1', origin: from, destination: to, travelmode: 'driving' });
      return `https://www.google.com/maps/dir/?${query}`;
    }
  }
}

/** Fixed notation, because `String(1e-7)` has an exponent that the apps do not parse. */
function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${Number(lat.toFixed(5))},${Number(lon.toFixed(5))}`;
}

function formatQuery(parameters: Record<string, string | null>): string {
  return Object.entries(parameters)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}
