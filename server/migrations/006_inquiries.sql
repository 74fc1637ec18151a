CREATE SEQUENCE inquiry_recency;

CREATE TABLE inquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workshop_id uuid NOT NULL REFERENCES workshops,
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  motorcycle_id uuid REFERENCES motorcycles ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered')),
  -- The latest words of each side, so that a list reads no messages.
  message text NOT NULL DEFAULT '',
  reply text,
  message_count integer NOT NULL DEFAULT 0,
  read_by_owner integer NOT NULL DEFAULT 0,
  read_by_workshop integer NOT NULL DEFAULT 0,
  -- Taken anew with each message. Lists sort by it.
  recency bigint NOT NULL DEFAULT nextval('inquiry_recency'),
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON inquiries (workshop_id, recency);
CREATE INDEX open_inquiries ON inquiries (workshop_id, recency) WHERE status = 'open';
CREATE INDEX ON inquiries (owner_user_id, recency);
CREATE INDEX unread_replies ON inquiries (owner_user_id) WHERE read_by_owner < message_count;
CREATE INDEX ON inquiries (motorcycle_id);

CREATE TABLE inquiry_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  inquiry_id uuid NOT NULL REFERENCES inquiries ON DELETE CASCADE,
  position integer NOT NULL,
  author text NOT NULL CHECK (author IN ('owner', 'workshop')),
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (inquiry_id, position)
);

-- What each user should be told of: the poll reads these.
CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  appointment_id uuid REFERENCES appointments ON DELETE CASCADE,
  message_id uuid REFERENCES inquiry_messages ON DELETE CASCADE,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '30 days',
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notices (appointment_id);
CREATE INDEX ON notices (message_id);
