-- A notice is an event with its details, and is worded when it is read. Earlier ones keep their text.
ALTER TABLE notices
  ALTER body DROP NOT NULL,
  ADD event text,
  ADD details jsonb,
  ADD actor_id uuid REFERENCES users DEFERRABLE,
  ADD CHECK ((body IS NULL) <> (event IS NULL));
