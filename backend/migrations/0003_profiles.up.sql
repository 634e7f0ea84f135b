CREATE TABLE profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- The last approved text. display_name is NULL until the first approval.
    display_name text,
    bio text NOT NULL DEFAULT '',
    interests text[] NOT NULL DEFAULT '{}',
    visibility text NOT NULL CHECK (visibility IN ('verified', 'connections', 'hidden')),
    -- The status and time of the latest revision. They are stored here, so that one index serves the review queue.
    review_status text NOT NULL CHECK (review_status IN ('pending', 'approved', 'rejected')),
    submitted_at timestamptz NOT NULL
);

-- The latest submitted text, which only its author and moderators see. Each edit gets a new id.
CREATE TABLE profile_revisions (
    user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL UNIQUE,
    display_name text NOT NULL,
    bio text NOT NULL,
    interests text[] NOT NULL,
    rejection_reason text
);

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    storage_key text NOT NULL UNIQUE,
    sort_order integer NOT NULL,
    review_status text NOT NULL CHECK (review_status IN ('pending', 'approved', 'rejected')),
    rejection_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX photos_user_id_idx ON photos (user_id, sort_order);
CREATE INDEX photos_pending_idx ON photos (created_at, id) WHERE review_status = 'pending';
CREATE INDEX profiles_pending_idx ON profiles (submitted_at, user_id) WHERE review_status = 'pending';

-- The rows of the visibility table in docs/profiles.md: the widest audience of each profile.
CREATE VIEW profile_audiences AS
SELECT
    profiles.user_id,
    (CASE
        WHEN users.id_status <> 'verified' OR users.is_banned OR users.is_underage THEN 'nobody'
        WHEN profiles.visibility = 'hidden' OR profiles.review_status <> 'approved' OR NOT EXISTS (
            SELECT FROM photos WHERE photos.user_id = profiles.user_id AND photos.review_status = 'approved'
        ) THEN 'chat_only'
        WHEN profiles.visibility = 'connections' THEN 'connections'
        ELSE 'everyone'
    END)::text AS audience
FROM profiles
JOIN users ON users.id = profiles.user_id;
