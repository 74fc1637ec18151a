-- A server holds a book in memory to search it, so a book has a limit.
CREATE TABLE book_sizes (
  workshop_id uuid PRIMARY KEY REFERENCES workshops,
  -- Customers and motorcycles together. Removals are counted only at the limit.
  records integer NOT NULL DEFAULT 0,
  max_records integer NOT NULL DEFAULT 150000,
  CONSTRAINT book_not_full CHECK (records <= max_records)
);

CREATE FUNCTION count_book_records(workshop uuid) RETURNS bigint AS $$
  SELECT (SELECT count(*) FROM customers WHERE workshop_id = workshop AND removed_at IS NULL)
    + (SELECT count(*) FROM customer_motorcycles WHERE workshop_id = workshop AND removed_at IS NULL);
$$ LANGUAGE sql;

INSERT INTO book_sizes (workshop_id, records)
SELECT id, least(count_book_records(id), 150000) FROM workshops;

CREATE FUNCTION grow_book() RETURNS trigger AS $$
BEGIN
  INSERT INTO book_sizes SELECT DISTINCT workshop_id FROM added ON CONFLICT DO NOTHING;
  UPDATE book_sizes b SET records = CASE
    WHEN records + growth.count <= max_records THEN records + growth.count
    ELSE count_book_records(b.workshop_id) END
  FROM (SELECT workshop_id, count(*) FROM added WHERE removed_at IS NULL GROUP BY workshop_id) growth
  WHERE growth.workshop_id = b.workshop_id;
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

CREATE TRIGGER grow_book AFTER INSERT ON customers
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION grow_book();
CREATE TRIGGER grow_book AFTER INSERT ON customer_motorcycles
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION grow_book();
