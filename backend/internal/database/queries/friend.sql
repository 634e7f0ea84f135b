-- name: LockTrustedFriends :exec
SELECT pg_advisory_xact_lock(hashtextextended('trusted_friends:' || sqlc.arg(owner_id)::uuid::text, 0));

-- name: ListTrustedFriends :many
SELECT sqlc.embed(trusted_friends), profiles.display_name AS pending_member_name
FROM trusted_friends LEFT JOIN profiles ON profiles.user_id = trusted_friends.pending_member_id
WHERE trusted_friends.owner_id = $1
ORDER BY trusted_friends.created_at, trusted_friends.name;

-- name: GetTrustedFriend :one
SELECT * FROM trusted_friends WHERE id = $1 AND owner_id = $2;

-- name: GetTrustedFriendByToken :one
SELECT * FROM trusted_friends WHERE token_hash = $1 FOR NO KEY UPDATE;

-- name: CreateTrustedFriend :one
INSERT INTO trusted_friends (id, owner_id, name, phone, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: DeleteTrustedFriend :exec
DELETE FROM trusted_friends WHERE id = $1 AND owner_id = $2;

-- name: SetFriendIntroduction :exec
UPDATE trusted_friends
SET token_hash = $2, connect_expires_at = @connect_expires_at::timestamptz, introduction_sms_id = @sms_id::uuid
WHERE id = $1;

-- name: RecordIntroductionResults :many
UPDATE trusted_friends SET introduction_sms_id = NULL, has_introduction_failed = results.status = 'failed'
FROM (
    SELECT friends.id AS friend_id, sms.status
    FROM trusted_friends AS friends
    JOIN notifications AS sms ON sms.id = friends.introduction_sms_id
    JOIN users AS owners ON owners.id = friends.owner_id
    WHERE friends.introduction_sms_id IS NOT NULL AND sms.status <> 'pending'
    FOR NO KEY UPDATE OF friends SKIP LOCKED
    -- The push that follows references the owner, whose deletion locks her row before the friend's.
    FOR KEY SHARE OF owners SKIP LOCKED
) AS results
WHERE trusted_friends.id = results.friend_id
RETURNING trusted_friends.*;

-- name: SetFriendPendingMember :exec
UPDATE trusted_friends SET pending_member_id = @member_id::uuid, connect_expires_at = NULL WHERE id = $1;

-- name: DecideFriendConnection :execrows
UPDATE trusted_friends
SET member_id = CASE WHEN @is_confirmed::boolean THEN pending_member_id ELSE member_id END, pending_member_id = NULL
WHERE id = $1 AND owner_id = $2 AND pending_member_id IS NOT NULL;

-- name: SetFriendOptOut :exec
UPDATE trusted_friends SET opted_out_at = $2, member_id = NULL, pending_member_id = NULL WHERE id = $1;

-- name: UpsertFriendOptOut :exec
INSERT INTO friend_opt_outs (owner_id, phone_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (owner_id, phone_hash) DO UPDATE SET expires_at = excluded.expires_at;

-- name: DeleteFriendOptOut :exec
DELETE FROM friend_opt_outs WHERE owner_id = $1 AND phone_hash = $2;

-- name: HasFriendOptOut :one
SELECT EXISTS (SELECT FROM friend_opt_outs WHERE owner_id = $1 AND phone_hash = $2);

-- name: DeleteExpiredFriendOptOuts :exec
DELETE FROM friend_opt_outs WHERE expires_at <= @now;

-- name: GetFriendSender :one
-- A member's own friends may see a name that has not been approved yet.
SELECT users.locale, coalesce(profiles.display_name, profile_revisions.display_name, '')::text AS name
FROM users
LEFT JOIN profiles ON profiles.user_id = users.id
LEFT JOIN profile_revisions ON profile_revisions.user_id = users.id
WHERE users.id = $1;
