import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices, type AppServices } from '../context/AppContext';
import { listFixtures } from '../domain/fixtures';
import { hasEnded } from '../domain/kickoff';
import { getRouteKey, listTripDays, refreshTripEntries } from '../domain/trip';
import { MAX_MATCH_IDS_PER_REQUEST } from '../services/api/fixturesApi';
import type { DriveTimes } from '../services/storage/storedValues';
import { useIsOffline } from './queryStatus';

async function refreshMatches({ api, stores }: AppServices, ids: string[], signal: AbortSignal) {
  for (let index = 0; index < ids.length; index += MAX_MATCH_IDS_PER_REQUEST) {
    const batchIds = ids.slice(index, index + MAX_MATCH_IDS_PER_REQUEST);
    const fixtures = listFixtures(await api.getMatches(batchIds, signal), null);
    await stores.trip.update((entries) =>
      refreshTripEntries(entries, batchIds, fixtures, Date.now()),
    );
  }
}

/** Stores the drive time of each leg, and drops those of legs that no longer exist. */
async function refreshDriveTimes({ api, stores }: AppServices, signal: AbortSignal) {
  const upcomingEntries = stores.trip
    .getState()
    .filter(({ match }) => !hasEnded(match, Date.now()));
  const storedTimes = stores.driveTimes.getState();
  const driveTimes: DriveTimes = {};
  const stops = listTripDays(upcomingEntries).flatMap((day) => day.stops);
  await Promise.all(
    stops.map(async ({ previousEntry, entry }) => {
      if (!previousEntry) return;
      const routeKey = getRouteKey(previousEntry.stadium, entry.stadium);
      const minutes =
        storedTimes[routeKey] ??
        (await api.getDriveMinutes(previousEntry.stadium, entry.stadium, signal).catch(() => null));
      if (minutes !== null) driveTimes[routeKey] = minutes;
    }),
  );
  if (!signal.aborted) await stores.driveTimes.update(() => driveTimes);
}

/** Refreshes the trip on launch, on foreground, on reconnection and when its matches change. */
export function useTripRefresh(): { isOffline: boolean } {
  const services = useServices();
  const ids = useStore(services.stores.trip)
    .filter(({ match }) => match.status !== 'played')
    .map(({ match }) => match.id)
    .sort();

  const query = useQuery({
    queryKey: ['trip', ids],
    queryFn: async ({ signal }) => {
      await refreshMatches(services, ids, signal);
      await refreshDriveTimes(services, signal);
      return null;
    },
    enabled: ids.length > 0,
    gcTime: 0,
  });

  return { isOffline: useIsOffline(query) };
}
