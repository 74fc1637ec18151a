CREATE TABLE suppliers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  name text NOT NULL,
  phone text,
  contact text,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (workshop_id, id)
);

CREATE TABLE inventory_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  sku text,
  name text NOT NULL,
  qty numeric(12, 3) NOT NULL DEFAULT 0 CONSTRAINT stock_not_negative CHECK (qty >= 0),
  min_qty numeric(12, 3) NOT NULL DEFAULT 0,
  cost bigint NOT NULL DEFAULT 0,
  price bigint NOT NULL DEFAULT 0,
  supplier_id uuid,
  version integer NOT NULL DEFAULT 1,
  CONSTRAINT one_sku_a_workshop UNIQUE (workshop_id, sku),
  CONSTRAINT own_supplier FOREIGN KEY (workshop_id, supplier_id)
    REFERENCES suppliers (workshop_id, id)
);
CREATE INDEX low_stock ON inventory_items (workshop_id) WHERE qty <= min_qty;
