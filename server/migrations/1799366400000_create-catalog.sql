-- Up Migration
CREATE TABLE catalog_entries (
  entry_index integer PRIMARY KEY,
  id text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('wine', 'beer', 'spirit')),
  producer text,
  -- The distinct normalized words of the producer and the name.
  tokens text[] COLLATE "C" NOT NULL,
  -- The tokens that no short form of the name omits.
  required_tokens text[] COLLATE "C" NOT NULL
);

-- Finds the catalog's tokens within one edit of a misread token.
CREATE TABLE token_variants (
  variant text COLLATE "C",
  token text COLLATE "C",
  PRIMARY KEY (variant, token)
);

-- Lists each entry under its rare tokens only, so that "chardonnay" selects few rows.
CREATE TABLE token_postings (
  token text COLLATE "C" PRIMARY KEY,
  -- The inverse document frequency.
  weight real NOT NULL,
  entry_indexes integer[] NOT NULL,
  -- For each of entry_indexes, whether the entry requires this token.
  required_flags boolean[] NOT NULL,
  -- For each of entry_indexes, the total weight of the required tokens that list the entry.
  entry_weights real[] NOT NULL
);

-- The tokens that are adjacent in any name. Such a pair in a line is no OCR error.
CREATE TABLE token_pairs (pair text COLLATE "C" PRIMARY KEY);

-- Down Migration
DROP TABLE token_pairs, token_postings, token_variants, catalog_entries;
