-- An owner's own motorcycle. Workshops keep theirs in customer_motorcycles.
CREATE TABLE motorcycles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plate text NOT NULL,
  brand text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  current_km integer NOT NULL CHECK (current_km >= 0),
  -- What undoing the last rise in mileage goes back to.
  previous_km integer,
  -- As the owner stated them on the form. A newer service record overrides them.
  last_oil_km integer NOT NULL,
  last_oil_date date NOT NULL,
  last_inspection_date date,
  oil_interval_km integer NOT NULL DEFAULT 3000,
  oil_interval_days integer NOT NULL DEFAULT 90,
  inspection_interval_days integer NOT NULL DEFAULT 365,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT one_plate_an_owner UNIQUE (owner_user_id, plate)
);
