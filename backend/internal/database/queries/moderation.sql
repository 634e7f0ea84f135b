-- The queues omit the cases of own_ids, the accounts of the viewing moderator.

-- name: CountQueueItems :one
SELECT
    (SELECT count(*) FROM reports
        WHERE status = 'open' AND reporter_id <> ALL (@own_ids::uuid[]) AND target_id <> ALL (@own_ids::uuid[])) AS report_count,
    (SELECT count(*) FROM photos
        WHERE photos.review_status = 'pending' AND photos.user_id <> ALL (@own_ids::uuid[])
            AND NOT EXISTS (SELECT FROM bans WHERE bans.user_id = photos.user_id)) AS photo_count,
    (SELECT count(*) FROM profiles
        WHERE profiles.review_status = 'pending' AND profiles.user_id <> ALL (@own_ids::uuid[])
            AND NOT EXISTS (SELECT FROM bans WHERE bans.user_id = profiles.user_id)) AS profile_count;

-- name: ListPendingPhotos :many
SELECT photos.id, photos.user_id, photos.storage_key, photos.created_at, users.date_of_birth, profile_revisions.display_name,
    ARRAY(
        SELECT approved.storage_key FROM photos approved
        WHERE approved.user_id = photos.user_id AND approved.review_status = 'approved' ORDER BY approved.sort_order
    )::text[] AS approved_storage_keys
FROM photos
JOIN users ON users.id = photos.user_id AND NOT users.is_banned
LEFT JOIN profile_revisions ON profile_revisions.user_id = photos.user_id
WHERE photos.review_status = 'pending' AND photos.user_id <> ALL (@own_ids::uuid[])
    AND (photos.created_at, photos.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY photos.created_at, photos.id
LIMIT @row_limit;

-- name: ListPendingRevisions :many
SELECT sqlc.embed(profile_revisions), sqlc.embed(profiles), users.date_of_birth
FROM profiles
JOIN profile_revisions ON profile_revisions.user_id = profiles.user_id
JOIN users ON users.id = profiles.user_id AND NOT users.is_banned
WHERE profiles.review_status = 'pending' AND profiles.user_id <> ALL (@own_ids::uuid[])
    AND (profile_revisions.submitted_at, profile_revisions.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY profile_revisions.submitted_at, profile_revisions.id
LIMIT @row_limit;

-- name: ListOpenReports :many
SELECT sqlc.embed(reports), coalesce((
    SELECT display_name FROM evidence_profiles WHERE user_id = target_id AND counterpart_id = reporter_id
    ORDER BY evidence_profiles.id DESC LIMIT 1), '')::text AS member_name
FROM reports
WHERE status = 'open' AND reporter_id <> ALL (@own_ids::uuid[]) AND target_id <> ALL (@own_ids::uuid[])
    AND (priority, created_at, reports.id) > (@after_priority::integer, @after_time::timestamptz, @after_id::uuid)
ORDER BY priority, created_at, reports.id
LIMIT @row_limit;

-- name: ListOtherReports :many
SELECT * FROM reports
WHERE target_id IN (SELECT linked_id FROM identity_links WHERE user_id = @target_id) AND id <> @report_id
ORDER BY created_at DESC
LIMIT @row_limit;

-- name: GetMemberStanding :one
SELECT EXISTS (SELECT FROM bans WHERE user_id = $1) AS is_banned, EXISTS (SELECT FROM users WHERE id = $1) AS has_account;
