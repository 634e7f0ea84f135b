package meetup

import (
	"context"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/venue"
)

const (
	// startGracePeriod lets two members record a meetup that has just begun.
	startGracePeriod = time.Hour
	maxLeadTime      = 180 * 24 * time.Hour
)

// plan is a time and a place. It is comparable with ==.
type plan struct {
	startsAt time.Time
	// venueID is uuid.Nil for free text.
	venueID   uuid.UUID
	placeText string
}

func newPlan(startsAt time.Time, venueID *uuid.UUID, placeText string) plan {
	return plan{startsAt: startsAt.UTC().Truncate(time.Minute), venueID: getValue(venueID), placeText: placeText}
}

func parsePlan(input api.MeetupPlan) (plan, error) {
	placeText := strings.Join(strings.FieldsFunc(getValue(input.PlaceText), isSeparator), " ")
	parsed := newPlan(input.StartsAt, input.VenueID, placeText)
	if (parsed.venueID == uuid.Nil) == (placeText == "") {
		return plan{}, apperror.New(apperror.Invalid, "meetup_place_required", "plan must hold either venueId or placeText")
	}
	return parsed, nil
}

func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}

func getSharedPlan(meetup database.Meetup) plan {
	return newPlan(meetup.StartsAt, meetup.VenueID, meetup.PlaceText)
}

// getConfirmedPlan returns the zero plan before the member's first confirmation.
func getConfirmedPlan(participant database.MeetupParticipant) plan {
	return newPlan(getValue(participant.ConfirmedStartsAt), participant.ConfirmedVenueID, participant.ConfirmedPlaceText)
}

// validate checks the parts that differ from previous, so a place can be changed after the start.
func (p plan) validate(ctx context.Context, queries *database.Queries, previous plan, now time.Time) error {
	if !p.startsAt.Equal(previous.startsAt) {
		if now.Sub(p.startsAt) > startGracePeriod {
			return apperror.New(apperror.Invalid, "meetup_time_past", "startsAt is more than %s in the past", startGracePeriod)
		}
		if p.startsAt.Sub(now) > maxLeadTime {
			return apperror.New(apperror.Invalid, "meetup_time_far", "startsAt exceeds maxLeadTime %s", maxLeadTime)
		}
	}
	if p.venueID == uuid.Nil || p.venueID == previous.venueID {
		return nil
	}
	venueRow, err := loadVenue(ctx, queries, p.venueID)
	if err == nil && !venueRow.IsActive {
		return venue.ErrInactive
	}
	return err
}

func (p plan) loadPlace(ctx context.Context, queries *database.Queries) (api.MeetupPlace, error) {
	if p.venueID == uuid.Nil {
		return api.MeetupPlace{Name: p.placeText}, nil
	}
	venueRow, err := loadVenue(ctx, queries, p.venueID)
	return convertVenue(venueRow), err
}

func loadVenue(ctx context.Context, queries *database.Queries, venueID uuid.UUID) (database.Venue, error) {
	venueRow, err := queries.GetVenue(ctx, venueID)
	if database.IsNoRows(err) {
		return venueRow, apperror.NewNotFound("venue")
	}
	return venueRow, err
}

func getValue[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// omitZero returns nil for the zero value.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
