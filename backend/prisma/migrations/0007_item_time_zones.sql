ALTER TABLE items ADD COLUMN time_zone text;
