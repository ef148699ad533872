import { isSameRange, toInterval, type Interval } from './dateRange';
import { calculateDistanceKm, roundCoordinates, type Coordinates } from './distance';
import { advanceFilter, type FilterState } from './filter';
import { filterFixtures, listFixtures, type FixtureCriteria, type ListedFixture } from './fixtures';
import type { Anchor, FixtureSet } from './model';

/** Rounding to 0.1° moves a point by at most 7.9 km. */
const ROUNDING_MARGIN_KM = 10;

export interface Selection {
  anchor: Anchor;
  filter: FilterState;
}

export interface AreaRequest extends Coordinates {
  radiusKm: number;
  competitionIds: string[];
}

export type FixturesRequest = AreaRequest & FixtureCriteria;

export interface CacheSnapshot extends Selection {
  request: FixturesRequest;
  fixtureSet: FixtureSet;
  loadedAt: string;
}

/** A selection that `snapshot` can answer completely. */
export interface SnapshotView extends Selection {
  interval: Interval;
  snapshot: CacheSnapshot;
}

/** The exact anchor never leaves the device. */
export function createAreaRequest(
  anchor: Coordinates,
  { radiusKm, competitionIds }: Pick<FilterState, 'radiusKm' | 'competitionIds'>,
): AreaRequest {
  return {
    ...roundCoordinates(anchor, 1),
    radiusKm: radiusKm + ROUNDING_MARGIN_KM,
    competitionIds,
  };
}

export function createFixturesRequest(selection: Selection, timeZone: string): FixturesRequest {
  const { anchor, filter } = selection;
  return { ...createAreaRequest(anchor, filter), ...toInterval(filter, timeZone) };
}

function isCovered({ anchor, filter, interval, snapshot: { request } }: SnapshotView): boolean {
  const areCompetitionsCovered =
    request.competitionIds.length === 0 ||
    (filter.competitionIds.length > 0 &&
      filter.competitionIds.every((id) => request.competitionIds.includes(id)));
  return (
    areCompetitionsCovered &&
    interval.fromMs >= request.fromMs &&
    interval.toMs <= request.toMs &&
    calculateDistanceKm(request, anchor) + filter.radiusKm <= request.radiusKm
  );
}

/** The snapshot as it was loaded. */
export function createOriginalView(snapshot: CacheSnapshot): SnapshotView {
  return { anchor: snapshot.anchor, filter: snapshot.filter, interval: snapshot.request, snapshot };
}

/**
 * Returns the view of `snapshot` for `selection`, or null when the selection needs more data.
 * What changed without the user's action (a preset's dates, the device's zone or position) yields
 * to the snapshot's own value.
 */
export function findSnapshotView(
  snapshot: CacheSnapshot,
  { anchor, filter }: Selection,
  timeZone: string,
): SnapshotView | null {
  const exactView = { anchor, filter, interval: toInterval(filter, timeZone), snapshot };
  if (isCovered(exactView)) return exactView;

  const { startDate, endDate } = snapshot.filter;
  // `advanceFilter` resets an expired custom range to seven days.
  const advancedPreset = advanceFilter(snapshot.filter, filter.startDate).preset;
  const hasSameDates =
    filter.preset === 'custom'
      ? isSameRange(filter, snapshot.filter)
      : filter.preset === advancedPreset;
  const followsDevice = anchor.type === 'device' && snapshot.anchor.type === 'device';
  const datesView = hasSameDates
    ? { ...exactView, filter: { ...filter, startDate, endDate }, interval: snapshot.request }
    : exactView;
  if (isCovered(datesView)) return datesView;

  const anchorView = { ...datesView, anchor: snapshot.anchor };
  return followsDevice && isCovered(anchorView) ? anchorView : null;
}

export function listViewFixtures({
  snapshot,
  anchor,
  filter,
  interval,
}: SnapshotView): ListedFixture[] {
  const { fromMs, toMs } = interval;
  return filterFixtures(listFixtures(snapshot.fixtureSet, anchor), { ...filter, fromMs, toMs });
}
