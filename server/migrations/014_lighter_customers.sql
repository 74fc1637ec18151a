ALTER TABLE customers
  ALTER COLUMN phone DROP NOT NULL,
  ADD COLUMN other_phones text[] NOT NULL DEFAULT '{}';

ALTER TABLE customer_motorcycles
  ALTER COLUMN brand DROP NOT NULL,
  ALTER COLUMN model DROP NOT NULL;
