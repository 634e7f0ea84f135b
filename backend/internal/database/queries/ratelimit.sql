-- name: IncrementRateLimit :one
INSERT INTO rate_limits (key_hash, request_count, resets_at)
VALUES (@key_hash, 1, @resets_at)
ON CONFLICT (key_hash) DO UPDATE SET
    request_count = CASE WHEN rate_limits.resets_at > @now THEN rate_limits.request_count + 1 ELSE 1 END,
    resets_at = CASE WHEN rate_limits.resets_at > @now THEN rate_limits.resets_at ELSE excluded.resets_at END
RETURNING request_count;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE resets_at <= @now;

-- name: DecrementRateLimit :exec
UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = $1 AND request_count > 0;
