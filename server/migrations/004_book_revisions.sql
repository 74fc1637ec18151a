-- Any change to a customer or their motorcycles stamps the customer with a new
-- revision, and a book's revision is its highest. The book stays locked until
-- commit, so revisions become visible in order and "changes since" misses none.
CREATE TABLE book_revisions (
  number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- What a copy of a book remembers. A restored backup gives out the same
  -- numbers again, but never the same id, so a copy newer than it is found out.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid()
);

ALTER TABLE customers ADD COLUMN revision bigint NOT NULL DEFAULT 0;
CREATE INDEX ON customers (workshop_id, revision);

CREATE FUNCTION lock_book(workshop uuid) RETURNS void AS $$
  SELECT pg_advisory_xact_lock(hashtextextended('book ' || workshop, 0));
$$ LANGUAGE sql;

CREATE FUNCTION stamp_customer() RETURNS trigger AS $$
BEGIN
  PERFORM lock_book(NEW.workshop_id);
  INSERT INTO book_revisions DEFAULT VALUES RETURNING number INTO NEW.revision;
  RETURN NEW;
END;
$$ LANGUAGE plpgsql;

CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON customers
  FOR EACH ROW EXECUTE FUNCTION stamp_customer();

CREATE FUNCTION stamp_customers_of_motorcycle() RETURNS trigger AS $$
BEGIN
  UPDATE customers SET revision = revision WHERE id IN (OLD.customer_id, NEW.customer_id);
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

CREATE TRIGGER stamp AFTER INSERT OR UPDATE ON customer_motorcycles
  FOR EACH ROW EXECUTE FUNCTION stamp_customers_of_motorcycle();
