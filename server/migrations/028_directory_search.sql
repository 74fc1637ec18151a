ALTER TABLE workshops
  ADD COLUMN prices jsonb NOT NULL DEFAULT '[]',
  -- What the directory reads typed text against. The server fills both when it
  -- starts, wherever `spellings` is null.
  ADD COLUMN words text[] NOT NULL DEFAULT '{}',
  ADD COLUMN spellings tsvector,
  -- Every search reads `tags` and `hours`, so a longer row must not compress them.
  SET (toast_tuple_target = 8160);

CREATE INDEX ON workshops USING gin (spellings) WITH (fastupdate = off) WHERE listed;
