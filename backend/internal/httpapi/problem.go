package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.Gone:            http.StatusGone,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// writeProblem is the only mapping from errors to HTTP. The text of an uncoded error goes to the request log alone.
func writeProblem(c *gin.Context, err error) {
	problem := api.Problem{Status: http.StatusInternalServerError, Code: "internal", Detail: "internal server error"}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		problem = api.Problem{Status: statusByKind[appError.Kind], Code: appError.Code, Detail: appError.Detail}
	} else {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	problem.Title = http.StatusText(problem.Status)
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(problem.Status, problem)
}

// writeDecodeProblem omits the decoder's message, which can quote the request.
func writeDecodeProblem(c *gin.Context, _ error) {
	writeProblem(c, apperror.New(apperror.Invalid, "invalid_request", "request body or parameters cannot be decoded"))
}
