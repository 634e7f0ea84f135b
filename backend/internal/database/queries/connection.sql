-- name: LockMemberPair :exec
-- Serializes likes and blocks between two members until the transaction ends.
SELECT pg_advisory_xact_lock(hashtextextended(
    least(@first_id::uuid, @second_id::uuid)::text || greatest(@first_id::uuid, @second_id::uuid)::text, 0));
