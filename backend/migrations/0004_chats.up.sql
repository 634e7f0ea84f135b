CREATE TABLE connections (
    -- Also the ID of the connection's chat.
    id uuid PRIMARY KEY,
    user_a_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    user_b_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'blocked')),
    last_message_sequence bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    CHECK (user_a_id < user_b_id)
);
CREATE UNIQUE INDEX connections_active_pair_idx ON connections (user_a_id, user_b_id) WHERE state = 'active';
CREATE INDEX connections_user_a_id_idx ON connections (user_a_id);
CREATE INDEX connections_user_b_id_idx ON connections (user_b_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
    sequence bigint NOT NULL,
    sender_id uuid NOT NULL,
    text text NOT NULL,
    sent_at timestamptz NOT NULL,
    UNIQUE (connection_id, sequence)
);
