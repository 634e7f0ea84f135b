package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"isara/backend/dev/testserver"
)

func postSignInBody(t *testing.T, body string) testserver.Response {
	t.Parallel()
	header := http.Header{"Content-Type": {"application/json"}}
	return testserver.Start(t).Anonymous.Send(http.MethodPost, "/auth/verify", header, []byte(body))
}

func TestBodyOver64KBIsRefused(t *testing.T) {
	postSignInBody(t, strings.Repeat(" ", 64<<10+1)).RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	postSignInBody(t, `{"email":`).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestNULCharacterIsRefused(t *testing.T) {
	postSignInBody(t, `{"email": "a@example.org", "code": "\u0000"}`).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestEscapedBackslashBeforeU0000IsText(t *testing.T) {
	postSignInBody(t, `{"email": "a@example.org", "code": "\\u0000"}`).RequireProblem(http.StatusBadRequest, "code_expired")
}

func TestLengthProblemNamesLimitWithoutQuotingValue(t *testing.T) {
	response := postSignInBody(t, `{"email": "a@example.org", "code": "`+strings.Repeat("7", 33)+`"}`)

	assert.JSONEq(t, `{"status": 400, "title": "Bad Request", "code": "text_too_long",
		"detail": "body.code: maximum string length is 32"}`, string(response.Body))
}

func TestKeyInAnotherCaseCannotOverrideValidatedField(t *testing.T) {
	response := postSignInBody(t, `{"email": "a@example.org", "code": "1", "EMAIL": "not an address"}`)

	response.RequireProblem(http.StatusBadRequest, "code_expired")
}
