//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"isara/backend/internal/api"
)

// One workload has 1,000 messages and 100 alarms.
const (
	chatCount              = 10
	messagesPerParticipant = 50
	messagesPerAlarm       = 10
	friendsPerAlarm        = 3
)

// workload is a set of new members who chat and send alarms at the same time.
type workload struct {
	chats  []*chatRecord
	alarms []*alarmRecord
}

type chatRecord struct {
	id           uuid.UUID
	participants []*participant
}

// participant writes and follows one chat. Her goroutine also sends alarms, so that they spread over the run.
type participant struct {
	*client
	alarms []*alarmRecord
	// acknowledgedMessages holds the responses to her requests, in the order of sending.
	acknowledgedMessages []api.ChatMessage
	displayedMessages    []api.ChatMessage
}

// alarmRecord has a member of its own, because a member's alarms within two minutes merge.
type alarmRecord struct {
	sender *client
	phones []string
	id     uuid.UUID
}

// createWorkload puts the participants of each chat on different instances.
func createWorkload(t *testing.T, d *deployment) *workload {
	w := &workload{}
	for range chatCount {
		chat := &chatRecord{}
		for instanceIndex := range instanceCount {
			member := &participant{client: d.createMember(t, instanceIndex)}
			for range messagesPerParticipant / messagesPerAlarm {
				member.alarms = append(member.alarms, createAlarmRecord(t, d, instanceIndex))
			}
			chat.participants = append(chat.participants, member)
			w.alarms = append(w.alarms, member.alarms...)
		}
		chat.id = d.createChat(t, chat.participants[0].client, chat.participants[1].client)
		w.chats = append(w.chats, chat)
	}
	return w
}

func createAlarmRecord(t *testing.T, d *deployment, instanceIndex int) *alarmRecord {
	alarm := &alarmRecord{sender: d.createMember(t, instanceIndex), id: uuid.New()}
	for range friendsPerAlarm {
		alarm.phones = append(alarm.phones, d.createFriend(t, alarm.sender))
	}
	return alarm
}

// runWithFault returns when every request is acknowledged and every chat displayed. It calls injectFault once a
// participant has sent a fifth of her messages. The last two fifths wait until injectFault has returned.
func (w *workload) runWithFault(t *testing.T, injectFault func()) {
	group, ctx := errgroup.WithContext(t.Context())
	faultDue, faultInjected := make(chan struct{}), make(chan struct{})
	requestFault := sync.OnceFunc(func() { close(faultDue) })
	reportProgress := func(messageIndex int) {
		switch messageIndex {
		case messagesPerParticipant / 5:
			requestFault()
		case messagesPerParticipant * 3 / 5:
			waitForSignal(ctx, faultInjected)
		}
	}
	for _, chat := range w.chats {
		for _, member := range chat.participants {
			group.Go(func() (err error) {
				member.displayedMessages, err = member.followChat(ctx, chat.id, len(chat.participants)*messagesPerParticipant)
				return err
			})
			group.Go(func() error { return member.sendRequests(ctx, chat.id, reportProgress) })
		}
	}
	waitForSignal(ctx, faultDue)
	injectFault()
	close(faultInjected)
	require.NoError(t, group.Wait())
}

func waitForSignal(ctx context.Context, signal <-chan struct{}) {
	select {
	case <-signal:
	case <-ctx.Done():
	}
}

func (p *participant) sendRequests(ctx context.Context, chatID uuid.UUID, reportProgress func(messageIndex int)) error {
	// A random offset keeps the participants from sending their alarms in bursts.
	alarmOffset := rand.IntN(messagesPerAlarm)
	for messageIndex := range messagesPerParticipant {
		reportProgress(messageIndex)
		message, err := p.sendMessage(ctx, chatID, fmt.Sprintf("Message %d", messageIndex))
		if err != nil {
			return err
		}
		p.acknowledgedMessages = append(p.acknowledgedMessages, message)
		if messageIndex%messagesPerAlarm != alarmOffset {
			continue
		}
		alarm := p.alarms[messageIndex/messagesPerAlarm]
		if err := alarm.sender.sendRequest(ctx, http.MethodPost, "/alarms", api.AlarmInput{ID: alarm.id}, &api.Alarm{}); err != nil {
			return err
		}
	}
	return nil
}

func (w *workload) countRetries() (retryCount int) {
	for _, chat := range w.chats {
		for _, member := range chat.participants {
			retryCount += int(member.retryCount.Load())
		}
	}
	for _, alarm := range w.alarms {
		retryCount += int(alarm.sender.retryCount.Load())
	}
	return retryCount
}
