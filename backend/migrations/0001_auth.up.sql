CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    locale text NOT NULL CHECK (locale IN ('de', 'en')),
    -- NULL until onboarding is complete.
    date_of_birth date,
    disclaimer_accepted_at timestamptz,
    is_underage boolean NOT NULL DEFAULT false,
    id_status text NOT NULL DEFAULT 'none' CHECK (id_status IN ('none', 'pending', 'verified', 'failed')),
    -- Set while id_status is 'failed'.
    id_failure_reason text CHECK (id_failure_reason IN ('rejected', 'expired', 'duplicate', 'mismatch', 'reversed')),
    -- Keyed hash of the ID provider's person identifier. A refused duplicate account has it too, so bans reach it.
    person_hash bytea,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
    is_banned boolean NOT NULL DEFAULT false,
    ban_reason text,
    created_at timestamptz NOT NULL,
    trial_ends_at timestamptz NOT NULL
);
CREATE INDEX users_person_hash_idx ON users (person_hash);
CREATE UNIQUE INDEX users_verified_person_idx ON users (person_hash) WHERE id_status = 'verified';
CREATE INDEX users_pending_id_check_idx ON users (id) WHERE id_status = 'pending';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Unlogged: a counter increment must not cost a WAL flush, and a crash only resets the windows.
CREATE UNLOGGED TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);
