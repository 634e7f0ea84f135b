package meetup

import (
	"context"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/calendar"
	"isara/backend/internal/database"
	"isara/backend/internal/friend"
	"isara/backend/internal/i18n"
	"isara/backend/internal/smstext"
)

const (
	maxPlaceLength       = 160
	maxPartnerNameLength = 40
)

// messageDraft holds the inputs of the SMS that tells friends about a plan. The preview and the send share it.
type messageDraft struct {
	// participant is the sender's side before she confirms plan.
	participant       database.MeetupParticipant
	plan              plan
	sharesPartnerName bool
}

// PreviewMessage returns the exact SMS that saving a plan would send.
func (s *Service) PreviewMessage(ctx context.Context, caller auth.Caller, params api.PreviewMeetupMessageParams) (api.MeetupMessage, error) {
	requested, err := parsePlan(api.MeetupPlan{StartsAt: params.StartsAt, VenueID: params.VenueID, PlaceText: params.PlaceText})
	if err != nil {
		return api.MeetupMessage{}, err
	}
	participant, err := s.loadPreviewParticipant(ctx, caller, params)
	if err != nil {
		return api.MeetupMessage{}, err
	}
	sharesByFriendID, err := loadShares(ctx, s.DB.Queries, participant)
	if err != nil {
		return api.MeetupMessage{}, err
	}
	draft := messageDraft{participant: participant, plan: requested, sharesPartnerName: params.SharesPartnerName}
	text, err := draft.composePlanText(ctx, s.DB.Queries, len(sharesByFriendID) > 0)
	return api.MeetupMessage{Text: text}, err
}

// loadPreviewParticipant returns the caller's side of the named meetup, or the side that a new meetup would have.
func (s *Service) loadPreviewParticipant(ctx context.Context, caller auth.Caller, params api.PreviewMeetupMessageParams) (database.MeetupParticipant, error) {
	if params.MeetupID != nil {
		row, err := loadMemberMeetup(ctx, s.DB.Queries, caller.ID, *params.MeetupID)
		return row.MeetupParticipant, err
	}
	partner, err := loadPartner(ctx, s.DB.Queries, caller.ID, params.ConnectionID)
	return database.MeetupParticipant{UserID: caller.ID, PartnerName: &partner.DisplayName}, err
}

// PreviewCancellation returns the exact SMS that CancelMeetup would send.
func (s *Service) PreviewCancellation(ctx context.Context, caller auth.Caller, meetupID uuid.UUID) (api.MeetupMessage, error) {
	row, err := loadMemberMeetup(ctx, s.DB.Queries, caller.ID, meetupID)
	if err != nil {
		return api.MeetupMessage{}, err
	}
	if !hasConfirmedPlan(row.MeetupParticipant) {
		return api.MeetupMessage{}, errClosed
	}
	text, err := composeCancellationText(ctx, s.DB.Queries, row.MeetupParticipant)
	return api.MeetupMessage{Text: text}, err
}

func (d messageDraft) isChanged() bool {
	return d.plan != getConfirmedPlan(d.participant) || d.sharesPartnerName != d.participant.SharesPartnerName
}

func (d messageDraft) composePlanText(ctx context.Context, queries *database.Queries, hasNotifiedFriends bool) (string, error) {
	if hasNotifiedFriends && d.isChanged() {
		return d.composeText(ctx, queries, "meetup.sms.changed")
	}
	return d.composeText(ctx, queries, "meetup.sms.planned")
}

// composeCancellationText names the confirmed version, which is the one that the friends know.
func composeCancellationText(ctx context.Context, queries *database.Queries, participant database.MeetupParticipant) (string, error) {
	return messageDraft{participant: participant, plan: getConfirmedPlan(participant)}.composeText(ctx, queries, "meetup.sms.cancelled")
}

func (d messageDraft) composeText(ctx context.Context, queries *database.Queries, messageID string) (string, error) {
	sender, err := friend.GetSender(ctx, queries, d.participant.UserID)
	if err != nil {
		return "", err
	}
	place, err := d.plan.loadPlace(ctx, queries)
	if err != nil {
		return "", err
	}
	if place.Address != nil {
		place.Name += ", " + *place.Address
	}
	data := i18n.Data{
		"Name":    sender.Name,
		"Time":    formatStart(sender.Locale, d.plan.startsAt),
		"Place":   smstext.Sanitize(place.Name, maxPlaceLength),
		"Partner": "",
	}
	if d.sharesPartnerName {
		data["Partner"] = smstext.Sanitize(getValue(d.participant.PartnerName), maxPartnerNameLength)
	}
	return i18n.Translate(sender.Locale, messageID, data), nil
}

func formatStart(locale string, startsAt time.Time) string {
	localStart := startsAt.In(calendar.Berlin)
	return i18n.Translate(locale, "meetup.weekday."+localStart.Weekday().String(), nil) +
		localStart.Format(i18n.Translate(locale, "meetup.startLayout", nil))
}
