DROP TABLE trusted_friends;
