import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/AppContext';
import { useSelection } from '../context/SelectionContext';
import { groupByMonth, listFixtures, type FixtureSection } from '../domain/fixtures';
import type { ClubDetail, FixtureSet, StadiumDetail } from '../domain/model';
import { getFailureKind } from '../services/api/fixturesApi';
import { useIsOffline } from './queryStatus';
import { useStoredFixtureSet } from './useStoredFixtureSet';

export interface SeasonDetail<Detail> {
  /** From the device's storage until the server has answered. */
  detail: Detail | undefined;
  sections: FixtureSection[];
  listState: 'loading' | 'partial' | 'complete';
  isOffline: boolean;
  query: UseQueryResult;
}

function useSeasonDetail<Detail extends FixtureSet>(
  query: UseQueryResult<Detail>,
  storedDetail: Detail | undefined,
): SeasonDetail<Detail> {
  const { origin } = useSelection();
  const isOffline = useIsOffline(query);
  const isNotFound = getFailureKind(query.error) === 'notFound';
  const detail = isNotFound ? undefined : (query.data ?? storedDetail);
  const sections = useMemo(
    () => (detail ? groupByMonth(listFixtures(detail, origin)) : []),
    [detail, origin],
  );
  const incompleteState = isOffline ? 'partial' : 'loading';
  return {
    detail,
    sections,
    listState: query.data ? 'complete' : incompleteState,
    isOffline,
    query,
  };
}

export function useStadiumDetail(id: string): SeasonDetail<StadiumDetail> {
  const { api } = useServices();
  const storedSet = useStoredFixtureSet();
  const query = useQuery({
    queryKey: ['stadium', id],
    queryFn: ({ signal }) => api.getStadium(id, signal),
  });
  const storedDetail = useMemo(() => {
    const stadium = storedSet.stadiums.find((candidate) => candidate.id === id);
    const matches = storedSet.matches.filter((match) => match.stadiumId === id);
    return stadium && { ...storedSet, stadium, matches };
  }, [storedSet, id]);
  return useSeasonDetail(query, storedDetail);
}

export function useClubDetail(id: string): SeasonDetail<ClubDetail> {
  const { api } = useServices();
  const storedSet = useStoredFixtureSet();
  const query = useQuery({
    queryKey: ['club', id],
    queryFn: ({ signal }) => api.getClub(id, signal),
  });
  const storedDetail = useMemo(() => {
    const club = storedSet.clubs.find((candidate) => candidate.id === id);
    const matches = storedSet.matches.filter(
      (match) => match.homeClubId === id || match.awayClubId === id,
    );
    return club && { ...storedSet, club, matches };
  }, [storedSet, id]);
  return useSeasonDetail(query, storedDetail);
}
