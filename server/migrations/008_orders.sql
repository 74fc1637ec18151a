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
  is_oil_change boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'received' CHECK (status IN (
    'received', 'diagnosing', 'inProgress', 'waitingParts', 'ready', 'delivered', 'cancelled'
  )),
  total bigint NOT NULL DEFAULT 0,
  deposit bigint NOT NULL DEFAULT 0,
  promised_on date,
  receipt_key uuid,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- In milliseconds, which is what a list's cursor can hold.
  delivered_at timestamptz(3),
  UNIQUE (workshop_id, number),
  FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id),
  FOREIGN KEY (workshop_id, motorcycle_id) REFERENCES customer_motorcycles (workshop_id, id)
);
CREATE UNIQUE INDEX one_order_an_appointment ON orders (appointment_id)
  WHERE appointment_id IS NOT NULL;
CREATE INDEX open_orders ON orders (workshop_id, number) INCLUDE (status, mechanic_id)
  WHERE status NOT IN ('delivered', 'cancelled');
CREATE INDEX ON orders (workshop_id, status, number);
CREATE INDEX ON orders (workshop_id, delivered_at, number) WHERE delivered_at IS NOT NULL;
CREATE INDEX ON orders (mechanic_id, number);
CREATE INDEX ON orders (mechanic_id, delivered_at, number) WHERE delivered_at IS NOT NULL;
CREATE INDEX ON orders (customer_id, number);
CREATE INDEX ON orders (motorcycle_id);

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('labor', 'part')),
  item_id uuid REFERENCES inventory_items ON DELETE SET NULL,
  description text NOT NULL,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  unit_price bigint NOT NULL CHECK (unit_price >= 0),
  PRIMARY KEY (order_id, position)
);
CREATE INDEX ON order_lines (item_id) WHERE item_id IS NOT NULL;

-- Each delivery adds its total to its day in Bogotá. A delivered order never
-- changes, so a month's income is at most 31 rows however busy the workshop.
CREATE TABLE daily_income (
  workshop_id uuid NOT NULL REFERENCES workshops,
  day date NOT NULL,
  total bigint NOT NULL,
  PRIMARY KEY (workshop_id, day)
);
