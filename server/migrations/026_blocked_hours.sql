-- Part of one day on which a workshop takes no appointments.
CREATE TABLE blocked_hours (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  day date NOT NULL,
  -- HH:mm on Bogotá's clock, like the opening hours.
  from_time text NOT NULL,
  to_time text NOT NULL CHECK (from_time < to_time),
  -- Only the workshop reads it.
  note text
);

CREATE INDEX ON blocked_hours (workshop_id, day);
