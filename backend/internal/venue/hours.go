package venue

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"isara/backend/internal/api"
	"isara/backend/internal/calendar"
)

const (
	daysPerWeek   = 7
	minutesPerDay = 24 * 60
)

// weekdayIndexes maps the English and German abbreviations to days since Monday.
var weekdayIndexes = map[string]int{
	"mo": 0, "tu": 1, "di": 1, "we": 2, "mi": 2, "th": 3, "do": 3, "fr": 4, "sa": 5, "su": 6, "so": 6,
}

var (
	rulePattern      = regexp.MustCompile(`^([a-z,-]+)(\d.*)$`)
	timeRangePattern = regexp.MustCompile(`^(\d{1,2}):([0-5]\d)-(\d{1,2}):([0-5]\d)$`)
)

// openingPeriod counts wall-clock minutes from the midnight of its weekday. closesMinute may be on the next day.
type openingPeriod struct {
	weekdayIndex, opensMinute, closesMinute int
}

// OpeningHours is a weekly schedule in Munich local time, sorted by opening.
type OpeningHours []openingPeriod

// OpenState is the state of a venue at one instant.
type OpenState struct {
	IsOpen bool
	// ChangesAt is nil for a venue that never closes.
	ChangesAt *time.Time
}

// ParseOpeningHours reads rules such as "Mo-Fr 11:30-14:30,18:00-23:00; Sa,Su 18:00-02:00". Case and spaces are ignored.
func ParseOpeningHours(text string) (OpeningHours, error) {
	var hours OpeningHours
	compactText := strings.ReplaceAll(strings.Join(strings.Fields(strings.ToLower(text)), ""), "–", "-")
	for rule := range strings.SplitSeq(strings.TrimSuffix(compactText, ";"), ";") {
		periods, err := parseRule(rule)
		if err != nil {
			return nil, fmt.Errorf("parse opening hours %q: %w", text, err)
		}
		hours = append(hours, periods...)
	}
	slices.SortFunc(hours, func(first, second openingPeriod) int {
		return cmp.Or(first.weekdayIndex-second.weekdayIndex, first.opensMinute-second.opensMinute)
	})
	return hours, nil
}

func parseRule(rule string) ([]openingPeriod, error) {
	match := rulePattern.FindStringSubmatch(rule)
	if match == nil {
		return nil, fmt.Errorf(`rule %q does not match the format "Mo-Fr 09:00-18:00"`, rule)
	}
	weekdays, err := parseWeekdays(match[1])
	if err != nil {
		return nil, err
	}
	var periods []openingPeriod
	for timeRange := range strings.SplitSeq(match[2], ",") {
		period, err := parseTimeRange(timeRange)
		if err != nil {
			return nil, err
		}
		for _, weekdayIndex := range weekdays {
			period.weekdayIndex = weekdayIndex
			periods = append(periods, period)
		}
	}
	return periods, nil
}

func parseWeekdays(text string) ([]int, error) {
	var weekdays []int
	for dayRange := range strings.SplitSeq(text, ",") {
		firstName, lastName, _ := strings.Cut(dayRange, "-")
		firstIndex, isFirstKnown := weekdayIndexes[firstName]
		lastIndex, isLastKnown := weekdayIndexes[cmp.Or(lastName, firstName)]
		if !isFirstKnown || !isLastKnown {
			return nil, fmt.Errorf("unknown weekday in %q, expected Mo, Tu, We, Th, Fr, Sa or Su", dayRange)
		}
		for offset := range (lastIndex-firstIndex+daysPerWeek)%daysPerWeek + 1 {
			weekdays = append(weekdays, (firstIndex+offset)%daysPerWeek)
		}
	}
	return weekdays, nil
}

func parseTimeRange(text string) (openingPeriod, error) {
	match := timeRangePattern.FindStringSubmatch(text)
	if match == nil {
		return openingPeriod{}, fmt.Errorf(`time range %q does not match the format "18:00-02:00"`, text)
	}
	period := openingPeriod{opensMinute: countMinutes(match[1], match[2]), closesMinute: countMinutes(match[3], match[4])}
	if period.opensMinute >= minutesPerDay || period.closesMinute > minutesPerDay {
		return openingPeriod{}, fmt.Errorf("time range %q is outside 00:00-24:00", text)
	}
	if period.closesMinute <= period.opensMinute {
		period.closesMinute += minutesPerDay
	}
	return period, nil
}

// countMinutes takes digit groups of timeRangePattern, which always convert.
func countMinutes(hourDigits, minuteDigits string) int {
	hour, _ := strconv.Atoi(hourDigits)
	minute, _ := strconv.Atoi(minuteDigits)
	return hour*60 + minute
}

// GetOpenState treats adjacent and overlapping periods as one.
func (hours OpeningHours) GetOpenState(now time.Time) OpenState {
	year, month, today := now.In(calendar.Berlin).Date()
	// Wall-clock times are resolved per day, because a daylight-saving change makes a day 23 or 25 hours long.
	resolveTime := func(day, minute int) time.Time { return time.Date(year, month, day, 0, minute, 0, 0, calendar.Berlin) }
	openUntil := now
	for day := today - 1; day <= today+daysPerWeek+1; day++ {
		weekdayIndex := (int(resolveTime(day, 0).Weekday()) + daysPerWeek - 1) % daysPerWeek
		for _, period := range hours {
			if period.weekdayIndex != weekdayIndex {
				continue
			}
			opensAt, closesAt := resolveTime(day, period.opensMinute), resolveTime(day, period.closesMinute)
			switch {
			case opensAt.After(openUntil) && openUntil.After(now):
				return OpenState{IsOpen: true, ChangesAt: &openUntil}
			case opensAt.After(openUntil):
				return OpenState{IsOpen: false, ChangesAt: &opensAt}
			case closesAt.After(openUntil):
				openUntil = closesAt
			}
		}
	}
	return OpenState{IsOpen: true}
}

func (hours OpeningHours) convertPeriods() []api.VenueOpeningPeriod {
	periods := make([]api.VenueOpeningPeriod, len(hours))
	for index, period := range hours {
		periods[index] = api.VenueOpeningPeriod{
			Weekday: period.weekdayIndex + 1,
			Opens:   formatMinute(period.opensMinute),
			Closes:  formatMinute(period.closesMinute),
		}
	}
	return periods
}

// formatMinute writes the end of the opening day as 24:00.
func formatMinute(minute int) string {
	if minute > minutesPerDay {
		minute -= minutesPerDay
	}
	return fmt.Sprintf("%02d:%02d", minute/60, minute%60)
}
