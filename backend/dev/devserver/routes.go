package devserver

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"isara/backend/dev/fake"
	"isara/backend/dev/seed"
	"isara/backend/internal/notification"
)

type clockRequest struct {
	Seconds int `json:"seconds"`
}

type connectionRequest struct {
	UserIDs [2]uuid.UUID `json:"userIds"`
}

// gatewayRequest replaces the failures of the fake gateways. An empty body restores them.
type gatewayRequest struct {
	// DownChannels fail with a retryable error.
	DownChannels []string `json:"downChannels"`
	// RefusedRecipients fail permanently.
	RefusedRecipients []string `json:"refusedRecipients"`
}

func (s *Server) registerRoutes() {
	s.Router.GET("/dev", s.renderIndexPage)
	s.Router.GET("/dev/outbox", func(c *gin.Context) { c.JSON(http.StatusOK, s.Fakes.Outbox.ListMessages()) })
	s.Router.POST("/dev/clock", newJSONHandler(s.advanceClock))
	s.Router.POST("/dev/users", newJSONHandler(s.createUser))
	s.Router.POST("/dev/connections", newJSONHandler(s.createConnection))
	s.Router.POST("/dev/gateways", newJSONHandler(s.setGatewayFailures))
	s.Fakes.IDProvider.RegisterRoutes(s.Router)
	s.Fakes.CompanionModel.RegisterRoutes(s.Router)
	fake.RegisterTaxiPage(s.Router)
	seed.RegisterVenueRoutes(s.Router, s.App)
}

func newJSONHandler[Request any](handle func(context.Context, Request) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		if err := c.ShouldBindJSON(&request); err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"error": err.Error()})
			return
		}
		response, err := handle(c.Request.Context(), request)
		if err != nil {
			c.JSON(http.StatusInternalServerError, gin.H{"error": err.Error()})
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

func (s *Server) advanceClock(ctx context.Context, request clockRequest) (any, error) {
	// A jump during a delivery would expire its lease, and the message would be sent twice.
	if err := s.finishDueWork(ctx); err != nil {
		return nil, err
	}
	s.clock.Advance(time.Duration(request.Seconds) * time.Second)
	return gin.H{"now": s.clock.Now()}, s.finishDueWork(ctx)
}

// finishDueWork runs what is due, then waits for the deliveries that background workers have claimed.
func (s *Server) finishDueWork(ctx context.Context) error {
	if err := s.RunDueWork(ctx); err != nil {
		return err
	}
	for {
		var isDelivering bool
		err := s.DB.QueryRow(ctx, "SELECT EXISTS (SELECT FROM notifications WHERE lease_expires_at > $1)", s.clock.Now()).Scan(&isDelivering)
		if err != nil || !isDelivering {
			return err
		}
		time.Sleep(10 * time.Millisecond)
	}
}

func (s *Server) createUser(ctx context.Context, options seed.UserOptions) (any, error) {
	return seed.CreateUser(ctx, s.App, options)
}

func (s *Server) createConnection(ctx context.Context, request connectionRequest) (any, error) {
	id, err := seed.CreateConnection(ctx, s.App, request.UserIDs[0], request.UserIDs[1])
	return gin.H{"id": id}, err
}

func (s *Server) setGatewayFailures(_ context.Context, request gatewayRequest) (any, error) {
	s.Fakes.Outbox.SetInterceptor(func(_ context.Context, message fake.Message) error {
		if slices.Contains(request.RefusedRecipients, message.To) {
			return notification.ErrPermanent
		}
		if slices.Contains(request.DownChannels, message.Channel) {
			return errors.New("fake gateway is down")
		}
		return nil
	})
	return request, nil
}
