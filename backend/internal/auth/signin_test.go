package auth_test

import (
	"context"
	"errors"
	"net/http"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/seed"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

const (
	email         = "anna@example.org"
	incorrectCode = "not-a-code"
)

func postCodeRequest(server *testserver.Server, email string) testserver.Response {
	return server.Anonymous.Post("/auth/request", testserver.JSON{"email": email})
}

func requestCode(server *testserver.Server, email string) string {
	postCodeRequest(server, email).RequireSuccess()
	messages := server.Fakes.Outbox.ListMessages()
	return regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Text)
}

func verifyCode(server *testserver.Server, email, code string) testserver.Response {
	return server.Anonymous.Post("/auth/verify", testserver.JSON{"email": email, "code": code})
}

func signIn(server *testserver.Server, email string) *testserver.Client {
	return server.NewClient(testserver.Decode[seed.User](verifyCode(server, email, requestCode(server, email))))
}

func TestFirstSignInStartsSevenDayTrial(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	me := testserver.Decode[api.Me](signIn(server, email).Get("/me"))

	assert.WithinDuration(t, testserver.StartTime.AddDate(0, 0, 7), me.TrialEndsAt, 0)
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	existing := server.CreateUser(seed.UserOptions{Email: email})

	me := testserver.Decode[api.Me](signIn(server, "  Anna@Example.ORG ").Get("/me"))

	assert.Equal(t, existing.ID, me.ID)
}

func TestPastedEmailIgnoresInvisibleCharactersAndDecomposedUmlauts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	existing := server.CreateUser(seed.UserOptions{Email: "anna@müller.example"})

	me := testserver.Decode[api.Me](signIn(server, "\u202aanna@mu\u0308ller.example\u202c \u200b").Get("/me"))

	assert.Equal(t, existing.ID, me.ID)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, input := range []string{"", "anna", "anna@localhost", "Anna <anna@example.org>", "a@example.org\r\nBcc: b@example.org"} {
		postCodeRequest(server, input).RequireProblem(http.StatusBadRequest, "email_invalid")
	}
}

func TestPastedCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, email)

	verifyCode(server, email, " "+code[:3]+"\u00a0"+code[3:]+"\n").RequireSuccess()
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, email)
	verifyCode(server, email, code).RequireSuccess()

	verifyCode(server, email, code).RequireProblem(http.StatusBadRequest, "code_expired")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, email)

	server.FakeClock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireProblem(http.StatusBadRequest, "code_expired")
}

func TestNewCodeInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previousCode := requestCode(server, email)
	requestCode(server, email)

	verifyCode(server, email, previousCode).RequireProblem(http.StatusBadRequest, "code_incorrect")
}

func TestParallelGuessesCannotExceedFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requestCode(server, email)

	problemCodes := make([]string, 30)
	var group sync.WaitGroup
	for index := range problemCodes {
		group.Go(func() { problemCodes[index] = verifyCode(server, email, incorrectCode).GetProblemCode() })
	}
	group.Wait()

	counts := map[string]int{}
	for _, problemCode := range problemCodes {
		counts[problemCode]++
	}
	assert.Equal(t, map[string]int{"code_incorrect": 5, "code_attempts_exceeded": 25}, counts)
}

func TestCorrectCodeIsRefusedAfterFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, email)
	for range 5 {
		verifyCode(server, email, incorrectCode)
	}

	verifyCode(server, email, code).RequireProblem(http.StatusTooManyRequests, "code_attempts_exceeded")
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		requestCode(server, email)
	}

	postCodeRequest(server, email).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestCodeRequestLimitResetsAfterItsWindow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 6 {
		postCodeRequest(server, email)
	}

	server.FakeClock.Advance(time.Hour)

	postCodeRequest(server, email).RequireSuccess()
}

func TestMailFailureIsReported(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fakes.Outbox.SetInterceptor(func(context.Context, fake.Message) error { return errors.New("connection refused") })

	postCodeRequest(server, email).RequireProblem(http.StatusServiceUnavailable, "mail_failed")
}

func TestLogsHoldNoEmailOrToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	member := signIn(server, email)
	member.Get("/me").RequireSuccess()

	require.Contains(t, server.ReadLogs(), "/auth/verify")
	assert.NotContains(t, server.ReadLogs(), email)
	assert.NotContains(t, server.ReadLogs(), member.Token)
}
