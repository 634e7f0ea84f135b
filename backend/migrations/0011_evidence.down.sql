DROP VIEW identity_links;
DROP TABLE audit_entries, reports, evidence_messages, evidence_photos, evidence_profiles,
    past_connections, block_records, bans, identities;
