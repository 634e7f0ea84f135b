-- name: ArmSafetyTimer :execrows
INSERT INTO safety_timers (meetup_id, user_id, state, deadline) VALUES ($1, $2, 'armed', $3)
ON CONFLICT (user_id, meetup_id) DO UPDATE SET deadline = excluded.deadline WHERE safety_timers.state = 'armed';

-- name: DisarmSafetyTimer :exec
DELETE FROM safety_timers WHERE meetup_id = $1 AND user_id = $2 AND state = 'armed';

-- name: DeleteSettledSafetyTimers :exec
-- Deletes a member's fired timers whose alarm has ended.
DELETE FROM safety_timers t
WHERE t.user_id = $1 AND t.state = 'fired' AND NOT EXISTS (SELECT FROM alarms a WHERE a.id = t.alarm_id AND a.state = 'sent');

-- name: ListSafetyTimers :many
SELECT t.* FROM safety_timers t
WHERE t.user_id = @user_id AND t.meetup_id = ANY(@meetup_ids::uuid[])
    AND (t.state = 'armed' OR EXISTS (SELECT FROM alarms a WHERE a.id = t.alarm_id AND a.state = 'sent'));

-- name: ListDueSafetyTimers :many
SELECT * FROM safety_timers WHERE state = 'armed' AND deadline <= @now ORDER BY deadline;

-- name: FireSafetyTimer :one
UPDATE safety_timers SET state = 'fired'
WHERE meetup_id = @meetup_id AND user_id = @user_id AND state = 'armed' AND deadline <= @now
RETURNING deadline;

-- name: SetSafetyTimerAlarm :exec
UPDATE safety_timers SET alarm_id = $3 WHERE meetup_id = $1 AND user_id = $2;
