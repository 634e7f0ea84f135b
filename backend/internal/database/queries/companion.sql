-- name: CreateCompanionSession :one
-- The no-op update returns the row of a repeated request, and no row if the ID belongs to another member.
INSERT INTO companion_sessions (id, user_id, topic, started_at, last_active_at)
VALUES (@id, @user_id, @topic, @now, @now)
ON CONFLICT (id) DO UPDATE SET id = excluded.id WHERE companion_sessions.user_id = excluded.user_id
RETURNING *;

-- name: GetCompanionSession :one
SELECT * FROM companion_sessions WHERE id = @id AND user_id = @user_id;

-- name: TouchCompanionSession :exec
UPDATE companion_sessions SET last_active_at = @now WHERE id = @id AND ended_at IS NULL;

-- name: EndCompanionSession :one
UPDATE companion_sessions SET ended_at = coalesce(ended_at, @now::timestamptz)
WHERE id = @id AND user_id = @user_id
RETURNING *;

-- name: EndIdleCompanionSessions :many
UPDATE companion_sessions SET ended_at = last_active_at
WHERE ended_at IS NULL AND last_active_at <= @idle_since
RETURNING *;
