DROP TABLE alarm_recipients, alarm_requests, alarms, friend_opt_outs, trusted_friends;
