import type { UseQueryResult } from '@tanstack/react-query';
import { useDeviceState } from '../context/AppContext';

type QueryTimes = Pick<UseQueryResult, 'errorUpdatedAt' | 'dataUpdatedAt' | 'isError'>;

/** Unlike `isError`, this stays true while a retry is in flight, so that banners do not flicker. */
export function hasFailed(query: QueryTimes): boolean {
  return query.isError || query.errorUpdatedAt > query.dataUpdatedAt;
}

export function useIsOffline(query: QueryTimes): boolean {
  const isConnected = useDeviceState((device) => device.isConnected);
  return !isConnected || hasFailed(query);
}
