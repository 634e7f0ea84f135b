ALTER TABLE trusted_friends
    -- The introduction SMS whose result has not been recorded yet.
    ADD COLUMN introduction_sms_id uuid,
    -- The last recorded result. It stays true during a resend, until a gateway accepts that SMS.
    ADD COLUMN has_introduction_failed boolean NOT NULL DEFAULT false;
CREATE INDEX trusted_friends_introduction_sms_id_idx ON trusted_friends (introduction_sms_id) WHERE introduction_sms_id IS NOT NULL;
