-- Locks a user or a workshop until the transaction ends. It gives up soon, so
-- that nobody holds a connection or other locks while a long write runs.
CREATE FUNCTION lock_account(id uuid) RETURNS void
LANGUAGE sql SET lock_timeout = '200ms' AS $$
  SELECT pg_advisory_xact_lock(hashtextextended('account ' || id, 0));
$$;
