CREATE TABLE timeline_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('meetup', 'checkin', 'alarm', 'companion')),
    ref_id uuid NOT NULL,
    occurred_at timestamptz NOT NULL,
    UNIQUE (user_id, type, ref_id)
);
CREATE INDEX timeline_entries_page_idx ON timeline_entries (user_id, occurred_at DESC, id DESC);
