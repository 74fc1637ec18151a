-- A cancelled order leaves its appointment free for another.
DROP INDEX one_order_an_appointment;
CREATE UNIQUE INDEX one_order_an_appointment ON orders (appointment_id)
  WHERE appointment_id IS NOT NULL AND status <> 'cancelled';
CREATE INDEX ON orders (appointment_id) WHERE appointment_id IS NOT NULL;
