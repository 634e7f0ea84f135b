package app

import (
	"context"
	"fmt"
	"sync"
	"time"
)

const retentionInterval = time.Hour

// job is periodic work. Every instance runs it, so run must be safe to execute concurrently and repeatedly.
type job struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

func (a *App) addJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	a.jobs = append(a.jobs, job{name: name, interval: interval, run: run})
}

// RunBackgroundWork runs the outbox, the event hub and the periodic jobs until ctx ends.
func (a *App) RunBackgroundWork(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { a.Outbox.Run(ctx) })
	group.Go(func() { a.Hub.Run(ctx) })
	for _, job := range a.jobs {
		group.Go(func() { a.runPeriodically(ctx, job) })
	}
	group.Wait()
}

// RunDueWork runs every job once and then delivers the due notifications.
func (a *App) RunDueWork(ctx context.Context) error {
	for _, job := range a.jobs {
		if err := job.run(ctx); err != nil {
			return fmt.Errorf("job %q: %w", job.name, err)
		}
	}
	return a.Outbox.DeliverDue(ctx)
}

func (a *App) runPeriodically(ctx context.Context, job job) {
	ticker := time.NewTicker(job.interval)
	defer ticker.Stop()
	for {
		if err := job.run(ctx); err != nil && ctx.Err() == nil {
			a.Logger.ErrorContext(ctx, "job failed", "job", job.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
