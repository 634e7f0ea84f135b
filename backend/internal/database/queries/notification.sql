-- name: CreateNotification :exec
INSERT INTO notifications (
    id, queue, channel, user_id, payload, status, fallback_id, next_attempt_at, expires_at, created_at, completed_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: ListDueNotificationIDs :many
SELECT id FROM notifications
WHERE status = 'pending' AND queue = @queue AND next_attempt_at <= @now
    AND (lease_expires_at IS NULL OR lease_expires_at <= @now)
ORDER BY next_attempt_at
LIMIT @row_limit;

-- name: ClaimNotification :one
UPDATE notifications SET lease_expires_at = @lease_expires_at::timestamptz, attempt_count = attempt_count + 1
WHERE id = @id AND status = 'pending' AND next_attempt_at <= @now
    AND (lease_expires_at IS NULL OR lease_expires_at <= @now)
RETURNING *;

-- name: CompleteNotification :exec
-- A send that the gateway accepted is recorded even if the row was cancelled while it was in flight.
UPDATE notifications SET status = @status, payload = NULL, lease_expires_at = NULL, completed_at = @now::timestamptz
WHERE id = @id AND (status = 'pending' OR @status = 'accepted');

-- name: RescheduleNotification :exec
UPDATE notifications SET next_attempt_at = $2, lease_expires_at = NULL WHERE id = $1 AND status = 'pending';

-- name: ExpediteNotification :exec
UPDATE notifications SET next_attempt_at = $2 WHERE id = $1 AND status = 'pending' AND attempt_count = 0;

-- name: CancelNotifications :exec
UPDATE notifications SET status = 'cancelled', payload = NULL, completed_at = @now::timestamptz
WHERE id = ANY(@ids::uuid[]) AND status = 'pending';

-- name: GetOldestDueNotificationTime :one
-- A delayed row counts from its due time until its first attempt.
SELECT coalesce(min(CASE WHEN attempt_count = 0 THEN next_attempt_at ELSE created_at END), @now)::timestamptz
FROM notifications
WHERE status = 'pending' AND queue = @queue AND (attempt_count > 0 OR next_attempt_at <= @now);

-- name: DeleteCompletedNotifications :exec
-- Alarms and shared meetups read their delivery status from SMS and alarm rows, so those stay.
DELETE FROM notifications WHERE queue = 'default' AND channel = 'push' AND completed_at <= @completed_before::timestamptz
    AND fallback_id IS NULL;

-- name: ListPushTokens :many
SELECT push_tokens.platform, push_tokens.token
FROM push_tokens JOIN sessions ON sessions.id = push_tokens.session_id
WHERE sessions.user_id = $1 AND sessions.last_used_at > @used_after;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE token = $1;
