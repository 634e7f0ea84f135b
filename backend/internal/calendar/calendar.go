// Package calendar holds the rules that depend on Munich's local date.
package calendar

import (
	"time"
	_ "time/tzdata" // The container image has no time zone database.
)

// Berlin is the time zone of ages, opening hours and times in messages.
var Berlin = mustLoadLocation("Europe/Berlin")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// ComputeAge returns the completed years in Berlin. A 29 February birthday counts from 1 March in common years.
func ComputeAge(dateOfBirth, now time.Time) int {
	today := now.In(Berlin)
	age := today.Year() - dateOfBirth.Year()
	if today.Month() < dateOfBirth.Month() || (today.Month() == dateOfBirth.Month() && today.Day() < dateOfBirth.Day()) {
		age--
	}
	return age
}
