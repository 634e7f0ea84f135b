package pagination_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"isara/backend/internal/apperror"
	"isara/backend/internal/pagination"
)

func getKey(row int) int { return row }

func TestCursorHoldsKeyOfLastItem(t *testing.T) {
	items, cursor := pagination.BuildPage([]int{1, 2, 3}, 2, strconv.Itoa, getKey)

	key, err := pagination.DecodeCursor(cursor, 0)

	require.NoError(t, err)
	require.Equal(t, []string{"1", "2"}, items)
	require.Equal(t, 2, key)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	_, cursor := pagination.BuildPage([]int{1, 2}, 2, strconv.Itoa, getKey)

	require.Nil(t, cursor)
}

func FuzzDecodeCursor(f *testing.F) {
	for _, cursor := range []string{"", "!", "e30", "eyJ0IjoxfQ"} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := pagination.DecodeCursor(&cursor, pagination.MaxTimeKey); err != nil {
			require.True(t, apperror.HasKind(err, apperror.Invalid))
		}
	})
}
