package i18n

import (
	"encoding/json"
	"io/fs"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// loadPlaceholders returns the sorted placeholder names of each message in one language.
func loadPlaceholders(t *testing.T, locale string) map[string][]string {
	paths, err := fs.Glob(messageFiles, "messages/*."+locale+".json")
	require.NoError(t, err)
	placeholdersByID := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]json.RawMessage
		require.NoError(t, json.Unmarshal(content, &messages))
		for id, message := range messages {
			placeholders := regexp.MustCompile(`\{\{\.\w+\}\}`).FindAllString(string(message), -1)
			slices.Sort(placeholders)
			placeholdersByID[id] = slices.Compact(placeholders)
		}
	}
	return placeholdersByID
}

func TestBothLanguagesHaveSameMessagesAndPlaceholders(t *testing.T) {
	assert.Equal(t, loadPlaceholders(t, "en"), loadPlaceholders(t, "de"))
}

func TestMissingValuePanics(t *testing.T) {
	assert.Panics(t, func() { Translate("en", "auth.codeSubject", Data{}) })
}

func TestMatchLocale(t *testing.T) {
	for acceptLanguage, expected := range map[string]string{"": "de", "de-AT": "de", "en-US,en;q=0.9": "en", "tr,en;q=0.5": "en"} {
		assert.Equal(t, expected, MatchLocale(acceptLanguage), acceptLanguage)
	}
}
