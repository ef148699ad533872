import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/AppContext';
import { useSelection } from '../context/SelectionContext';
import { groupByDay, listStadiumPins } from '../domain/fixtures';
import { applyTripUpdates } from '../domain/mergeFixtures';
import { listViewFixtures, type SnapshotView } from '../domain/snapshot';

/** On a weak connection, the trip's small request can succeed while the snapshot's times out. */
function useUpdatedView(): SnapshotView | null {
  const { view } = useSelection();
  const entries = useStore(useServices().stores.trip);
  return useMemo(() => {
    if (!view) return null;
    const { snapshot } = view;
    const fixtureSet = applyTripUpdates(snapshot.fixtureSet, entries);
    return fixtureSet === snapshot.fixtureSet
      ? view
      : { ...view, snapshot: { ...snapshot, fixtureSet } };
  }, [view, entries]);
}

/** The list and pins of the selection on display. */
export function useNearbyFixtures() {
  const view = useUpdatedView();
  return useMemo(() => {
    const fixtures = view ? listViewFixtures(view) : [];
    return {
      matchCount: fixtures.length,
      sections: groupByDay(fixtures),
      pins: listStadiumPins(fixtures),
      hasSamples: fixtures.some(({ competition }) => competition.isSample),
    };
  }, [view]);
}
