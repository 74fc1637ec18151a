CREATE TABLE customer_imports (
  id uuid PRIMARY KEY,
  workshop_id uuid NOT NULL REFERENCES workshops,
  created_ids uuid[] NOT NULL,
  updated_count integer NOT NULL,
  -- The book's revision when the import ended. A customer with a later one has changed since.
  revision bigint NOT NULL,
  created_at timestamptz NOT NULL,
  undone_at timestamptz
);
CREATE INDEX ON customer_imports (workshop_id, revision);

-- Stamps once a statement, and not at all a customer whom this transaction has
-- written already: all of its changes become visible together.
CREATE FUNCTION stamp_customers_of_motorcycles() RETURNS trigger AS $$
DECLARE
  ids uuid[] := ARRAY(SELECT customer_id FROM new_rows);
BEGIN
  IF TG_OP = 'UPDATE' THEN
    ids := ids || ARRAY(SELECT customer_id FROM old_rows);
  END IF;
  UPDATE customers SET revision = revision WHERE id = ANY (ids) AND xmin <> pg_current_xact_id()::xid;
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

DROP TRIGGER stamp ON customer_motorcycles;
CREATE TRIGGER stamp AFTER INSERT ON customer_motorcycles
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION stamp_customers_of_motorcycles();
CREATE TRIGGER stamp_on_change AFTER UPDATE ON customer_motorcycles
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  EXECUTE FUNCTION stamp_customers_of_motorcycles();
