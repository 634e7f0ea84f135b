package smstext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"isara/backend/internal/smstext"
)

func TestSanitizeKeepsNames(t *testing.T) {
	for _, name := range []string{"Ayşe Müller", "Jean-Luc O'Neill", "Dr. Weiß", "李娜", "Café 19.30"} {
		assert.Equal(t, name, smstext.Sanitize(name, 40))
	}
}

func TestSanitizeBreaksLinks(t *testing.T) {
	for input, expected := range map[string]string{
		"https://example.test/x":  "https example. test/x",
		"example．test":            "example. test",
		"example.\u200btest":      "example. test",
		"192.0.2.1/x":             "192 0 2 1/x",
		"Lena\r\nCall\u202e this": "Lena Call this",
	} {
		assert.Equal(t, expected, smstext.Sanitize(input, 40))
	}
}

func TestSanitizeTruncatesByCharacter(t *testing.T) {
	assert.Equal(t, "äöü…", smstext.Sanitize("äöüäöü", 4))
}
