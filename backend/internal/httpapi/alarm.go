package httpapi

// AlarmHandlers serves alarms and trusted friends.
type AlarmHandlers struct{}
