package httpapi

import (
	"isara/backend/internal/connection"
	"isara/backend/internal/moderation"
)

// ModerationHandlers serves reports, blocks and the moderation console.
type ModerationHandlers struct {
	Moderation  *moderation.Service
	Connections *connection.Service
}
