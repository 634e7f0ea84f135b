package httpapi

// ProfileHandlers serves profiles and photos.
type ProfileHandlers struct{}
