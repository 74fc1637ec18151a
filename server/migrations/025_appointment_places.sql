-- A slot has as many places as the workshop's capacity, numbered from 1.
-- Someone who is received outside their slot holds none.
ALTER TABLE appointments
  ADD COLUMN place smallint DEFAULT 1,
  ADD CONSTRAINT confirmed_has_a_place CHECK (status <> 'confirmed' OR place IS NOT NULL);

UPDATE appointments SET place = NULL WHERE status NOT IN ('confirmed', 'done');

DROP INDEX one_confirmed_appointment_a_slot;

CREATE UNIQUE INDEX one_appointment_a_place ON appointments (workshop_id, start, place)
  WHERE status IN ('confirmed', 'done');

-- The lowest free place, or null when the slot is full. The holders are counted
-- too, because those booked before the capacity was lowered keep their numbers.
CREATE FUNCTION free_place(workshop uuid, slot timestamptz) RETURNS integer AS $$
  WITH held AS (
    SELECT place FROM appointments
    WHERE workshop_id = workshop AND start = slot
      AND status IN ('confirmed', 'done') AND place IS NOT NULL
  )
  SELECT min(number) FROM workshops, generate_series(1, capacity) number
  WHERE id = workshop
    AND number NOT IN (SELECT place FROM held)
    AND (SELECT count(*) FROM held) < capacity;
$$ LANGUAGE sql STABLE;
