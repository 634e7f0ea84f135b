package venue_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/database"
	"isara/backend/internal/venue"
)

var (
	activeVenue = database.Venue{ID: uuid.MustParse("5f0c1b9e-7a3d-4c52-9e81-0d6f4b2a7c13"), QrSecret: "JBSWY3DPEHPK3PXPJBSWY3DPEH", IsActive: true}
	stepStart   = time.Date(2027, time.January, 15, 18, 0, 0, 0, time.UTC)
)

func generateCode(t testing.TB) venue.Code {
	code, err := venue.GenerateCode(activeVenue, stepStart)
	require.NoError(t, err)
	return code
}

func TestCodeValidityByAge(t *testing.T) {
	scanned := generateCode(t)
	typed := venue.Code{Digits: scanned.Digits}
	testCases := []struct {
		name          string
		code          venue.Code
		age           time.Duration
		expectedError error
	}{
		{"current step", scanned, 0, nil},
		{"typed in the current step", typed, 0, nil},
		{"end of the following step", scanned, 119 * time.Second, nil},
		{"two steps old", scanned, 120 * time.Second, venue.ErrCodeStale},
		{"typed two steps late", typed, 120 * time.Second, venue.ErrCodeStale},
		{"scan of an old image", scanned, 24 * time.Hour, venue.ErrCodeStale},
		{"typed before its step", typed, -time.Second, venue.ErrCodeWrong},
		{"another venue", venue.Code{VenueID: new(uuid.New()), Digits: scanned.Digits}, 0, venue.ErrCodeOtherVenue},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.ErrorIs(t, venue.ValidateCode(activeVenue, testCase.code, stepStart.Add(testCase.age)), testCase.expectedError)
		})
	}
}

func TestCodeOfAnInactiveVenueIsRefused(t *testing.T) {
	inactiveVenue := activeVenue
	inactiveVenue.IsActive = false

	assert.ErrorIs(t, venue.ValidateCode(inactiveVenue, generateCode(t), stepStart), venue.ErrInactive)
}

func TestParseCodeIgnoresCaseAndSpaces(t *testing.T) {
	scanned := generateCode(t)
	expectedCodes := map[string]venue.Code{
		scanned.FormatPayload():                         scanned,
		strings.ToUpper(scanned.FormatPayload()) + "\n": scanned,
		"012 345":            {Digits: "012345"},
		"\u202a012\u00a0345": {Digits: "012345"},
	}
	for input, expectedCode := range expectedCodes {
		code, err := venue.ParseCode(input)

		require.NoError(t, err, input)
		assert.Equal(t, expectedCode, code)
	}
}

func TestParseCodeRefusesOtherText(t *testing.T) {
	for _, input := range []string{"", "12345", "1234567", "WIFI:S:Bar;;", "isara-checkin:" + strings.Repeat("-", 36) + ":123456"} {
		_, err := venue.ParseCode(input)

		assert.ErrorIs(t, err, venue.ErrCodeUnreadable, input)
	}
}

func FuzzParseCode(f *testing.F) {
	for _, input := range []string{generateCode(f).FormatPayload(), "123 456", "isara-checkin::", "\xff"} {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		code, err := venue.ParseCode(input)
		if err != nil {
			require.ErrorIs(t, err, venue.ErrCodeUnreadable)
			return
		}
		reparsed, err := venue.ParseCode(code.FormatPayload())
		require.NoError(t, err)
		require.Equal(t, code, reparsed)
		require.Len(t, code.Digits, 6)
	})
}
