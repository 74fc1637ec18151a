ALTER TABLE workshops
  ADD COLUMN unlisted_by_operator boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT listing_allowed CHECK (NOT (listed AND unlisted_by_operator));
