package chat_test

import (
	"testing"

	"github.com/google/uuid"

	"isara/backend/dev/testserver"
	"isara/backend/internal/api"
)

// fixture is a server with two connected members.
type fixture struct {
	*testserver.Server
	lena, jonas *testserver.Client
	chatID      uuid.UUID
	chatPath    string
}

func startFixture(t testing.TB) fixture {
	server := testserver.Start(t)
	lena, jonas := server.CreateVerifiedUser("Lena"), server.CreateVerifiedUser("Jonas")
	chatID := server.CreateConnection(lena, jonas)
	return fixture{Server: server, lena: lena, jonas: jonas, chatID: chatID, chatPath: "/chats/" + chatID.String()}
}

func (f fixture) postMessage(sender *testserver.Client, id uuid.UUID, text string) testserver.Response {
	return sender.Post(f.chatPath+"/messages", testserver.JSON{"id": id, "text": text})
}

func (f fixture) sendMessage(sender *testserver.Client, text string) api.ChatMessage {
	return testserver.Decode[api.ChatMessage](f.postMessage(sender, uuid.New(), text))
}

func (f fixture) putReadMarker(reader *testserver.Client, sequence int64) testserver.Response {
	return reader.Put(f.chatPath+"/read-marker", testserver.JSON{"sequence": sequence})
}

func (f fixture) getChat(reader *testserver.Client, query string) api.Chat {
	return testserver.Decode[api.Chat](reader.Get(f.chatPath + query))
}

// insertMessages fills the empty chat with unread messages from Jonas.
func (f fixture) insertMessages(messageCount int) {
	f.ExecSQL(`
		WITH inserted AS (
			INSERT INTO messages (id, connection_id, sequence, sender_id, text, sent_at)
			SELECT gen_random_uuid(), $1, sequence, $2, 'Message ' || sequence, $3 FROM generate_series(1, $4::bigint) sequence
		), recipient AS (
			UPDATE chat_participants SET last_received_sequence = $4 WHERE connection_id = $1 AND partner_id = $2
		)
		UPDATE connections SET last_message_sequence = $4 WHERE id = $1`,
		f.chatID, f.jonas.ID, f.Clock.Now(), messageCount)
}

func listChats(member *testserver.Client, query string) api.ChatPage {
	return testserver.Decode[api.ChatPage](member.Get("/chats" + query))
}

func getSequences(messages []api.ChatMessage) []int64 {
	sequences := []int64{}
	for _, message := range messages {
		sequences = append(sequences, message.Sequence)
	}
	return sequences
}

func buildRange(first, last int64) []int64 {
	sequences := []int64{}
	for sequence := first; sequence <= last; sequence++ {
		sequences = append(sequences, sequence)
	}
	return sequences
}
