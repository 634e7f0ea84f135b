CREATE TABLE connections (
    -- Also the ID of the connection's chat.
    id uuid PRIMARY KEY,
    user_a_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    user_b_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'blocked')),
    -- Incremented under the row lock, so sequences have no gaps and commit in order.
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

-- One row for each member of an active connection. The triggers below insert and delete the rows.
CREATE TABLE chat_participants (
    connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
    user_id uuid NOT NULL,
    partner_id uuid NOT NULL,
    last_activity_at timestamptz NOT NULL,
    -- The sequence of the partner's latest message. last_read_sequence never exceeds it.
    last_received_sequence bigint NOT NULL DEFAULT 0,
    last_read_sequence bigint NOT NULL DEFAULT 0,
    -- Both are NULL once the member has read every message.
    push_due_at timestamptz,
    last_pushed_at timestamptz,
    PRIMARY KEY (connection_id, user_id)
);
CREATE INDEX chat_participants_activity_idx ON chat_participants (user_id, last_activity_at, connection_id);
CREATE INDEX chat_participants_unread_idx ON chat_participants (user_id)
    WHERE last_received_sequence > last_read_sequence;
CREATE INDEX chat_participants_push_due_idx ON chat_participants (push_due_at) WHERE push_due_at IS NOT NULL;

CREATE FUNCTION sync_chat_participants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.state = 'active' THEN
        INSERT INTO chat_participants (connection_id, user_id, partner_id, last_activity_at)
        VALUES (NEW.id, NEW.user_a_id, NEW.user_b_id, NEW.created_at), (NEW.id, NEW.user_b_id, NEW.user_a_id, NEW.created_at)
        ON CONFLICT DO NOTHING;
    ELSE
        DELETE FROM chat_participants WHERE connection_id = NEW.id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER connections_sync_chat_participants AFTER INSERT OR UPDATE OF state ON connections
    FOR EACH ROW EXECUTE FUNCTION sync_chat_participants();

-- The chats that user_id may open. The scalar subquery keeps the planner on the index order of chat_participants.
CREATE VIEW open_chats AS
SELECT connection_id, user_id, partner_id, last_activity_at, last_received_sequence, last_read_sequence
FROM chat_participants
WHERE (SELECT id_status = 'verified' AND NOT is_banned AND NOT is_underage FROM users WHERE users.id = partner_id);
