import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDeviceState, useServices } from '../context/AppContext';
import { countRangeDays } from '../domain/dateRange';
import type { FilterState } from '../domain/filter';
import type { Anchor } from '../domain/model';
import { createFixturesRequest } from '../domain/snapshot';
import { hasNewerMatch } from '../domain/trip';
import { useIsOffline } from './queryStatus';

/** Loads the matches of a selection. Each load of the current selection replaces the snapshot. */
export function useFixturesQuery(anchor: Anchor | null, filter: FilterState) {
  const { api, stores, telemetry } = useServices();
  const timeZone = useDeviceState((device) => device.timeZone);
  const request = useMemo(
    () => anchor && createFixturesRequest({ anchor, filter }, timeZone),
    [anchor, filter, timeZone],
  );

  const query = useQuery({
    queryKey: ['fixtures', request],
    queryFn: request
      ? async ({ client, signal }) => {
          const fixtureSet = await api.getFixtures(request, signal);
          if (hasNewerMatch(stores.trip.getState(), fixtureSet.matches)) {
            void client.invalidateQueries({ queryKey: ['trip'] });
          }
          void telemetry.track({
            name: 'fixtures_loaded',
            matchCount: fixtureSet.matches.length,
            radiusKm: filter.radiusKm,
            dayCount: countRangeDays(filter),
          });
          return { fixtureSet, loadedAt: new Date().toISOString() };
        }
      : skipToken,
    // Only the snapshot outlives a selection; an older cached response must not replace it.
    gcTime: 0,
  });

  const { data, isFetching, refetch } = query;
  const loadedSnapshot = useMemo(
    () => (anchor && request && data ? { anchor, filter, request, ...data } : null),
    [anchor, filter, request, data],
  );

  useEffect(() => {
    if (loadedSnapshot) void stores.snapshot.update(() => loadedSnapshot);
  }, [loadedSnapshot, stores]);

  return {
    loadedSnapshot,
    loadError: query.error,
    isOffline: useIsOffline(query),
    isFetching,
    refetch,
  };
}
