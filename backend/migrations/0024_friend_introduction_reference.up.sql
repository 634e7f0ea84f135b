-- Apart from ADD COLUMN, whose lock blocks readers: a running server writes notifications
-- and then reads trusted_friends, and would deadlock with a migration that did both.
ALTER TABLE trusted_friends ADD CONSTRAINT trusted_friends_introduction_sms_id_fkey
    FOREIGN KEY (introduction_sms_id) REFERENCES notifications ON DELETE SET NULL;
