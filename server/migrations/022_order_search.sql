DROP INDEX orders_motorcycle_id_idx;
CREATE INDEX ON orders (motorcycle_id, number);

-- What an order is found by: its number, its plate, the plate's second half and
-- each word of its customer's name. An erased customer's has only its number.
CREATE FUNCTION order_words(order_number integer, customer uuid, motorcycle uuid)
RETURNS tsvector LANGUAGE sql STABLE
RETURN array_to_tsvector(array_remove(regexp_split_to_array(
  concat_ws(' ', order_number, (
    SELECT inventory_fold(concat_ws(' ', m.plate, right(m.plate, 3), c.name))
    FROM customers c, customer_motorcycles m
    WHERE c.id = customer AND m.id = motorcycle AND c.name <> ''
  )), '[^a-z0-9]+'), ''));

ALTER TABLE orders ADD COLUMN search_words tsvector;
UPDATE orders SET search_words = order_words(number, customer_id, motorcycle_id);
CREATE INDEX order_search ON orders USING gin (workshop_id, search_words) WITH (fastupdate = off);

CREATE FUNCTION set_order_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_words := order_words(NEW.number, NEW.customer_id, NEW.motorcycle_id);
  RETURN NEW;
END $$;

CREATE TRIGGER set_order_words BEFORE INSERT OR UPDATE OF customer_id, motorcycle_id ON orders
  FOR EACH ROW EXECUTE FUNCTION set_order_words();

-- NEW is a customer or a motorcycle.
CREATE FUNCTION renew_order_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Even an update of no rows runs the orders' own triggers, which adds up over a whole book.
  IF EXISTS (SELECT FROM orders WHERE workshop_id = NEW.workshop_id AND NEW.id IN (customer_id, motorcycle_id)) THEN
    UPDATE orders SET search_words = order_words(number, customer_id, motorcycle_id)
    WHERE workshop_id = NEW.workshop_id AND NEW.id IN (customer_id, motorcycle_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER renew_order_words AFTER UPDATE OF name ON customers
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION renew_order_words();

CREATE TRIGGER renew_order_words AFTER UPDATE OF plate ON customer_motorcycles
  FOR EACH ROW WHEN (OLD.plate <> NEW.plate) EXECUTE FUNCTION renew_order_words();
