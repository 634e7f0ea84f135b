// Package friend manages the people whom a member's alarms reach.
package friend

import (
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/phone"
)

const maxFriendCount = 5

var errOptedOut = apperror.New(apperror.Conflict, "friend_opted_out", "the number has opted out of the caller's messages")

// Service manages trusted friends.
type Service struct {
	core.Dependencies
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListFriends returns the caller's friends, including those who opted out.
func (s *Service) ListFriends(ctx context.Context, caller auth.Caller) ([]api.TrustedFriend, error) {
	rows, err := s.DB.ListTrustedFriends(ctx, caller.ID)
	friends := make([]api.TrustedFriend, len(rows))
	for index, row := range rows {
		friends[index] = toAPIFriend(row.TrustedFriend)
		friends[index].PendingMemberName = row.PendingMemberName
	}
	return friends, err
}

// CreateFriend adds a friend and queues her introduction SMS.
func (s *Service) CreateFriend(ctx context.Context, caller auth.Caller, input api.TrustedFriendInput) (api.TrustedFriend, error) {
	name := strings.Join(strings.FieldsFunc(input.Name, isSpaceOrControl), " ")
	if name == "" {
		return api.TrustedFriend{}, apperror.New(apperror.Invalid, "friend_name_required", "name is blank")
	}
	number, err := phone.ParseMobileNumber(input.Phone, s.Config.SMSCountries)
	if err != nil {
		return api.TrustedFriend{}, err
	}
	var row database.TrustedFriend
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := s.checkNewFriend(ctx, tx, caller.ID, number); err != nil {
			return err
		}
		row, err = tx.CreateTrustedFriend(ctx, database.CreateTrustedFriendParams{
			ID: uuid.New(), OwnerID: caller.ID, Name: name, Phone: number, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		return s.sendIntroduction(ctx, tx, row)
	})
	return toAPIFriend(row), err
}

// DeleteFriend is idempotent.
func (s *Service) DeleteFriend(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.DB.DeleteTrustedFriend(ctx, database.DeleteTrustedFriendParams{ID: id, OwnerID: caller.ID})
}

// checkNewFriend holds a lock until tx ends, so parallel requests cannot exceed maxFriendCount.
func (s *Service) checkNewFriend(ctx context.Context, tx *database.Tx, ownerID uuid.UUID, number string) error {
	if err := tx.LockTrustedFriends(ctx, ownerID); err != nil {
		return err
	}
	hasOptedOut, err := tx.HasFriendOptOut(ctx, database.HasFriendOptOutParams{OwnerID: ownerID, PhoneHash: s.hashPhone(number)})
	if err != nil {
		return err
	}
	if hasOptedOut {
		return errOptedOut
	}
	rows, err := tx.ListTrustedFriends(ctx, ownerID)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if row.TrustedFriend.Phone == number {
			return apperror.New(apperror.Conflict, "friend_exists", "phone belongs to friend %s", row.TrustedFriend.ID)
		}
	}
	if len(rows) >= maxFriendCount {
		return apperror.New(apperror.Conflict, "friend_limit", "friend count is at the limit of %d", maxFriendCount)
	}
	return nil
}

func isSpaceOrControl(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}

func toAPIFriend(row database.TrustedFriend) api.TrustedFriend {
	status := api.TrustedFriendStatusSms
	switch {
	case row.OptedOutAt != nil:
		status = api.TrustedFriendStatusOptedOut
	case row.PendingMemberID != nil:
		status = api.TrustedFriendStatusConnectionPending
	case row.MemberID != nil:
		status = api.TrustedFriendStatusConnected
	}
	return api.TrustedFriend{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Status: status, MemberID: row.MemberID,
		// Every other status results from using the link, so the SMS has arrived.
		HasIntroductionFailed: row.HasIntroductionFailed && status == api.TrustedFriendStatusSms,
	}
}
