// The fixed data of the FixturesApi fake. "Today" is Wednesday 13 January 2027.
import type { Place } from '../src/domain/model';
import {
  BERNABEU,
  buildClub,
  buildFixture,
  CHAMPIONSHIP,
  FALMER,
  LA_LIGA,
  LONDON,
  MADRID,
  THE_VALLEY,
  VILLA_PARK,
} from './builders';

export const ARSENAL_CHELSEA = buildFixture();

export const CHARLTON_MILLWALL = buildFixture({
  homeClub: buildClub('Charlton'),
  awayClub: buildClub('Millwall'),
  stadium: THE_VALLEY,
  competition: CHAMPIONSHIP,
  kickoffUtc: '2027-01-16T19:00:00Z',
});

export const BRIGHTON_FULHAM = buildFixture({
  homeClub: buildClub('Brighton'),
  awayClub: buildClub('Fulham'),
  stadium: FALMER,
  kickoffUtc: '2027-01-17T14:00:00Z',
});

export const VILLA_EVERTON = buildFixture({
  homeClub: buildClub('Aston Villa'),
  awayClub: buildClub('Everton'),
  stadium: VILLA_PARK,
  kickoffUtc: '2027-01-18T20:00:00Z',
});

export const ARSENAL_LEEDS = buildFixture({
  awayClub: buildClub('Leeds'),
  kickoffUtc: '2027-01-23T15:00:00Z',
});

export const ARSENAL_BURNLEY = buildFixture({
  awayClub: buildClub('Burnley'),
  kickoffUtc: '2027-03-06T15:00:00Z',
});

export const MADRID_SEVILLA = buildFixture({
  homeClub: buildClub('Real Madrid'),
  awayClub: buildClub('Sevilla'),
  stadium: BERNABEU,
  competition: LA_LIGA,
  kickoffUtc: '2027-01-17T20:00:00Z',
  stadiumUtcOffsetMinutes: 60,
});

/** Not in kick-off order, so that the app has to sort. */
export const SEASON = [
  ARSENAL_BURNLEY,
  BRIGHTON_FULHAM,
  ARSENAL_LEEDS,
  CHARLTON_MILLWALL,
  VILLA_EVERTON,
  MADRID_SEVILLA,
  ARSENAL_CHELSEA,
];

/** Within 100 km of London over 7 days. */
export const LONDON_WEEK = [ARSENAL_CHELSEA, CHARLTON_MILLWALL, BRIGHTON_FULHAM];
export const LONDON_WEEK_TEAMS = ['Arsenal v Chelsea', 'Charlton v Millwall', 'Brighton v Fulham'];

export const PLACES: Place[] = [
  { ...LONDON, region: 'England', country: 'United Kingdom', countryCode: 'GB', matchedName: null },
  { ...MADRID, region: 'Madrid', country: 'Spain', countryCode: 'ES', matchedName: null },
];
