package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"isara/backend/internal/apperror"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
)

var writeLimit = ratelimit.Limit{Name: "writesPerMember", MaxCount: 300, Window: time.Minute}

type callerKey struct{}

// requestGuard enforces the contract of an operation before its handler runs.
type requestGuard struct {
	operations map[string]operation
	auth       *auth.Service
}

func (g requestGuard) handleRequest(c *gin.Context) {
	if err := g.checkRequest(c); err != nil {
		writeProblem(c, err)
	}
}

// checkRequest checks access first, so an unauthorized body is never read.
func (g requestGuard) checkRequest(c *gin.Context) error {
	operation, ok := g.operations[c.Request.Method+" "+c.FullPath()]
	if !ok {
		return apperror.NewNotFound("operation")
	}
	if operation.isAlarmPath {
		c.Request = c.Request.WithContext(database.WithAlarmPool(c.Request.Context()))
	}
	if operation.accessLevel != auth.AccessPublic {
		caller, err := g.authorizeRequest(c.Request, operation)
		if err != nil {
			return err
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), callerKey{}, caller))
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
	return validateRequest(c, operation)
}

func (g requestGuard) authorizeRequest(request *http.Request, operation operation) (auth.Caller, error) {
	ctx := request.Context()
	caller, err := g.auth.Authenticate(ctx, getSessionToken(request))
	if err != nil {
		return auth.Caller{}, err
	}
	if err := caller.CheckAccess(operation.accessLevel, g.auth.Clock.Now()); err != nil {
		return auth.Caller{}, err
	}
	if request.Method == http.MethodGet || operation.isAlarmPath {
		return caller, nil
	}
	return caller, g.auth.Limiter.Consume(ctx, writeLimit, caller.ID.String())
}

// getSessionToken also reads the subprotocol "bearer.<token>", the only header that every WebSocket client can set.
func getSessionToken(request *http.Request) string {
	for _, protocol := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(protocol, "bearer."); ok {
			return token
		}
	}
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}

// getCaller panics in the handler of a public operation.
func getCaller(ctx context.Context) auth.Caller {
	return ctx.Value(callerKey{}).(auth.Caller)
}

// getGinContext returns the request's Gin context, which every strict handler receives as ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}
