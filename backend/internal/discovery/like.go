package discovery

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
)

// errMemberUnavailable is the same for a hidden, blocked, banned and deleted member.
var errMemberUnavailable = apperror.NewNotFound("member")

// LikeMember stores a like, and returns the ID of the pair's connection if the like is mutual.
func (s *Service) LikeMember(ctx context.Context, fromID, toID uuid.UUID) (connectionID *uuid.UUID, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockMemberPair(ctx, database.LockMemberPairParams{FirstID: fromID, SecondID: toID}); err != nil {
			return err
		}
		connectionID, err = s.storeLike(ctx, tx, fromID, toID)
		return err
	})
	return connectionID, err
}

// PassMember hides a member from the viewer's Discover.
func (s *Service) PassMember(ctx context.Context, fromID, toID uuid.UUID) error {
	return s.DB.InsertPass(ctx, database.InsertPassParams{FromID: fromID, ToID: toID, CreatedAt: s.Clock.Now()})
}

// UndoPass reverses PassMember.
func (s *Service) UndoPass(ctx context.Context, fromID, toID uuid.UUID) error {
	return s.DB.DeletePass(ctx, database.DeletePassParams{FromID: fromID, ToID: toID})
}

func (s *Service) storeLike(ctx context.Context, tx *database.Tx, fromID, toID uuid.UUID) (*uuid.UUID, error) {
	members, err := tx.LockConnectableMembers(ctx, []uuid.UUID{fromID, toID})
	if err != nil {
		return nil, err
	}
	if len(members) != 2 {
		return nil, errMemberUnavailable
	}
	connectionIDs, err := tx.ListActiveConnectionIDs(ctx, database.ListActiveConnectionIDsParams{UserID: fromID, PartnerID: &toID})
	if err != nil {
		return nil, err
	}
	if len(connectionIDs) > 0 {
		return &connectionIDs[0], nil
	}
	target, err := tx.GetLikeTarget(ctx, database.GetLikeTargetParams{FromID: fromID, ToID: toID})
	if err != nil {
		return nil, err
	}
	if !target.IsDiscoverable || target.IsBlocked {
		return nil, errMemberUnavailable
	}
	err = tx.InsertLike(ctx, database.InsertLikeParams{FromID: fromID, ToID: toID, CreatedAt: s.Clock.Now()})
	if err != nil || !target.HasLikedBack {
		return nil, err
	}
	return s.createConnection(ctx, tx, members, toID)
}

// createConnection sends both members the event, and a push to the one who liked first.
func (s *Service) createConnection(ctx context.Context, tx *database.Tx, members []database.LockConnectableMembersRow, firstLikerID uuid.UUID) (*uuid.UUID, error) {
	id := uuid.New()
	err := tx.InsertMutualConnection(ctx, database.InsertMutualConnectionParams{
		ID: id, FirstID: members[0].ID, SecondID: members[1].ID, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return nil, err
	}
	for _, member := range members {
		s.Hub.PublishAfterCommit(tx, member.ID, api.Event{Type: api.EventTypeMatch, ResourceID: id})
		if member.ID != firstLikerID {
			continue
		}
		if _, err := s.Outbox.AddPush(ctx, tx, newMatchPush(member, id)); err != nil {
			return nil, err
		}
	}
	return &id, nil
}

func newMatchPush(recipient database.LockConnectableMembersRow, connectionID uuid.UUID) notification.Push {
	return notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: recipient.ID,
		Payload: notification.PushPayload{
			Title: i18n.Translate(recipient.Locale, "discovery.push.title", nil),
			Body:  i18n.Translate(recipient.Locale, "discovery.push.body", nil),
			Data:  notification.PushData{Type: string(api.EventTypeMatch), ResourceID: connectionID.String()},
		},
	}
}
