DROP FUNCTION record_discovery_change CASCADE;
DROP VIEW discovery_version;
DROP TABLE discovery_changes;
ALTER TABLE discovery_profiles DROP COLUMN entry_id;

CREATE INDEX discovery_profiles_cell_idx ON discovery_profiles (cell_id, user_id, date_of_birth, min_age, max_age)
    INCLUDE (gender_bit, shown_gender_bits) WHERE is_discoverable;

CREATE TABLE occupied_cells (cell_id integer PRIMARY KEY);
INSERT INTO occupied_cells SELECT DISTINCT cell_id FROM discovery_profiles WHERE is_discoverable AND cell_id IS NOT NULL;

CREATE FUNCTION mark_cell_occupied() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO occupied_cells (cell_id) VALUES (NEW.cell_id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
CREATE TRIGGER mark_cell_occupied AFTER INSERT OR UPDATE OF cell_id, is_discoverable ON discovery_profiles
    FOR EACH ROW WHEN (NEW.is_discoverable AND NEW.cell_id IS NOT NULL) EXECUTE FUNCTION mark_cell_occupied();
