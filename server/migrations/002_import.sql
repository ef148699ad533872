-- Up Migration

-- origin: 'project' rows come from server/data, 'external' rows from import:catalog, and an
-- 'unlisted' club is only a name that a fixture source used.
ALTER TABLE stadiums
  ADD wikidata_id text,
  ADD origin text NOT NULL DEFAULT 'project' CHECK (origin IN ('project', 'external'));

ALTER TABLE clubs
  ADD wikidata_id text,
  ADD gender text NOT NULL DEFAULT 'men' CHECK (gender IN ('men', 'women')),
  ADD origin text NOT NULL DEFAULT 'project' CHECK (origin IN ('project', 'external', 'unlisted'));

-- The year in which the season starts. A source file replaces the matches of one season.
ALTER TABLE matches ADD season integer;

-- One row: the checksum of the catalog files that were loaded last.
CREATE TABLE catalog_version (checksum text NOT NULL);

-- Down Migration

DROP TABLE catalog_version;
ALTER TABLE matches DROP season;
ALTER TABLE clubs DROP wikidata_id, DROP gender, DROP origin;
ALTER TABLE stadiums DROP wikidata_id, DROP origin;
