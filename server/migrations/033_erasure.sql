-- Rises whenever someone is erased, which tells the team's phones to drop what they have cached.
ALTER TABLE workshops ADD COLUMN erasures integer NOT NULL DEFAULT 0;

-- Those who were erased already lose their tie to motorcycles that changed hands.
WITH sold AS (
  SELECT o.id AS order_id, gen_random_uuid() AS id, o.workshop_id, o.customer_id, m.brand, m.model
  FROM orders o
  JOIN customers c ON c.id = o.customer_id
  JOIN customer_motorcycles m ON m.id = o.motorcycle_id
  WHERE c.removed_at IS NOT NULL AND m.plate <> '------'
), blanks AS (
  INSERT INTO customer_motorcycles (id, workshop_id, customer_id, brand, model, plate, removed_at)
  SELECT id, workshop_id, customer_id, brand, model, '------', now() FROM sold
)
UPDATE orders o SET motorcycle_id = sold.id FROM sold WHERE o.id = sold.order_id;

UPDATE appointments a SET customer_motorcycle_id = NULL
FROM customers c WHERE c.id = a.customer_id AND c.removed_at IS NOT NULL;
