-- How many entries each cell of three grids holds, in each category and (as '') in all. Points are in
-- millionths of a degree from the south pole and the antimeridian. In a cell of one, the sums are that item's facts.
CREATE TABLE map_cells (
  size integer NOT NULL,
  category text NOT NULL,
  cell_row integer NOT NULL,
  cell_column integer NOT NULL,
  count integer NOT NULL,
  north_sum bigint NOT NULL,
  east_sum bigint NOT NULL,
  price_sum bigint NOT NULL,
  unit_sum integer NOT NULL,
  PRIMARY KEY (size, category, cell_row, cell_column)
) WITH (fillfactor = 80);

INSERT INTO map_cells
SELECT size, counted_as, north / size, east / size, count(*), sum(north), sum(east), sum(price),
  sum(array_position('{hour,day,month}', price_unit))
FROM feed_entries,
  LATERAL (SELECT round((degrees(atan2(z, sqrt(x * x + y * y))) + 90) * 1e6)::int AS north,
    round((degrees(atan2(y, x)) + 180) * 1e6)::int AS east) point,
  unnest('{4000,16000,64000}'::int[]) size, unnest(ARRAY['', category]) counted_as
GROUP BY 1, 2, 3, 4;

CREATE TABLE saved_items (
  user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  item_id uuid NOT NULL REFERENCES items DEFERRABLE,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id)
);
CREATE INDEX saved_items_latest ON saved_items (user_id, saved_at DESC, item_id DESC);

CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  q text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  radius double precision NOT NULL,
  category text,
  max_price integer,
  price_unit text,
  created_at timestamptz NOT NULL,
  -- The rest is worked out from those, the last three by this edition of the vocabulary.
  origin cube NOT NULL,
  reach double precision NOT NULL,
  rough_origin cube NOT NULL,
  region integer NOT NULL,
  edition integer NOT NULL,
  probes text[] COLLATE "C" NOT NULL,
  thing text
);
CREATE INDEX alerts_by_user ON alerts (user_id, created_at DESC, id DESC);
CREATE INDEX alerts_by_probe ON alerts USING gin (probes);
CREATE INDEX alerts_by_edition ON alerts (edition);
CREATE INDEX alerts_wanted ON alerts (region) INCLUDE (thing, user_id, rough_origin, reach) WHERE thing IS NOT NULL;

-- Published, and not yet held against the alerts.
CREATE TABLE fresh_items (
  item_id uuid PRIMARY KEY REFERENCES items DEFERRABLE,
  created_at timestamptz NOT NULL
);

ALTER TABLE notices ADD item_id uuid;
CREATE INDEX notices_of_alerts ON notices (actor_id, created_at) WHERE item_id IS NOT NULL;

CREATE INDEX reviews_by_target ON reviews (target_user_id, created_at DESC, id DESC);

CREATE INDEX users_ever_away ON users (id) WHERE away_periods <> '[]';
