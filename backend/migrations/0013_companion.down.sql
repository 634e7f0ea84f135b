DROP TABLE companion_sessions;
