package main

import (
	"context"
	"fmt"
	"log/slog"
)

// redisLogger sends go-redis's messages to the structured log instead of standard error.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
