import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/AppContext';
import { useFormatter } from '../context/FormatterContext';
import type { Place } from '../domain/model';
import type { NamedPlace } from '../domain/savedPlaces';
import {
  countHits,
  MIN_QUERY_LENGTH,
  searchFixtureSet,
  toSearchHits,
  type SearchHits,
} from '../domain/search';
import { matchesQuery } from '../domain/textMatch';
import type { Formatter } from '../i18n/formatter';
import { useIsOffline } from './queryStatus';
import { useStoredFixtureSet } from './useStoredFixtureSet';

const DEBOUNCE_MS = 250;

export interface PlaceHit extends NamedPlace {
  subtitle: string;
}

export interface SearchOutcome extends SearchHits {
  query: string;
  places: PlaceHit[];
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** A place found by an alternate name is labelled with it, since that is the name the user knows. */
function toPlaceHit(place: Place, formatter: Formatter): PlaceHit {
  const { label, matchedName, region, countryCode, lat, lon } = place;
  const country = formatter.getCountryName(countryCode);
  const subtitleParts = [matchedName ? label : region !== label && region, country];
  return {
    label: matchedName ?? label,
    description: `${label}, ${country}`,
    subtitle: subtitleParts.filter(Boolean).join(', '),
    lat,
    lon,
  };
}

/** Searches the service, or the stored matches and Saved Places when it is unreachable. */
export function useSearch(text: string) {
  const { api, stores, telemetry } = useServices();
  const formatter = useFormatter();
  const storedSet = useStoredFixtureSet();
  const savedPlaces = useStore(stores.places);
  const query = useDebouncedText(text.trim());
  const isSearchable = query.length >= MIN_QUERY_LENGTH;

  const search = useQuery({
    queryKey: ['search', query],
    queryFn: async ({ signal }) => {
      const [places, results] = await Promise.all([
        api.searchPlaces(query, signal),
        api.search(query, signal),
      ]);
      const hits = toSearchHits(results);
      const resultCount = places.length + countHits(hits);
      void telemetry.track({ name: 'search_performed', resultCount });
      return { query, places, hits };
    },
    enabled: isSearchable,
    // Results stay while the user extends or shortens a query, but not for an unrelated one.
    placeholderData: (previous) =>
      previous && (query.startsWith(previous.query) || previous.query.startsWith(query))
        ? previous
        : undefined,
  });

  const hasCurrentData = search.data?.query === query;
  const isOffline = useIsOffline(search) && !hasCurrentData;
  const { data } = search;

  const outcome = useMemo((): SearchOutcome | null => {
    if (!isSearchable) return null;
    if (isOffline) {
      const places = savedPlaces
        .filter((place) => matchesQuery([place.label, place.description], query))
        .map((place) => ({ ...place, subtitle: place.description }));
      return { query, places, ...searchFixtureSet(storedSet, query) };
    }
    if (!data) return null;
    const places = data.places.map((place) => toPlaceHit(place, formatter));
    return { query: data.query, places, ...data.hits };
  }, [isSearchable, isOffline, data, query, savedPlaces, storedSet, formatter]);

  return { outcome, isOffline, isFetching: search.isFetching, refetch: search.refetch };
}
