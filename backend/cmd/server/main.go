// Command server is the production entry point.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"isara/backend/internal/app"
	"isara/backend/internal/config"
	"isara/backend/internal/database"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	redis.SetLogger(redisLogger{logger: logger})
	environment := env.ToMap(os.Environ())
	applyDefaultMemoryLimit(environment)
	if err := runServer(logger, environment); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	adapters, err := newAdapters(logger, environment)
	if err != nil {
		return err
	}
	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	server, err := app.New(ctx, settings, adapters)
	if err != nil {
		return err
	}
	defer server.Close()

	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return app.ServeHTTP(ctx, metricsListener, server.Metrics.NewHandler()) })
	}
	logger.Info("server started", "address", listener.Addr().String())
	group.Go(func() error { return server.Serve(ctx, listener) })
	return group.Wait()
}
