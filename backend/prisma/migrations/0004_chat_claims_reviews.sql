-- A chat has the id of its booking.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  chat_id uuid NOT NULL REFERENCES bookings DEFERRABLE,
  position integer NOT NULL,
  author_id uuid NOT NULL REFERENCES users DEFERRABLE,
  client_id text NOT NULL,
  body text NOT NULL,
  photo_id uuid REFERENCES photos DEFERRABLE,
  sent_at timestamptz NOT NULL,
  UNIQUE (chat_id, position),
  UNIQUE (chat_id, author_id, client_id)
);
CREATE INDEX messages_by_time ON messages (chat_id, sent_at, position);
CREATE INDEX messages_photo ON messages (photo_id) WHERE photo_id IS NOT NULL;

-- One row for each party to a chat, so that an inbox is one index walk.
CREATE TABLE chat_seats (
  chat_id uuid NOT NULL REFERENCES bookings DEFERRABLE,
  user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  unread integer NOT NULL DEFAULT 0,
  last_message_id uuid REFERENCES messages DEFERRABLE,
  active_at timestamptz NOT NULL,
  PRIMARY KEY (chat_id, user_id)
);
CREATE INDEX chat_seats_inbox ON chat_seats (user_id, active_at DESC, chat_id DESC);
CREATE INDEX chat_seats_unread ON chat_seats (user_id) WHERE unread > 0;

CREATE TABLE claims (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings DEFERRABLE,
  filer_id uuid NOT NULL REFERENCES users DEFERRABLE,
  type text NOT NULL,
  description text NOT NULL,
  severity text,
  status text NOT NULL,
  resolution text,
  filed_at timestamptz NOT NULL,
  due_by timestamptz NOT NULL,
  answered_at timestamptz,
  escalated_at timestamptz,
  closed_at timestamptz
);
CREATE INDEX claims_booking ON claims (booking_id);
CREATE INDEX claims_queue ON claims (due_by, id) WHERE closed_at IS NULL;
CREATE UNIQUE INDEX claims_one_open ON claims (booking_id, filer_id, type) WHERE closed_at IS NULL;

CREATE TABLE claim_photos (
  claim_id uuid NOT NULL REFERENCES claims DEFERRABLE,
  position integer NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos DEFERRABLE,
  PRIMARY KEY (claim_id, position)
);
CREATE INDEX claim_photos_photo ON claim_photos (photo_id);

CREATE TABLE claim_replies (
  id uuid PRIMARY KEY,
  claim_id uuid NOT NULL REFERENCES claims DEFERRABLE,
  position integer NOT NULL,
  agent_id uuid NOT NULL REFERENCES users DEFERRABLE,
  body text NOT NULL,
  at timestamptz NOT NULL,
  UNIQUE (claim_id, position)
);

CREATE TABLE reviews (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings DEFERRABLE,
  author_id uuid NOT NULL REFERENCES users DEFERRABLE,
  target_user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  item_id uuid REFERENCES items DEFERRABLE,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (booking_id, author_id)
);
CREATE INDEX reviews_by_item ON reviews (item_id, created_at DESC, id DESC);
