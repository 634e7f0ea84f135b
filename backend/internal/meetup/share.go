package meetup

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/notification"
)

// smsFallbackDelay is how long a member friend has to open the push before the SMS follows.
const smsFallbackDelay = 5 * time.Minute

type share = database.ListMeetupSharesRow

// sharePlan makes friendIDs the notified friends. It writes to those who lack this version of the plan.
func (s *Service) sharePlan(ctx context.Context, tx *database.Tx, draft messageDraft, friendIDs []uuid.UUID) error {
	recipients, err := tx.ListMeetupRecipients(ctx, database.ListMeetupRecipientsParams{OwnerID: draft.participant.UserID, FriendIds: friendIDs})
	if err != nil {
		return err
	}
	if len(recipients) != len(friendIDs) {
		return apperror.New(apperror.Invalid, "meetup_friend_unavailable", "notifiedFriendIds holds an unknown or opted-out friend")
	}
	sharesByFriendID, err := loadShares(ctx, tx.Queries, draft.participant)
	if err != nil {
		return err
	}
	content, err := draft.composePlanMessage(ctx, tx.Queries, len(sharesByFriendID) > 0)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		previous, isKnown := sharesByFriendID[recipient.ID]
		delete(sharesByFriendID, recipient.ID)
		if isKnown && !draft.isChanged() && previous.Status != string(api.NotifiedFriendStatusFailed) {
			continue
		}
		if err := s.sendToFriend(ctx, tx, draft.participant, recipient, previous.MeetupShare, content); err != nil {
			return err
		}
	}
	for _, removed := range sharesByFriendID {
		if err := s.cancelMessages(ctx, tx, removed.MeetupShare); err != nil {
			return err
		}
		if err := tx.DeleteMeetupShare(ctx, removed.MeetupShare.ID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) shareCancellation(ctx context.Context, tx *database.Tx, participant database.MeetupParticipant) error {
	sharesByFriendID, err := loadShares(ctx, tx.Queries, participant)
	if err != nil {
		return err
	}
	recipients, err := tx.ListMeetupRecipients(ctx, database.ListMeetupRecipientsParams{
		OwnerID: participant.UserID, FriendIds: slices.Collect(maps.Keys(sharesByFriendID)),
	})
	if err != nil {
		return err
	}
	content, err := composeCancellationMessage(ctx, tx.Queries, participant)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		if err := s.sendToFriend(ctx, tx, participant, recipient, sharesByFriendID[recipient.ID].MeetupShare, content); err != nil {
			return err
		}
	}
	return nil
}

func loadShares(ctx context.Context, queries *database.Queries, participant database.MeetupParticipant) (map[uuid.UUID]share, error) {
	shares, err := queries.ListMeetupShares(ctx, database.ListMeetupSharesParams{
		UserID: participant.UserID, MeetupIds: []uuid.UUID{participant.MeetupID},
	})
	sharesByFriendID := map[uuid.UUID]share{}
	for _, row := range shares {
		sharesByFriendID[row.MeetupShare.FriendID] = row
	}
	return sharesByFriendID, err
}

// sendToFriend replaces the messages of previous, which is the zero value for a friend who is told for the first time.
func (s *Service) sendToFriend(ctx context.Context, tx *database.Tx, participant database.MeetupParticipant, recipient database.ListMeetupRecipientsRow, previous database.MeetupShare, content message) error {
	if err := s.cancelMessages(ctx, tx, previous); err != nil {
		return err
	}
	// The ID outlives a change, so the link of an older message shows the newer plan.
	shareID := cmp.Or(previous.ID, uuid.New())
	sms := notification.SMS{
		Queue: notification.DefaultQueue, SenderID: participant.UserID, Phone: recipient.Phone,
		Text: content.formatText(s.buildPageURL(s.derivePageToken(shareID))),
	}
	if recipient.MemberID != nil {
		sms.Delay = smsFallbackDelay
	}
	smsID, err := s.Outbox.AddSMS(ctx, tx, sms)
	if err != nil {
		return err
	}
	params := database.UpsertMeetupShareParams{
		ID: shareID, MeetupID: participant.MeetupID, UserID: participant.UserID,
		FriendID: recipient.ID, SmsNotificationID: smsID,
	}
	if recipient.MemberID != nil {
		push := buildPush(*recipient.MemberID, *recipient.MemberLocale, "sharedMeetup", params.ID)
		push.FallbackID = &smsID
		pushID, err := s.Outbox.AddPush(ctx, tx, push)
		if err != nil {
			return err
		}
		params.PushNotificationID = &pushID
	}
	return tx.UpsertMeetupShare(ctx, params)
}

// cancelMessages keeps a retried older message from arriving after a newer one.
func (s *Service) cancelMessages(ctx context.Context, tx *database.Tx, row database.MeetupShare) error {
	return s.Outbox.Cancel(ctx, tx, []uuid.UUID{row.SmsNotificationID, getValue(row.PushNotificationID)})
}
