import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/ui/toast';
import { useDeviceState, useServices } from '../context/AppContext';
import { hasEnded } from '../domain/kickoff';
import type { Fixture } from '../domain/model';
import {
  createTripEntry,
  getRouteKey,
  listTripDays,
  sortTripEntries,
  type TripEntry,
} from '../domain/trip';
import { listTripChanges } from '../domain/tripChanges';
import { createTripLeg, type TripLeg } from '../domain/tripLeg';

export function useTrip() {
  const entries = useStore(useServices().stores.trip);
  const nowMs = useDeviceState((device) => device.nowMs);
  return useMemo(() => {
    const sortedEntries = sortTripEntries(entries);
    const upcomingEntries = sortedEntries.filter((entry) => !hasEnded(entry.match, nowMs));
    return {
      upcomingEntries,
      days: listTripDays(upcomingEntries),
      pastEntries: sortedEntries.filter((entry) => hasEnded(entry.match, nowMs)).reverse(),
      // A match that moved to an earlier date can end while the user still expects it.
      changedEntries: sortedEntries.filter(
        (entry) =>
          listTripChanges(entry).length > 0 &&
          !(hasEnded(entry.match, nowMs) && hasEnded(entry.acknowledged.match, nowMs)),
      ),
    };
  }, [entries, nowMs]);
}

export function useTripLeg(from: Fixture, to: Fixture): TripLeg {
  const routeKey = getRouteKey(from.stadium, to.stadium);
  const driveMinutes = useStore(
    useServices().stores.driveTimes,
    (times) => times[routeKey] ?? null,
  );
  return createTripLeg(from, to, driveMinutes);
}

export function useIsInTrip(matchId: string): boolean {
  return useStore(useServices().stores.trip, (entries) =>
    entries.some((entry) => entry.match.id === matchId),
  );
}

export function useTripActions() {
  const { t } = useTranslation();
  const { stores, telemetry } = useServices();

  const excludeMatch = (entries: TripEntry[], matchId: string) =>
    entries.filter((entry) => entry.match.id !== matchId);

  const putEntry = (entry: TripEntry) =>
    stores.trip.update((entries) => [...excludeMatch(entries, entry.match.id), entry]);

  return {
    async addMatch(fixture: Fixture, isListed: boolean) {
      void telemetry.track({ name: 'trip_match_added' });
      if (await putEntry(createTripEntry(fixture, isListed))) showToast(t('trip.added'));
    },
    removeMatch(matchId: string) {
      const entry = stores.trip.getState().find(({ match }) => match.id === matchId);
      if (!entry) return;
      showToast(t('trip.removed'), { label: t('common.undo'), onPress: () => putEntry(entry) });
      void stores.trip.update((entries) => excludeMatch(entries, matchId));
    },
    dismissChanges: (entry: TripEntry) => void putEntry(createTripEntry(entry, entry.isListed)),
  };
}
