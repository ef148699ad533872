import * as v from 'valibot';
import { isCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type {
  Club,
  ClubDetail,
  Competition,
  FixtureSet,
  Match,
  SearchResults,
  Stadium,
  StadiumDetail,
} from '../../domain/model';
import {
  hasFixtureLists,
  isClub,
  isCompetition,
  isFixtureSet,
  isMatch,
  isStadium,
} from './entityGuards';

export const calendarDateSchema = v.custom<CalendarDate>(isCalendarDate);
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const coordinateEntries = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

export const matchSchema = v.custom<Match>(isMatch);
export const clubSchema = v.custom<Club>(isClub);
export const stadiumSchema = v.custom<Stadium>(isStadium);
export const competitionSchema = v.custom<Competition>(isCompetition);
export const fixtureSetSchema = v.custom<FixtureSet>(isFixtureSet);

export const stadiumDetailSchema = v.custom<StadiumDetail>(
  (value) => isFixtureSet(value) && 'stadium' in value && isStadium(value.stadium),
);

export const clubDetailSchema = v.custom<ClubDetail>(
  (value) => isFixtureSet(value) && 'club' in value && isClub(value.club),
);

export const searchResultsSchema = v.custom<SearchResults>(
  (value) =>
    hasFixtureLists(value) &&
    'related' in value &&
    typeof value.related === 'object' &&
    isFixtureSet({ ...value.related, matches: value.matches }),
);

export const placesSchema = v.array(
  v.object({
    label: v.string(),
    ...coordinateEntries,
    region: v.nullable(v.string()),
    country: v.string(),
    countryCode: v.string(),
    matchedName: v.nullable(v.string()),
  }),
);

export const fixtureCountsSchema = v.object({
  stadiums: v.array(v.object(coordinateEntries)),
  days: v.array(
    v.object({
      date: calendarDateSchema,
      matchCount: v.number(),
      stadiumIndexes: v.array(v.number()),
    }),
  ),
});

export const metaSchema = v.object({ lastSeasonDate: v.nullable(calendarDateSchema) });

export const etaSchema = v.object({ driveMinutes: v.nullable(v.number()) });

export const problemSchema = v.object({ title: v.string(), status: v.number() });
