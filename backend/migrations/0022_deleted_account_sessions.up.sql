-- Lets a device learn that its account was deleted. It holds no reference to the account.
CREATE TABLE deleted_account_sessions (
    session_id uuid PRIMARY KEY,
    deleted_at timestamptz NOT NULL
);
