package meetup

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/friend"
)

// GetSharedMeetup returns the sender's confirmed version to the member whom she shared it with.
func (s *Service) GetSharedMeetup(ctx context.Context, caller auth.Caller, shareID uuid.UUID) (api.SharedMeetup, error) {
	row, err := loadReceivedShare(ctx, s.DB.Queries, caller, shareID)
	if err != nil {
		return api.SharedMeetup{}, err
	}
	return s.loadSharedMeetup(ctx, row.MeetupParticipant)
}

func (s *Service) loadSharedMeetup(ctx context.Context, participant database.MeetupParticipant) (api.SharedMeetup, error) {
	sender, err := friend.GetSender(ctx, s.DB.Queries, participant.UserID)
	if err != nil {
		return api.SharedMeetup{}, err
	}
	confirmed := getConfirmedPlan(participant)
	place, err := confirmed.loadPlace(ctx, s.DB.Queries)
	shared := api.SharedMeetup{
		SenderName: sender.Name, StartsAt: confirmed.startsAt, Place: place.Name, Address: place.Address,
		IsCancelled: participant.IsCancellationConfirmed,
	}
	if participant.SharesPartnerName {
		shared.PartnerName = participant.PartnerName
	}
	return shared, err
}

// AcknowledgeSharedMeetup records that the caller has opened the plan, so no SMS follows.
func (s *Service) AcknowledgeSharedMeetup(ctx context.Context, caller auth.Caller, shareID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := loadReceivedShare(ctx, tx.Queries, caller, shareID)
		if err != nil {
			return err
		}
		if err := s.cancelMessages(ctx, tx, row.MeetupShare); err != nil {
			return err
		}
		return tx.MarkMeetupShareOpened(ctx, shareID)
	})
}

func loadReceivedShare(ctx context.Context, queries *database.Queries, caller auth.Caller, shareID uuid.UUID) (database.GetSharedMeetupRow, error) {
	row, err := queries.GetSharedMeetup(ctx, database.GetSharedMeetupParams{ID: shareID, MemberID: caller.ID})
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("shared meetup")
	}
	return row, err
}
