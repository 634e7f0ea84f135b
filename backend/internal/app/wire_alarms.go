package app

import (
	"isara/backend/internal/alarm"
	"isara/backend/internal/friend"
	"isara/backend/internal/web"
)

func (a *App) wireAlarms() error {
	a.Services.Friends = friend.NewService(a.Dependencies)
	a.Services.Alarms = alarm.NewService(a.Dependencies)
	web.RegisterFriendPage(a.Router, a.Services.Friends)
	web.RegisterAlertPage(a.Router, a.Services.Alarms)
	a.addJob("record introduction results", friend.SweepInterval, a.Services.Friends.RecordIntroductionResults)
	a.addJob("delete expired friend opt-outs", retentionInterval, a.Services.Friends.DeleteExpiredOptOuts)
	a.addJob("delete old alarm positions", retentionInterval, a.Services.Alarms.DeleteOldPositions)
	return nil
}
