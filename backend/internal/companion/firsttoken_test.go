package companion_test

import (
	"bufio"
	"fmt"
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/testserver"
)

// BenchmarkFirstToken alternates between a direct request to an instant AI service and the same request
// through the server, with authentication, limits and prompt. The target for added-p50-ms is at most 10.
func BenchmarkFirstToken(b *testing.B) {
	server, upstreamURL := startWithUpstream(b, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		fmt.Fprint(writer, textFrame)
		writer.(http.Flusher).Flush()
		fmt.Fprint(writer, finalFrames)
	})
	member := server.CreateVerifiedUser("Lena")
	replyURL := server.URL + startSession(member, testserver.JSON{}) + "/reply"

	var directDurations, proxiedDurations []time.Duration
	for b.Loop() {
		directDurations = append(directDurations, measureFirstToken(b, upstreamURL, ""))
		proxiedDurations = append(proxiedDurations, measureFirstToken(b, replyURL, member.Token))
		// Keeps the member within replyLimits.
		server.FakeClock.Advance(5 * time.Minute)
	}

	for _, percentile := range []int{50, 95} {
		directMs, proxiedMs := getPercentileMs(directDurations, percentile), getPercentileMs(proxiedDurations, percentile)
		b.ReportMetric(directMs, fmt.Sprintf("direct-p%d-ms", percentile))
		b.ReportMetric(proxiedMs-directMs, fmt.Sprintf("added-p%d-ms", percentile))
	}
}

func measureFirstToken(b *testing.B, url, token string) time.Duration {
	startedAt := time.Now()
	response := openStream(b, url, token, newReplyRequest("I have a first date on Friday and I am a bit nervous."))
	defer response.Body.Close()
	firstLine, err := bufio.NewReader(response.Body).ReadString('\n')
	duration := time.Since(startedAt)
	require.NoError(b, err)
	require.Contains(b, firstLine, "Hello.")
	_, err = io.Copy(io.Discard, response.Body)
	require.NoError(b, err)
	return duration
}

func getPercentileMs(durations []time.Duration, percentile int) float64 {
	slices.Sort(durations)
	return durations[len(durations)*percentile/100].Seconds() * 1000
}
