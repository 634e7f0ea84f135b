CREATE TABLE likes (
    from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (from_id, to_id)
);
CREATE INDEX likes_to_id_idx ON likes (to_id);

CREATE TABLE passes (
    from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (from_id, to_id)
);
CREATE INDEX passes_to_id_idx ON passes (to_id);

-- One row per user, with every column that the Discover query filters on.
CREATE TABLE discovery_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- A geo.Cell, which is the only stored form of the position. NULL until the member sets one.
    cell_id integer,
    -- Set when cell_id is the centre of a chosen city.
    city text,
    distance_km integer NOT NULL DEFAULT 10,
    -- The next four columns keep their defaults while preferences_consented_at is NULL.
    -- Gender bits: 1 woman, 2 man, 4 non-binary, 8 not stated.
    gender_bit integer NOT NULL DEFAULT 8,
    shown_gender_bits integer NOT NULL DEFAULT 15,
    min_age integer NOT NULL DEFAULT 18,
    max_age integer NOT NULL DEFAULT 80,
    preferences_consented_at timestamptz,
    -- refresh_discovery_profile copies these two from users and profile_audiences.
    date_of_birth date,
    is_discoverable boolean NOT NULL DEFAULT false
);
-- The age columns are keys, so that the btree discards non-matching entries without returning them.
CREATE INDEX discovery_profiles_cell_idx ON discovery_profiles (cell_id, user_id, date_of_birth, min_age, max_age)
    INCLUDE (gender_bit, shown_gender_bits) WHERE is_discoverable;

-- A superset of the cells that hold a discoverable member.
CREATE TABLE occupied_cells (cell_id integer PRIMARY KEY);

CREATE FUNCTION create_discovery_profile() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO discovery_profiles (user_id, date_of_birth) VALUES (NEW.id, NEW.date_of_birth);
    RETURN NULL;
END $$;
CREATE TRIGGER create_discovery_profile AFTER INSERT ON users
    FOR EACH ROW EXECUTE FUNCTION create_discovery_profile();

-- The trigger's argument names the column that holds the user ID.
CREATE FUNCTION refresh_discovery_profile() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    member_id uuid := coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0];
BEGIN
    -- Locking first gives the UPDATE a snapshot that includes a concurrent change to another source table.
    PERFORM FROM discovery_profiles WHERE user_id = member_id FOR NO KEY UPDATE;
    UPDATE discovery_profiles SET
        date_of_birth = (SELECT users.date_of_birth FROM users WHERE users.id = member_id),
        is_discoverable = EXISTS (
            SELECT FROM profile_audiences WHERE profile_audiences.user_id = member_id AND audience = 'everyone')
    WHERE user_id = member_id;
    RETURN NULL;
END $$;

-- Deferred, so that a transaction locks discovery_profiles last, whatever its own lock order.
CREATE CONSTRAINT TRIGGER refresh_discovery_profile
    AFTER UPDATE OF date_of_birth, id_status, is_banned, is_underage ON users
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_discovery_profile('id');
CREATE CONSTRAINT TRIGGER refresh_discovery_profile
    AFTER INSERT OR DELETE OR UPDATE OF visibility, review_status ON profiles
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_discovery_profile('user_id');
CREATE CONSTRAINT TRIGGER refresh_discovery_profile
    AFTER INSERT OR DELETE OR UPDATE OF review_status ON photos
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_discovery_profile('user_id');

CREATE FUNCTION mark_cell_occupied() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO occupied_cells (cell_id) VALUES (NEW.cell_id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
CREATE TRIGGER mark_cell_occupied AFTER INSERT OR UPDATE OF cell_id, is_discoverable ON discovery_profiles
    FOR EACH ROW WHEN (NEW.is_discoverable AND NEW.cell_id IS NOT NULL) EXECUTE FUNCTION mark_cell_occupied();

-- A pass on a blurred preview is no decision about the person, so verification discards it.
CREATE FUNCTION delete_trial_passes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM passes WHERE from_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER delete_trial_passes AFTER UPDATE OF id_status ON users
    FOR EACH ROW WHEN (NEW.id_status = 'verified' AND OLD.id_status <> 'verified') EXECUTE FUNCTION delete_trial_passes();
