import * as v from 'valibot';
import { isValidRange } from '../../domain/dateRange';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, type FilterState } from '../../domain/filter';
import type { Anchor } from '../../domain/model';
import type { SavedPlace } from '../../domain/savedPlaces';
import type { RecentSearch } from '../../domain/search';
import type { CacheSnapshot } from '../../domain/snapshot';
import type { TripEntry } from '../../domain/trip';
import {
  calendarDateSchema,
  clubSchema,
  competitionSchema,
  coordinateEntries,
  fixtureSetSchema,
  matchSchema,
  stadiumSchema,
  timestampSchema,
} from '../api/schemas';
import type { StoredValue } from './storedValue';

/** A list in which one unreadable item does not cost the others. */
function defineStoredList<Item>(
  key: string,
  itemSchema: v.GenericSchema<Item>,
): StoredValue<Item[]> {
  const keepValidItems = (items: unknown[]) =>
    items.filter((item): item is Item => v.is(itemSchema, item));
  return {
    key,
    version: 1,
    schema: v.array(itemSchema),
    recoverySchema: v.pipe(v.array(v.unknown()), v.transform(keepValidItems)),
  };
}

const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  unit: v.picklist(['km', 'mi']),
  analyticsEnabled: v.boolean(),
  locationPrompted: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  unit: 'km',
  analyticsEnabled: true,
  locationPrompted: false,
};

export const STORED_SETTINGS: StoredValue<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  // An unreadable analytics switch may have been off.
  recoverySchema: v.object({
    theme: v.fallback(settingsSchema.entries.theme, DEFAULT_SETTINGS.theme),
    unit: v.fallback(settingsSchema.entries.unit, DEFAULT_SETTINGS.unit),
    analyticsEnabled: v.fallback(v.boolean(), false),
    locationPrompted: v.fallback(v.boolean(), false),
  }),
};

const anchorSchema = v.object({
  type: v.picklist(['device', 'place']),
  label: v.string(),
  description: v.string(),
  ...coordinateEntries,
});

export interface Anchors {
  active: Anchor | null;
  /** The fallback when the device's position is unavailable. */
  lastPlace: Anchor | null;
  /** Stays true through a location timeout, so that the next foreground tries again. */
  followsDevice: boolean;
}

export const STORED_ANCHORS: StoredValue<Anchors> = {
  key: 'anchors',
  version: 1,
  schema: v.object({
    active: v.nullable(anchorSchema),
    lastPlace: v.nullable(anchorSchema),
    followsDevice: v.boolean(),
  }),
};

const filterSchema = v.pipe(
  v.object({
    preset: v.picklist(['d7', 'd14', 'custom']),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    radiusKm: v.pipe(v.number(), v.minValue(MIN_RADIUS_KM), v.maxValue(MAX_RADIUS_KM)),
    competitionIds: v.array(v.string()),
    groupBy: v.picklist(['country', 'name']),
  }),
  v.check((filter) => isValidRange(filter)),
);

export const STORED_FILTER: StoredValue<FilterState> = {
  key: 'filter',
  version: 1,
  schema: filterSchema,
};

export const STORED_SNAPSHOT: StoredValue<CacheSnapshot | null> = {
  key: 'snapshot',
  version: 1,
  schema: v.object({
    anchor: anchorSchema,
    filter: filterSchema,
    request: v.object({
      ...coordinateEntries,
      radiusKm: v.number(),
      competitionIds: v.array(v.string()),
      fromMs: v.number(),
      toMs: v.number(),
    }),
    fixtureSet: fixtureSetSchema,
    loadedAt: timestampSchema,
  }),
};

export const STORED_PLACES = defineStoredList<SavedPlace>(
  'savedPlaces',
  v.object({
    id: v.string(),
    label: v.string(),
    description: v.string(),
    ...coordinateEntries,
    createdAt: timestampSchema,
    sortIndex: v.number(),
  }),
);

export const STORED_RECENT_SEARCHES = defineStoredList<RecentSearch>(
  'recentSearches',
  v.object({ id: v.string(), query: v.string(), createdAt: timestampSchema }),
);

const matchStateEntries = { match: matchSchema, stadium: stadiumSchema, isListed: v.boolean() };

export const STORED_TRIP = defineStoredList<TripEntry>(
  'trip',
  v.object({
    ...matchStateEntries,
    homeClub: clubSchema,
    awayClub: clubSchema,
    competition: competitionSchema,
    acknowledged: v.object(matchStateEntries),
  }),
);

/** Minutes by `getRouteKey`. */
export type DriveTimes = Record<string, number>;

export const STORED_DRIVE_TIMES: StoredValue<DriveTimes> = {
  key: 'tripDriveTimes',
  version: 1,
  schema: v.record(v.string(), v.number()),
};
