package alarm

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/friend"
)

// PagePath precedes the token in the link of an alert SMS.
const PagePath = "/a/"

var errAlertExpired = apperror.New(apperror.Gone, "alert_expired", "alert has expired or was revoked")

// GetAlertByToken returns the alert behind an SMS link. It changes nothing, so a link preview has no effect.
func (s *Service) GetAlertByToken(ctx context.Context, token string) (api.Alert, error) {
	row, err := s.findAlertByToken(ctx, token)
	if err != nil {
		return api.Alert{}, err
	}
	return s.buildAlert(ctx, row)
}

// GetMemberAlert returns an alert that was addressed to the caller.
func (s *Service) GetMemberAlert(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Alert, error) {
	row, err := s.findMemberAlert(ctx, caller, id)
	if err != nil {
		return api.Alert{}, err
	}
	return s.buildAlert(ctx, row)
}

// AcknowledgeByToken records that the holder of an SMS link has seen the alert.
func (s *Service) AcknowledgeByToken(ctx context.Context, token string) error {
	row, err := s.findAlertByToken(ctx, token)
	if err != nil {
		return err
	}
	return s.acknowledgeAlert(ctx, row)
}

// AcknowledgeMemberAlert records that the caller has seen an alert, which cancels her fallback SMS.
func (s *Service) AcknowledgeMemberAlert(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	row, err := s.findMemberAlert(ctx, caller, id)
	if err != nil {
		return err
	}
	return s.acknowledgeAlert(ctx, row)
}

func (s *Service) acknowledgeAlert(ctx context.Context, row database.GetAlertRow) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.AcknowledgeAlert(ctx, database.AcknowledgeAlertParams{ID: row.AlarmRecipient.ID, Now: s.Clock.Now()}); err != nil {
			return err
		}
		s.publishEvent(tx, row.Alarm.UserID, row.Alarm.ID)
		return s.cancelUnsent(ctx, tx, row.AlarmRecipient)
	})
}

func (s *Service) findAlertByToken(ctx context.Context, token string) (database.GetAlertRow, error) {
	id, err := s.DB.GetAlertIDByToken(ctx, s.hashToken(token))
	if database.IsNoRows(err) {
		return database.GetAlertRow{}, errAlertExpired
	}
	if err != nil {
		return database.GetAlertRow{}, err
	}
	row, err := s.DB.GetAlert(ctx, id)
	if err != nil {
		return row, err
	}
	return row, s.checkAlertValidity(row)
}

func (s *Service) findMemberAlert(ctx context.Context, caller auth.Caller, id uuid.UUID) (database.GetAlertRow, error) {
	row, err := s.DB.GetAlert(ctx, id)
	if err != nil && !database.IsNoRows(err) {
		return row, err
	}
	if memberID := row.AlarmRecipient.MemberID; memberID == nil || *memberID != caller.ID {
		return row, apperror.NewNotFound("alert")
	}
	return row, s.checkAlertValidity(row)
}

func (s *Service) checkAlertValidity(row database.GetAlertRow) error {
	if row.AlarmRecipient.FriendID == nil || s.isExpired(row.Alarm) {
		return errAlertExpired
	}
	return nil
}

func (s *Service) buildAlert(ctx context.Context, row database.GetAlertRow) (api.Alert, error) {
	alarm := row.Alarm
	sender, err := friend.GetSender(ctx, s.DB.Queries, alarm.UserID)
	alert := api.Alert{
		ID:             row.AlarmRecipient.ID,
		SenderName:     sender.Name,
		Kind:           api.AlarmKind(alarm.Kind),
		State:          api.AlarmState(alarm.State),
		TriggeredAt:    alarm.TriggeredAt,
		IsDelayed:      isDelayed(alarm),
		ResolvedAt:     alarm.ResolvedAt,
		AcknowledgedAt: row.AlarmRecipient.AcknowledgedAt,
	}
	if err != nil || !isOpen(alarm) {
		return alert, err
	}
	alert.Location = s.toAPILocation(alarm)
	alert.Meetup, err = s.findMeetup(ctx, alarm)
	return alert, err
}

// findMeetup returns the version that the member herself last confirmed, or nil if she had no meetup at the time.
func (s *Service) findMeetup(ctx context.Context, alarm database.Alarm) (*api.AlertMeetup, error) {
	row, err := s.DB.GetConfirmedMeetup(ctx, database.GetConfirmedMeetupParams{
		UserID: alarm.UserID, MeetupID: alarm.MeetupID, Now: alarm.TriggeredAt,
	})
	if database.IsNoRows(err) {
		return nil, nil
	}
	return &api.AlertMeetup{
		StartsAt: row.StartsAt, Place: row.Place, Address: row.Address, PartnerName: row.PartnerName, SafeWord: row.SafeWord,
	}, err
}

func (s *Service) hashToken(token string) []byte {
	return s.Keyring.Hash("alert token", token)
}
