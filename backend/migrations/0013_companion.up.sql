-- A session has no text column: the server stores no transcript.
CREATE TABLE companion_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    topic text,
    started_at timestamptz NOT NULL,
    last_active_at timestamptz NOT NULL,
    ended_at timestamptz
);
CREATE INDEX companion_sessions_user_id_idx ON companion_sessions (user_id);
CREATE INDEX companion_sessions_open_idx ON companion_sessions (last_active_at) WHERE ended_at IS NULL;
