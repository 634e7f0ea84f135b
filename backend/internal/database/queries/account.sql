-- name: HasProfile :one
SELECT EXISTS (SELECT FROM profiles WHERE user_id = $1);

-- name: LockAccount :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: CompleteOnboarding :exec
UPDATE users SET date_of_birth = $2, disclaimer_accepted_at = $3 WHERE id = $1;

-- name: SetUserLocale :exec
UPDATE users SET locale = $2 WHERE id = $1;

-- name: MarkUserUnderage :exec
WITH refusal AS (
    INSERT INTO underage_refusals (email_hash) VALUES (@email_hash) ON CONFLICT DO NOTHING
)
UPDATE users SET is_underage = true, id_status = CASE WHEN id_status = 'none' THEN 'none' ELSE 'failed' END
WHERE id = @id;

-- name: LockAccountForDeletion :one
-- FOR UPDATE also blocks new rows that refer to the account, such as a connection that would escape the evidence.
SELECT * FROM users WHERE id = $1 FOR UPDATE;

-- name: GetDeletionBlockers :one
SELECT
    EXISTS (SELECT FROM safety_timers WHERE safety_timers.user_id = @user_id AND state = 'armed') AS has_armed_timer,
    EXISTS (
        SELECT FROM alarms
        WHERE alarms.user_id = @user_id AND state = 'sent' AND kind <> 'test' AND received_at > @received_after
    ) AS has_open_alarm;

-- name: ListAccountPhotos :many
SELECT storage_key, review_status, rejection_reason, created_at FROM photos WHERE user_id = $1 ORDER BY sort_order;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = $1;
