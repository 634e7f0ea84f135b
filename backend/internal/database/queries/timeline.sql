-- name: UpsertTimelineEntry :exec
INSERT INTO timeline_entries (id, user_id, type, ref_id, occurred_at)
VALUES (gen_random_uuid(), $1, $2, $3, $4)
ON CONFLICT (user_id, type, ref_id) DO UPDATE SET occurred_at = excluded.occurred_at;
