-- Up Migration

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- GeoNames places. loadGazetteer replaces the contents of these three tables.
CREATE TABLE places (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text,
  -- The normalised region name, and its code where that is alphabetic ("texas", "tx").
  normalized_region text,
  normalized_region_code text,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  population integer NOT NULL,
  time_zone text NOT NULL,
  -- A part of a larger city.
  is_district boolean NOT NULL
);

CREATE INDEX places_position_index ON places (lat, lon);

CREATE TABLE place_names (
  normalized_name text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  -- Null for the primary name.
  alternate_name text,
  -- The rank that does not depend on the query: about log10(population).
  weight real NOT NULL
);

CREATE INDEX place_names_prefix_index ON place_names (normalized_name)
  INCLUDE (place_id, alternate_name, weight);
-- Short prefixes and spelling correction consider only major places.
CREATE INDEX place_names_major_index ON place_names (normalized_name)
  INCLUDE (place_id, alternate_name, weight) WHERE weight >= 4;

CREATE TABLE gazetteer_version (version text NOT NULL);

CREATE TRIGGER increment_data_version AFTER INSERT ON gazetteer_version
  EXECUTE FUNCTION increment_data_version();

-- Down Migration

DROP TABLE places, place_names, gazetteer_version;
