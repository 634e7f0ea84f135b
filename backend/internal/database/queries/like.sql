-- name: LockConnectableMembers :many
-- FOR SHARE makes a concurrent ban or deletion wait, so that it also ends a connection created meanwhile.
SELECT id, locale FROM users
WHERE id = ANY(@ids::uuid[]) AND id_status = 'verified' AND NOT is_banned AND NOT is_underage
ORDER BY id FOR SHARE;

-- name: GetLikeTarget :one
SELECT
    members.is_discoverable,
    EXISTS (
        SELECT FROM blocks
        WHERE blocker_id = @from_id AND blocked_id = @to_id OR blocker_id = @to_id AND blocked_id = @from_id
    ) AS is_blocked,
    EXISTS (SELECT FROM likes WHERE likes.from_id = @to_id AND likes.to_id = @from_id) AS has_liked_back
FROM discovery_profiles members WHERE members.user_id = @to_id;

-- name: InsertLike :exec
INSERT INTO likes (from_id, to_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: InsertMutualConnection :exec
INSERT INTO connections (id, user_a_id, user_b_id, created_at)
VALUES (@id, least(@first_id::uuid, @second_id::uuid), greatest(@first_id::uuid, @second_id::uuid), @created_at);

-- name: InsertPass :exec
-- Inserts nothing for an unknown member, so that the response does not reveal a deletion.
INSERT INTO passes (from_id, to_id, created_at)
SELECT @from_id::uuid, users.id, @created_at::timestamptz FROM users WHERE users.id = @to_id FOR KEY SHARE
ON CONFLICT DO NOTHING;

-- name: DeletePass :exec
DELETE FROM passes WHERE from_id = $1 AND to_id = $2;
