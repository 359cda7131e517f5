ALTER TABLE accounts
  ADD email_verified boolean NOT NULL DEFAULT false,
  ADD mails_notices boolean NOT NULL DEFAULT true;

-- A suspended member has a reason. A deleted one keeps an emptied row, which the other party's bookings name.
ALTER TABLE users ADD suspended_for text, ADD deleted_at timestamptz;

-- They choose another at their next visit.
UPDATE users SET display_name = ''
WHERE role <> 'agent' AND regexp_replace(lower(display_name), '[^a-z]', '', 'g') ~ 'nearlend|lenderservice';

-- A newer message on a topic takes the place of an unsent one.
CREATE TABLE outgoing_messages (
  id uuid NOT NULL UNIQUE,
  topic text PRIMARY KEY,
  channel text NOT NULL,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  tries integer NOT NULL,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

ALTER TABLE notices ADD mail_at timestamptz;
CREATE INDEX notices_to_mail ON notices (mail_at) WHERE mail_at IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users DEFERRABLE,
  blocked_id uuid NOT NULL REFERENCES users DEFERRABLE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users DEFERRABLE,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  -- Whose it is, and how it read when it was reported.
  member_id uuid NOT NULL REFERENCES users DEFERRABLE,
  title text NOT NULL,
  excerpt text NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX reports_one_open ON reports (reporter_id, kind, subject_id) WHERE closed_at IS NULL;
CREATE INDEX reports_open ON reports (created_at, id) WHERE closed_at IS NULL;
CREATE INDEX reports_closed ON reports (closed_at DESC, id DESC) WHERE closed_at IS NOT NULL;
CREATE INDEX reports_by_member ON reports (member_id);

CREATE TABLE moderations (
  id uuid PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES users DEFERRABLE,
  action text NOT NULL,
  subject_id uuid NOT NULL,
  member_id uuid NOT NULL REFERENCES users DEFERRABLE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX moderations_by_member ON moderations (member_id, created_at DESC);

ALTER TABLE reviews ADD removed boolean NOT NULL DEFAULT false;

-- `held_back` marks those that their owner's suspension paused. A cover goes when its owner deletes their account.
ALTER TABLE items ADD held_back boolean NOT NULL DEFAULT false, ALTER cover_photo_id DROP NOT NULL;
ALTER TABLE bookings ADD called_off_at timestamptz, ADD booked_end timestamptz, ALTER cover_photo_id DROP NOT NULL;

ALTER TABLE remembered_writes ADD member_id uuid;

-- Their rows are gone, and their files have yet to go.
CREATE TABLE doomed_photos (
  id uuid PRIMARY KEY,
  restricted boolean NOT NULL
);
