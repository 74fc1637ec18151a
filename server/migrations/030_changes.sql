-- What has changed for whom. Triggers write it, so no route can forget to, and
-- `GET /activity` reads it. It holds no data of the records themselves.
CREATE TABLE changes (
  -- A user or a workshop.
  audience uuid NOT NULL,
  topic text NOT NULL,
  -- Null until its transaction commits.
  number bigint,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '7 days'
);
CREATE INDEX ON changes (audience, number);

-- Once a transaction, however many rows it changes.
CREATE FUNCTION announce(whom uuid, what text) RETURNS void STRICT AS $$
BEGIN
  INSERT INTO changes (audience, topic) SELECT whom, what
  WHERE NOT EXISTS (SELECT FROM changes WHERE audience = whom AND number IS NULL AND topic = what);
END;
$$ LANGUAGE plpgsql;

CREATE FUNCTION publish_change() RETURNS trigger AS $$
BEGIN
  UPDATE changes SET number = next_activity_number()
  WHERE audience = NEW.audience AND number IS NULL AND topic = NEW.topic;
  PERFORM pg_notify('changes', NEW.audience::text);
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

CREATE CONSTRAINT TRIGGER publish_at_commit AFTER INSERT ON changes
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION publish_change();

-- Takes a topic, and a list of expressions that give a row's audiences.
CREATE FUNCTION announce_statement() RETURNS trigger AS $$
BEGIN
  EXECUTE format(
    'SELECT announce(audience, %L)
     FROM (SELECT DISTINCT unnest(ARRAY[%s]) AS audience FROM (%s) changed) audiences',
    TG_ARGV[0],
    TG_ARGV[1],
    CASE TG_OP
      WHEN 'INSERT' THEN 'TABLE new_rows'
      WHEN 'UPDATE' THEN 'TABLE old_rows UNION ALL TABLE new_rows'
      WHEN 'DELETE' THEN 'TABLE old_rows'
    END);
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;

CREATE PROCEDURE announce_changes(
  source regclass, topic text, audiences text, condition text DEFAULT 'true'
) AS $$
DECLARE
  definition CONSTANT text :=
    'CREATE TRIGGER announce_%1$s AFTER %1$s ON %3$s REFERENCING %2$s FOR EACH STATEMENT
     WHEN (%6$s) EXECUTE FUNCTION announce_statement(%4$L, %5$L)';
BEGIN
  EXECUTE format(definition, 'insert', 'NEW TABLE new_rows', source, topic, audiences, condition);
  EXECUTE format(definition, 'update', 'OLD TABLE old_rows NEW TABLE new_rows', source, topic, audiences, condition);
  EXECUTE format(definition, 'delete', 'OLD TABLE old_rows', source, topic, audiences, condition);
END;
$$ LANGUAGE plpgsql;

CREATE FUNCTION owner_of(motorcycle uuid) RETURNS uuid LANGUAGE sql STABLE STRICT AS $$
  SELECT owner_user_id FROM motorcycles WHERE id = motorcycle
$$;

CREATE FUNCTION linked_owner_of(customer_motorcycle uuid) RETURNS uuid LANGUAGE sql STABLE STRICT AS $$
  SELECT owner_of(linked_motorcycle_id) FROM customer_motorcycles WHERE id = customer_motorcycle
$$;

-- Order lines and inquiry messages change only together with their parent row.
CALL announce_changes('appointments', 'appointments', 'workshop_id, owner_user_id');
CALL announce_changes('blocked_hours', 'appointments', 'workshop_id');
CALL announce_changes('customer_motorcycles', 'book', 'workshop_id, owner_of(linked_motorcycle_id)');
-- Other tables' triggers stamp customers one by one, and announce for themselves.
CALL announce_changes('customers', 'book', 'workshop_id', 'pg_trigger_depth() = 0');
CALL announce_changes('inquiries', 'inquiries', 'workshop_id, owner_user_id');
CALL announce_changes('inventory_items', 'inventory', 'workshop_id');
CALL announce_changes('motorcycles', 'garage', 'owner_user_id');
CALL announce_changes('orders', 'orders', 'workshop_id, mechanic_id, linked_owner_of(motorcycle_id)');
CALL announce_changes('service_records', 'garage', 'owner_of(motorcycle_id)');
CALL announce_changes('suppliers', 'inventory', 'workshop_id');
CALL announce_changes('users', 'users', 'id, workshop_id');
CALL announce_changes('workshops', 'workshop', 'id');

CREATE TRIGGER announce_insert AFTER INSERT ON notices REFERENCING NEW TABLE new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION announce_statement('notices', 'user_id');
-- A sign-out has to end that phone's held request.
CREATE TRIGGER announce_delete AFTER DELETE ON sessions REFERENCING OLD TABLE old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION announce_statement('sessions', 'user_id');
