DROP TABLE deleted_account_sessions;
