package httpapi

// MeetupHandlers serves meetups, check-ins and safety timers.
type MeetupHandlers struct{}
