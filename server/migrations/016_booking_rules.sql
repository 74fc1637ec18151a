ALTER TABLE workshops
  ADD COLUMN capacity integer NOT NULL DEFAULT 1 CHECK (capacity BETWEEN 1 AND 20),
  ADD COLUMN auto_confirm boolean NOT NULL DEFAULT false,
  ADD COLUMN min_notice_minutes integer NOT NULL DEFAULT 0 CHECK (min_notice_minutes >= 0);
