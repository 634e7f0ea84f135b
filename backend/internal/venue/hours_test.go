package venue_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/calendar"
	"isara/backend/internal/venue"
)

func TestOpenState(t *testing.T) {
	// 15 January 2027 is a Friday. Clocks change on 28 March and 31 October 2027.
	testCases := []struct {
		name, hours, now string
		expectedIsOpen   bool
		expectedChangeAt string
	}{
		{"before opening", "Fr 18:00-02:00", "2027-01-15T17:59:59+01:00", false, "2027-01-15T18:00:00+01:00"},
		{"at opening", "Fr 18:00-02:00", "2027-01-15T18:00:00+01:00", true, "2027-01-16T02:00:00+01:00"},
		{"past midnight", "Fr 18:00-02:00", "2027-01-16T01:59:59+01:00", true, "2027-01-16T02:00:00+01:00"},
		{"at closing", "Fr 18:00-02:00", "2027-01-16T02:00:00+01:00", false, "2027-01-22T18:00:00+01:00"},
		{"early hours of the opening day", "Fr 18:00-02:00", "2027-01-15T01:00:00+01:00", false, "2027-01-15T18:00:00+01:00"},
		{"Sunday into Monday", "Su 20:00-01:00", "2027-01-18T00:30:00+01:00", true, "2027-01-18T01:00:00+01:00"},
		{"between two periods", "Fr 17:30-23:00,11:30-14:30", "2027-01-15T15:00:00+01:00", false, "2027-01-15T17:30:00+01:00"},
		{"adjacent periods", "Fr 18:00-24:00; Sa 00:00-03:00", "2027-01-15T23:00:00+01:00", true, "2027-01-16T03:00:00+01:00"},
		{"day range across the week's end", "Sa-Mo 10:00-12:00", "2027-01-18T11:00:00+01:00", true, "2027-01-18T12:00:00+01:00"},
		{"UTC date differs", "Sa 00:00-05:00", "2027-01-15T23:30:00Z", true, "2027-01-16T05:00:00+01:00"},
		{"start of summer time", "Sa 18:00-04:00", "2027-03-28T01:30:00+01:00", true, "2027-03-28T04:00:00+02:00"},
		{"closing in the skipped hour", "Sa 18:00-02:00", "2027-03-28T01:30:00+01:00", true, "2027-03-28T03:00:00+02:00"},
		{"end of summer time", "Sa 18:00-04:00", "2027-10-31T03:30:00+01:00", true, "2027-10-31T04:00:00+01:00"},
		{"morning after the change", "Su 09:00-18:00", "2027-10-31T08:30:00+01:00", false, "2027-10-31T09:00:00+01:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			now, err := time.Parse(time.RFC3339, testCase.now)
			require.NoError(t, err)

			state := mustParseHours(t, testCase.hours).GetOpenState(now)

			assert.Equal(t, testCase.expectedIsOpen, state.IsOpen)
			assert.Equal(t, testCase.expectedChangeAt, state.ChangesAt.In(calendar.Berlin).Format(time.RFC3339))
		})
	}
}

func TestVenueThatNeverClosesHasNoNextChange(t *testing.T) {
	state := mustParseHours(t, "Mo-Su 00:00-24:00").GetOpenState(time.Date(2027, time.March, 27, 12, 0, 0, 0, time.UTC))

	assert.Equal(t, venue.OpenState{IsOpen: true}, state)
}

func TestOpeningHoursIgnoreCaseSpacesAndLanguage(t *testing.T) {
	assert.Equal(t, mustParseHours(t, "Tu-Th,Su 09:00-18:00"), mustParseHours(t, " di – DO, So  9:00 - 18:00; "))
}

func TestMalformedOpeningHoursAreRefused(t *testing.T) {
	for _, text := range []string{"", "Mo", "09:00-18:00", "Xy 09:00-18:00", "Mo 9-18", "Mo 09:60-18:00", "Mo 24:00-02:00", "Mo 09:00-25:00"} {
		_, err := venue.ParseOpeningHours(text)

		assert.ErrorContains(t, err, "parse opening hours", text)
	}
}

func mustParseHours(t *testing.T, text string) venue.OpeningHours {
	t.Helper()
	hours, err := venue.ParseOpeningHours(text)
	require.NoError(t, err)
	return hours
}
