CREATE INDEX block_records_created_at_idx ON block_records (blocker_id, created_at, blocked_id);
