ALTER TABLE motorcycles
  ALTER COLUMN year DROP NOT NULL,
  ALTER COLUMN current_km DROP NOT NULL,
  ALTER COLUMN last_oil_km DROP NOT NULL,
  ALTER COLUMN last_oil_date DROP NOT NULL;

-- The mileage is the highest of current_km and the owner's own records, so it
-- follows when one is corrected. A record whose km was taken back stays out of it.
ALTER TABLE service_records ADD COLUMN counts_as_mileage boolean NOT NULL DEFAULT false;

UPDATE service_records r SET counts_as_mileage = true
FROM motorcycles m
WHERE m.id = r.motorcycle_id AND r.source = 'manual' AND r.km <= m.current_km;

-- Where such a record raised current_km, the record now holds that reading alone.
UPDATE motorcycles m SET current_km = previous_km, previous_km = NULL
WHERE previous_km IS NOT NULL AND EXISTS (
  SELECT FROM service_records WHERE motorcycle_id = m.id AND counts_as_mileage AND km = m.current_km);

CREATE INDEX ON service_records (motorcycle_id, km) WHERE counts_as_mileage;
CREATE INDEX ON service_records (motorcycle_id, km, date) WHERE type = 'oil';
