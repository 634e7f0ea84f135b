package alarm_test

import (
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/seed"
	"isara/backend/internal/alarm"
	"isara/backend/internal/api"
	"isara/backend/internal/database"
)

func TestSMSStartsWithNameTimeAndLinkInTheSendersLanguage(t *testing.T) {
	t.Parallel()
	f := startAs(t, seed.UserOptions{Locale: api.LocaleDe, ProfileOptions: seed.ProfileOptions{DisplayName: "Ayşe Müller"}})

	f.sendAlarm(nil)

	assert.Contains(t, f.getLatestText(annaPhone), "ALARM von Ayşe Müller um 19:00: "+f.URL+f.getAlertPath()+"\n")
}

func TestSMSHasNoLinkFromAName(t *testing.T) {
	t.Parallel()
	f := startAs(t, seed.UserOptions{ProfileOptions: seed.ProfileOptions{DisplayName: "https://example.test"}})

	f.sendAlarm(nil)

	assert.NotContains(t, f.getLatestText(annaPhone), "example.test")
}

func TestDelayedAlarmStatesWhenItWasTriggered(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	f.sendAlarm(JSON{"triggeredAt": f.Clock.Now().Add(-20 * time.Hour), "sentAt": f.Clock.Now()})

	assert.Regexp(t, `(?s)at 23:00 on 14 Jan.*delayed`, f.getLatestText(annaPhone))
}

func TestEveryMessageOfATestAlarmIsLabelled(t *testing.T) {
	t.Parallel()
	f, _ := startWithMemberFriend(t)
	earlierCount := len(f.Fakes.Outbox.ListMessages())

	id := f.sendAlarm(JSON{"isTest": true}).ID
	f.AdvanceClock(time.Minute)
	assert.Contains(t, f.readAlertPage(http.StatusOK), "This is a test.")
	f.endAlarm(id)

	messages := f.Fakes.Outbox.ListMessages()[earlierCount:]
	require.Len(t, messages, 4, "alert and end, each by push and SMS")
	for _, message := range messages {
		assert.Regexp(t, "^TEST", message.Text)
	}
}

func TestTimerAlarmIsWordedAsAMissedConfirmation(t *testing.T) {
	t.Parallel()
	f := startWithFriends(t)

	require.NoError(t, f.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		timer := alarm.TimerAlarm{UserID: f.owner.ID, MeetupID: uuid.New(), Deadline: f.Clock.Now()}
		_, err := f.Services.Alarms.CreateTimerAlarm(t.Context(), tx, timer)
		return err
	}))
	f.RunDueWork()

	assert.Contains(t, f.getLatestText(annaPhone), "Lena did not confirm being okay, due at 19:00")
	assert.Contains(t, f.readAlertPage(http.StatusOK), "Lena missed a confirmation")
}

func TestNoTextClaimsThatHelpIsComingOrThatTheMemberIsSafe(t *testing.T) {
	const claimPattern = `(?i)(help|police|ambulance|services|friends?) (is|are|will be) (coming|on (the|its|their) way|sent|there)|` +
		`(services|police) (have|has) been (called|contacted|notified)|\}\}? is safe|you('re| are) safe|` +
		`(hilfe|polizei) (kommt|naht|ist unterwegs|ist auf dem weg)|(notruf|polizei) (wurde|ist) (verständigt|informiert)|(ist|bist) in sicherheit`
	for _, pattern := range []string{"../i18n/messages/*.json", "../../../mobile/localization/*/*.ts"} {
		paths, err := filepath.Glob(pattern)
		require.NoError(t, err)
		require.NotEmpty(t, paths, pattern)
		for _, path := range paths {
			text, err := os.ReadFile(path)
			require.NoError(t, err)
			assert.Empty(t, regexp.MustCompile(claimPattern).FindAllString(string(text), -1), path)
		}
	}
}
