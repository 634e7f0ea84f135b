DROP VIEW profile_audiences;
DROP TABLE photos, profile_revisions, profiles;
