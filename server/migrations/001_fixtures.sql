-- Up Migration

CREATE TABLE competitions (
  id text PRIMARY KEY,
  name text NOT NULL,
  -- Null for a continental cup, whose country_name is the continent.
  country_code text,
  country_name text NOT NULL,
  association_code text NOT NULL,
  -- Null for a cup.
  tier integer,
  source_name text NOT NULL,
  last_checked_at timestamptz,
  last_result_date date,
  -- The oldest match that was in the past and had no result when the source was last read.
  first_missing_result_date date,
  -- True while the competition holds generated development fixtures.
  is_sample boolean NOT NULL DEFAULT false
);

CREATE TABLE stadiums (
  id text PRIMARY KEY,
  name text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  city text NOT NULL,
  country_code text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  capacity integer CHECK (capacity > 0),
  photo_url text,
  photo_author text,
  photo_license text,
  photo_page_url text
);

CREATE TABLE clubs (
  id text PRIMARY KEY,
  name text NOT NULL,
  short_name text NOT NULL,
  abbreviation text NOT NULL,
  -- Names that sources use. They resolve team names and are searchable.
  aliases text[] NOT NULL DEFAULT '{}',
  -- Searchable only: a nickname is often shared, so it never resolves a team name.
  nicknames text[] NOT NULL DEFAULT '{}',
  association_code text NOT NULL,
  primary_color text,
  website_url text,
  home_stadium_id text REFERENCES stadiums,
  -- The league in which the club most recently had fixtures.
  league_id text REFERENCES competitions
);

CREATE INDEX clubs_home_stadium_id_index ON clubs (home_stadium_id);

CREATE TABLE matches (
  id text PRIMARY KEY,
  competition_id text NOT NULL REFERENCES competitions,
  home_club_id text NOT NULL REFERENCES clubs,
  away_club_id text NOT NULL REFERENCES clubs,
  stadium_id text NOT NULL REFERENCES stadiums,
  kickoff_utc timestamptz NOT NULL,
  kickoff_confirmed boolean NOT NULL,
  has_kickoff_time boolean NOT NULL,
  stadium_utc_offset_minutes integer NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'postponed', 'cancelled', 'played')),
  round_name text,
  updated_at timestamptz NOT NULL,
  CHECK (has_kickoff_time OR NOT kickoff_confirmed)
);

CREATE INDEX matches_stadium_kickoff_index ON matches (stadium_id, kickoff_utc);
CREATE INDEX matches_competition_kickoff_index ON matches (competition_id, kickoff_utc);
CREATE INDEX matches_home_club_kickoff_index ON matches (home_club_id, kickoff_utc);
CREATE INDEX matches_away_club_kickoff_index ON matches (away_club_id, kickoff_utc);

-- One row. Server instances key their response caches by it; triggers advance it, so that a
-- manual UPDATE invalidates the caches too.
CREATE TABLE data_version (version bigint NOT NULL);
INSERT INTO data_version VALUES (1);

CREATE FUNCTION increment_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE data_version SET version = version + 1;
  RETURN NULL;
END;
$$;

CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON competitions
  EXECUTE FUNCTION increment_data_version();
CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON stadiums
  EXECUTE FUNCTION increment_data_version();
CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON clubs
  EXECUTE FUNCTION increment_data_version();
CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON matches
  EXECUTE FUNCTION increment_data_version();

-- Down Migration

DROP TABLE matches, clubs, stadiums, competitions, data_version;
DROP FUNCTION increment_data_version;
