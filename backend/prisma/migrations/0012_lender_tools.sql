ALTER TABLE items
  ADD handover_days integer[],
  ADD condition text,
  ADD worth integer,
  ADD pickup_note text NOT NULL DEFAULT '',
  ADD CHECK (cardinality(handover_days) = 7 OR handover_days IS NULL OR time_zone IS NOT NULL);
CREATE INDEX items_handover_zones ON items (lower(time_zone)) WHERE handover_days IS NOT NULL;
CREATE INDEX items_paused ON items (owner_id, created_at DESC, id DESC) WHERE status = 'paused';

ALTER TABLE users ADD away_periods jsonb NOT NULL DEFAULT '[]';

-- As the item was when it was requested.
ALTER TABLE bookings ADD condition text, ADD worth integer, ADD time_zone text;

-- Running sums of the ledger's payouts, so that reading them costs the same however many there are.
CREATE TABLE earned_by_month (
  lender_id uuid NOT NULL REFERENCES users DEFERRABLE,
  month text NOT NULL,
  paid bigint NOT NULL,
  PRIMARY KEY (lender_id, month)
);

CREATE TABLE earned_by_item (
  item_id uuid PRIMARY KEY REFERENCES items DEFERRABLE,
  lender_id uuid NOT NULL REFERENCES users DEFERRABLE,
  paid bigint NOT NULL
);
CREATE INDEX earned_by_item_most ON earned_by_item (lender_id, paid DESC, item_id DESC);

INSERT INTO earned_by_month
SELECT lender_id, to_char(entry.created_at AT TIME ZONE 'UTC', 'YYYY-MM'), sum(amount)
FROM ledger_entries entry JOIN bookings ON bookings.id = booking_id
WHERE kind = 'payout' GROUP BY 1, 2;

INSERT INTO earned_by_item
SELECT item_id, lender_id, coalesce(sum(amount) FILTER (WHERE kind = 'payout'), 0)
FROM ledger_entries entry JOIN bookings ON bookings.id = booking_id
WHERE kind IN ('capture', 'payout') GROUP BY 1, 2;
