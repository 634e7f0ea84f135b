-- name: CreateIdentity :exec
INSERT INTO identities (user_id, email_hash, person_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: SetIdentityPersonHash :exec
UPDATE identities SET person_hash = $2 WHERE user_id = $1;

-- name: CaptureProfile :exec
-- Stores nothing for a deleted account, or for a profile that was never approved.
WITH snapshot AS (
    INSERT INTO evidence_profiles (user_id, counterpart_id, display_name, bio, interests, age, captured_at)
    SELECT profiles.user_id, @counterpart_id::uuid, profiles.display_name, profiles.bio, profiles.interests,
        sqlc.narg(age)::integer, @now::timestamptz
    FROM profiles WHERE profiles.user_id = @user_id AND profiles.display_name IS NOT NULL
    RETURNING id, user_id
)
INSERT INTO evidence_photos (evidence_profile_id, storage_key, sort_order)
SELECT snapshot.id, photos.storage_key, photos.sort_order
FROM snapshot JOIN photos ON photos.user_id = snapshot.user_id AND photos.review_status = 'approved';

-- name: CaptureMessages :exec
INSERT INTO evidence_messages (connection_id, sequence, user_a_id, user_b_id, sender_id, text, sent_at, captured_at)
SELECT messages.connection_id, messages.sequence, connections.user_a_id, connections.user_b_id,
    messages.sender_id, messages.text, messages.sent_at, @now::timestamptz
FROM messages JOIN connections ON connections.id = messages.connection_id
WHERE messages.connection_id = @connection_id
ORDER BY messages.sequence
ON CONFLICT (connection_id, sequence) DO UPDATE SET captured_at = excluded.captured_at;

-- name: ListEvidenceProfiles :many
-- Lists each distinct version once, newest first.
SELECT display_name, bio, interests, age, storage_keys, max(captured_at)::timestamptz AS captured_at
FROM (
    SELECT id, display_name, bio, interests, age, captured_at,
        ARRAY(SELECT storage_key FROM evidence_photos WHERE evidence_profile_id = id ORDER BY sort_order)::text[] AS storage_keys
    FROM evidence_profiles WHERE user_id = $1 AND counterpart_id = $2
) snapshots
GROUP BY display_name, bio, interests, age, storage_keys
ORDER BY max(id) DESC;

-- name: ListEvidenceMessages :many
SELECT ordinal, sender_id, text, sent_at FROM evidence_messages
WHERE user_a_id = least(@first_id::uuid, @second_id::uuid) AND user_b_id = greatest(@first_id::uuid, @second_id::uuid)
    AND ordinal < @before_ordinal
ORDER BY ordinal DESC
LIMIT @row_limit;

-- name: DeleteExpiredEvidenceMessages :exec
DELETE FROM evidence_messages
WHERE captured_at <= @captured_before
    AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = user_a_id AND target_id = user_b_id)
    AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = user_b_id AND target_id = user_a_id);

-- name: DeleteExpiredEvidenceProfiles :many
-- Returns the storage keys of the deleted snapshots' photos.
WITH deleted AS (
    DELETE FROM evidence_profiles
    WHERE captured_at <= @captured_before
        AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = counterpart_id AND target_id = user_id)
    RETURNING id
)
SELECT DISTINCT storage_key FROM evidence_photos JOIN deleted ON deleted.id = evidence_profile_id;

-- name: DeleteUnreferencedIdentities :exec
-- Checks one account that is being deleted or, with a NULL deleted_id, every account that no longer exists.
DELETE FROM identities
WHERE (identities.user_id = sqlc.narg(deleted_id)::uuid
        OR sqlc.narg(deleted_id)::uuid IS NULL AND NOT EXISTS (SELECT FROM users WHERE users.id = identities.user_id))
    AND NOT EXISTS (SELECT FROM bans WHERE bans.user_id = identities.user_id)
    AND NOT EXISTS (SELECT FROM block_records WHERE blocker_id = identities.user_id)
    AND NOT EXISTS (SELECT FROM block_records WHERE blocked_id = identities.user_id)
    AND NOT EXISTS (SELECT FROM past_connections WHERE partner_id = identities.user_id)
    AND NOT EXISTS (SELECT FROM evidence_profiles WHERE evidence_profiles.user_id = identities.user_id)
    AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = identities.user_id)
    AND NOT EXISTS (SELECT FROM reports WHERE target_id = identities.user_id);
