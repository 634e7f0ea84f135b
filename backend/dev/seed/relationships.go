package seed

import (
	"context"

	"github.com/google/uuid"

	"isara/backend/internal/app"
)

// likersByName lists likes that are not yet returned, so that one Like by a test login makes a connection.
var likersByName = map[string][]string{
	"Lena":  {"Jonas", "Matteo", "Kwame", "Lukas"},
	"Jonas": {"Amara", "Priya", "Hannah"},
}

// conversations lists connections. The two members write in turn.
var conversations = []struct {
	names    [2]string
	messages []string
}{
	{[2]string{"Noah", "Lena"}, nil},
	{[2]string{"Felix", "Lena"}, []string{
		"Servus Lena! Welcher See ist dein liebster?",
		"Der Ammersee, ganz klar. Und dein liebster Biergarten?",
		"Der, zu dem man am längsten radelt 🚲",
		"Gute Antwort.",
	}},
	{[2]string{"Deniz", "Lena"}, []string{
		"Hi Lena! Which museum is best on a rainy day?",
		"The one with the best cake, obviously. There's a new photography show this week.",
		"That exhibition sounds great. Coffee first?",
		"Yes! I know a nice spot in Haidhausen.",
		"Perfect. Friday works for me.",
	}},
	{[2]string{"Sophie", "Jonas"}, []string{
		"Wie ernst ist der Kaiserschmarrn wirklich?",
		"Sehr ernst. Mit Zwetschgenröster.",
		"Überzeugt. Wann gehen wir wandern?",
	}},
}

func createRelationships(ctx context.Context, server *app.App, usersByName map[string]User) error {
	for name, likerNames := range likersByName {
		for _, likerName := range likerNames {
			_, err := server.DB.Exec(ctx, "INSERT INTO likes (from_id, to_id, created_at) VALUES ($1, $2, $3)",
				usersByName[likerName].ID, usersByName[name].ID, server.Clock.Now())
			if err != nil {
				return err
			}
		}
	}
	for _, conversation := range conversations {
		members := [2]User{usersByName[conversation.names[0]], usersByName[conversation.names[1]]}
		if err := createConversation(ctx, server, members, conversation.messages); err != nil {
			return err
		}
	}
	return nil
}

// createConversation leaves only the last message unread.
func createConversation(ctx context.Context, server *app.App, members [2]User, messages []string) error {
	chatID, err := CreateConnection(ctx, server, members[0].ID, members[1].ID)
	if err != nil {
		return err
	}
	for index, text := range messages {
		sender, err := server.Services.Auth.Authenticate(ctx, members[index%2].Token)
		if err != nil {
			return err
		}
		if err := server.Services.Chats.MarkRead(ctx, sender, chatID, int64(index)); err != nil {
			return err
		}
		if _, err := server.Services.Chats.SendMessage(ctx, sender, chatID, uuid.New(), text); err != nil {
			return err
		}
	}
	return nil
}
