import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/AppContext';
import { listFixtures } from '../domain/fixtures';
import type { Fixture } from '../domain/model';
import { isLaterVersion } from '../domain/trip';
import type { RootNavigation } from '../navigation/routes';

interface MatchLookup {
  /** The last known details, which remain after the service stops listing the match. */
  fixture: Fixture | null;
  isListed: boolean;
}

const getMatchQueryKey = (matchId: string) => ['match', matchId];

function hasChanged(before: MatchLookup, after: MatchLookup): boolean {
  return (
    before.isListed !== after.isListed ||
    before.fixture?.match.updatedAt !== after.fixture?.match.updatedAt
  );
}

export function useMatch(matchId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: getMatchQueryKey(matchId),
    queryFn: async ({ client, queryKey, signal }): Promise<MatchLookup> => {
      const [fixture] = listFixtures(await api.getMatches([matchId], signal), null);
      const isListed = fixture !== undefined;
      const lastLookup = client.getQueryData<MatchLookup>(queryKey);
      const lookup = { fixture: fixture ?? lastLookup?.fixture ?? null, isListed };
      if (lastLookup && hasChanged(lastLookup, lookup)) {
        // The lists and the trip under this screen still show the earlier details.
        void client.invalidateQueries({ predicate: (query) => query.queryKey[0] !== queryKey[0] });
      }
      return lookup;
    },
  });
}

/** Seeds the query cache with `fixture`, so that Match Detail is drawn at once and works offline. */
export function useOpenMatch(): (fixture: Fixture, isListed: boolean) => void {
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  return (fixture, isListed) => {
    const { id } = fixture.match;
    queryClient.setQueryData<MatchLookup>(getMatchQueryKey(id), (cached) => {
      const isCacheNewer = cached?.fixture && isLaterVersion(cached.fixture.match, fixture.match);
      return isCacheNewer ? cached : { fixture, isListed };
    });
    navigation.push('MatchDetail', { matchId: id });
  };
}
