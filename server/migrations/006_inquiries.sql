CREATE TABLE inquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  motorcycle_id uuid REFERENCES motorcycles ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered')),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- What each user should be told of: the poll reads these.
CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  appointment_id uuid REFERENCES appointments ON DELETE CASCADE,
  inquiry_id uuid REFERENCES inquiries ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON notices (user_id, id);
