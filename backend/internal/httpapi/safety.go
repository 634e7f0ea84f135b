package httpapi

// SafetyHandlers serves helplines, the taxi link and the timeline.
type SafetyHandlers struct{}
