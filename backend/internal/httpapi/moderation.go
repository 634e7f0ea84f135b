package httpapi

// ModerationHandlers serves reports, blocks and the moderation console.
type ModerationHandlers struct{}
