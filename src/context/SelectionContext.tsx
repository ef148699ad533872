import { useMemo, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { FilterState } from '../domain/filter';
import type { Anchor } from '../domain/model';
import {
  createOriginalView,
  findSnapshotView,
  type CacheSnapshot,
  type SnapshotView,
} from '../domain/snapshot';
import { useCurrentFilter } from '../hooks/useCurrentFilter';
import { useFixturesQuery } from '../hooks/useFixturesQuery';
import { useDeviceState, useServices } from './AppContext';
import { createRequiredContext } from './createRequiredContext';

interface SelectionState {
  /** The anchor and filter on display, which are the snapshot's own while it stands in. */
  anchor: Anchor | null;
  filter: FilterState;
  /** Where distances and drives start outside the Map: the device's current position, if followed. */
  origin: Anchor | null;
  /** Null when there are no matches on the device for this selection. */
  view: SnapshotView | null;
  isOffline: boolean;
  loadError: unknown;
  isFetching: boolean;
  setAnchor: (anchor: Anchor) => void;
  updateFilter: (change: Partial<FilterState>) => void;
  restoreSnapshot: (snapshot: CacheSnapshot) => void;
  refetch: () => void;
}

const [SelectionContext, useSelection] = createRequiredContext<SelectionState>('SelectionContext');

export { useSelection };

export function SelectionProvider({ children }: PropsWithChildren) {
  const { stores } = useServices();
  const timeZone = useDeviceState((device) => device.timeZone);
  const anchor = useStore(stores.anchors, (anchors) => anchors.active);
  const storedSnapshot = useStore(stores.snapshot);
  const filter = useCurrentFilter();
  const { loadedSnapshot, loadError, isOffline, isFetching, refetch } = useFixturesQuery(
    anchor,
    filter,
  );
  // An edit is pending until a load replaces the snapshot that was stored when it was made.
  const [snapshotAtEdit, setSnapshotAtEdit] = useState<CacheSnapshot | null>(null);
  const hasPendingEdit = snapshotAtEdit === storedSnapshot;

  const snapshot = loadedSnapshot ?? storedSnapshot;
  const selectedView = useMemo(
    () => snapshot && anchor && findSnapshotView(snapshot, { anchor, filter }, timeZone),
    [snapshot, anchor, filter, timeZone],
  );

  // Until the user asks for something else, the last loaded matches are better than none.
  const needsFallback = !selectedView && !hasPendingEdit && (anchor !== null || isOffline);
  const fallbackView = useMemo(
    () => (needsFallback && storedSnapshot ? createOriginalView(storedSnapshot) : null),
    [needsFallback, storedSnapshot],
  );

  const state = useMemo<SelectionState>(() => {
    const view = selectedView ?? fallbackView;
    const displayedFilter = view?.filter ?? filter;

    function setAnchor(nextAnchor: Anchor): void {
      setSnapshotAtEdit(stores.snapshot.getState());
      const followsDevice = nextAnchor.type === 'device';
      void stores.anchors.update(({ lastPlace }) => ({
        active: nextAnchor,
        lastPlace: followsDevice ? lastPlace : nextAnchor,
        followsDevice,
      }));
    }

    /** A snapshot's device anchor is an earlier position, which must not replace the current one. */
    function adoptAnchor(snapshotAnchor: Anchor): void {
      if (snapshotAnchor.type !== 'device' || anchor?.type !== 'device') setAnchor(snapshotAnchor);
    }

    const displayedAnchor = view?.anchor ?? anchor;
    return {
      anchor: displayedAnchor,
      origin: anchor?.type === 'device' ? anchor : displayedAnchor,
      filter: displayedFilter,
      view,
      isOffline,
      loadError,
      isFetching,
      setAnchor,
      updateFilter(change) {
        setSnapshotAtEdit(stores.snapshot.getState());
        if (fallbackView) adoptAnchor(fallbackView.anchor);
        void stores.filter.update(() => ({ ...displayedFilter, ...change }));
      },
      restoreSnapshot(snapshot) {
        adoptAnchor(snapshot.anchor);
        void stores.filter.update(() => snapshot.filter);
        setSnapshotAtEdit(null);
      },
      refetch: () => void refetch(),
    };
  }, [
    selectedView,
    fallbackView,
    anchor,
    filter,
    isOffline,
    loadError,
    isFetching,
    refetch,
    stores,
  ]);

  return <SelectionContext value={state}>{children}</SelectionContext>;
}
