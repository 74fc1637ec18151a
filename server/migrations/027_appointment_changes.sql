ALTER TABLE appointments
  -- The conversation from which the workshop booked it.
  ADD COLUMN inquiry_id uuid REFERENCES inquiries ON DELETE SET NULL,
  -- Who made the latest proposal, whether it is open or was turned down.
  ADD COLUMN proposed_by text NOT NULL DEFAULT 'workshop' CHECK (proposed_by IN ('owner', 'workshop')),
  ADD COLUMN turned_down_start timestamptz,
  -- These two hold the time that was spoken of, so that a move starts afresh:
  -- the one that the customer was reminded of,
  ADD COLUMN reminded_start timestamptz,
  -- and the one at which the owner was told that the workshop is closed.
  ADD COLUMN told_closed_start timestamptz;

CREATE INDEX ON appointments (inquiry_id) WHERE inquiry_id IS NOT NULL;

CREATE INDEX unfiled_appointments ON appointments (workshop_id, start)
  WHERE status IN ('confirmed', 'done') AND customer_id IS NULL AND owner_user_id IS NOT NULL;
