package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"isara/backend/internal/apperror"
)

// NormalizeEmail trims and lowercases a bare address, and drops the invisible format characters that
// pasting adds. It refuses display names and other alternative spellings, which would evade the per-email limits.
func NormalizeEmail(input string) (string, error) {
	visibleInput := strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Cf, r) {
			return -1
		}
		return r
	}, input)
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(visibleInput)))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !strings.Contains(email[strings.LastIndex(email, "@"):], ".") {
		return "", apperror.New(apperror.Invalid, "email_invalid", "email is not a bare address with a dotted domain")
	}
	return email, nil
}
