// Package i18n renders the user-facing text of mail, SMS, push and web pages from messages/<area>.<locale>.json.
package i18n

import (
	"embed"
	"io/fs"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/nicksnyder/go-i18n/v2/i18n/template"
	"golang.org/x/text/language"
)

// DefaultLocale applies when a request names no locale.
const DefaultLocale = "de"

// Data holds the values of a message's {{.Name}} placeholders.
type Data map[string]any

//go:embed messages/*.json
var messageFiles embed.FS

var (
	bundle       = mustLoadBundle()
	strictParser = &template.TextParser{Option: "missingkey=error"}
	matcher      = language.NewMatcher([]language.Tag{language.German, language.English})
)

func mustLoadBundle() *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.German)
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(err)
		}
	}
	return loaded
}

// Translate renders a message as plain text. An unknown messageID or a missing value is a programming error and panics.
func Translate(locale, messageID string, data Data) string {
	return goi18n.NewLocalizer(bundle, locale).MustLocalize(&goi18n.LocalizeConfig{
		MessageID:      messageID,
		TemplateData:   data,
		TemplateParser: strictParser,
	})
}

// MatchLocale returns "de" or "en" for an Accept-Language header.
func MatchLocale(acceptLanguage string) string {
	tag, _ := language.MatchStrings(matcher, acceptLanguage)
	base, _ := tag.Base()
	return base.String()
}
