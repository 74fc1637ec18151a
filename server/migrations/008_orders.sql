CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  number integer NOT NULL,
  customer_id uuid NOT NULL,
  motorcycle_id uuid NOT NULL,
  mechanic_id uuid REFERENCES users ON DELETE SET NULL,
  appointment_id uuid REFERENCES appointments ON DELETE SET NULL,
  km_in integer NOT NULL,
  complaint text NOT NULL,
  status text NOT NULL DEFAULT 'received' CHECK (status IN (
    'received', 'diagnosing', 'inProgress', 'waitingParts', 'ready', 'delivered', 'cancelled'
  )),
  total bigint NOT NULL DEFAULT 0,
  receipt_key uuid,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  delivered_at timestamptz,
  UNIQUE (workshop_id, number),
  FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id),
  FOREIGN KEY (workshop_id, motorcycle_id) REFERENCES customer_motorcycles (workshop_id, id)
);
CREATE INDEX ON orders (customer_id, number);
