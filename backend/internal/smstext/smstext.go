// Package smstext makes a member's text safe to place in an SMS template.
package smstext

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	domainDot   = regexp.MustCompile(`[.。](\pL)`)
	ipv4Address = regexp.MustCompile(`(\d+)[.。](\d+)[.。](\d+)[.。](\d+)`)
)

// Sanitize returns one line of at most maxRuneCount characters in which a phone detects no link.
func Sanitize(text string, maxRuneCount int) string {
	text = norm.NFKC.String(strings.Map(replaceInvisible, text))
	text = strings.ReplaceAll(text, "://", " ")
	text = domainDot.ReplaceAllString(text, ". $1")
	text = ipv4Address.ReplaceAllString(text, "$1 $2 $3 $4")
	runes := []rune(strings.Join(strings.Fields(text), " "))
	if len(runes) > maxRuneCount {
		return string(runes[:maxRuneCount-1]) + "…"
	}
	return string(runes)
}

func replaceInvisible(character rune) rune {
	switch {
	case unicode.IsControl(character):
		return ' '
	case unicode.Is(unicode.Cf, character):
		return -1
	default:
		return character
	}
}
