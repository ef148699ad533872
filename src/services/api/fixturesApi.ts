import type { Coordinates } from '../../domain/distance';
import type {
  ClubDetail,
  Competition,
  FixtureCounts,
  FixtureSet,
  Meta,
  Place,
  SearchResults,
  StadiumDetail,
} from '../../domain/model';
import type { AreaRequest, FixturesRequest } from '../../domain/snapshot';

export type ApiFailure =
  /** No answer, a 5xx, or an answer that is not from the fixtures service. */
  { kind: 'unreachable' } | { kind: 'notFound' } | { kind: 'rejected'; status: number };

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    options?: ErrorOptions,
  ) {
    super(`Request to the fixtures service failed: ${JSON.stringify(failure)}`, options);
    this.name = 'ApiError';
  }
}

export function getFailureKind(error: unknown): ApiFailure['kind'] | null {
  return error instanceof ApiError ? error.failure.kind : null;
}

/** Every method rejects with an `ApiError`. */
export interface FixturesApi {
  getFixtures(request: FixturesRequest, signal?: AbortSignal): Promise<FixtureSet>;
  getFixtureCounts(
    area: AreaRequest,
    timeZone: string,
    signal?: AbortSignal,
  ): Promise<FixtureCounts>;
  getMatches(ids: string[], signal?: AbortSignal): Promise<FixtureSet>;
  getStadium(id: string, signal?: AbortSignal): Promise<StadiumDetail>;
  getClub(id: string, signal?: AbortSignal): Promise<ClubDetail>;
  getCompetitions(signal?: AbortSignal): Promise<Competition[]>;
  getMeta(signal?: AbortSignal): Promise<Meta>;
  search(query: string, signal?: AbortSignal): Promise<SearchResults>;
  searchPlaces(query: string, signal?: AbortSignal): Promise<Place[]>;
  /** Null when no road connects the points. */
  getDriveMinutes(from: Coordinates, to: Coordinates, signal?: AbortSignal): Promise<number | null>;
}

/** The limit of `/v1/matches`. */
export const MAX_MATCH_IDS_PER_REQUEST = 100;
