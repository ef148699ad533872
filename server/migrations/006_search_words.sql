-- Up Migration

-- The words of search_names to which a typing mistake can be corrected. rebuildSearchIndex derives it.
CREATE TABLE search_words (
  word text COLLATE "C" PRIMARY KEY,
  -- It orders equally close corrections.
  weight real NOT NULL
);

-- Down Migration

DROP TABLE search_words;
