-- name: FindCheckInMeetupID :one
-- Prefers the meetup for which a scan is waiting, then the one nearest to now. A meetup that was
-- checked in recently also matches, so that a repeated scan returns its result.
SELECT m.id
FROM meetup_participants p JOIN meetups m ON m.id = p.meetup_id
WHERE p.user_id = @user_id AND m.venue_id = sqlc.arg(venue_id)::uuid
    AND (sqlc.narg(meetup_id)::uuid IS NULL OR m.id = sqlc.narg(meetup_id)::uuid)
    AND (m.state = 'planned' OR EXISTS (
        SELECT FROM check_ins c WHERE c.meetup_id = m.id AND c.completed_at > sqlc.arg(completed_after)::timestamptz))
ORDER BY
    EXISTS (SELECT FROM check_ins c WHERE c.meetup_id = m.id AND c.completed_at IS NULL AND c.expires_at >= sqlc.arg(now)::timestamptz) DESC,
    abs(extract(epoch FROM m.starts_at - sqlc.arg(now)::timestamptz)), m.id
LIMIT 1;

-- name: HasConnectionForCheckIn :one
SELECT EXISTS (SELECT FROM connections WHERE state = 'active' AND (user_a_id = @user_id OR user_b_id = @user_id));

-- name: ListLatestCheckIns :many
SELECT DISTINCT ON (meetup_id) * FROM check_ins WHERE meetup_id = ANY(@meetup_ids::uuid[]) ORDER BY meetup_id, first_scanned_at DESC;

-- name: StartCheckIn :one
INSERT INTO check_ins (id, meetup_id, venue_id, first_user_id, first_scanned_at, expires_at)
VALUES (gen_random_uuid(), $1, $2, $3, $4, $5)
RETURNING *;

-- name: CompleteCheckIn :one
UPDATE check_ins SET completed_at = $2 WHERE id = $1 RETURNING *;

-- name: MarkMeetupCheckedIn :exec
UPDATE meetups SET state = 'checkedIn' WHERE id = $1;

-- name: DeleteIncompleteCheckIns :exec
DELETE FROM check_ins WHERE meetup_id = $1 AND completed_at IS NULL;
