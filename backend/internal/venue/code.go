package venue

import (
	"regexp"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/pquerna/otp"
	"github.com/pquerna/otp/totp"

	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

const (
	// CodeStep is the time between two check-in codes.
	CodeStep = time.Minute
	// acceptedStepCount covers the current and the previous step.
	acceptedStepCount = 2
	// recognizedStepCount bounds how long typed digits are reported as stale rather than wrong.
	recognizedStepCount = 15
	payloadPrefix       = "isara-checkin:"
)

// The refusals of ParseCode and ValidateCode, apart from ErrInactive.
var (
	ErrCodeUnreadable = apperror.New(apperror.Invalid, "venue_code_unreadable", "code is neither a check-in payload nor six digits")
	ErrCodeOtherVenue = apperror.New(apperror.Invalid, "venue_code_other_venue", "payload names another venue")
	ErrCodeStale      = apperror.New(apperror.Invalid, "venue_code_stale", "code is older than the previous step")
	ErrCodeWrong      = apperror.New(apperror.Invalid, "venue_code_wrong", "digits match no recent code of the venue")
)

var (
	codePattern = regexp.MustCompile(`^(?:` + payloadPrefix + `([0-9a-f-]{36}):)?(\d{6})$`)
	// Skew stays 0, because a skew also accepts the next step.
	totpOptions = totp.ValidateOpts{Period: uint(CodeStep / time.Second), Digits: otp.DigitsSix, Algorithm: otp.AlgorithmSHA256}
)

// Code is a check-in code.
type Code struct {
	// VenueID is nil for typed digits.
	VenueID *uuid.UUID
	Digits  string
}

// FormatPayload returns the text that ParseCode reads: the QR payload, or the digits if VenueID is nil.
func (c Code) FormatPayload() string {
	if c.VenueID == nil {
		return c.Digits
	}
	return payloadPrefix + c.VenueID.String() + ":" + c.Digits
}

// ParseCode reads a QR payload or typed digits, ignoring case, spaces and invisible characters.
func ParseCode(input string) (Code, error) {
	match := codePattern.FindStringSubmatch(strings.Map(normalizeCodeRune, input))
	if match == nil {
		return Code{}, ErrCodeUnreadable
	}
	if match[1] == "" {
		return Code{Digits: match[2]}, nil
	}
	venueID, err := uuid.Parse(match[1])
	if err != nil {
		return Code{}, ErrCodeUnreadable
	}
	return Code{VenueID: &venueID, Digits: match[2]}, nil
}

func normalizeCodeRune(character rune) rune {
	if unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) {
		return -1
	}
	return unicode.ToLower(character)
}

// GenerateCode returns the code that the venue displays at the given time.
func GenerateCode(row database.Venue, at time.Time) (Code, error) {
	digits, err := totp.GenerateCodeCustom(row.QrSecret, at, totpOptions)
	return Code{VenueID: &row.ID, Digits: digits}, err
}

// ValidateCode returns nil if code is the venue's current or previous code. It runs no query.
func ValidateCode(row database.Venue, code Code, now time.Time) error {
	if code.VenueID != nil && *code.VenueID != row.ID {
		return ErrCodeOtherVenue
	}
	if !row.IsActive {
		return ErrInactive
	}
	for stepAge := range recognizedStepCount {
		isMatch, err := totp.ValidateCustom(code.Digits, row.QrSecret, now.Add(-time.Duration(stepAge)*CodeStep), totpOptions)
		switch {
		case err != nil:
			return err
		case isMatch && stepAge < acceptedStepCount:
			return nil
		case isMatch:
			return ErrCodeStale
		}
	}
	// A scan has no typing errors, so a payload that does not match is an old image.
	if code.VenueID != nil {
		return ErrCodeStale
	}
	return ErrCodeWrong
}
