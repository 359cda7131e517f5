CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items DEFERRABLE,
  borrower_id uuid NOT NULL REFERENCES users DEFERRABLE,
  lender_id uuid NOT NULL REFERENCES users DEFERRABLE,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  status text NOT NULL,
  -- True until the booking ends: it holds its dates, and leads the member's list.
  holding boolean NOT NULL,
  deadline_at timestamptz,
  title text NOT NULL,
  cover_photo_id uuid NOT NULL REFERENCES photos DEFERRABLE,
  price integer NOT NULL,
  price_unit text NOT NULL,
  units integer NOT NULL,
  subtotal integer NOT NULL,
  service_fee integer NOT NULL,
  insurance_fee integer NOT NULL,
  total integer NOT NULL,
  currency text NOT NULL,
  message text NOT NULL,
  payment_method text NOT NULL,
  payment_intent_id text,
  chat_id uuid,
  borrower_handover_at timestamptz,
  lender_handover_at timestamptz,
  reminded_at timestamptz,
  completed_at timestamptz,
  open_claims integer NOT NULL DEFAULT 0,
  claim_closed_at timestamptz,
  timeline jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (start_at < end_at),
  CONSTRAINT bookings_never_overlap
    EXCLUDE USING gist (item_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (holding)
);
CREATE INDEX bookings_by_borrower ON bookings (borrower_id, holding DESC, created_at DESC, id DESC);
CREATE INDEX bookings_by_lender ON bookings (lender_id, holding DESC, created_at DESC, id DESC);
CREATE INDEX bookings_by_item ON bookings (item_id, holding);
CREATE INDEX bookings_by_deadline ON bookings (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX bookings_cover ON bookings (cover_photo_id);

-- A move waits here from the decision until the provider's answer is committed.
CREATE TABLE pending_moves (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings DEFERRABLE,
  kind text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  retry_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (booking_id, kind)
);

-- No foreign key: a hold that was released after a failed request has no booking.
CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL,
  kind text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  payment_intent_id text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (payment_intent_id, kind)
);
CREATE INDEX ledger_entries_booking ON ledger_entries (booking_id);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  EXECUTE FUNCTION refuse_change();

-- The local payment provider's own books.
CREATE TABLE local_intents (
  id text PRIMARY KEY,
  payment_method text NOT NULL,
  amount integer NOT NULL,
  state text NOT NULL,
  refunded integer NOT NULL DEFAULT 0,
  paid_out integer NOT NULL DEFAULT 0,
  CHECK (refunded + paid_out <= amount)
);

CREATE TABLE local_provider_calls (
  key uuid PRIMARY KEY
);

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  body text NOT NULL,
  booking_id uuid,
  claim_id uuid,
  seen boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notices_by_user ON notices (user_id, created_at DESC, id DESC);
CREATE INDEX notices_unseen ON notices (user_id) WHERE NOT seen;
