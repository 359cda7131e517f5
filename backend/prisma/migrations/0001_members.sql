-- Every foreign key is deferrable, so that a restore can load tables in any order.

CREATE TABLE installation (
  name text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  phone text UNIQUE,
  password_hash text
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_id uuid NOT NULL UNIQUE REFERENCES accounts DEFERRABLE,
  display_name text NOT NULL DEFAULT '',
  photo_id uuid,
  home_lat double precision,
  home_lng double precision,
  payout_account_id text,
  payouts_enabled boolean NOT NULL DEFAULT false,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  role text NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);
CREATE INDEX users_photo ON users (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX users_agents ON users (id) WHERE role = 'agent';

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users DEFERRABLE,
  restricted boolean NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  placeholder text NOT NULL,
  created_at timestamptz NOT NULL
);
ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos DEFERRABLE;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  refresh_hash text NOT NULL UNIQUE,
  previous_hash text UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE one_time_codes (
  address text PRIMARY KEY,
  code_hash text NOT NULL,
  attempts integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE payout_links (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users DEFERRABLE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE remembered_writes (
  id uuid PRIMARY KEY,
  fingerprint text NOT NULL,
  answer text,
  held_until timestamptz NOT NULL
);
CREATE INDEX remembered_writes_age ON remembered_writes (held_until);

-- The shapes of these two are set by rate-limiter-flexible and Socket.IO's adapter.
CREATE TABLE attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
