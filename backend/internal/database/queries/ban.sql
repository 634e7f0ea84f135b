-- name: LockDecisions :exec
-- One lock serves every report, ban and unban, because a ban updates several reports and accounts.
SELECT pg_advisory_xact_lock(hashtextextended('moderation decisions', 0));

-- name: LockDecisionsShared :exec
-- Orders a ban and the linking of an account, so that the later one sees the earlier. Take it before any row lock.
SELECT pg_advisory_xact_lock_shared(hashtextextended('moderation decisions', 0));

-- name: CreateBan :execrows
INSERT INTO bans (user_id, origin_id, reason, created_at) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING;

-- name: GetLinkedBan :one
SELECT bans.* FROM identity_links JOIN bans ON bans.user_id = linked_id
WHERE identity_links.user_id = $1
ORDER BY bans.created_at LIMIT 1;

-- name: ListLinkedAccountIDs :many
SELECT linked_id FROM identity_links WHERE user_id = $1 ORDER BY linked_id;

-- name: SetUserBan :exec
-- A NULL reason lifts the ban.
UPDATE users SET is_banned = sqlc.narg(reason)::text IS NOT NULL, ban_reason = sqlc.narg(reason) WHERE id = @id;

-- name: DeleteBansOfOrigin :many
DELETE FROM bans WHERE origin_id = (SELECT lifted.origin_id FROM bans lifted WHERE lifted.user_id = $1) RETURNING user_id;

-- name: ListBans :many
SELECT bans.user_id, bans.reason, bans.created_at, (bans.origin_id <> bans.user_id)::boolean AS is_carried_over,
    (users.id IS NULL)::boolean AS is_deleted,
    coalesce(profile_revisions.display_name, (
        SELECT display_name FROM evidence_profiles WHERE evidence_profiles.user_id = bans.user_id ORDER BY id DESC LIMIT 1
    ), '')::text AS display_name
FROM bans
JOIN identities ON identities.user_id = bans.user_id
LEFT JOIN users ON users.id = bans.user_id
LEFT JOIN profile_revisions ON profile_revisions.user_id = bans.user_id
WHERE (bans.created_at, bans.user_id) < (@before_time::timestamptz, @before_id::uuid)
    AND (sqlc.narg(email_hash)::bytea IS NULL OR identities.email_hash = sqlc.narg(email_hash))
ORDER BY bans.created_at DESC, bans.user_id DESC
LIMIT @row_limit;

-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (moderator_id, subject_id, action, reason, created_at)
VALUES (@moderator_id, (SELECT users.id FROM users WHERE users.id = @subject_id), @action, @reason, @created_at);

-- name: ListAuditEntries :many
-- Omits the entries about the viewer, which would reveal reports against her.
SELECT audit_entries.id, action, reason, created_at,
    moderator.display_name AS moderator_name, subject.display_name AS subject_name
FROM audit_entries
LEFT JOIN profile_revisions moderator ON moderator.user_id = moderator_id
LEFT JOIN profile_revisions subject ON subject.user_id = subject_id
WHERE audit_entries.id < @before_id AND subject_id IS DISTINCT FROM @viewer_id::uuid
ORDER BY audit_entries.id DESC
LIMIT @row_limit;

-- name: DeleteExpiredAuditEntries :exec
DELETE FROM audit_entries WHERE created_at <= @created_before;

-- name: SetUserRole :one
UPDATE users SET role = $2 WHERE email = $1 RETURNING id;
