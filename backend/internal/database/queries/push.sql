-- name: LockSessionForPushToken :exec
SELECT 1 FROM sessions WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpsertPushToken :exec
-- A token that another session holds moves to this one, because the device has changed accounts.
INSERT INTO push_tokens (session_id, platform, token) VALUES ($1, $2, $3)
ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform;

-- name: DeleteSessionPushToken :exec
DELETE FROM push_tokens WHERE session_id = $1;
