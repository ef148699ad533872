import { useQueries, useQuery } from '@tanstack/react-query';
import { useDeviceState, useServices } from '../context/AppContext';
import { listFixtures } from '../domain/fixtures';
import { getMatchDayInterval, hasEnded } from '../domain/kickoff';
import type { Fixture } from '../domain/model';
import {
  listDriveCandidates,
  listReachableMatches,
  REACHABLE_RADIUS_KM,
} from '../domain/reachableMatches';
import { hasFailed } from './queryStatus';
import { getDriveQueryOptions } from './useDriveMinutes';

export function useReachableMatches(fixture: Fixture) {
  const { api } = useServices();
  const nowMs = useDeviceState((device) => device.nowMs);
  const { match, stadium } = fixture;
  const request = {
    lat: stadium.lat,
    lon: stadium.lon,
    radiusKm: REACHABLE_RADIUS_KM,
    competitionIds: [],
    ...getMatchDayInterval(match),
  };
  const dayQuery = useQuery({
    queryKey: ['matchDay', request],
    queryFn: async ({ signal }) => listFixtures(await api.getFixtures(request, signal), request),
  });

  const dayFixtures = (dayQuery.data ?? []).filter((other) => !hasEnded(other.match, nowMs));
  const candidates = listDriveCandidates(fixture, dayFixtures);
  const destinations = [...new Set(candidates.map((candidate) => candidate.stadium))];
  const driveQueries = useQueries({
    queries: destinations.map((destination) => getDriveQueryOptions(api, stadium, destination)),
  });
  const driveMinutesByMatchId = new Map(
    candidates.map((candidate) => [
      candidate.match.id,
      driveQueries[destinations.indexOf(candidate.stadium)]?.data ?? null,
    ]),
  );

  const incompleteQueries = [dayQuery, ...driveQueries].filter((query) => query.data === undefined);
  return {
    matches: listReachableMatches(fixture, dayFixtures, driveMinutesByMatchId),
    isOffline: incompleteQueries.some(hasFailed),
    isLoading: incompleteQueries.length > 0,
  };
}
