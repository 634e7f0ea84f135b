-- name: CreateIDCheck :exec
INSERT INTO id_checks (id, user_id, started_at) VALUES ($1, $2, $3);

-- name: LockIDCheckUser :one
SELECT * FROM users WHERE users.id = (SELECT user_id FROM id_checks WHERE id_checks.id = @check_id) FOR NO KEY UPDATE;

-- name: ListIDChecks :many
SELECT * FROM id_checks WHERE user_id = $1;

-- name: DecideIDCheck :exec
UPDATE id_checks SET status = $2, decided_at = $3 WHERE id = $1;

-- name: SetUserIDStatus :exec
UPDATE users SET id_status = $2, id_failure_reason = $3 WHERE id = $1;

-- name: SetUserDateOfBirth :exec
UPDATE users SET date_of_birth = $2 WHERE id = $1;

-- name: SetUserPersonHash :exec
UPDATE users SET person_hash = $2 WHERE id = $1;

-- Serializes the results of one person, whose accounts share no row.
-- name: LockPerson :exec
SELECT pg_advisory_xact_lock(hashtextextended(encode(@person_hash::bytea, 'hex'), 0));

-- name: HasOtherVerifiedAccount :one
SELECT EXISTS (SELECT FROM users WHERE person_hash = $1 AND id_status = 'verified' AND id <> $2);

-- name: ExpirePendingIDStatuses :exec
UPDATE users SET id_status = 'failed', id_failure_reason = 'expired'
WHERE id_status = 'pending'
    AND NOT EXISTS (SELECT FROM id_checks WHERE user_id = users.id AND started_at > @started_after);
