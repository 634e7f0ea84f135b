// Package devserver wires the app with fakes and adds the /dev routes.
package devserver

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"isara/backend/dev/fake"
	"isara/backend/internal/app"
	"isara/backend/internal/companion"
	"isara/backend/internal/config"
)

// AdvanceableClock is a clock that POST /dev/clock can move.
type AdvanceableClock interface {
	clockwork.Clock
	Advance(duration time.Duration)
}

// Options configures New.
type Options struct {
	// Environment holds the variables of config.Config, usually starting from BuildEnvironment.
	Environment map[string]string
	Clock       AdvanceableClock
	Logger      *slog.Logger
	// CompanionModel replaces the scripted model when it is set.
	CompanionModel companion.Model
	QueryTracer    pgx.QueryTracer
}

// Fakes holds the stand-ins of a Server.
type Fakes struct {
	Outbox         *fake.Outbox
	IDProvider     *fake.IDProvider
	CompanionModel *fake.CompanionModel
}

// Server is the real app with fake external services.
type Server struct {
	*app.App
	Fakes Fakes
	clock AdvanceableClock
}

// BuildEnvironment returns the development defaults, overridden by the given "NAME=value" entries.
func BuildEnvironment(entries []string) map[string]string {
	environment := map[string]string{
		"PORT":            "8080",
		"DATABASE_URL":    "postgres://postgres@127.0.0.1:5432/isara_dev?sslmode=disable",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"REDIS_PREFIX":    "isara-dev",
		"SECRET_KEY":      "development-only-secret-key-0123456789",
		"PHOTO_DIRECTORY": "dev/data/photos",
		"OPERATOR_EMAIL":  "support@isara.test",
		"ALLOWED_ORIGINS": "http://localhost:8082",
	}
	maps.Copy(environment, env.ToMap(entries))
	return environment
}

// FormatLocalURL returns the localhost URL of a listener.
func FormatLocalURL(listener net.Listener) string {
	_, port, _ := net.SplitHostPort(listener.Addr().String())
	return "http://localhost:" + port
}

// New wires a Server on a migrated database.
func New(ctx context.Context, options Options) (*Server, error) {
	settings, err := config.Parse(options.Environment)
	if err != nil {
		return nil, err
	}
	if settings.TaxiURLTemplate == "" {
		settings.TaxiURLTemplate = settings.PublicURL + "/dev/taxi?lat={lat}&lng={lng}"
	}
	fakes := Fakes{
		Outbox:         &fake.Outbox{},
		IDProvider:     fake.NewIDProvider(settings.PublicURL),
		CompanionModel: fake.NewCompanionModel(),
	}
	if options.CompanionModel == nil {
		options.CompanionModel = fakes.CompanionModel
	}
	wiredApp, err := app.New(ctx, settings, app.Adapters{
		Clock:          options.Clock,
		Logger:         options.Logger,
		Mailer:         fakes.Outbox,
		SMSSender:      fakes.Outbox,
		PushService:    fakes.Outbox,
		IDProvider:     fakes.IDProvider,
		CompanionModel: options.CompanionModel,
		QueryTracer:    options.QueryTracer,
	})
	if err != nil {
		return nil, err
	}
	server := &Server{App: wiredApp, Fakes: fakes, clock: options.Clock}
	server.registerRoutes()
	return server, nil
}
