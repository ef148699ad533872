import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/AppContext';
import { mergeFixtures } from '../domain/mergeFixtures';
import type { FixtureSet } from '../domain/model';

/** Everything that is available offline: the snapshot and the trip. */
export function useStoredFixtureSet(): FixtureSet {
  const { stores } = useServices();
  const snapshotSet = useStore(stores.snapshot, (snapshot) => snapshot?.fixtureSet);
  const tripEntries = useStore(stores.trip);
  return useMemo(() => mergeFixtures(snapshotSet, tripEntries), [snapshotSet, tripEntries]);
}
