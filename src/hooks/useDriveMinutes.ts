import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/AppContext';
import { roundCoordinates, type Coordinates } from '../domain/distance';
import type { FixturesApi } from '../services/api/fixturesApi';

export function getDriveQueryOptions(api: FixturesApi, from: Coordinates | null, to: Coordinates) {
  return queryOptions({
    queryKey: ['driveMinutes', from?.lat, from?.lon, to.lat, to.lon],
    queryFn: from ? ({ signal }) => api.getDriveMinutes(from, to, signal) : skipToken,
    staleTime: Infinity,
  });
}

/** The anchor is rounded to 0.01° before it is sent. */
export function useDriveMinutesFromAnchor(anchor: Coordinates | null, destination: Coordinates) {
  const { api } = useServices();
  return useQuery(getDriveQueryOptions(api, anchor && roundCoordinates(anchor, 2), destination));
}
