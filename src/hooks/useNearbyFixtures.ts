import { useMemo } from 'react';
import { useSelection } from '../context/SelectionContext';
import { groupByDay, listStadiumPins } from '../domain/fixtures';
import { listViewFixtures } from '../domain/snapshot';

/** The list and pins of the selection on display. */
export function useNearbyFixtures() {
  const { view } = useSelection();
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
