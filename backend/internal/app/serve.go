package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout admits a 10 MB photo on a slow mobile connection.
	transferTimeout = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// Serve answers requests and runs the background work until ctx ends. It then finishes the
// requests in flight before it stops the background work, which delivers what they committed.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	backgroundCtx, stopBackgroundWork := context.WithCancel(context.WithoutCancel(ctx))
	var group errgroup.Group
	group.Go(func() error {
		a.RunBackgroundWork(backgroundCtx)
		return nil
	})
	group.Go(func() error {
		defer stopBackgroundWork()
		return ServeHTTP(ctx, listener, a.Router)
	})
	return group.Wait()
}

// ServeHTTP serves handler until ctx ends, then shuts down gracefully.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(err, server.Close())
	}
	return nil
}
