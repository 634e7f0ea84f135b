package httpapi

import "isara/backend/internal/meetup"

// MeetupHandlers serves meetups, check-ins and safety timers.
type MeetupHandlers struct {
	Meetups *meetup.Service
}
