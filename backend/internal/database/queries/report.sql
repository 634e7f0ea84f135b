-- name: UpsertOpenReport :one
-- Returns the pair's open report if there is one.
INSERT INTO reports (id, reporter_id, target_id, target_name, created_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (reporter_id, target_id) WHERE status = 'open'
DO UPDATE SET target_name = coalesce(excluded.target_name, reports.target_name)
RETURNING *;

-- name: GetReport :one
SELECT * FROM reports WHERE id = $1;

-- name: UpdateOpenReport :execrows
UPDATE reports SET reason = $2, note = $3 WHERE id = $1 AND status = 'open';

-- name: ListOwnReports :many
SELECT * FROM reports
WHERE reporter_id = @reporter_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: CountUnreadReportOutcomes :one
SELECT count(*) FROM reports WHERE reporter_id = $1 AND is_outcome_unread;

-- name: MarkReportOutcomesRead :exec
UPDATE reports SET is_outcome_unread = false WHERE reporter_id = $1 AND is_outcome_unread;

-- name: HasOpenReport :one
SELECT EXISTS (SELECT FROM reports WHERE reporter_id = @reporter_id AND target_id = ANY (@target_ids::uuid[]) AND status = 'open');

-- name: DismissReport :exec
UPDATE reports SET status = 'dismissed', dismissal_reason = $2, decided_at = $3, is_outcome_unread = true WHERE id = $1;

-- name: ActionOpenReports :many
UPDATE reports SET status = 'actioned', decided_at = @now::timestamptz, is_outcome_unread = true
WHERE target_id = ANY (@target_ids::uuid[]) AND status = 'open'
RETURNING id, reporter_id;

-- name: DeleteExpiredReports :exec
DELETE FROM reports WHERE decided_at <= @decided_before::timestamptz;
