CREATE INDEX ON customers USING gin (other_phones);
