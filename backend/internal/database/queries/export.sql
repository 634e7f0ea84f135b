-- name: ExportAccount :one
-- Names each field, so that a new column stays out until someone decides on it. It selects no ID of another
-- member: which IDs disappear would tell a block from a deletion.
SELECT discovery.cell_id, json_build_object(
    'account', json_build_object(
        'id', u.id, 'email', u.email, 'locale', u.locale, 'dateOfBirth', u.date_of_birth, 'role', u.role,
        'createdAt', u.created_at, 'trialEndsAt', u.trial_ends_at, 'disclaimerAcceptedAt', u.disclaimer_accepted_at,
        'idStatus', u.id_status, 'idFailureReason', u.id_failure_reason, 'isUnderage', u.is_underage,
        'isBanned', u.is_banned, 'banReason', u.ban_reason, 'preferencesConsentedAt', discovery.preferences_consented_at),
    'devices', ARRAY(
        SELECT json_build_object('lastUsedAt', s.last_used_at, 'pushPlatform', t.platform)
        FROM sessions s LEFT JOIN push_tokens t ON t.session_id = s.id
        WHERE s.user_id = u.id ORDER BY s.last_used_at),
    'idChecks', ARRAY(
        SELECT json_build_object('status', c.status, 'consentedAt', c.started_at, 'decidedAt', c.decided_at)
        FROM id_checks c WHERE c.user_id = u.id ORDER BY c.started_at),
    'profile', (
        SELECT json_build_object(
            'displayName', p.display_name, 'bio', p.bio, 'interests', p.interests,
            'visibility', p.visibility, 'reviewStatus', p.review_status)
        FROM profiles p WHERE p.user_id = u.id),
    'latestProfileEdit', (
        SELECT json_build_object(
            'displayName', r.display_name, 'bio', r.bio, 'interests', r.interests,
            'submittedAt', p.submitted_at, 'rejectionReason', r.rejection_reason)
        FROM profile_revisions r JOIN profiles p ON p.user_id = r.user_id WHERE r.user_id = u.id),
    'likes', ARRAY(SELECT json_build_object('createdAt', l.created_at) FROM likes l WHERE l.from_id = u.id ORDER BY l.created_at),
    'passes', ARRAY(SELECT json_build_object('createdAt', p.created_at) FROM passes p WHERE p.from_id = u.id ORDER BY p.created_at),
    'chats', ARRAY(
        SELECT json_build_object('partnerName', p.display_name, 'connectedAt', c.created_at, 'sentMessages', ARRAY(
            SELECT json_build_object('text', m.text, 'sentAt', m.sent_at)
            FROM messages m WHERE m.connection_id = c.id AND m.sender_id = u.id ORDER BY m.sequence))
        FROM open_chats o
        JOIN connections c ON c.id = o.connection_id
        LEFT JOIN profiles p ON p.user_id = o.partner_id
        WHERE o.user_id = u.id ORDER BY c.created_at),
    'pastConnections', ARRAY(
        SELECT json_build_object('firstName', split_part(p.partner_name, ' ', 1), 'startedAt', p.started_at, 'endedAt', p.ended_at)
        FROM past_connections p WHERE p.member_id = u.id ORDER BY p.ended_at),
    'blocks', ARRAY(
        SELECT json_build_object('createdAt', b.created_at) FROM block_records b WHERE b.blocker_id = u.id ORDER BY b.created_at),
    'reports', ARRAY(
        SELECT json_build_object('memberName', r.target_name, 'reason', r.reason, 'note', r.note, 'status', r.status, 'createdAt', r.created_at)
        FROM reports r WHERE r.reporter_id = u.id ORDER BY r.created_at),
    'trustedFriends', ARRAY(
        SELECT json_build_object(
            'name', f.name, 'phone', f.phone, 'isMember', f.member_id IS NOT NULL, 'optedOutAt', f.opted_out_at, 'addedAt', f.created_at)
        FROM trusted_friends f WHERE f.owner_id = u.id ORDER BY f.created_at),
    'alarms', ARRAY(
        SELECT json_build_object(
            'kind', a.kind, 'triggeredAt', a.triggered_at, 'endedAt', a.resolved_at,
            'lat', a.lat, 'lng', a.lng, 'accuracyMeters', a.accuracy_meters, 'locatedAt', a.located_at,
            'recipients', ARRAY(
                SELECT json_build_object('name', r.name, 'acknowledgedAt', r.acknowledged_at)
                FROM alarm_recipients r WHERE r.alarm_id = a.id ORDER BY r.name))
        FROM alarms a WHERE a.user_id = u.id ORDER BY a.triggered_at),
    'meetups', ARRAY(
        SELECT json_build_object(
            'partnerName', p.partner_name, 'startsAt', coalesce(p.confirmed_starts_at, m.starts_at), 'state', m.state,
            'place', coalesce(v.name, nullif(p.confirmed_place_text, ''), m.place_text), 'outcome', p.outcome,
            'checkedInAt', (SELECT max(c.completed_at) FROM check_ins c WHERE c.meetup_id = m.id),
            'safetyTimer', (
                SELECT json_build_object('state', t.state, 'deadline', t.deadline)
                FROM safety_timers t WHERE t.meetup_id = m.id AND t.user_id = u.id),
            'sharedWith', ARRAY(
                SELECT f.name FROM meetup_shares s JOIN trusted_friends f ON f.id = s.friend_id
                WHERE s.meetup_id = m.id AND s.user_id = u.id ORDER BY f.name))
        FROM meetup_participants p
        JOIN meetups m ON m.id = p.meetup_id
        LEFT JOIN venues v ON v.id = CASE WHEN p.confirmed_version = 0 THEN m.venue_id ELSE p.confirmed_venue_id END
        WHERE p.user_id = u.id ORDER BY m.starts_at),
    'companionSessions', ARRAY(
        SELECT json_build_object('topic', s.topic, 'startedAt', s.started_at, 'endedAt', s.ended_at)
        FROM companion_sessions s WHERE s.user_id = u.id ORDER BY s.started_at),
    'timeline', ARRAY(
        SELECT json_build_object('type', e.type, 'occurredAt', e.occurred_at)
        FROM timeline_entries e WHERE e.user_id = u.id ORDER BY e.occurred_at),
    'notifications', ARRAY(
        SELECT json_build_object('channel', n.channel, 'status', n.status, 'createdAt', n.created_at)
        FROM notifications n WHERE n.user_id = u.id ORDER BY n.created_at)
) AS sections
FROM users u
JOIN discovery_profiles discovery ON discovery.user_id = u.id
WHERE u.id = $1;
