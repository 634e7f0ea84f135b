package chatcompletion

import (
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"
)

const (
	textFrame   = `{"choices":[{"delta":{"content":"Hi."},"finish_reason":null}]}`
	finishFrame = `{"choices":[{"delta":{},"finish_reason":"stop"}]}`
	doneFrame   = `[DONE]`
)

func formatStream(frames ...string) string {
	return "data: " + strings.Join(frames, "\n\ndata: ") + "\n\n"
}

func collectReply(body io.Reader) (parts []string, err error) {
	err = readReply(body, func() {}, func(text string) error {
		parts = append(parts, text)
		return nil
	})
	return parts, err
}

func TestCompleteStreamShapes(t *testing.T) {
	t.Parallel()
	for name, stream := range map[string]string{
		"plain":                formatStream(textFrame, finishFrame, doneFrame),
		"role-only delta":      formatStream(`{"choices":[{"delta":{"role":"assistant","content":null}}]}`, textFrame, finishFrame, doneFrame),
		"empty delta":          formatStream(textFrame, `{"choices":[{"delta":{"content":""}}]}`, finishFrame, doneFrame),
		"reasoning-only delta": formatStream(`{"choices":[{"delta":{"reasoning_content":"Hm"}}]}`, textFrame, finishFrame, doneFrame),
		"empty choices":        formatStream(textFrame, finishFrame, `{"choices":[],"usage":{"total_tokens":9}}`, doneFrame),
		"leading whitespace":   formatStream(`{"choices":[{"delta":{"content":"\n\n"}}]}`, textFrame, finishFrame, doneFrame),
		"text in final frame":  formatStream(`{"choices":[{"delta":{"content":"Hi."},"finish_reason":"length"}],"error":null}`, doneFrame),
		"no DONE":              formatStream(textFrame, finishFrame),
		"comments and CRLF":    ": ping\r\n\r\ndata:" + textFrame + "\r\n\r\ndata:" + finishFrame + "\r\n\r\ndata: [DONE]\r\n\r\n",
	} {
		t.Run(name, func(t *testing.T) {
			parts, err := collectReply(strings.NewReader(stream))

			require.NoError(t, err)
			require.Equal(t, []string{"Hi."}, parts)
		})
	}
}

func TestFailedStreamShapes(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		stream        string
		expectedParts []string
		expectedError error
	}{
		"error object before DONE": {formatStream(textFrame, `{"error":{"code":500}}`, doneFrame), []string{"Hi."}, errErrorFrame},
		"error after finish":       {formatStream(textFrame, finishFrame, `{"error":"failed"}`, doneFrame), []string{"Hi."}, errErrorFrame},
		"DONE without finish":      {formatStream(textFrame, doneFrame), []string{"Hi."}, errNoFinishReason},
		"end without finish":       {formatStream(textFrame), []string{"Hi."}, errNoFinishReason},
		"truncated frame":          {formatStream(textFrame) + `data: {"choi`, []string{"Hi."}, errMalformedFrame},
		"finish without text":      {formatStream(`{"choices":[{"delta":{"reasoning":"Hm"}}]}`, finishFrame, doneFrame), nil, errNoText},
		"no event stream":          {"<html>Welcome</html>", nil, errNoText},
	} {
		t.Run(name, func(t *testing.T) {
			parts, err := collectReply(strings.NewReader(testCase.stream))

			require.ErrorIs(t, err, testCase.expectedError)
			require.Equal(t, testCase.expectedParts, parts)
		})
	}
}

func TestFrameSplitInsideAMultiByteCharacter(t *testing.T) {
	t.Parallel()
	stream := formatStream(`{"choices":[{"delta":{"content":"Grüß dich 💚"}}]}`, finishFrame, doneFrame)

	parts, err := collectReply(iotest.OneByteReader(strings.NewReader(stream)))

	require.NoError(t, err)
	require.Equal(t, []string{"Grüß dich 💚"}, parts)
}
