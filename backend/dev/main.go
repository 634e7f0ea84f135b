// Command dev runs the server with fake external services, seed data and the /dev routes.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"isara/backend/dev/devdatabase"
	"isara/backend/dev/devserver"
	"isara/backend/dev/fake"
	"isara/backend/dev/seed"
	"isara/backend/internal/companion"
	"isara/backend/internal/gateway/chatcompletion"
)

var (
	isTemporary = flag.Bool("temporary", false, "use a new database and photo directory, and remove both when standard input closes")
	shouldSeed  = flag.Bool("seed", true, "fill an empty database with fictional members and venues")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment := devserver.BuildEnvironment(os.Environ())
	if err := pingRedis(ctx, environment["REDIS_URL"]); err != nil {
		return err
	}
	if *isTemporary {
		removeStorage, err := createTemporaryStorage(ctx, environment)
		if err != nil {
			return err
		}
		defer removeStorage()
		go func() {
			_, _ = io.Copy(io.Discard, os.Stdin)
			stop()
		}()
	} else if err := devdatabase.EnsureExists(ctx, environment["DATABASE_URL"]); err != nil {
		return err
	}
	return serveRequests(ctx, environment)
}

func serveRequests(ctx context.Context, environment map[string]string) error {
	listener, err := net.Listen("tcp", net.JoinHostPort(environment["LISTEN_HOST"], environment["PORT"]))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	if environment["PUBLIC_URL"] == "" {
		environment["PUBLIC_URL"] = devserver.FormatLocalURL(listener)
	}
	companionModel, err := connectCompanionModel(environment)
	if err != nil {
		return err
	}
	server, err := devserver.New(ctx, devserver.Options{
		CompanionModel: companionModel,
		Environment:    environment,
		Clock:          fake.NewOffsetClock(),
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if *shouldSeed {
		if err := seedEmptyDatabase(ctx, server); err != nil {
			return fmt.Errorf("seed database: %w", err)
		}
	}
	fmt.Printf("API: %s\nSign-in codes, SMS and stand-in pages: %[1]s/dev\n", server.Config.PublicURL)
	for _, login := range seed.TestLogins {
		fmt.Printf("Test login: %s (%s)\n", login.Email, login.Description)
	}
	return server.Serve(ctx, listener)
}

// connectCompanionModel returns nil, which selects the scripted model, unless COMPANION_API_URL is set.
func connectCompanionModel(environment map[string]string) (companion.Model, error) {
	settings, err := env.ParseAsWithOptions[chatcompletion.Config](env.Options{Environment: environment})
	if err != nil || settings.URL == "" {
		return nil, err
	}
	return chatcompletion.New(settings, clockwork.NewRealClock())
}

func pingRedis(ctx context.Context, redisURL string) error {
	logging.Disable()
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot reach Redis: start it or set REDIS_URL (%w)", err)
	}
	return nil
}

// createTemporaryStorage points environment at a new database, photo directory and Redis prefix.
func createTemporaryStorage(ctx context.Context, environment map[string]string) (removeStorage func(), err error) {
	databaseURL, err := devdatabase.CreateTemporary(ctx, environment["DATABASE_URL"])
	if err != nil {
		return nil, err
	}
	photoDirectory, err := os.MkdirTemp("", "isara-photos-")
	if err != nil {
		return nil, err
	}
	environment["DATABASE_URL"] = databaseURL
	environment["PHOTO_DIRECTORY"] = photoDirectory
	environment["REDIS_PREFIX"] = "isara-test-" + rand.Text()
	return func() {
		if err := errors.Join(devdatabase.Drop(context.WithoutCancel(ctx), databaseURL), os.RemoveAll(photoDirectory)); err != nil {
			fmt.Fprintln(os.Stderr, err)
		}
	}, nil
}

func seedEmptyDatabase(ctx context.Context, server *devserver.Server) error {
	var hasUsers bool
	if err := server.DB.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil || hasUsers {
		return err
	}
	if err := seed.CreateVenues(ctx, server.App); err != nil {
		return err
	}
	return seed.CreateMembers(ctx, server.App)
}
