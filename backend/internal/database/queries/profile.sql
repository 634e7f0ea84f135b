-- name: LockProfileOwner :one
-- Serializes the changes to a member's profile and photos until the transaction ends.
SELECT locale FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetLatestProfileRevision :one
SELECT sqlc.embed(profile_revisions), profiles.visibility, profiles.review_status
FROM profile_revisions JOIN profiles ON profiles.user_id = profile_revisions.user_id
WHERE profiles.user_id = $1;

-- name: SubmitProfileRevision :exec
WITH profile AS (
    INSERT INTO profiles (user_id, visibility, review_status, submitted_at) VALUES (@user_id, @visibility, 'pending', @submitted_at)
    ON CONFLICT (user_id) DO UPDATE SET visibility = excluded.visibility, review_status = 'pending', submitted_at = excluded.submitted_at
)
INSERT INTO profile_revisions (user_id, id, display_name, bio, interests)
VALUES (@user_id, @id, @display_name, @bio, @interests)
ON CONFLICT (user_id) DO UPDATE SET
    id = excluded.id, display_name = excluded.display_name, bio = excluded.bio, interests = excluded.interests,
    rejection_reason = NULL;

-- name: UpdateProfileVisibility :execrows
UPDATE profiles SET visibility = $2 WHERE user_id = $1;

-- name: GetProfileRevisionOwner :one
SELECT user_id FROM profile_revisions WHERE id = $1;

-- name: ApprovePendingRevision :execrows
UPDATE profiles SET
    display_name = revision.display_name, bio = revision.bio, interests = revision.interests, review_status = 'approved'
FROM profile_revisions AS revision
WHERE revision.id = $1 AND profiles.user_id = revision.user_id AND profiles.review_status = 'pending';

-- name: RejectPendingRevision :execrows
WITH rejected AS (
    UPDATE profiles SET review_status = 'rejected'
    FROM profile_revisions AS revision
    WHERE revision.id = @id AND profiles.user_id = revision.user_id AND profiles.review_status = 'pending'
    RETURNING profiles.user_id
)
UPDATE profile_revisions SET rejection_reason = @reason::text
FROM rejected WHERE profile_revisions.user_id = rejected.user_id;

-- name: HasPendingReview :one
SELECT (
    EXISTS (SELECT FROM profiles WHERE profiles.user_id = $1 AND review_status = 'pending')
    OR EXISTS (SELECT FROM photos WHERE photos.user_id = $1 AND review_status = 'pending')
)::boolean;

-- name: ListMembersForViewer :many
-- OFFSET 0 keeps a subquery from being hashed, which would read all of the viewer's blocks or connections.
SELECT
    profiles.user_id,
    coalesce(profiles.display_name, '')::text AS display_name,
    profiles.bio,
    profiles.interests,
    users.date_of_birth,
    profile_audiences.audience,
    ARRAY(
        SELECT storage_key FROM photos
        WHERE photos.user_id = profiles.user_id AND photos.review_status = 'approved'
        ORDER BY sort_order
    )::text[] AS storage_keys,
    EXISTS (
        SELECT FROM blocks WHERE blocks.blocker_id = @viewer_id AND blocks.blocked_id = profiles.user_id
        UNION ALL SELECT FROM blocks WHERE blocks.blocker_id = profiles.user_id AND blocks.blocked_id = @viewer_id
        OFFSET 0
    ) AS is_blocked,
    EXISTS (
        SELECT FROM connections
        WHERE state = 'active'
            AND user_a_id = least(@viewer_id::uuid, profiles.user_id)
            AND user_b_id = greatest(@viewer_id::uuid, profiles.user_id)
        OFFSET 0
    ) AS is_connected
FROM profiles
JOIN users ON users.id = profiles.user_id
JOIN profile_audiences ON profile_audiences.user_id = profiles.user_id
WHERE profiles.user_id = ANY((SELECT @member_ids::uuid[])::uuid[]);
