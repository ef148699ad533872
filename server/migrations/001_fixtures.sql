-- Up Migration

-- Haversine distance with R = 6371 km, as on the device.
CREATE FUNCTION calculate_distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT 2 * 6371 * asin(least(1, sqrt(
    sin(radians(lat2 - lat1) / 2) ^ 2
    + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2
  )))
$$;

-- Half the width in degrees of a box around a circle. It is 360, which admits every longitude, if
-- the circle reaches a pole or the antimeridian.
CREATE FUNCTION calculate_lon_margin(center_lat float8, center_lon float8, radius_km float8)
RETURNS float8 LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  lat_margin float8 := radius_km / 111;
  lon_margin float8;
BEGIN
  IF abs(center_lat) + lat_margin >= 90 THEN RETURN 360; END IF;
  lon_margin := asind(least(1, sind(lat_margin) / cosd(center_lat)));
  RETURN CASE WHEN abs(center_lon) + lon_margin >= 180 THEN 360 ELSE lon_margin END;
END;
$$;

-- The planner inlines this function, so that the box can use an index on (lat, lon). A degree of
-- latitude is 111.19 km, so 111 leaves a margin.
CREATE FUNCTION is_within_radius(
  lat float8, lon float8, center_lat float8, center_lon float8, radius_km float8
) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT lat BETWEEN center_lat - radius_km / 111 AND center_lat + radius_km / 111
    AND lon >= center_lon - calculate_lon_margin(center_lat, center_lon, radius_km)
    AND lon <= center_lon + calculate_lon_margin(center_lat, center_lon, radius_km)
    AND calculate_distance_km(lat, lon, center_lat, center_lon) <= radius_km
$$;

-- Ids use the "C" collation, which compares bytes and so makes joins and sorts faster.
CREATE TABLE competitions (
  id text COLLATE "C" PRIMARY KEY,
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
  id text COLLATE "C" PRIMARY KEY,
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

CREATE INDEX stadiums_position_index ON stadiums (lat, lon);

CREATE TABLE clubs (
  id text COLLATE "C" PRIMARY KEY,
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
  home_stadium_id text COLLATE "C" REFERENCES stadiums,
  -- The league in which the club most recently had fixtures.
  league_id text COLLATE "C" REFERENCES competitions
);

CREATE INDEX clubs_home_stadium_id_index ON clubs (home_stadium_id);

CREATE TABLE matches (
  id text COLLATE "C" PRIMARY KEY,
  competition_id text COLLATE "C" NOT NULL REFERENCES competitions,
  home_club_id text COLLATE "C" NOT NULL REFERENCES clubs,
  away_club_id text COLLATE "C" NOT NULL REFERENCES clubs,
  stadium_id text COLLATE "C" NOT NULL REFERENCES stadiums,
  kickoff_utc timestamptz NOT NULL,
  kickoff_confirmed boolean NOT NULL,
  has_kickoff_time boolean NOT NULL,
  stadium_utc_offset_minutes integer NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'postponed', 'cancelled', 'played')),
  round_name text,
  updated_at timestamptz NOT NULL,
  -- The match is upcoming before this instant: while it can be in progress and, if its time is
  -- unconfirmed, to the end of its day at the stadium. Null once played.
  upcoming_until timestamptz GENERATED ALWAYS AS (
    CASE WHEN status <> 'played' THEN greatest(
      kickoff_utc AT TIME ZONE 'UTC' + interval '3 hours',
      CASE WHEN NOT kickoff_confirmed THEN
        date_trunc('day', kickoff_utc AT TIME ZONE 'UTC' + stadium_utc_offset_minutes * interval '1 minute')
        + interval '1 day' - stadium_utc_offset_minutes * interval '1 minute'
      END
    ) AT TIME ZONE 'UTC' END
  ) STORED,
  CHECK (has_kickoff_time OR NOT kickoff_confirmed)
);

CREATE INDEX matches_stadium_kickoff_index ON matches (stadium_id, kickoff_utc);
CREATE INDEX matches_competition_kickoff_index ON matches (competition_id, kickoff_utc);
CREATE INDEX matches_competition_upcoming_index ON matches (competition_id, upcoming_until);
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
DROP FUNCTION increment_data_version, is_within_radius, calculate_lon_margin,
  calculate_distance_km;
