import { useDeviceState } from '../context/AppContext';
import { MAX_RADIUS_KM } from '../domain/filter';
import { findAlternatives, type Alternatives } from '../domain/fixtureCounts';
import type { Selection } from '../domain/snapshot';
import { useFixtureCounts } from './useSeason';

/** The dates and distance that would find matches for a selection without any. */
export function useAlternatives({ anchor, filter }: Selection): Alternatives | undefined {
  const today = useDeviceState((device) => device.today);
  // The widest radius tells both what a wider distance and what other dates would find.
  const counts = useFixtureCounts(anchor, { ...filter, radiusKm: MAX_RADIUS_KM }).data;
  return counts && findAlternatives(counts, { anchor, filter }, today);
}
