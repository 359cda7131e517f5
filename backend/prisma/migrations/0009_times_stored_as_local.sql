-- Behind a pooler that drops startup options, or with options in its URL, 0.1.0 ran in
-- the database's own time zone. It stored noon UTC as noon local time, and read that back
-- as noon UTC. Sessions are now always in UTC, so those times must move to what they meant.
DO $$
DECLARE
  zone CONSTANT text := (SELECT reset_val FROM pg_settings WHERE name = 'TimeZone');
  target record;
BEGIN
  -- A time that was also kept as text, inside JSON, shows whether this happened here.
  IF (
    SELECT abs(extract(epoch FROM as_read - meant)) < 60
    FROM (
      SELECT created_at, (timeline -> 0 ->> 'at')::timestamptz AS meant FROM bookings
      UNION ALL
      SELECT created_at, substring(answer FROM '"createdAt":"([^"]+)"')::timestamptz
      FROM (SELECT answer FROM remembered_writes WHERE zone <> 'UTC' ORDER BY held_until DESC LIMIT 1000) latest
      JOIN items ON items.id = substring(answer FROM '^\{"id":"([\da-f-]{36})"')::uuid
    ) witnesses,
    LATERAL (SELECT created_at AT TIME ZONE zone AT TIME ZONE 'UTC' AS as_read) reading
    WHERE meant IS NOT NULL AND as_read <> created_at
    ORDER BY meant DESC LIMIT 1
  ) IS NOT TRUE THEN
    RETURN;
  END IF;

  -- Rows go by way of the far future, so that none overlaps a neighbour that has yet to move.
  FOR target IN
    SELECT table_name AS name,
      string_agg(format('%1$I = (%1$I AT TIME ZONE %2$L + interval ''400 years'') AT TIME ZONE ''UTC''', column_name, zone), ', ') AS away,
      string_agg(format('%1$I = %1$I - interval ''400 years''', column_name), ', ') AS back
    FROM information_schema.columns
    WHERE table_schema = current_schema() AND data_type = 'timestamp with time zone'
      AND table_name IN (
        'users', 'sessions', 'one_time_codes', 'payout_links', 'items', 'blocked_periods', 'bookings',
        'pending_moves', 'notices', 'messages', 'chat_seats', 'claims', 'claim_replies', 'reviews')
    GROUP BY table_name
  LOOP
    EXECUTE format('UPDATE %I SET %s', target.name, target.away);
    EXECUTE format('UPDATE %I SET %s', target.name, target.back);
  END LOOP;
END $$;
