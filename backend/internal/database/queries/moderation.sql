-- The queues omit the cases of own_ids, the accounts of the viewing moderator.

-- name: CountQueueItems :one
-- Each count stops at max_count. ORDER BY selects the queue's index, so the cost does not grow with the table.
SELECT
    (SELECT count(*) FROM (
        SELECT FROM reports
        WHERE status = 'open' AND reporter_id <> ALL ((SELECT @own_ids::uuid[])::uuid[]) AND target_id <> ALL ((SELECT @own_ids::uuid[])::uuid[])
        ORDER BY priority, reports.created_at LIMIT (SELECT @max_count::integer)
    ) open_reports) AS report_count,
    (SELECT count(*) FROM (
        SELECT FROM photos
        WHERE photos.review_status = 'pending' AND photos.user_id <> ALL ((SELECT @own_ids::uuid[])::uuid[])
            AND NOT EXISTS (SELECT FROM bans WHERE bans.user_id = photos.user_id)
        ORDER BY photos.created_at LIMIT (SELECT @max_count::integer)
    ) pending_photos) AS photo_count,
    (SELECT count(*) FROM (
        SELECT FROM profiles
        WHERE profiles.review_status = 'pending' AND profiles.user_id <> ALL ((SELECT @own_ids::uuid[])::uuid[])
            AND NOT EXISTS (SELECT FROM bans WHERE bans.user_id = profiles.user_id)
        ORDER BY profiles.submitted_at LIMIT (SELECT @max_count::integer)
    ) pending_profiles) AS profile_count;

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
    AND (profiles.submitted_at, profiles.user_id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY profiles.submitted_at, profiles.user_id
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
