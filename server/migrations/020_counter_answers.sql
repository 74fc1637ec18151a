-- A customer's record carries their open orders' status and their confirmed
-- appointments, so a change to either stamps them. Whoever writes those locks
-- the book first.
CREATE INDEX open_orders_of_a_motorcycle ON orders (motorcycle_id, number) INCLUDE (status)
  WHERE status NOT IN ('delivered', 'cancelled');
CREATE INDEX confirmed_appointments_of_a_customer ON appointments (customer_id, start)
  WHERE status = 'confirmed';

-- The order keeps the seller of a motorcycle that is sold while in the workshop.
CREATE FUNCTION stamp_holder_of_ordered_motorcycle() RETURNS trigger AS $$
BEGIN
  UPDATE customers SET revision = revision
  WHERE id IN (SELECT customer_id FROM customer_motorcycles
               WHERE id IN (OLD.motorcycle_id, NEW.motorcycle_id));
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

CREATE TRIGGER stamp_on_opening AFTER INSERT ON orders FOR EACH ROW
  WHEN (NEW.status NOT IN ('delivered', 'cancelled'))
  EXECUTE FUNCTION stamp_holder_of_ordered_motorcycle();
CREATE TRIGGER stamp_on_change AFTER UPDATE OF status, motorcycle_id ON orders FOR EACH ROW
  EXECUTE FUNCTION stamp_holder_of_ordered_motorcycle();

ALTER FUNCTION stamp_customers_of_motorcycle RENAME TO stamp_customers_of_row;

CREATE TRIGGER stamp_on_booking AFTER INSERT ON appointments FOR EACH ROW
  WHEN (NEW.status = 'confirmed' AND NEW.customer_id IS NOT NULL)
  EXECUTE FUNCTION stamp_customers_of_row();
CREATE TRIGGER stamp_on_change AFTER UPDATE OF status, start, customer_id ON appointments FOR EACH ROW
  WHEN ('confirmed' IN (OLD.status, NEW.status))
  EXECUTE FUNCTION stamp_customers_of_row();
