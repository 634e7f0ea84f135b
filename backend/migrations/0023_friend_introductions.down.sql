ALTER TABLE trusted_friends DROP COLUMN introduction_sms_id, DROP COLUMN has_introduction_failed;
