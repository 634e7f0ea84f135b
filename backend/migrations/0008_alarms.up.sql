CREATE TABLE trusted_friends (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    phone text NOT NULL,
    member_id uuid REFERENCES users ON DELETE SET NULL,
    opted_out_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, phone)
);
