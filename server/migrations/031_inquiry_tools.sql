-- The workshop took the owner's last message as needing no answer.
ALTER TABLE inquiries ADD COLUMN settled boolean NOT NULL DEFAULT false
  CHECK (status = 'answered' OR NOT settled);

CREATE TABLE saved_replies (
  id uuid PRIMARY KEY,
  workshop_id uuid NOT NULL REFERENCES workshops,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON saved_replies (workshop_id);

CREATE TABLE blocked_owners (
  workshop_id uuid NOT NULL REFERENCES workshops,
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- In milliseconds, which is what a list's cursor can hold.
  blocked_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workshop_id, owner_user_id)
);
CREATE INDEX ON blocked_owners (owner_user_id);

CALL announce_changes('saved_replies', 'inquiries', 'workshop_id');
CALL announce_changes('blocked_owners', 'inquiries', 'workshop_id, owner_user_id');
