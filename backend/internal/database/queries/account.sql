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
