package companion

import (
	_ "embed"
	"strings"
	"text/template"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

//go:embed systemprompt.txt
var systemPromptSource string

var systemPromptTemplate = template.Must(template.New("system prompt").Parse(systemPromptSource))

var languageNames = map[api.Locale]string{api.LocaleDe: "German", api.LocaleEn: "English"}

var topicDescriptions = map[api.CompanionTopic]string{
	api.CompanionTopicUnsafeNow:     "feeling unsafe right now",
	api.CompanionTopicFirstMeetup:   "safety at a first meetup",
	api.CompanionTopicRedFlags:      "red flags in a match",
	api.CompanionTopicRomanceScam:   "romance scams",
	api.CompanionTopicSpikedDrink:   "a possibly spiked drink",
	api.CompanionTopicGettingHome:   "getting home",
	api.CompanionTopicAfterIncident: "what to do after an assault or harassment",
	api.CompanionTopicCrisis:        "thoughts of suicide or self-harm",
	api.CompanionTopicJustListen:    "wanting someone to listen, without advice",
}

// promptData holds no member text: that reaches the model only as conversation messages.
type promptData struct {
	Language  string
	Topic     string
	Helplines []database.Helpline
}

func newPromptData(locale string, topic *string, helplines []database.Helpline) promptData {
	data := promptData{Language: languageNames[api.Locale(locale)], Helplines: helplines}
	if topic != nil {
		data.Topic = topicDescriptions[api.CompanionTopic(*topic)]
	}
	return data
}

// buildModelMessages returns the system prompt and then alternating roles that start with the user,
// because many chat templates refuse any other order.
func buildModelMessages(data promptData, conversation []api.CompanionMessage) ([]Message, error) {
	var systemPrompt strings.Builder
	if err := systemPromptTemplate.Execute(&systemPrompt, data); err != nil {
		return nil, err
	}
	messages := []Message{{Role: RoleSystem, Content: systemPrompt.String()}}
	for _, message := range conversation {
		role := RoleUser
		if message.Author == api.CompanionMessageAuthorCompanion {
			role = RoleAssistant
		}
		previous := &messages[len(messages)-1]
		if previous.Role == role {
			previous.Content += "\n" + message.Text
		} else if previous.Role != RoleSystem || role == RoleUser {
			messages = append(messages, Message{Role: role, Content: message.Text})
		}
	}
	if messages[len(messages)-1].Role != RoleUser {
		return nil, apperror.New(apperror.Invalid, "invalid_request", "the last entry of messages must have author member")
	}
	return messages, nil
}
