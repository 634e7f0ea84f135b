// Package core bundles the infrastructure that domain services embed.
package core

import (
	"log/slog"

	"github.com/jonboulle/clockwork"

	"isara/backend/internal/config"
	"isara/backend/internal/database"
	"isara/backend/internal/keys"
	"isara/backend/internal/notification"
	"isara/backend/internal/ratelimit"
	"isara/backend/internal/realtime"
)

// Dependencies is built once by internal/app.
type Dependencies struct {
	Config  config.Config
	DB      *database.DB
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Keyring keys.Keyring
	Limiter *ratelimit.Limiter
	Outbox  *notification.Outbox
	Hub     *realtime.Hub
}
