import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import type { AreaRequest } from '../../domain/snapshot';
import { getFailureKind, type FixturesApi } from './fixturesApi';
import { toApiError } from './httpClient';
import * as schemas from './schemas';

function toAreaParams({ lat, lon, radiusKm, competitionIds }: AreaRequest) {
  return { lat, lon, radiusKm, competitionIds: competitionIds.join(',') || undefined };
}

export function createHttpFixturesApi(client: AxiosInstance): FixturesApi {
  /** Retries once when the service is unreachable. */
  async function getJson<Body>(
    path: string,
    schema: v.GenericSchema<Body>,
    signal: AbortSignal | undefined,
    params?: object,
  ): Promise<Body> {
    async function sendRequest(): Promise<Body> {
      try {
        return v.parse(schema, (await client.get<unknown>(path, { params, signal })).data);
      } catch (error) {
        throw toApiError(error);
      }
    }

    try {
      return await sendRequest();
    } catch (error) {
      if (signal?.aborted || getFailureKind(error) !== 'unreachable') throw error;
      return sendRequest();
    }
  }

  return {
    getFixtures: (request, signal) =>
      getJson('/v1/fixtures', schemas.fixtureSetSchema, signal, {
        from: new Date(request.fromMs).toISOString(),
        to: new Date(request.toMs).toISOString(),
        ...toAreaParams(request),
      }),
    getFixtureCounts: (area, timeZone, signal) =>
      getJson('/v1/fixture-counts', schemas.fixtureCountsSchema, signal, {
        ...toAreaParams(area),
        timeZone,
      }),
    getMatches: (ids, signal) =>
      getJson('/v1/matches', schemas.fixtureSetSchema, signal, { ids: ids.join(',') }),
    getStadium: (id, signal) =>
      getJson(`/v1/stadiums/${encodeURIComponent(id)}`, schemas.stadiumDetailSchema, signal),
    getClub: (id, signal) =>
      getJson(`/v1/clubs/${encodeURIComponent(id)}`, schemas.clubDetailSchema, signal),
    getCompetitions: (signal) =>
      getJson('/v1/competitions', v.array(schemas.competitionSchema), signal),
    getMeta: (signal) => getJson('/v1/meta', schemas.metaSchema, signal),
    search: (query, signal) =>
      getJson('/v1/search', schemas.searchResultsSchema, signal, { q: query }),
    searchPlaces: (query, signal) =>
      getJson('/v1/places', schemas.placesSchema, signal, { q: query }),
    async getDriveMinutes(from, to, signal) {
      const params = { fromLat: from.lat, fromLon: from.lon, toLat: to.lat, toLon: to.lon };
      return (await getJson('/v1/eta', schemas.etaSchema, signal, params)).driveMinutes;
    },
  };
}
