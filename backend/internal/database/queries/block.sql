-- name: CreateBlockRecord :exec
INSERT INTO block_records (blocker_id, blocked_id, blocked_name, created_at) VALUES ($1, $2, $3, $4)
ON CONFLICT DO NOTHING;

-- name: ApplyBlockRecords :many
-- Creates the missing blocks for the records that involve the member's person, and returns them.
WITH records AS (
    SELECT block_records.* FROM identity_links JOIN block_records ON blocker_id = linked_id WHERE identity_links.user_id = @user_id
    UNION
    SELECT block_records.* FROM identity_links JOIN block_records ON blocked_id = linked_id WHERE identity_links.user_id = @user_id
)
INSERT INTO blocks (blocker_id, blocked_id, created_at)
SELECT blocker.id, blocked.id, records.created_at
FROM records
JOIN identity_links blocker_link ON blocker_link.user_id = records.blocker_id
JOIN identity_links blocked_link ON blocked_link.user_id = records.blocked_id
JOIN users blocker ON blocker.id = blocker_link.linked_id
JOIN users blocked ON blocked.id = blocked_link.linked_id AND blocked.id <> blocker.id
ON CONFLICT DO NOTHING
RETURNING blocker_id, blocked_id;

-- name: DeleteBlock :exec
-- Deletes the record, and its effect on every account of the blocked person.
WITH deleted AS (
    DELETE FROM block_records
    WHERE block_records.blocked_id = @blocked_id
        AND block_records.blocker_id IN (SELECT linked_id FROM identity_links WHERE identity_links.user_id = @blocker_id)
    RETURNING block_records.blocked_id
)
DELETE FROM blocks
WHERE blocks.blocker_id = @blocker_id
    AND blocks.blocked_id IN (SELECT linked_id FROM deleted JOIN identity_links ON identity_links.user_id = deleted.blocked_id);

-- name: ListBlockRecords :many
SELECT blocked_id, created_at, coalesce(blocked_name, (
    SELECT partner_name FROM past_connections WHERE member_id = blocker_id AND partner_id = blocked_id
    ORDER BY ended_at DESC LIMIT 1), '')::text AS blocked_name
FROM (SELECT DISTINCT linked_id FROM identity_links WHERE identity_links.user_id = @user_id) accounts
CROSS JOIN LATERAL (
    SELECT blocker_id, blocked_id, blocked_name, created_at FROM block_records
    WHERE blocker_id = accounts.linked_id AND (created_at, blocked_id) < (@before_time::timestamptz, @before_id::uuid)
    ORDER BY created_at DESC, blocked_id DESC
    LIMIT @row_limit
) records
ORDER BY created_at DESC, blocked_id DESC
LIMIT @row_limit;

-- name: ClearBlockRecordNames :exec
UPDATE block_records SET blocked_name = NULL WHERE blocker_id = @user_id OR blocked_id = @user_id;

-- name: DeleteAbandonedBlockRecords :exec
-- A record is abandoned when neither person has an account.
DELETE FROM block_records
WHERE NOT EXISTS (SELECT FROM identity_links JOIN users ON users.id = linked_id WHERE identity_links.user_id = blocker_id)
    AND NOT EXISTS (SELECT FROM identity_links JOIN users ON users.id = linked_id WHERE identity_links.user_id = blocked_id);
