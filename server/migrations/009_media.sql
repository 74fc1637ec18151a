CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  -- The order whose receipt this is.
  order_id uuid REFERENCES orders,
  content_type text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Set on a file that is no logo, signature or order's receipt.
  expires_at timestamptz
);
CREATE INDEX ON media (workshop_id);
CREATE INDEX ON media (order_id);

ALTER TABLE workshops
  ADD FOREIGN KEY (logo_key) REFERENCES media ON DELETE SET NULL,
  ADD FOREIGN KEY (signature_key) REFERENCES media ON DELETE SET NULL;
CREATE INDEX ON workshops (logo_key) WHERE logo_key IS NOT NULL;
CREATE INDEX ON workshops (signature_key) WHERE signature_key IS NOT NULL;
ALTER TABLE orders ADD FOREIGN KEY (receipt_key) REFERENCES media ON DELETE SET NULL;
CREATE INDEX ON orders (receipt_key) WHERE receipt_key IS NOT NULL;
