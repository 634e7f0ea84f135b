package alarm

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/database"
	"isara/backend/internal/friend"
	"isara/backend/internal/notification"
)

// smsFallbackDelay is how long a member friend has to acknowledge a push before she also gets the SMS.
const smsFallbackDelay = 30 * time.Second

// alertFriends queues an alert for each friend who has none for this alarm yet.
func (s *Service) alertFriends(ctx context.Context, tx *database.Tx, alarm database.Alarm) error {
	composer, err := s.newComposer(ctx, tx, alarm)
	if err != nil {
		return err
	}
	rows, err := tx.ListUnalertedFriends(ctx, database.ListUnalertedFriendsParams{OwnerID: alarm.UserID, AlarmID: alarm.ID})
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.alertFriend(ctx, tx, composer, row); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) alertFriend(ctx context.Context, tx *database.Tx, composer composer, row database.ListUnalertedFriendsRow) error {
	alarm, recipient := composer.alarm, row.TrustedFriend
	// Base32 has no punctuation that a phone's link detection could cut off.
	token := rand.Text()
	sms := notification.SMS{
		Queue:       notification.AlarmQueue,
		SenderID:    alarm.UserID,
		Phone:       recipient.Phone,
		Text:        composer.composeAlertSMS(s.Config.PublicURL + PagePath + token),
		IsRealAlarm: alarm.Kind != string(api.AlarmKindTest),
	}
	isMember := recipient.MemberID != nil && row.MemberLocale != nil
	if isMember {
		sms.Delay = smsFallbackDelay
	}
	smsID, err := s.Outbox.AddSMS(ctx, tx, sms)
	if err != nil {
		return err
	}
	alert := database.CreateAlarmRecipientParams{
		ID: uuid.New(), AlarmID: alarm.ID, FriendID: &recipient.ID, Name: recipient.Name,
		MemberID: recipient.MemberID, TokenHash: s.hashToken(token), SmsID: &smsID,
	}
	if isMember {
		pushID, err := s.Outbox.AddPush(ctx, tx, notification.Push{
			Queue:       notification.AlarmQueue,
			RecipientID: *recipient.MemberID,
			Payload:     composer.composePush(*row.MemberLocale, "alarm.push.", alert.ID),
			FallbackID:  &smsID,
		})
		if err != nil {
			return err
		}
		alert.PushID = &pushID
		s.publishEvent(tx, *recipient.MemberID, alert.ID)
	}
	return tx.CreateAlarmRecipient(ctx, alert)
}

func (s *Service) cancelUnsent(ctx context.Context, tx *database.Tx, alert database.AlarmRecipient) error {
	var ids []uuid.UUID
	for _, id := range []*uuid.UUID{alert.SmsID, alert.PushID} {
		if id != nil {
			ids = append(ids, *id)
		}
	}
	return s.Outbox.Cancel(ctx, tx, ids)
}

func (s *Service) newComposer(ctx context.Context, tx *database.Tx, alarm database.Alarm) (composer, error) {
	sender, err := friend.GetSender(ctx, tx.Queries, alarm.UserID)
	return composer{alarm: alarm, sender: sender, now: s.Clock.Now()}, err
}
