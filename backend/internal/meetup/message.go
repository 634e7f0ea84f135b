package meetup

import (
	"context"
	"maps"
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
	// previewToken stands for the token, which differs for each friend.
	previewToken = "…"
)

// messageDraft holds the inputs of the SMS that tells friends about a plan. The preview and the send share it.
type messageDraft struct {
	// participant is the sender's side before she confirms plan.
	participant       database.MeetupParticipant
	plan              plan
	sharesPartnerName bool
}

// message is an SMS that lacks only its recipient's link.
type message struct {
	locale, messageID string
	data              i18n.Data
}

func (m message) formatText(link string) string {
	data := maps.Clone(m.data)
	data["Link"] = link
	return i18n.Translate(m.locale, m.messageID, data)
}

// PreviewMessage returns the SMS that saving a plan would send, with previewToken in its link.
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
	sms, err := draft.composePlanMessage(ctx, s.DB.Queries, len(sharesByFriendID) > 0)
	if err != nil {
		return api.MeetupMessage{}, err
	}
	return api.MeetupMessage{Text: sms.formatText(s.buildPageURL(previewToken))}, nil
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

// PreviewCancellation returns the SMS that CancelMeetup would send, with previewToken in its link.
func (s *Service) PreviewCancellation(ctx context.Context, caller auth.Caller, meetupID uuid.UUID) (api.MeetupMessage, error) {
	row, err := loadMemberMeetup(ctx, s.DB.Queries, caller.ID, meetupID)
	if err != nil {
		return api.MeetupMessage{}, err
	}
	if !hasConfirmedPlan(row.MeetupParticipant) {
		return api.MeetupMessage{}, errClosed
	}
	sms, err := composeCancellationMessage(ctx, s.DB.Queries, row.MeetupParticipant)
	if err != nil {
		return api.MeetupMessage{}, err
	}
	return api.MeetupMessage{Text: sms.formatText(s.buildPageURL(previewToken))}, nil
}

func (d messageDraft) isChanged() bool {
	return d.plan != getConfirmedPlan(d.participant) || d.sharesPartnerName != d.participant.SharesPartnerName
}

func (d messageDraft) composePlanMessage(ctx context.Context, queries *database.Queries, hasNotifiedFriends bool) (message, error) {
	if hasNotifiedFriends && d.isChanged() {
		return d.composeMessage(ctx, queries, "meetup.sms.changed")
	}
	return d.composeMessage(ctx, queries, "meetup.sms.planned")
}

// composeCancellationMessage names the confirmed version, which is the one that the friends know.
func composeCancellationMessage(ctx context.Context, queries *database.Queries, participant database.MeetupParticipant) (message, error) {
	return messageDraft{participant: participant, plan: getConfirmedPlan(participant)}.composeMessage(ctx, queries, "meetup.sms.cancelled")
}

func (d messageDraft) composeMessage(ctx context.Context, queries *database.Queries, messageID string) (message, error) {
	sender, err := friend.GetSender(ctx, queries, d.participant.UserID)
	if err != nil {
		return message{}, err
	}
	place, err := d.plan.loadPlace(ctx, queries)
	if err != nil {
		return message{}, err
	}
	if place.Address != nil {
		place.Name += ", " + *place.Address
	}
	data := i18n.Data{
		"Name":    sender.Name,
		"Time":    FormatStart(sender.Locale, d.plan.startsAt),
		"Place":   smstext.Sanitize(place.Name, maxPlaceLength),
		"Partner": "",
	}
	if d.sharesPartnerName {
		data["Partner"] = smstext.Sanitize(getValue(d.participant.PartnerName), maxPartnerNameLength)
	}
	return message{locale: sender.Locale, messageID: messageID, data: data}, nil
}

// FormatStart returns the weekday, date and time in Munich.
func FormatStart(locale string, startsAt time.Time) string {
	localStart := startsAt.In(calendar.Berlin)
	return i18n.Translate(locale, "meetup.weekday."+localStart.Weekday().String(), nil) +
		localStart.Format(i18n.Translate(locale, "meetup.startLayout", nil))
}
