-- Its note may name someone, so housekeeping drops it in time.
ALTER TABLE blocked_hours ADD COLUMN expires_at timestamptz
  GENERATED ALWAYS AS ((day + 90)::timestamp AT TIME ZONE 'UTC') STORED;
