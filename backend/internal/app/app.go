// Package app wires the server for every entry point and for tests.
package app

import (
	"context"
	"errors"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"isara/backend/internal/auth"
	"isara/backend/internal/companion"
	"isara/backend/internal/config"
	"isara/backend/internal/core"
	"isara/backend/internal/database"
	"isara/backend/internal/httpapi"
	"isara/backend/internal/keys"
	"isara/backend/internal/metrics"
	"isara/backend/internal/notification"
	"isara/backend/internal/ratelimit"
	"isara/backend/internal/realtime"
	"isara/backend/internal/verification"
)

// Adapters holds what an entry point injects.
type Adapters struct {
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Mailer     notification.Mailer
	SMSSender  notification.SMSSender
	IDProvider verification.Provider
	// PushService may be nil: members are then reached by SMS alone.
	PushService notification.PushService
	// CompanionModel may be nil: the app then shows its bundled guidance.
	CompanionModel companion.Model
	// QueryTracer may be nil.
	QueryTracer pgx.QueryTracer
}

// App is a wired server.
type App struct {
	core.Dependencies
	// Services holds each domain service in the handler group that serves it.
	Services httpapi.Handlers
	Router   *gin.Engine
	Metrics  *metrics.Metrics

	adapters    Adapters
	redisClient *redis.Client
	jobs        []job
}

// New connects to a migrated database and wires every service. Redis need not be reachable.
func New(ctx context.Context, settings config.Config, adapters Adapters) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	db, err := database.Open(ctx, database.Options{
		URL:           settings.DatabaseURL,
		PoolSize:      settings.DatabasePoolSize,
		AlarmPoolSize: settings.DatabaseAlarmPoolSize,
		Tracer:        adapters.QueryTracer,
	})
	if err != nil {
		return nil, err
	}
	a := &App{adapters: adapters, redisClient: redis.NewClient(redisOptions)}
	a.wireInfrastructure(settings, db)
	if err := a.wireServices(); err != nil {
		a.Close()
		return nil, err
	}
	return a, nil
}

// Close releases the database and Redis connections.
func (a *App) Close() {
	a.DB.Close()
	_ = a.redisClient.Close()
}

func (a *App) wireInfrastructure(settings config.Config, db *database.DB) {
	clock, logger := a.adapters.Clock, a.adapters.Logger
	keyring := keys.NewKeyring(settings.SecretKey)
	limiter := ratelimit.NewLimiter(db, clock, keyring)
	a.Dependencies = core.Dependencies{
		Config:  settings,
		DB:      db,
		Clock:   clock,
		Logger:  logger,
		Keyring: keyring,
		Limiter: limiter,
		Hub:     realtime.NewHub(a.redisClient, settings.RedisPrefix, logger),
		Outbox: notification.NewOutbox(notification.Options{
			DB:                 db,
			Clock:              clock,
			Logger:             logger,
			Limiter:            limiter,
			SMSSender:          a.adapters.SMSSender,
			PushService:        a.adapters.PushService,
			RedisURL:           settings.RedisURL,
			RedisPrefix:        settings.RedisPrefix,
			SessionIdleTimeout: auth.SessionIdleTimeout,
		}),
	}
}

// wireServices runs in dependency order: an area may use the services of the areas before it.
func (a *App) wireServices() (err error) {
	if a.Router, err = httpapi.NewRouter(a.Dependencies); err != nil {
		return err
	}
	a.Metrics = metrics.New(a.Outbox)
	a.Router.Use(a.Metrics.ObserveRequest)
	a.Services.DB = a.DB
	a.Services.Auth = auth.NewService(a.Dependencies, a.adapters.Mailer)
	a.addJob("delete expired sessions and codes", retentionInterval, a.Services.Auth.DeleteExpired)
	a.addJob("delete expired rate limits", retentionInterval, a.Limiter.DeleteExpired)
	a.addJob("delete completed pushes", retentionInterval, a.Outbox.DeleteCompleted)

	wireFunctions := []func() error{
		a.wireProfiles, a.wireSafety, a.wireCompanion, a.wireVenues, a.wireAlarms,
		a.wireMeetups, a.wireChats, a.wireModeration, a.wireDiscovery, a.wireAccounts,
	}
	for _, wireArea := range wireFunctions {
		if err := wireArea(); err != nil {
			return err
		}
	}
	return httpapi.RegisterAPI(a.Router, &a.Services)
}
