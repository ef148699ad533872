-- Up Migration

-- One row for each name of a club, stadium or competition. rebuildSearchIndex derives it.
CREATE TABLE search_names (
  kind text NOT NULL CHECK (kind IN ('club', 'stadium', 'competition')),
  entity_id text COLLATE "C" NOT NULL,
  normalized_name text COLLATE "C" NOT NULL,
  -- The words of the name and of its context, such as a stadium's city.
  words tsvector NOT NULL,
  -- From 0 to 1. It orders equally good matches.
  weight real NOT NULL,
  -- The entity belongs to an imported league, so it probably has fixtures.
  is_covered boolean NOT NULL
);

CREATE INDEX search_names_words_index ON search_names USING gin (words) WITH (fastupdate = off);

CREATE TRIGGER increment_data_version AFTER INSERT OR DELETE ON search_names
  EXECUTE FUNCTION increment_data_version();

-- Down Migration

DROP TABLE search_names;
