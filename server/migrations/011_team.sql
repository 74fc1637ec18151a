CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
