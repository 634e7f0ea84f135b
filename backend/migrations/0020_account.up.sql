-- Outlives the account, so that deleting it does not undo the refusal.
CREATE TABLE underage_refusals (
    email_hash bytea PRIMARY KEY
);

-- Kept as long as the account, because the provider can reverse an approval at any time.
CREATE TABLE id_checks (
    -- The reference that the provider repeats in its callbacks.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'verified', 'failed')),
    -- Also the time of the member's consent.
    started_at timestamptz NOT NULL,
    -- The provider's time of the latest applied result.
    decided_at timestamptz
);
CREATE INDEX id_checks_user_id_idx ON id_checks (user_id);
