-- Each server instance searches its own in-memory copy of the discoverable rows of discovery_profiles.
DROP TRIGGER mark_cell_occupied ON discovery_profiles;
DROP FUNCTION mark_cell_occupied;
DROP TABLE occupied_cells;
DROP INDEX discovery_profiles_cell_idx;

-- discovery_changes names a member by this key, which identifies nobody once her account is deleted.
ALTER TABLE discovery_profiles ADD COLUMN entry_id integer NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE;

-- entry_id has no foreign key, because a deletion is a change too. The newest row is never deleted.
CREATE TABLE discovery_changes (
    version bigint PRIMARY KEY,
    entry_id integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Not a counter row: while a backup's snapshot is open, each search would read every old version of that row.
CREATE VIEW discovery_version AS SELECT coalesce(max(version), 0)::bigint AS version FROM discovery_changes;

CREATE FUNCTION record_discovery_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The lock makes versions commit in order and without gaps, which a sequence does not.
    PERFORM pg_advisory_xact_lock(hashtextextended('discovery_version', 0));
    INSERT INTO discovery_changes (version, entry_id) SELECT version + 1, OLD.entry_id FROM discovery_version;
    RETURN NULL;
END $$;

-- Deferred, so that a transaction holds the lock only while it commits. A new row is never discoverable.
CREATE CONSTRAINT TRIGGER record_discovery_update AFTER UPDATE ON discovery_profiles INITIALLY DEFERRED
    FOR EACH ROW WHEN ((OLD.is_discoverable OR NEW.is_discoverable) AND OLD.* IS DISTINCT FROM NEW.*)
    EXECUTE FUNCTION record_discovery_change();
CREATE CONSTRAINT TRIGGER record_discovery_deletion AFTER DELETE ON discovery_profiles INITIALLY DEFERRED
    FOR EACH ROW WHEN (OLD.is_discoverable) EXECUTE FUNCTION record_discovery_change();
