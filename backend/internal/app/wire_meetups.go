package app

import (
	"isara/backend/internal/checkin"
	"isara/backend/internal/meetup"
	"isara/backend/internal/safetytimer"
	"isara/backend/internal/web"
)

func (a *App) wireMeetups() error {
	a.Services.SafetyTimers = safetytimer.NewService(a.Dependencies, a.Services.Alarms)
	a.Services.CheckIns = checkin.NewService(a.Dependencies, a.Services.Venues)
	a.Services.Meetups = meetup.NewService(a.Dependencies, a.Services.SafetyTimers)
	web.RegisterSharedMeetupPage(a.Router, a.Services.Meetups)
	a.addJob("fire due safety timers", safetytimer.SweepInterval, a.Services.SafetyTimers.FireDueTimers)
	a.addJob("delete expired meetup data", retentionInterval, a.Services.Meetups.DeleteExpired)
	return nil
}
