CREATE TABLE service_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  motorcycle_id uuid NOT NULL REFERENCES motorcycles ON DELETE CASCADE,
  date date NOT NULL,
  km integer NOT NULL,
  -- 'oil' and 'inspection' reset their reminders.
  type text NOT NULL,
  notes text NOT NULL DEFAULT '',
  cost bigint NOT NULL DEFAULT 0,
  source text NOT NULL CHECK (source IN ('manual', 'workshop')),
  workshop_id uuid REFERENCES workshops,
  order_id uuid UNIQUE REFERENCES orders,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON service_records (motorcycle_id, date, km, id);
CREATE INDEX ON service_records (motorcycle_id, type, date, km);
