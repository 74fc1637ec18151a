ALTER TABLE invites ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
UPDATE invites SET created_at = expires_at - interval '7 days';
CREATE INDEX ON invites (workshop_id);
CALL announce_changes('invites', 'users', 'workshop_id');
