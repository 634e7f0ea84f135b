package connection

import (
	"context"
	"strings"

	"isara/backend/internal/api"
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
	"isara/backend/internal/pagination"
)

const pageSize = 30

// ListPastConnections returns the caller's ended connections, with first names and dates only.
func (s *Service) ListPastConnections(ctx context.Context, caller auth.Caller, cursor *string) (page api.PastConnectionPage, err error) {
	before, err := pagination.DecodeCursor(cursor, pagination.MaxTimeKey)
	if err != nil {
		return page, err
	}
	rows, err := s.DB.ListPastConnections(ctx, database.ListPastConnectionsParams{
		MemberID: caller.ID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: pageSize + 1,
	})
	page.Items, page.NextCursor = pagination.BuildPage(rows, pageSize, toPastConnection,
		func(row database.PastConnection) pagination.TimeKey {
			return pagination.TimeKey{Time: row.EndedAt, ID: row.ConnectionID}
		})
	return page, err
}

func toPastConnection(row database.PastConnection) api.PastConnection {
	item := api.PastConnection{ID: row.ConnectionID, MemberID: row.PartnerID, StartedAt: row.StartedAt, EndedAt: row.EndedAt}
	if row.PartnerName != nil {
		firstName, _, _ := strings.Cut(*row.PartnerName, " ")
		item.FirstName = &firstName
	}
	return item
}
