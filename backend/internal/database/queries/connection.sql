-- name: LockMemberPair :exec
-- Serializes likes and blocks between two members until the transaction ends.
SELECT pg_advisory_xact_lock(hashtextextended(
    least(@first_id::uuid, @second_id::uuid)::text || greatest(@first_id::uuid, @second_id::uuid)::text, 0));

-- name: ListActiveConnectionIDs :many
-- With a NULL partner_id, lists every active connection of the member.
SELECT id FROM connections
WHERE state = 'active' AND (
    user_a_id = @user_id AND user_b_id = coalesce(sqlc.narg(partner_id)::uuid, user_b_id)
    OR user_b_id = @user_id AND user_a_id = coalesce(sqlc.narg(partner_id)::uuid, user_a_id))
ORDER BY id;

-- name: CloseConnection :one
UPDATE connections SET state = 'blocked' WHERE id = $1 AND state = 'active' RETURNING user_a_id, user_b_id;

-- name: CreatePastConnections :exec
INSERT INTO past_connections (member_id, connection_id, partner_id, partner_name, started_at, ended_at)
SELECT member.id, connections.id, partner.id, profiles.display_name, connections.created_at, @now::timestamptz
FROM connections
JOIN users member ON member.id IN (connections.user_a_id, connections.user_b_id)
JOIN users partner ON partner.id IN (connections.user_a_id, connections.user_b_id) AND partner.id <> member.id
LEFT JOIN profiles ON profiles.user_id = partner.id
WHERE connections.id = @connection_id;

-- name: DeleteConnectionMessages :exec
DELETE FROM messages WHERE connection_id = $1;

-- name: DeletePairLikes :exec
DELETE FROM likes WHERE from_id = @first_id AND to_id = @second_id OR from_id = @second_id AND to_id = @first_id;

-- name: ListPastConnections :many
SELECT * FROM past_connections
WHERE member_id = @member_id AND (ended_at, connection_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY ended_at DESC, connection_id DESC
LIMIT @row_limit;

-- name: GetPastPartnerName :one
SELECT partner_name FROM past_connections WHERE member_id = $1 AND partner_id = $2 ORDER BY ended_at DESC LIMIT 1;

-- name: DeleteExpiredPastConnections :exec
DELETE FROM past_connections WHERE ended_at <= @ended_before;
