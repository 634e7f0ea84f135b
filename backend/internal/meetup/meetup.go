// Package meetup implements planning a meetup and sharing it with trusted friends.
package meetup

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/notification"
	"isara/backend/internal/safetytimer"
)

// The values of meetups.state that the rules distinguish.
const (
	statePlanned   = string(api.MeetupStatePlanned)
	stateCancelled = string(api.MeetupStateCancelled)
)

const (
	// changeWindow is how long after its start a meetup can still be changed.
	changeWindow = 12 * time.Hour
	// partnerRetentionMonths matches the retention of an ended connection's evidence.
	partnerRetentionMonths = 6
)

var (
	errNotFound = apperror.NewNotFound("meetup")
	errClosed   = apperror.New(apperror.Conflict, "meetup_closed", "meetup is cancelled, checked in or over")
)

// memberMeetup is the shared plan with one member's private side.
type memberMeetup = database.GetMemberMeetupRow

// Service implements the meetup rules.
type Service struct {
	core.Dependencies
	timers *safetytimer.Service
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies, timers *safetytimer.Service) *Service {
	return &Service{Dependencies: dependencies, timers: timers}
}

// SetOutcome records the caller's private answer, which marks the meetup done for her. It leaves her timer armed.
func (s *Service) SetOutcome(ctx context.Context, caller auth.Caller, meetupID uuid.UUID, outcome api.MeetupOutcome) (api.Meetup, error) {
	return s.modifyMeetup(ctx, caller, meetupID, func(tx *database.Tx, row memberMeetup) error {
		now := s.Clock.Now()
		if !canSetOutcome(row, now) {
			return apperror.New(apperror.Conflict, "meetup_not_started", "meetup has not taken place")
		}
		return tx.SetMeetupOutcome(ctx, database.SetMeetupOutcomeParams{
			MeetupID: meetupID, UserID: caller.ID, Outcome: new(string(outcome)), DoneAt: &now,
		})
	})
}

// DeleteExpired removes the partner snapshots of long-ended connections, and meetups whose members are both deleted.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if err := s.DB.ClearEndedMeetupPartners(ctx, s.Clock.Now().AddDate(0, -partnerRetentionMonths, 0)); err != nil {
		return err
	}
	return s.DB.DeleteMeetupsWithoutParticipants(ctx)
}

// modifyMeetup runs modify under the meetup's row lock and returns the result as the caller sees it.
func (s *Service) modifyMeetup(ctx context.Context, caller auth.Caller, meetupID uuid.UUID, modify func(*database.Tx, memberMeetup) error) (api.Meetup, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockMeetup(ctx, meetupID); err != nil {
			return err
		}
		row, err := loadMemberMeetup(ctx, tx.Queries, caller.ID, meetupID)
		if err != nil {
			return err
		}
		return modify(tx, row)
	})
	if err != nil {
		return api.Meetup{}, err
	}
	return s.GetMeetup(ctx, caller, meetupID)
}

func loadMemberMeetup(ctx context.Context, queries *database.Queries, userID, meetupID uuid.UUID) (memberMeetup, error) {
	row, err := queries.GetMemberMeetup(ctx, database.GetMemberMeetupParams{MeetupID: meetupID, UserID: userID})
	if database.IsNoRows(err) {
		return row, errNotFound
	}
	return row, err
}

// announcePlan updates both timelines and sends both members an event. Every member but actorID also gets a push.
func (s *Service) announcePlan(ctx context.Context, tx *database.Tx, meetupID uuid.UUID, startsAt time.Time, actorID uuid.UUID) error {
	participants, err := tx.ListMeetupParticipants(ctx, meetupID)
	if err != nil {
		return err
	}
	for _, participant := range participants {
		err := tx.UpsertTimelineEntry(ctx, database.UpsertTimelineEntryParams{
			UserID: participant.ID, Type: "meetup", RefID: meetupID, OccurredAt: startsAt,
		})
		if err != nil {
			return err
		}
		s.Hub.PublishAfterCommit(tx, participant.ID, api.Event{Type: api.EventTypeMeetup, ResourceID: meetupID})
		if participant.ID == actorID || isOver(startsAt, s.Clock.Now()) {
			continue
		}
		if _, err := s.Outbox.AddPush(ctx, tx, buildPush(participant.ID, participant.Locale, "meetup", meetupID)); err != nil {
			return err
		}
	}
	return nil
}

func buildPush(recipientID uuid.UUID, locale, pushType string, resourceID uuid.UUID) notification.Push {
	return notification.Push{
		Queue:       notification.DefaultQueue,
		RecipientID: recipientID,
		Payload: notification.PushPayload{
			Title: i18n.Translate(locale, "meetup.push.title", nil),
			Body:  i18n.Translate(locale, "meetup.push."+pushType, nil),
			Data:  notification.PushData{Type: pushType, ResourceID: resourceID.String()},
		},
	}
}

func isOver(startsAt, now time.Time) bool {
	return now.Sub(startsAt) > changeWindow
}

func canChange(meetup database.Meetup, now time.Time) bool {
	return meetup.State == statePlanned && !isOver(meetup.StartsAt, now)
}

// canSetOutcome follows the confirmed version, so the other member cannot prevent the question by blocking or cancelling.
func canSetOutcome(row memberMeetup, now time.Time) bool {
	switch {
	case row.Meetup.State == string(api.MeetupStateCheckedIn):
		return true
	case hasConfirmedPlan(row.MeetupParticipant):
		return !row.MeetupParticipant.ConfirmedStartsAt.After(now)
	default:
		return row.Meetup.State == statePlanned && !row.Meetup.StartsAt.After(now)
	}
}

func hasConfirmedPlan(participant database.MeetupParticipant) bool {
	return participant.ConfirmedStartsAt != nil && !participant.IsCancellationConfirmed
}
