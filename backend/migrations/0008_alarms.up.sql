CREATE TABLE trusted_friends (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    phone text NOT NULL,
    -- Set only when the owner confirms pending_member_id.
    member_id uuid REFERENCES users ON DELETE SET NULL,
    pending_member_id uuid REFERENCES users ON DELETE SET NULL,
    -- Keyed hash of the token in the introduction SMS. It allows opting out for as long as the row exists.
    token_hash bytea UNIQUE,
    -- Until when the token can connect an account. NULL once it has been used for that.
    connect_expires_at timestamptz,
    opted_out_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, phone)
);
CREATE INDEX trusted_friends_member_id_idx ON trusted_friends (member_id) WHERE member_id IS NOT NULL;
CREATE INDEX trusted_friends_pending_member_id_idx ON trusted_friends (pending_member_id) WHERE pending_member_id IS NOT NULL;

-- Outlives the friend's row, so that removing and adding her again does not undo an opt-out.
CREATE TABLE friend_opt_outs (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    phone_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, phone_hash)
);

CREATE TABLE alarms (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('manual', 'test', 'timer')),
    state text NOT NULL DEFAULT 'sent' CHECK (state IN ('sent', 'resolved')),
    -- By the server's clock. For a timer alarm, the missed deadline.
    triggered_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    resolved_at timestamptz,
    -- The meetup of a timer alarm. It has no foreign key, because the alarm outlives it.
    meetup_id uuid,
    lat double precision,
    lng double precision,
    accuracy_meters double precision,
    located_at timestamptz,
    CHECK (num_nulls(lat, lng, located_at) IN (0, 3))
);
CREATE INDEX alarms_user_id_idx ON alarms (user_id, received_at DESC);
CREATE INDEX alarms_position_retention_idx ON alarms (received_at) WHERE lat IS NOT NULL;

-- Maps each client-generated ID to its alarm, so that the retry of a merged repeat is idempotent too.
CREATE TABLE alarm_requests (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    request_id uuid NOT NULL,
    alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
    -- The member stopped sending this request before her phone saw its response.
    is_withdrawn boolean NOT NULL DEFAULT false,
    PRIMARY KEY (user_id, request_id)
);
CREATE INDEX alarm_requests_alarm_id_idx ON alarm_requests (alarm_id);

-- One row is one friend's alert.
CREATE TABLE alarm_recipients (
    id uuid PRIMARY KEY,
    alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
    -- NULL once the friend is removed, which also revokes her alert.
    friend_id uuid REFERENCES trusted_friends ON DELETE SET NULL,
    name text NOT NULL,
    member_id uuid REFERENCES users ON DELETE SET NULL,
    token_hash bytea NOT NULL UNIQUE,
    sms_id uuid REFERENCES notifications ON DELETE SET NULL,
    push_id uuid REFERENCES notifications ON DELETE SET NULL,
    acknowledged_at timestamptz,
    UNIQUE (alarm_id, friend_id)
);
CREATE INDEX alarm_recipients_friend_id_idx ON alarm_recipients (friend_id);
CREATE INDEX alarm_recipients_member_id_idx ON alarm_recipients (member_id) WHERE member_id IS NOT NULL;
CREATE INDEX alarm_recipients_sms_id_idx ON alarm_recipients (sms_id);
CREATE INDEX alarm_recipients_push_id_idx ON alarm_recipients (push_id) WHERE push_id IS NOT NULL;
