-- The plan that both members see and either can change.
CREATE TABLE meetups (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    -- No foreign key: a deleted connection must look like a blocked one and leave the other member's timer armed.
    connection_id uuid NOT NULL,
    connection_ended_at timestamptz,
    venue_id uuid REFERENCES venues,
    -- Empty for a safe venue.
    place_text text NOT NULL,
    starts_at timestamptz NOT NULL,
    -- "done" is private to each member: see meetup_participants.done_at.
    state text NOT NULL DEFAULT 'planned' CHECK (state IN ('planned', 'checkedIn', 'cancelled')),
    -- Incremented by every change and by cancellation.
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    CHECK ((venue_id IS NULL) <> (place_text = ''))
);
CREATE INDEX meetups_connection_id_idx ON meetups (connection_id, starts_at);
CREATE INDEX meetups_owner_id_idx ON meetups (owner_id);
CREATE INDEX meetups_connection_ended_at_idx ON meetups (connection_ended_at) WHERE connection_ended_at IS NOT NULL;

-- One member's private side of a meetup. Only she changes its confirmed version.
CREATE TABLE meetup_participants (
    meetup_id uuid NOT NULL REFERENCES meetups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A snapshot that outlives the partner's account for as long as evidence does.
    partner_id uuid,
    partner_name text,
    shares_partner_name boolean NOT NULL DEFAULT false,
    -- The version that friends, timers and alert pages use. 0 until the member first confirms.
    confirmed_version integer NOT NULL DEFAULT 0,
    confirmed_starts_at timestamptz,
    confirmed_venue_id uuid REFERENCES venues,
    confirmed_place_text text NOT NULL DEFAULT '',
    is_cancellation_confirmed boolean NOT NULL DEFAULT false,
    outcome text CHECK (outcome IN ('good', 'neutral', 'bad')),
    done_at timestamptz,
    PRIMARY KEY (meetup_id, user_id)
);
CREATE INDEX meetup_participants_user_id_idx ON meetup_participants (user_id, confirmed_starts_at);

-- A trusted friend who was told a member's confirmed version, with the latest messages to that friend.
CREATE TABLE meetup_shares (
    id uuid PRIMARY KEY,
    meetup_id uuid NOT NULL,
    user_id uuid NOT NULL,
    friend_id uuid NOT NULL REFERENCES trusted_friends ON DELETE CASCADE,
    sms_notification_id uuid NOT NULL,
    push_notification_id uuid,
    is_opened boolean NOT NULL DEFAULT false,
    UNIQUE (meetup_id, user_id, friend_id),
    FOREIGN KEY (meetup_id, user_id) REFERENCES meetup_participants ON DELETE CASCADE
);
CREATE INDEX meetup_shares_friend_id_idx ON meetup_shares (friend_id);

CREATE TABLE safety_timers (
    meetup_id uuid NOT NULL,
    user_id uuid NOT NULL,
    state text NOT NULL CHECK (state IN ('armed', 'fired')),
    deadline timestamptz NOT NULL,
    -- The alarm that a fired timer created.
    alarm_id uuid,
    PRIMARY KEY (user_id, meetup_id),
    FOREIGN KEY (meetup_id, user_id) REFERENCES meetup_participants ON DELETE CASCADE
);
CREATE INDEX safety_timers_due_idx ON safety_timers (deadline) WHERE state = 'armed';

-- One attempt. It is complete with completed_at, expired after expires_at, and waiting otherwise.
CREATE TABLE check_ins (
    id uuid PRIMARY KEY,
    meetup_id uuid NOT NULL REFERENCES meetups ON DELETE CASCADE,
    venue_id uuid NOT NULL REFERENCES venues,
    first_user_id uuid REFERENCES users ON DELETE SET NULL,
    first_scanned_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    completed_at timestamptz
);
CREATE INDEX check_ins_meetup_id_idx ON check_ins (meetup_id, first_scanned_at DESC);
CREATE INDEX check_ins_first_user_id_idx ON check_ins (first_user_id);
