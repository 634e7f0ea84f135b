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

-- name: ListCandidatesInCells :many
-- Reads the cells in array order and stops at row_limit. after_user_id applies to after_cell_id only.
-- (SELECT $n) hides a value from the planner, which then reuses one plan; planning costs more than execution.
-- NOT IN hashes the exclusions once; NOT EXISTS would probe four indexes for every row.
SELECT candidates.user_id, cells.cell_id::integer AS cell_id
FROM unnest((SELECT @cell_ids::integer[])) WITH ORDINALITY AS cells (cell_id, ordinal)
CROSS JOIN LATERAL (
    SELECT members.user_id
    FROM discovery_profiles members
    WHERE members.is_discoverable
        AND members.cell_id = cells.cell_id
        AND members.user_id > CASE WHEN cells.cell_id = @after_cell_id::integer
            THEN @after_user_id::uuid ELSE '00000000-0000-0000-0000-000000000000' END
        AND members.date_of_birth > (SELECT @born_after::date) AND members.date_of_birth <= (SELECT @born_by::date)
        AND members.gender_bit & @shown_gender_bits::integer <> 0
        AND members.shown_gender_bits & @viewer_gender_bit::integer <> 0
        AND members.min_age <= (SELECT @viewer_age::integer) AND members.max_age >= (SELECT @viewer_age::integer)
        AND members.user_id <> (SELECT @viewer_id::uuid)
        AND members.user_id NOT IN (
            SELECT passes.to_id FROM passes WHERE passes.from_id = (SELECT @viewer_id::uuid)
            UNION ALL SELECT likes.to_id FROM likes WHERE likes.from_id = (SELECT @viewer_id::uuid)
            UNION ALL SELECT blocks.blocked_id FROM blocks WHERE blocks.blocker_id = (SELECT @viewer_id::uuid)
            UNION ALL SELECT blocks.blocker_id FROM blocks WHERE blocks.blocked_id = (SELECT @viewer_id::uuid))
    ORDER BY members.user_id
    LIMIT (SELECT @row_limit::integer)
) candidates
ORDER BY cells.ordinal, candidates.user_id
LIMIT (SELECT @row_limit::integer);

-- name: ListOccupiedCells :one
SELECT coalesce(array_agg(occupied_cells.cell_id), '{}')::integer[]
FROM (SELECT unnest(@first_cell_ids::integer[]) AS first_id, unnest(@last_cell_ids::integer[]) AS last_id) ranges
JOIN occupied_cells ON occupied_cells.cell_id BETWEEN ranges.first_id AND ranges.last_id;

-- name: LockOccupiedCells :exec
-- Waits for every transaction that has marked a cell, and admits readers.
LOCK TABLE occupied_cells IN EXCLUSIVE MODE;

-- name: DeleteVacantCells :exec
DELETE FROM occupied_cells WHERE NOT EXISTS (
    SELECT FROM discovery_profiles members WHERE members.is_discoverable AND members.cell_id = occupied_cells.cell_id);
