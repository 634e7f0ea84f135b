// Package httpapi serves openapi.yaml. Handlers decode, call a domain service and respond.
package httpapi

import (
	"fmt"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"isara/backend/internal/apperror"
	"isara/backend/internal/core"
)

// Handlers implements StrictServerInterface with one group per product area.
type Handlers struct {
	HealthHandlers
	AuthHandlers
	AccountHandlers
	ProfileHandlers
	DiscoveryHandlers
	ChatHandlers
	ModerationHandlers
	AlarmHandlers
	SafetyHandlers
	CompanionHandlers
	VenueHandlers
	MeetupHandlers
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns an engine with the middleware that the API and the web pages share.
func NewRouter(dependencies core.Dependencies) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(newRequestLogger(dependencies.Logger), newRecovery(), setDefaultHeaders)
	if origins := dependencies.Config.AllowedOrigins; len(origins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = origins
		corsConfig.AddAllowHeaders("Authorization")
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse ALLOWED_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.NoRoute(func(c *gin.Context) { writeProblem(c, apperror.NewNotFound("route")) })
	return router, nil
}

// RegisterAPI adds every operation of openapi.yaml to router.
func RegisterAPI(router *gin.Engine, handlers *Handlers) error {
	operations, err := loadOperations()
	if err != nil {
		return err
	}
	guard := requestGuard{operations: operations, auth: handlers.Auth}
	server := NewStrictHandlerWithOptions(handlers, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodeProblem,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	RegisterHandlersWithOptions(router.Group("", guard.handleRequest), server, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodeProblem(c, err) },
	})
	return nil
}

// copyContext hands the handler a copy, because Gin reuses the original while pgx may still read it.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
