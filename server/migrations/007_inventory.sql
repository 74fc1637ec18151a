-- Lower case without accents, so that "BUJIA" finds "Bujía".
CREATE FUNCTION inventory_fold(words text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(CASE
  -- Most text is ASCII, which skips the slow part.
  WHEN octet_length(words) = length(words) THEN words
  ELSE regexp_replace(normalize(words, NFD), '[\u0300-\u036f]', '', 'g')
END COLLATE "C");

CREATE TABLE suppliers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  name text NOT NULL,
  phone text,
  contact text,
  version integer NOT NULL DEFAULT 1,
  search_text text COLLATE "C" GENERATED ALWAYS AS (inventory_fold(name)) STORED,
  UNIQUE (workshop_id, id),
  CONSTRAINT one_supplier_a_name UNIQUE (workshop_id, search_text)
);

CREATE TABLE inventory_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  sku text COLLATE "C",
  name text NOT NULL,
  qty numeric(12, 3) NOT NULL DEFAULT 0 CONSTRAINT stock_not_negative CHECK (qty >= 0),
  min_qty numeric(12, 3) NOT NULL DEFAULT 0,
  cost bigint NOT NULL DEFAULT 0,
  price bigint NOT NULL DEFAULT 0,
  supplier_id uuid,
  version integer NOT NULL DEFAULT 1,
  -- What lists sort by and searches look in.
  search_text text COLLATE "C"
    GENERATED ALWAYS AS (inventory_fold(name || coalesce(' ' || sku, ''))) STORED,
  CONSTRAINT own_supplier FOREIGN KEY (workshop_id, supplier_id)
    REFERENCES suppliers (workshop_id, id)
);
CREATE UNIQUE INDEX one_sku_a_workshop ON inventory_items (workshop_id, inventory_fold(sku));
CREATE INDEX ON inventory_items (workshop_id, search_text, id);
CREATE INDEX ON inventory_items (supplier_id) WHERE supplier_id IS NOT NULL;
CREATE INDEX low_stock ON inventory_items (workshop_id, search_text, id) WHERE qty <= min_qty;

-- Both ship with PostgreSQL, and the database's owner may add them.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE INDEX item_search ON inventory_items USING gin (workshop_id, search_text gin_trgm_ops);
