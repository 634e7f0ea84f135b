package friend

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/database"
	"isara/backend/internal/i18n"
	"isara/backend/internal/smstext"
)

const maxSenderNameLength = 40

// Sender is a member as her trusted friends see her.
type Sender struct {
	// Name is safe to place in an SMS, and never empty.
	Name string
	// Locale is the language of her SMS, since a friend's own language is unknown.
	Locale string
}

// GetSender returns the name and language of a member's messages.
func GetSender(ctx context.Context, queries *database.Queries, userID uuid.UUID) (Sender, error) {
	row, err := queries.GetFriendSender(ctx, userID)
	if err != nil {
		return Sender{}, err
	}
	sender := Sender{Name: smstext.Sanitize(row.Name, maxSenderNameLength), Locale: row.Locale}
	if sender.Name == "" {
		sender.Name = i18n.Translate(row.Locale, "friend.unnamedSender", nil)
	}
	return sender, nil
}
