DROP TABLE photos, profile_revisions, profiles;
