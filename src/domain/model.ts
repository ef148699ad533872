import type { components } from '../api.generated';

type Schemas = components['schemas'];

export type Club = Schemas['Club'];
export type ClubDetail = Schemas['ClubDetail'];
export type Competition = Schemas['Competition'];
export type EventBatch = Schemas['EventBatch'];
export type FixtureCounts = Schemas['FixtureCounts'];
export type FixtureSet = Schemas['FixtureSet'];
export type Match = Schemas['Match'];
export type Meta = Schemas['Meta'];
export type Place = Schemas['Place'];
export type SearchResults = Schemas['SearchResults'];
export type Stadium = Schemas['Stadium'];
export type StadiumDetail = Schemas['StadiumDetail'];
export type TelemetryEvent = Schemas['TelemetryEvent'];

/** A match together with the entities it refers to. */
export interface Fixture {
  match: Match;
  homeClub: Club;
  awayClub: Club;
  stadium: Stadium;
  competition: Competition;
}

export interface Anchor {
  type: 'device' | 'place';
  /** Empty for the device, whose label is translated on display. */
  label: string;
  /** Kept for the place's entry in Saved Places. */
  description: string;
  lat: number;
  lon: number;
}
