package discovery

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"isara/backend/internal/keys"
)

var (
	testSearch    = Search{ViewerID: uuid.MustParse("11111111-1111-4111-8111-111111111111"), Origin: 1017000000}
	testCandidate = Candidate{UserID: uuid.MustParse("22222222-2222-4222-8222-222222222222"), Cell: 1017065537}
)

func newTestCodec(t testing.TB) cursorCodec {
	codec, err := newCursorCodec(keys.NewKeyring("test-secret-key"))
	require.NoError(t, err)
	return codec
}

func TestCursorRoundTrip(t *testing.T) {
	codec := newTestCodec(t)

	decoded, err := codec.decode(codec.encode(testCandidate, testSearch), testSearch)

	require.NoError(t, err)
	assert.Equal(t, testCandidate, *decoded)
}

func TestCursorsOfOneCandidateDiffer(t *testing.T) {
	codec := newTestCodec(t)

	firstCursor := codec.encode(testCandidate, testSearch)
	secondCursor := codec.encode(testCandidate, testSearch)

	assert.NotEqual(t, firstCursor, secondCursor)
}

func FuzzDecodeCursor(f *testing.F) {
	codec := newTestCodec(f)
	validCursor := codec.encode(testCandidate, testSearch)
	for _, cursor := range []string{validCursor, validCursor[:32], validCursor[1:], validCursor + "AAAA", "", "%"} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		decoded, err := codec.decode(cursor, testSearch)
		if err != nil {
			require.ErrorIs(t, err, errCursorInvalid)
			return
		}
		require.Equal(t, testCandidate, *decoded)
	})
}
