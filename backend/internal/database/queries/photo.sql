-- name: ListPhotosOfOwner :many
SELECT * FROM photos WHERE user_id = $1 ORDER BY sort_order;

-- name: AppendPhoto :one
INSERT INTO photos (id, user_id, storage_key, sort_order, review_status, created_at)
VALUES ($1, $2, $3, (SELECT coalesce(max(sort_order) + 1, 0) FROM photos WHERE user_id = $2), 'pending', $4)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: DeletePhotoOfOwner :one
DELETE FROM photos WHERE id = $1 AND user_id = $2 RETURNING storage_key;

-- name: ReorderPhotosOfOwner :exec
UPDATE photos SET sort_order = ranked.sort_order
FROM (
    SELECT own.id, row_number() OVER (ORDER BY array_position(@photo_ids::uuid[], own.id), own.sort_order) - 1 AS sort_order
    FROM photos AS own WHERE own.user_id = @user_id
) AS ranked
WHERE photos.id = ranked.id;

-- name: GetPhotoOwner :one
SELECT user_id FROM photos WHERE id = $1;

-- name: DecidePendingPhoto :execrows
UPDATE photos SET review_status = $2, rejection_reason = $3 WHERE id = $1 AND review_status = 'pending';

-- name: ListUnreferencedStorageKeys :many
SELECT candidate.storage_key::text FROM unnest(@storage_keys::text[]) AS candidate (storage_key)
WHERE NOT EXISTS (SELECT FROM photos WHERE photos.storage_key = candidate.storage_key)
    AND NOT EXISTS (SELECT FROM evidence_photos WHERE evidence_photos.storage_key = candidate.storage_key);
