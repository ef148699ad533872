import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDeviceState, useServices } from '../context/AppContext';
import { addCalendarDays } from '../domain/calendarDate';
import { countMatchesByDay } from '../domain/fixtureCounts';
import type { FilterState } from '../domain/filter';
import type { Anchor } from '../domain/model';
import { createAreaRequest } from '../domain/snapshot';

const SEASON_STALE_TIME_MS = 300_000;

export type AreaFilter = Pick<FilterState, 'radiusKm' | 'competitionIds'>;

export function useCompetitions() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['competitions'],
    queryFn: ({ signal }) => api.getCompetitions(signal),
    staleTime: SEASON_STALE_TIME_MS,
  });
}

/** `lastDate` is undefined while it is unknown. */
export function useSeasonEnd() {
  const { api } = useServices();
  const today = useDeviceState((device) => device.today);
  const { data: meta } = useQuery({
    queryKey: ['meta'],
    queryFn: ({ signal }) => api.getMeta(signal),
    staleTime: SEASON_STALE_TIME_MS,
  });
  const lastDate = meta && (meta.lastSeasonDate ?? addCalendarDays(today, -1));
  return { lastDate, isSeasonOver: lastDate !== undefined && lastDate < today };
}

export function useFixtureCounts(anchor: Anchor | null, filter: AreaFilter) {
  const { api } = useServices();
  const timeZone = useDeviceState((device) => device.timeZone);
  const area = anchor && createAreaRequest(anchor, filter);
  return useQuery({
    queryKey: ['fixtureCounts', area, timeZone],
    queryFn: area ? ({ signal }) => api.getFixtureCounts(area, timeZone, signal) : skipToken,
    staleTime: SEASON_STALE_TIME_MS,
  });
}

/** The season's days with matches inside the filter's radius. */
export function useMatchDays(anchor: Anchor | null, filter: AreaFilter) {
  const query = useFixtureCounts(anchor, filter);
  const counts = query.data;
  const days = useMemo(
    () => (counts && anchor ? countMatchesByDay(counts, anchor, filter.radiusKm) : []),
    [counts, anchor, filter.radiusKm],
  );
  return { days, query };
}
