package companion_test

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"isara/backend/dev/fake"
	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
	"isara/backend/internal/companion"
	"isara/backend/internal/gateway/chatcompletion"
)

const (
	textFrame   = `data: {"choices":[{"delta":{"content":"Hello."}}]}` + "\n\n"
	finalFrames = `data: {"choices":[{"delta":{},"finish_reason":"stop"}]}` + "\n\ndata: [DONE]\n\n"
)

// startWithUpstream starts a server whose real adapter calls handler, and also returns the handler's URL.
func startWithUpstream(t testing.TB, handler http.HandlerFunc) (*testserver.Server, string) {
	upstream := httptest.NewServer(handler)
	t.Cleanup(upstream.Close)
	model, err := chatcompletion.New(chatcompletion.Config{URL: upstream.URL}, clockwork.NewFakeClock())
	require.NoError(t, err)
	return testserver.Start(t, withModel(model)), upstream.URL
}

func TestReplyStreamsTextAndEndsWithDone(t *testing.T) {
	t.Parallel()
	model := modelFunc(func(_ context.Context, _ []companion.Message, writeText func(string) error) error {
		if err := writeText("Grüß dich.\n\ndata: "); err != nil {
			return err
		}
		return writeText("Wie geht's?")
	})
	member := testserver.Start(t, withModel(model)).CreateVerifiedUser("Lena")

	response := member.Post(startSession(member, testserver.JSON{})+"/reply", newReplyRequest("Hi"))

	text, finalType := parseReply(t, response)
	require.Equal(t, "text/event-stream", response.Header.Get("Content-Type"))
	require.Equal(t, "Grüß dich.\n\ndata: Wie geht's?", text)
	require.Equal(t, api.CompanionEventTypeDone, finalType)
}

func TestFailureBeforeTheFirstTextIs503(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fakes.CompanionModel.SetBehavior(fake.CompanionUnavailable)
	member := server.CreateVerifiedUser("Lena")

	response := member.Post(startSession(member, testserver.JSON{})+"/reply", newReplyRequest("Hi"))

	response.RequireProblem(http.StatusServiceUnavailable, "companion_unavailable")
}

func TestReplyWithoutConfiguredModelIs503(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Services.Companion = companion.NewService(server.Dependencies, nil)
	member := server.CreateVerifiedUser("Lena")

	response := member.Post(startSession(member, testserver.JSON{})+"/reply", newReplyRequest("Hi"))

	response.RequireProblem(http.StatusServiceUnavailable, "companion_unavailable")
}

func TestFailureMidReplyKeepsTheTextAndEndsWithFailed(t *testing.T) {
	t.Parallel()
	server, _ := startWithUpstream(t, func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, textFrame, `data: {"error":{"message":"out of memory"}}`, "\n\ndata: [DONE]\n\n")
	})
	member := server.CreateVerifiedUser("Lena")

	text, finalType := parseReply(t, member.Post(startSession(member, testserver.JSON{})+"/reply", newReplyRequest("Hi")))

	require.Equal(t, "Hello.", text)
	require.Equal(t, api.CompanionEventTypeFailed, finalType)
}

func TestLeavingClientCancelsTheUpstreamRequest(t *testing.T) {
	t.Parallel()
	cancellation := make(chan struct{})
	server, _ := startWithUpstream(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		fmt.Fprint(writer, textFrame)
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
		close(cancellation)
	})
	member := server.CreateVerifiedUser("Lena")
	response := openStream(t, server.URL+startSession(member, testserver.JSON{})+"/reply", member.Token, newReplyRequest("Hi"))
	firstLine, err := bufio.NewReader(response.Body).ReadString('\n')
	require.NoError(t, err)
	require.Contains(t, firstLine, "Hello.")

	require.NoError(t, response.Body.Close())

	select {
	case <-cancellation:
	case <-time.After(30 * time.Second):
		t.Fatal("upstream request is still open after the client closed its stream")
	}
}

func TestRepliesAreLimitedPerMemberAndMinute(t *testing.T) {
	t.Parallel()
	model, _ := newRecordingModel()
	server := testserver.Start(t, withModel(model))
	member, other := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")
	path := startSession(member, testserver.JSON{}) + "/reply"

	for range 20 {
		member.Post(path, newReplyRequest("Hi")).RequireSuccess()
	}

	member.Post(path, newReplyRequest("Hi")).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	other.Post(startSession(other, testserver.JSON{})+"/reply", newReplyRequest("Hi")).RequireSuccess()
}

func TestRepliesAreLimitedPerDay(t *testing.T) {
	t.Parallel()
	model, _ := newRecordingModel()
	server := testserver.Start(t, withModel(model))
	member := server.CreateVerifiedUser("Lena")
	path := startSession(member, testserver.JSON{}) + "/reply"

	for range 500 {
		member.Post(path, newReplyRequest("Hi")).RequireSuccess()
		server.FakeClock.Advance(time.Minute)
	}

	member.Post(path, newReplyRequest("Hi")).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestMessageLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	model, _ := newRecordingModel()
	member := testserver.Start(t, withModel(model)).CreateVerifiedUser("Lena")
	path := startSession(member, testserver.JSON{}) + "/reply"

	member.Post(path, newReplyRequest(strings.Repeat("😀", 2000))).RequireSuccess()
	member.Post(path, newReplyRequest(strings.Repeat("a", 2001))).RequireProblem(http.StatusBadRequest, "text_too_long")
}

func TestNoTranscriptReachesTheDatabaseOrTheLogs(t *testing.T) {
	t.Parallel()
	const marker = "Zwetschgendatschi"
	upstreamResponses := make(chan func(http.ResponseWriter), 1)
	server, _ := startWithUpstream(t, func(writer http.ResponseWriter, _ *http.Request) { (<-upstreamResponses)(writer) })
	member := server.CreateVerifiedUser("Lena")
	path := startSession(member, testserver.JSON{})
	markedFrame := strings.Replace(textFrame, "Hello", marker, 1)

	for _, respond := range []func(http.ResponseWriter){
		func(writer http.ResponseWriter) { fmt.Fprint(writer, markedFrame, finalFrames) },
		func(writer http.ResponseWriter) { fmt.Fprint(writer, markedFrame, `data: {"error":"`+marker+`"}`) },
		func(writer http.ResponseWriter) { fmt.Fprint(writer, "data: "+marker) },
		func(writer http.ResponseWriter) { http.Error(writer, marker, http.StatusBadRequest) },
	} {
		upstreamResponses <- respond
		member.Post(path+"/reply", newReplyRequest(marker))
	}
	member.Post(path+"/end", nil).RequireSuccess()

	require.Equal(t, 3, strings.Count(server.ReadLogs(), "companion reply failed"))
	require.NotContains(t, server.ReadLogs(), marker)
	for _, tableName := range listTables(t, server) {
		require.Zerof(t, server.CountRows(tableName+" AS entry WHERE entry::text LIKE $1", "%"+marker+"%"), "table %s", tableName)
	}
}

func listTables(t *testing.T, server *testserver.Server) []string {
	rows, err := server.DB.Query(t.Context(), "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	require.Contains(t, tableNames, "companion_sessions")
	return tableNames
}
