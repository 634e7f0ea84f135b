CREATE TABLE likes (
    from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (from_id, to_id)
);
CREATE INDEX likes_to_id_idx ON likes (to_id);
