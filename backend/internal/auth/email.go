package auth

import (
	"net/mail"
	"strings"

	"isara/backend/internal/apperror"
)

// NormalizeEmail trims and lowercases a bare address. It refuses display names and other
// alternative spellings, which would evade the per-email limits.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !strings.Contains(email[strings.LastIndex(email, "@"):], ".") {
		return "", apperror.New(apperror.Invalid, "email_invalid", "email is not a bare address with a dotted domain")
	}
	return email, nil
}
