package httpapi

// CompanionHandlers serves talks with the companion.
type CompanionHandlers struct{}
