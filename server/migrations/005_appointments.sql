CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  -- Who follows it in the app. Null for a customer without a linked account.
  owner_user_id uuid REFERENCES users ON DELETE SET NULL,
  motorcycle_id uuid REFERENCES motorcycles ON DELETE SET NULL,
  -- The same two in the workshop's book, once they are filed there.
  customer_id uuid,
  customer_motorcycle_id uuid,
  start timestamptz NOT NULL,
  reason text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('requested', 'confirmed', 'declined', 'done', 'cancelled')),
  -- Another time, which the owner has yet to answer. It holds no slot.
  proposed_start timestamptz
    CHECK (proposed_start IS NULL OR status IN ('requested', 'confirmed')),
  cancellation text CHECK (cancellation IN ('byOwner', 'byWorkshop', 'noShow')),
  -- Why it was declined or cancelled. Both sides read it.
  closing_reason text,
  created_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id),
  FOREIGN KEY (workshop_id, customer_motorcycle_id)
    REFERENCES customer_motorcycles (workshop_id, id)
);
CREATE UNIQUE INDEX one_confirmed_appointment_a_slot ON appointments (workshop_id, start)
  WHERE status IN ('confirmed', 'done');
CREATE INDEX waiting_requests ON appointments (workshop_id, start) WHERE status = 'requested';
CREATE INDEX ON appointments (workshop_id, proposed_start) WHERE proposed_start IS NOT NULL;
CREATE INDEX ON appointments (owner_user_id, proposed_start) WHERE proposed_start IS NOT NULL;
CREATE INDEX ON appointments (workshop_id, start);
CREATE INDEX ON appointments (owner_user_id, start);
CREATE INDEX ON appointments (customer_id, start);
CREATE INDEX ON appointments (motorcycle_id);
