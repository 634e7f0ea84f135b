-- name: GetDiscoveryProfile :one
SELECT * FROM discovery_profiles WHERE user_id = $1;

-- name: UpdateDiscoveryLocation :exec
UPDATE discovery_profiles SET cell_id = $2, city = $3 WHERE user_id = $1;

-- name: UpdateDiscoveryDistance :exec
UPDATE discovery_profiles SET distance_km = $2 WHERE user_id = $1;

-- name: UpdateDiscoveryPreferences :exec
UPDATE discovery_profiles SET
    gender_bit = $2, shown_gender_bits = $3, min_age = $4, max_age = $5,
    preferences_consented_at = coalesce(preferences_consented_at, @now::timestamptz)
WHERE user_id = $1;

-- name: ClearDiscoveryPreferences :exec
UPDATE discovery_profiles SET
    gender_bit = DEFAULT, shown_gender_bits = DEFAULT, min_age = DEFAULT, max_age = DEFAULT, preferences_consented_at = NULL
WHERE user_id = $1;

-- name: GetDiscoveryVersion :one
SELECT version FROM discovery_version;

-- name: GetSearchState :one
-- One round trip reads everything that a search needs besides the in-memory index.
SELECT sqlc.embed(viewer), (SELECT version FROM discovery_version) AS index_version, ARRAY(
    SELECT passes.to_id FROM passes WHERE passes.from_id = viewer.user_id
    UNION ALL SELECT likes.to_id FROM likes WHERE likes.from_id = viewer.user_id
    UNION ALL SELECT blocks.blocked_id FROM blocks WHERE blocks.blocker_id = viewer.user_id
    UNION ALL SELECT blocks.blocker_id FROM blocks WHERE blocks.blocked_id = viewer.user_id
)::uuid[] AS excluded_ids
FROM discovery_profiles viewer
WHERE viewer.user_id = @viewer_id;

-- name: ListIndexRows :many
SELECT entry_id, user_id, cell_id, date_of_birth, gender_bit, shown_gender_bits, min_age, max_age
FROM discovery_profiles
WHERE is_discoverable AND user_id > @after_user_id
ORDER BY user_id
LIMIT @row_limit;

-- name: ListChangedIndexRows :many
-- Returns one row per change, with the member's current values. cell_id is NULL if she is not discoverable.
SELECT changes.entry_id, coalesce(members.user_id, '00000000-0000-0000-0000-000000000000') AS user_id,
    members.cell_id, members.date_of_birth,
    coalesce(members.gender_bit, 0) AS gender_bit, coalesce(members.shown_gender_bits, 0) AS shown_gender_bits,
    coalesce(members.min_age, 0) AS min_age, coalesce(members.max_age, 0) AS max_age
FROM discovery_changes changes
LEFT JOIN discovery_profiles members ON members.entry_id = changes.entry_id AND members.is_discoverable
WHERE changes.version > (SELECT @after_version::bigint) AND changes.version <= (SELECT @last_version::bigint);

-- name: DeleteOldDiscoveryChanges :exec
-- A trigger cannot read the injected clock, so created_at is compared with PostgreSQL's own.
DELETE FROM discovery_changes
WHERE created_at < now() - interval '10 minutes' AND version < (SELECT newest.version FROM discovery_version newest);
