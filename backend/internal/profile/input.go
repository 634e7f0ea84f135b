package profile

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

var (
	errNameRequired = apperror.New(apperror.Invalid, "name_required", "displayName must contain a letter or digit")

	repeatedBlankLines = regexp.MustCompile(`\n{3,}`)
)

// normalizeInput makes text that looks the same compare the same, so that it does not return to review.
func normalizeInput(input api.ProfileInput) (api.ProfileInput, error) {
	normalized := api.ProfileInput{
		DisplayName: normalizeLine(input.DisplayName),
		Bio:         normalizeParagraphs(input.Bio),
		Interests:   []string{},
		Visibility:  input.Visibility,
	}
	if !strings.ContainsFunc(normalized.DisplayName, func(r rune) bool { return unicode.IsLetter(r) || unicode.IsDigit(r) }) {
		return api.ProfileInput{}, errNameRequired
	}
	for _, interest := range input.Interests {
		interest = normalizeLine(interest)
		isDuplicate := slices.ContainsFunc(normalized.Interests, func(other string) bool { return strings.EqualFold(interest, other) })
		if interest != "" && !isDuplicate {
			normalized.Interests = append(normalized.Interests, interest)
		}
	}
	return normalized, nil
}

// normalizeLine collapses white space and drops the characters that could hide or reorder text for a moderator.
func normalizeLine(text string) string {
	visibleText := strings.Map(func(r rune) rune {
		if !unicode.IsSpace(r) && unicode.In(r, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return r
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

func normalizeParagraphs(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = normalizeLine(line)
	}
	return repeatedBlankLines.ReplaceAllString(strings.TrimSpace(strings.Join(lines, "\n")), "\n\n")
}

// hasSameText ignores the order of interests.
func hasSameText(input api.ProfileInput, revision database.ProfileRevision) bool {
	return input.DisplayName == revision.DisplayName && input.Bio == revision.Bio &&
		slices.Equal(slices.Sorted(slices.Values(input.Interests)), slices.Sorted(slices.Values(revision.Interests)))
}
