CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  name text NOT NULL,
  phone text NOT NULL,
  document_type text,
  national_id text,
  email text,
  address text,
  notes text,
  consent_recorded_by uuid REFERENCES users ON DELETE SET NULL,
  consent_recorded_at timestamptz NOT NULL DEFAULT now(),
  last_visit_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- An erased or merged customer stays as a blank row: orders point to it, and
  -- copies of the book learn of the removal from it.
  removed_at timestamptz,
  UNIQUE (workshop_id, id),
  CONSTRAINT one_document_a_workshop UNIQUE (workshop_id, national_id)
);
CREATE INDEX ON customers (consent_recorded_by);
CREATE INDEX ON customers (workshop_id, phone);
CREATE INDEX removed_customers ON customers (workshop_id) WHERE removed_at IS NOT NULL;

CREATE TABLE customer_motorcycles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  plate text NOT NULL,
  brand text NOT NULL,
  model text NOT NULL,
  year integer,
  color text,
  current_km integer,
  nfc_tag_id text,
  linked_motorcycle_id uuid REFERENCES motorcycles ON DELETE SET NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  removed_at timestamptz,
  UNIQUE (workshop_id, id),
  FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id),
  CONSTRAINT one_tag_a_workshop UNIQUE (workshop_id, nfc_tag_id),
  CONSTRAINT one_link_a_workshop UNIQUE (linked_motorcycle_id, workshop_id),
  CHECK (removed_at IS NULL OR (nfc_tag_id IS NULL AND linked_motorcycle_id IS NULL))
);
CREATE UNIQUE INDEX one_plate_a_workshop ON customer_motorcycles (workshop_id, plate)
  WHERE removed_at IS NULL;
CREATE INDEX ON customer_motorcycles (customer_id);

-- An owner's leave to link a motorcycle. It starts as a code, and redeeming the
-- code turns it into a claim of that one workshop.
CREATE TABLE link_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  motorcycle_id uuid NOT NULL REFERENCES motorcycles ON DELETE CASCADE,
  code_hash text UNIQUE,
  workshop_id uuid REFERENCES workshops,
  expires_at timestamptz NOT NULL,
  CHECK ((code_hash IS NULL) <> (workshop_id IS NULL))
);
CREATE INDEX ON link_codes (motorcycle_id);
