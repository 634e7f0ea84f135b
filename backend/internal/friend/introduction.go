package friend

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
	"isara/backend/internal/ratelimit"
)

const (
	// PagePath precedes the token in the link of an introduction SMS.
	PagePath = "/f/"

	connectLifetime = 7 * 24 * time.Hour
	optOutLifetime  = 90 * 24 * time.Hour
)

var (
	introductionLimit = ratelimit.Limit{Name: "introductionsPerNumber", MaxCount: 3, Window: 24 * time.Hour}
	errLinkExpired    = apperror.New(apperror.Gone, "friend_link_expired", "token is unknown, used or expired")
)

// Introduction is what the holder of an introduction link sees.
type Introduction struct {
	OwnerName  string
	IsOptedOut bool
	CanConnect bool
}

// ResendIntroduction replaces the friend's link.
func (s *Service) ResendIntroduction(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := tx.GetTrustedFriend(ctx, database.GetTrustedFriendParams{ID: id, OwnerID: caller.ID})
		switch {
		case database.IsNoRows(err):
			return apperror.NewNotFound("friend")
		case err != nil:
			return err
		case row.OptedOutAt != nil:
			return errOptedOut
		}
		return s.sendIntroduction(ctx, tx, row)
	})
}

// GetIntroduction changes nothing, so a link preview has no effect.
func (s *Service) GetIntroduction(ctx context.Context, token string) (Introduction, error) {
	row, err := s.findByToken(ctx, s.DB.Queries, token)
	if err != nil {
		return Introduction{}, err
	}
	owner, err := GetSender(ctx, s.DB.Queries, row.OwnerID)
	return Introduction{OwnerName: owner.Name, IsOptedOut: row.OptedOutAt != nil, CanConnect: s.canConnect(row)}, err
}

// SetOptOut stops or resumes the owner's messages to the holder of token, and tells the owner.
func (s *Service) SetOptOut(ctx context.Context, token string, isOptedOut bool) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := s.findByToken(ctx, tx.Queries, token)
		if err != nil || isOptedOut == (row.OptedOutAt != nil) {
			return err
		}
		now, phoneHash := s.Clock.Now(), s.hashPhone(row.Phone)
		update := database.SetFriendOptOutParams{ID: row.ID}
		if isOptedOut {
			update.OptedOutAt = &now
			err = tx.UpsertFriendOptOut(ctx, database.UpsertFriendOptOutParams{
				OwnerID: row.OwnerID, PhoneHash: phoneHash, ExpiresAt: now.Add(optOutLifetime),
			})
		} else {
			err = tx.DeleteFriendOptOut(ctx, database.DeleteFriendOptOutParams{OwnerID: row.OwnerID, PhoneHash: phoneHash})
		}
		if err != nil {
			return err
		}
		if err := tx.SetFriendOptOut(ctx, update); err != nil {
			return err
		}
		if isOptedOut {
			return s.notifyOwner(ctx, tx, row, "friend.pushOptedOut")
		}
		return s.notifyOwner(ctx, tx, row, "friend.pushOptedIn")
	})
}

// RequestConnection uses up the token's one connection. Repeating it with the same account succeeds.
func (s *Service) RequestConnection(ctx context.Context, caller auth.Caller, token string) (api.FriendConnectionRequest, error) {
	var owner Sender
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := s.findByToken(ctx, tx.Queries, token)
		if err != nil {
			return err
		}
		if owner, err = GetSender(ctx, tx.Queries, row.OwnerID); err != nil {
			return err
		}
		switch {
		case row.OwnerID == caller.ID:
			return apperror.New(apperror.Invalid, "friend_link_own", "token belongs to the caller's own friend")
		case row.PendingMemberID != nil && *row.PendingMemberID == caller.ID:
			return nil
		case !s.canConnect(row):
			return errLinkExpired
		}
		if err := tx.SetFriendPendingMember(ctx, database.SetFriendPendingMemberParams{ID: row.ID, MemberID: caller.ID}); err != nil {
			return err
		}
		return s.notifyOwner(ctx, tx, row, "friend.pushConnectionRequested")
	})
	return api.FriendConnectionRequest{OwnerName: owner.Name}, err
}

// DecideConnection is the only way in which a friend's memberId is set.
func (s *Service) DecideConnection(ctx context.Context, caller auth.Caller, id uuid.UUID, isConfirmed bool) error {
	rowCount, err := s.DB.DecideFriendConnection(ctx, database.DecideFriendConnectionParams{
		ID: id, OwnerID: caller.ID, IsConfirmed: isConfirmed,
	})
	if err == nil && rowCount == 0 {
		return apperror.NewNotFound("pending connection")
	}
	return err
}

// DeleteExpiredOptOuts allows the numbers of old opt-outs to be added again.
func (s *Service) DeleteExpiredOptOuts(ctx context.Context) error {
	return s.DB.DeleteExpiredFriendOptOuts(ctx, s.Clock.Now())
}

func (s *Service) sendIntroduction(ctx context.Context, tx *database.Tx, row database.TrustedFriend) error {
	if err := s.Limiter.ConsumeInTransaction(ctx, tx, introductionLimit, row.OwnerID.String()+row.Phone); err != nil {
		return err
	}
	owner, err := GetSender(ctx, tx.Queries, row.OwnerID)
	if err != nil {
		return err
	}
	token := rand.Text()
	text := i18n.Translate(owner.Locale, "friend.smsIntroduction", i18n.Data{
		"Name": owner.Name, "Link": s.Config.PublicURL + PagePath + token,
	})
	smsID, err := s.Outbox.AddSMS(ctx, tx, notification.SMS{
		Queue: notification.DefaultQueue, SenderID: row.OwnerID, Phone: row.Phone, Text: text,
	})
	if err != nil {
		return err
	}
	return tx.SetFriendIntroduction(ctx, database.SetFriendIntroductionParams{
		ID: row.ID, TokenHash: s.hashToken(token), ConnectExpiresAt: s.Clock.Now().Add(connectLifetime), SmsID: smsID,
	})
}

func (s *Service) notifyOwner(ctx context.Context, tx *database.Tx, row database.TrustedFriend, messageID string) error {
	owner, err := GetSender(ctx, tx.Queries, row.OwnerID)
	if err != nil {
		return err
	}
	s.publishChange(tx, row)
	_, err = s.Outbox.AddPush(ctx, tx, notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: row.OwnerID,
		Payload: notification.PushPayload{
			Title: i18n.Translate(owner.Locale, "friend.pushTitle", nil),
			Body:  i18n.Translate(owner.Locale, messageID, nil),
			Data:  notification.PushData{Type: "friend", ResourceID: row.ID.String()},
		},
	})
	return err
}

func (s *Service) findByToken(ctx context.Context, queries *database.Queries, token string) (database.TrustedFriend, error) {
	row, err := queries.GetTrustedFriendByToken(ctx, s.hashToken(token))
	if database.IsNoRows(err) {
		return row, errLinkExpired
	}
	return row, err
}

// canConnect is false while a request is pending, so the account that the owner confirms is the one that she saw.
func (s *Service) canConnect(row database.TrustedFriend) bool {
	return row.OptedOutAt == nil && row.PendingMemberID == nil &&
		row.ConnectExpiresAt != nil && s.Clock.Now().Before(*row.ConnectExpiresAt)
}

func (s *Service) hashToken(token string) []byte {
	return s.Keyring.Hash("friend token", token)
}

func (s *Service) hashPhone(number string) []byte {
	return s.Keyring.Hash("friend phone", number)
}
