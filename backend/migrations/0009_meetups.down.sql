DROP TABLE check_ins, safety_timers, meetup_shares, meetup_participants, meetups;
