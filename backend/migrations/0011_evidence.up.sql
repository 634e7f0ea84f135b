-- The keyed hashes of an account. The row outlives the account while a ban, block or evidence refers to it.
CREATE TABLE identities (
    user_id uuid PRIMARY KEY,
    -- NULL for an ID that was reported or blocked after its account and hashes were deleted.
    email_hash bytea,
    person_hash bytea
);
CREATE INDEX identities_email_hash_idx ON identities (email_hash);
CREATE INDEX identities_person_hash_idx ON identities (person_hash);

-- Pairs each account with every account of the same email or person, itself included.
CREATE VIEW identity_links AS
SELECT own.user_id, linked.user_id AS linked_id
FROM identities own
JOIN identities linked
    ON linked.user_id = own.user_id OR linked.email_hash = own.email_hash OR linked.person_hash = own.person_hash;

CREATE TABLE bans (
    user_id uuid PRIMARY KEY REFERENCES identities,
    -- The account that the moderator banned. An unban lifts every row with the same origin.
    origin_id uuid NOT NULL,
    reason text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX bans_origin_id_idx ON bans (origin_id);
CREATE INDEX bans_page_idx ON bans (created_at, user_id);

-- A block as the member made it. The blocks table holds its effect on the accounts that exist now.
CREATE TABLE block_records (
    blocker_id uuid NOT NULL REFERENCES identities,
    blocked_id uuid NOT NULL REFERENCES identities,
    -- NULL if the blocker could not see the name, and once either account is deleted.
    blocked_name text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX block_records_blocked_id_idx ON block_records (blocked_id);

CREATE TABLE past_connections (
    member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    connection_id uuid NOT NULL,
    partner_id uuid NOT NULL REFERENCES identities,
    partner_name text,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    PRIMARY KEY (member_id, connection_id)
);
CREATE INDEX past_connections_page_idx ON past_connections (member_id, ended_at, connection_id);
CREATE INDEX past_connections_partner_id_idx ON past_connections (partner_id, member_id);

CREATE TABLE evidence_profiles (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES identities,
    -- The reporter, or the other member of the connection.
    counterpart_id uuid NOT NULL,
    display_name text NOT NULL,
    bio text NOT NULL,
    interests text[] NOT NULL,
    age integer,
    captured_at timestamptz NOT NULL
);
CREATE INDEX evidence_profiles_pair_idx ON evidence_profiles (user_id, counterpart_id, id);

CREATE TABLE evidence_photos (
    evidence_profile_id bigint NOT NULL REFERENCES evidence_profiles ON DELETE CASCADE,
    storage_key text NOT NULL,
    sort_order integer NOT NULL,
    PRIMARY KEY (evidence_profile_id, storage_key)
);
CREATE INDEX evidence_photos_storage_key_idx ON evidence_photos (storage_key);

CREATE TABLE evidence_messages (
    -- Orders the messages of a pair across all of its connections.
    ordinal bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    connection_id uuid NOT NULL,
    sequence bigint NOT NULL,
    user_a_id uuid NOT NULL,
    user_b_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    text text NOT NULL,
    sent_at timestamptz NOT NULL,
    captured_at timestamptz NOT NULL,
    UNIQUE (connection_id, sequence)
);
CREATE INDEX evidence_messages_pair_idx ON evidence_messages (user_a_id, user_b_id, ordinal);
CREATE INDEX evidence_messages_captured_at_idx ON evidence_messages (captured_at);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES identities,
    target_id uuid NOT NULL REFERENCES identities,
    -- The name as the reporter could see it, or NULL.
    target_name text,
    reason text NOT NULL DEFAULT 'other' CHECK (reason IN ('fake', 'harassment', 'underage', 'other')),
    -- The queue lists priority 0 first.
    priority integer NOT NULL GENERATED ALWAYS AS (CASE WHEN reason IN ('underage', 'harassment') THEN 0 ELSE 1 END) STORED,
    note text NOT NULL DEFAULT '',
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
    dismissal_reason text,
    is_outcome_unread boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    decided_at timestamptz
);
CREATE UNIQUE INDEX reports_open_pair_idx ON reports (reporter_id, target_id) WHERE status = 'open';
CREATE INDEX reports_queue_idx ON reports (priority, created_at, id) WHERE status = 'open';
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id, created_at, id);
CREATE INDEX reports_target_id_idx ON reports (target_id, created_at);

CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- NULL for the operator, for an automatic action, and once the moderator's account is deleted.
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    subject_id uuid REFERENCES users ON DELETE SET NULL,
    action text NOT NULL,
    reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_moderator_id_idx ON audit_entries (moderator_id);
CREATE INDEX audit_entries_subject_id_idx ON audit_entries (subject_id);
