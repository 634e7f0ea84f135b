package alarm

import (
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
	"isara/backend/internal/friend"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
)

// delayThreshold is the time from trigger to receipt beyond which messages call an alarm delayed.
const delayThreshold = 2 * time.Minute

// FormatTime returns the time in Munich, with its date unless that is the date of now.
func FormatTime(locale string, value, now time.Time) string {
	value, now = value.In(calendar.Berlin), now.In(calendar.Berlin)
	if value.Format(time.DateOnly) == now.Format(time.DateOnly) {
		return value.Format("15:04")
	}
	return value.Format(i18n.Translate(locale, "alarm.timeWithDateLayout", nil))
}

func isDelayed(alarm database.Alarm) bool {
	return alarm.ReceivedAt.Sub(alarm.TriggeredAt) > delayThreshold
}

// composer words the messages of one alarm. Each message ID ends in the alarm's kind.
type composer struct {
	alarm  database.Alarm
	sender friend.Sender
	now    time.Time
}

func (c composer) composeAlertSMS(link string) string {
	text := c.translate(c.sender.Locale, "alarm.sms.", link)
	if isDelayed(c.alarm) {
		text += " " + i18n.Translate(c.sender.Locale, "alarm.smsDelayed", nil)
	}
	return text
}

func (c composer) composeEndSMS() string {
	return c.translate(c.sender.Locale, "alarm.smsEnded.", "")
}

func (c composer) composePush(locale, bodyIDPrefix string, alertID uuid.UUID) notification.PushPayload {
	return notification.PushPayload{
		Title: c.translate(locale, "alarm.pushTitle.", ""),
		Body:  c.translate(locale, bodyIDPrefix, ""),
		Data:  notification.PushData{Type: string(api.EventTypeAlarm), ResourceID: alertID.String()},
	}
}

func (c composer) translate(locale, messageIDPrefix, link string) string {
	return i18n.Translate(locale, messageIDPrefix+c.alarm.Kind, i18n.Data{
		"Name": c.sender.Name, "Time": FormatTime(locale, c.alarm.TriggeredAt, c.now), "Link": link,
	})
}
