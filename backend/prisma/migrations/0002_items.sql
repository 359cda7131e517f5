CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users DEFERRABLE,
  title text NOT NULL,
  category text NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  price_unit text NOT NULL,
  cover_photo_id uuid NOT NULL REFERENCES photos DEFERRABLE,
  cover_placeholder text NOT NULL,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  status text NOT NULL,
  created_at timestamptz NOT NULL,
  meetup_pref text NOT NULL DEFAULT '',
  description text NOT NULL DEFAULT ''
);
CREATE INDEX items_by_owner ON items (owner_id, created_at DESC, id DESC);
CREATE INDEX items_cover ON items (cover_photo_id);

CREATE TABLE item_photos (
  item_id uuid NOT NULL REFERENCES items DEFERRABLE,
  position integer NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos DEFERRABLE,
  PRIMARY KEY (item_id, position)
);
CREATE INDEX item_photos_photo ON item_photos (photo_id);

CREATE TABLE blocked_periods (
  item_id uuid NOT NULL REFERENCES items DEFERRABLE,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  PRIMARY KEY (item_id, start_at)
);

-- The feed's index. It holds active items only, at their public points only.

CREATE TABLE feed_spots (
  id bigint PRIMARY KEY,
  curve bigint NOT NULL,
  point cube NOT NULL
);
-- No query reads `curve`. It makes the index group neighbours on one page, which
-- cube alone does so poorly that a search visits ten times as many.
CREATE INDEX feed_spots_nearest ON feed_spots USING gist (curve, point) INCLUDE (id);

CREATE TABLE feed_entries (
  item_id uuid PRIMARY KEY,
  spot_id bigint NOT NULL,
  x double precision NOT NULL,
  y double precision NOT NULL,
  z double precision NOT NULL,
  region integer NOT NULL,
  price integer NOT NULL,
  category text NOT NULL,
  price_unit text NOT NULL,
  words tsvector NOT NULL
);
CREATE INDEX feed_entries_by_spot ON feed_entries (spot_id, item_id) INCLUDE (price, category, price_unit);
CREATE INDEX feed_entries_by_kind ON feed_entries (region, category, price) INCLUDE (price_unit, item_id, x, y, z);

-- With the region inside each key, a search never reads another town's matches.
CREATE FUNCTION regional_words(region integer, words tsvector) RETURNS tsvector
  LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
  RETURN array_to_tsvector(ARRAY(
    SELECT region::text || '_' || word FROM unnest(tsvector_to_array(words)) AS word
  ));
CREATE INDEX feed_entries_by_word ON feed_entries
  USING gin (regional_words(region, words)) WITH (fastupdate = off);

CREATE TABLE known_words (
  word text PRIMARY KEY,
  uses integer NOT NULL
);

-- Two words one slip apart share a member of this set: the word, less any one letter.
CREATE FUNCTION near_spellings(word text) RETURNS text[]
  LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
  RETURN word || ARRAY(
    SELECT overlay(word PLACING '' FROM place FOR 1) FROM generate_series(1, length(word)) AS place
  );
CREATE INDEX known_words_spelling ON known_words
  USING gin (near_spellings(word)) WITH (fastupdate = off);
