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
CREATE FUNCTION stamp_customers_of_new_motorcycles() RETURNS trigger AS $$
BEGIN
  UPDATE customers SET revision = revision
  WHERE id = ANY (ARRAY(SELECT customer_id FROM added)) AND xmin <> pg_current_xact_id()::xid;
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

DROP TRIGGER stamp ON customer_motorcycles;
CREATE TRIGGER stamp AFTER INSERT ON customer_motorcycles REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_customers_of_new_motorcycles();
CREATE TRIGGER stamp_on_change AFTER UPDATE ON customer_motorcycles
  FOR EACH ROW EXECUTE FUNCTION stamp_customers_of_motorcycle();
