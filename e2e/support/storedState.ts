import { NOW } from '../environment/settings.js';
import type { Place } from './places.js';

export interface StoredState {
  anchor?: Place;
  radiusKm?: number;
  savedPlaces?: Place[];
}

/** The localStorage items of a user who has answered the first-launch card. */
export function createStorageItems({ anchor, radiusKm = 100, savedPlaces = [] }: StoredState) {
  const active = anchor ? { type: 'place', ...anchor } : null;
  const values = {
    settings: { theme: 'system', unit: 'km', analyticsEnabled: true, locationPrompted: true },
    anchors: { active, lastPlace: active, followsDevice: false },
    filter: {
      preset: 'd7',
      startDate: '2026-03-11',
      endDate: '2026-03-17',
      radiusKm,
      competitionIds: [],
      groupBy: 'country',
    },
    savedPlaces: savedPlaces.map((place, sortIndex) => ({
      ...place,
      id: place.label,
      createdAt: NOW.toISOString(),
      sortIndex,
    })),
  };
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify({ version: 1, value })]),
  );
}
