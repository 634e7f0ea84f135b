package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// newRequestLogger logs the route pattern and never the URL, which can hold a token.
func newRequestLogger(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("error", lastError.Error()))
			if c.Request.Context().Err() == nil {
				level = slog.LevelError
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// newRecovery has no writer, because Gin's own panic report prints the request.
func newRecovery() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

// setDefaultHeaders keeps responses out of shared caches. A cacheable response overrides Cache-Control.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
