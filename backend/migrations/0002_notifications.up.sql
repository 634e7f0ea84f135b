CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    token text NOT NULL UNIQUE
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    queue text NOT NULL CHECK (queue IN ('alarm', 'default')),
    channel text NOT NULL CHECK (channel IN ('sms', 'push')),
    -- The sender of an SMS, or the recipient of a push.
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL once the row is final, because an SMS holds a phone number and a link token.
    payload jsonb,
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'failed', 'cancelled')),
    -- The notification that becomes due at once when an attempt at this one fails.
    fallback_id uuid,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    lease_expires_at timestamptz,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    completed_at timestamptz
);
CREATE INDEX notifications_due_idx ON notifications (queue, next_attempt_at) WHERE status = 'pending';
CREATE INDEX notifications_user_id_idx ON notifications (user_id);
