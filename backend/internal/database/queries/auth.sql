-- name: UpsertSignInCode :exec
INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
VALUES ($1, $2, $3)
ON CONFLICT (email_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInAttempt :one
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email_hash = $1 AND expires_at > @now
RETURNING code_hash, attempt_count;

-- name: ConsumeSignInCode :execrows
DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2;

-- name: UpsertUser :one
INSERT INTO users (id, email, locale, created_at, trial_ends_at, is_underage)
VALUES ($1, $2, $3, $4, $5, EXISTS (SELECT FROM underage_refusals WHERE email_hash = $6))
ON CONFLICT (email) DO UPDATE SET locale = excluded.locale
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, last_used_at) VALUES ($1, $2, $3);

-- name: GetSessionUser :one
SELECT sqlc.embed(users), sessions.last_used_at
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = $1 AND sessions.last_used_at > @used_after;

-- name: TouchSession :exec
UPDATE sessions SET last_used_at = $2 WHERE id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE last_used_at <= @used_before;

-- name: CreateDeletedAccountSessions :exec
INSERT INTO deleted_account_sessions (session_id, deleted_at)
SELECT id, @deleted_at::timestamptz FROM sessions WHERE user_id = @user_id;

-- name: IsDeletedAccountSession :one
SELECT EXISTS (SELECT FROM deleted_account_sessions WHERE session_id = $1);

-- name: DeleteExpiredDeletedAccountSessions :exec
DELETE FROM deleted_account_sessions WHERE deleted_at <= @deleted_before;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;
