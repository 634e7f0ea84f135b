// Package pagination implements opaque cursors for keyset pagination.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"isara/backend/internal/apperror"
)

// TimeKey is the sort key of a list that is ordered by a timestamp and then by ID.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// MaxTimeKey starts a list in descending order. The zero TimeKey starts one in ascending order.
var MaxTimeKey = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// DecodeCursor returns the key in cursor, or firstKey if cursor is nil.
func DecodeCursor[Key any](cursor *string, firstKey Key) (key Key, err error) {
	if cursor == nil {
		return firstKey, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, apperror.New(apperror.Invalid, "invalid_request", "parameter cursor is not a nextCursor of this list")
	}
	return key, nil
}

// BuildPage converts the rows of a query with LIMIT pageSize+1. nextCursor is nil on the last page.
func BuildPage[Row, Item, Key any](rows []Row, pageSize int, toItem func(Row) Item, getKey func(Row) Key) (items []Item, nextCursor *string) {
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		encoded, _ := json.Marshal(getKey(rows[pageSize-1])) // Keys hold only numbers, times and IDs.
		nextCursor = new(base64.RawURLEncoding.EncodeToString(encoded))
	}
	items = make([]Item, len(rows))
	for index, row := range rows {
		items[index] = toItem(row)
	}
	return items, nextCursor
}
