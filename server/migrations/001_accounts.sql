-- Mercator keeps circles round, so nearest on this plane is nearest on the ground.
CREATE FUNCTION map_spot(lat double precision, lon double precision) RETURNS point
LANGUAGE sql IMMUTABLE AS $$
  SELECT point(radians(lon + 180), ln(tand((least(greatest(lat, -85), 85) + 90) / 2)))
$$;

CREATE TABLE workshops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  phone text NOT NULL,
  hours jsonb NOT NULL,
  services text[] NOT NULL DEFAULT '{}',
  listed boolean NOT NULL,
  opens_on_holidays boolean NOT NULL DEFAULT false,
  closed_dates jsonb NOT NULL DEFAULT '[]',
  logo_key uuid,
  signature_key uuid,
  version integer NOT NULL DEFAULT 1,
  closures_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Set when the admin deletes their account. Owners' records still name it.
  closed_at timestamptz,
  -- What the directory searches. The server writes the tags and words.
  spot point GENERATED ALWAYS AS (map_spot(lat, lon)) STORED,
  tags tsvector NOT NULL DEFAULT '',
  city_words tsvector NOT NULL DEFAULT '',
  address_words tsvector NOT NULL DEFAULT ''
);
-- One walk outwards from a position finds the nearest that have some tags.
CREATE INDEX ON workshops USING gist (spot, tags tsvector_ops (siglen = 400)) WHERE listed;
-- Profiles seldom change, so no pending list is kept for searches to wade through.
CREATE INDEX ON workshops USING gin (city_words, address_words)
  WITH (fastupdate = off) WHERE listed;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL CONSTRAINT one_account_an_email UNIQUE,
  phone text NOT NULL,
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'mechanic')),
  workshop_id uuid REFERENCES workshops,
  active boolean NOT NULL DEFAULT true,
  can_edit_inventory boolean NOT NULL DEFAULT false,
  can_see_income boolean NOT NULL DEFAULT false,
  can_create_orders boolean NOT NULL DEFAULT false,
  privacy_accepted_at timestamptz NOT NULL DEFAULT now(),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (workshop_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Guesses at passwords and codes, counted for every server process at once.
CREATE TABLE attempts (
  key_hash text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The Idempotency-Key of each write, so that a retry changes nothing.
CREATE TABLE applied_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
