package httpapi

// VenueHandlers serves partner venues.
type VenueHandlers struct{}
