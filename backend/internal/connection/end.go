// Package connection ends connections and lists the past ones.
package connection

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/evidence"
	"isara/backend/internal/meetup"
)

// Service ends a connection in one way for every cause, so that the other member cannot tell the causes apart.
type Service struct {
	core.Dependencies
	recorder evidence.Recorder
	meetups  *meetup.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, meetups *meetup.Service) *Service {
	return &Service{Dependencies: dependencies, recorder: evidence.Recorder{Dependencies: dependencies}, meetups: meetups}
}

// SeparateMembers removes the likes between two members and ends their connection, if they have one.
func (s *Service) SeparateMembers(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) error {
	if err := tx.LockMemberPair(ctx, database.LockMemberPairParams{FirstID: firstID, SecondID: secondID}); err != nil {
		return err
	}
	if err := tx.DeletePairLikes(ctx, database.DeletePairLikesParams{FirstID: firstID, SecondID: secondID}); err != nil {
		return err
	}
	return s.endConnections(ctx, tx, database.ListActiveConnectionIDsParams{UserID: firstID, PartnerID: &secondID})
}

// EndAllConnections ends every connection of a member.
func (s *Service) EndAllConnections(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return s.endConnections(ctx, tx, database.ListActiveConnectionIDsParams{UserID: userID})
}

func (s *Service) endConnections(ctx context.Context, tx *database.Tx, filter database.ListActiveConnectionIDsParams) error {
	connectionIDs, err := tx.ListActiveConnectionIDs(ctx, filter)
	if err != nil {
		return err
	}
	for _, connectionID := range connectionIDs {
		if err := s.endConnection(ctx, tx, connectionID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) endConnection(ctx context.Context, tx *database.Tx, connectionID uuid.UUID) error {
	// The row lock waits for a message in flight and refuses later ones, so the evidence is complete.
	pair, err := tx.CloseConnection(ctx, connectionID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.moveToEvidence(ctx, tx, connectionID, pair); err != nil {
		return err
	}
	if err := tx.DeletePairLikes(ctx, database.DeletePairLikesParams{FirstID: pair.UserAID, SecondID: pair.UserBID}); err != nil {
		return err
	}
	event := api.Event{Type: api.EventTypeConnection, ResourceID: connectionID}
	s.Hub.PublishAfterCommit(tx, pair.UserAID, event)
	s.Hub.PublishAfterCommit(tx, pair.UserBID, event)
	return s.meetups.CancelConnectionMeetups(ctx, tx, connectionID)
}

func (s *Service) moveToEvidence(ctx context.Context, tx *database.Tx, connectionID uuid.UUID, pair database.CloseConnectionRow) error {
	if err := s.recorder.CaptureProfile(ctx, tx, pair.UserAID, pair.UserBID); err != nil {
		return err
	}
	if err := s.recorder.CaptureProfile(ctx, tx, pair.UserBID, pair.UserAID); err != nil {
		return err
	}
	if err := s.recorder.CaptureMessages(ctx, tx, connectionID); err != nil {
		return err
	}
	if err := tx.DeleteConnectionMessages(ctx, connectionID); err != nil {
		return err
	}
	return tx.CreatePastConnections(ctx, database.CreatePastConnectionsParams{ConnectionID: connectionID, Now: s.Clock.Now()})
}
