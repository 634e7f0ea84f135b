package companion

import (
	"errors"
	"regexp"
	"strings"

	"isara/backend/internal/database"
)

// errUnlistedNumber omits the number, which is part of the conversation.
var errUnlistedNumber = errors.New("AI service gave a phone number that is not in the helplines table")

const digitSeparator = `[\p{Zs}\p{Pd}/()]`

var (
	digitGroup = regexp.MustCompile(`\d+`)
	// digitRun matches digit groups that may form one number, such as "(089) 192-40".
	digitRun = regexp.MustCompile(`\d+(?:` + digitSeparator + `{1,3}\d+)*`)
	// openDigitRun matches a digitRun at the end of the text, which the next part may continue.
	openDigitRun = regexp.MustCompile(digitRun.String() + digitSeparator + `{0,3}$`)
	// phoneDigits matches a national, harmonised 116, international or foreign emergency number, and no ordinary amount.
	phoneDigits = regexp.MustCompile(`^(?:0\d{4,}|116\d{3}|\d{10,}|911|988|999)$`)
)

// phoneFilter passes a reply on, and fails it before a phone number that the model may have invented.
type phoneFilter struct {
	writeText     func(text string) error
	listedNumbers map[string]bool
	pendingText   string
}

func newPhoneFilter(helplines []database.Helpline, writeText func(text string) error) *phoneFilter {
	listedNumbers := make(map[string]bool, len(helplines))
	for _, helpline := range helplines {
		listedNumbers[strings.Join(digitGroup.FindAllString(helpline.Phone, -1), "")] = true
	}
	return &phoneFilter{writeText: writeText, listedNumbers: listedNumbers}
}

// filterText delays only a number that is still incomplete.
func (f *phoneFilter) filterText(text string) error {
	text = f.pendingText + text
	f.pendingText = openDigitRun.FindString(text)
	return f.writeCheckedText(strings.TrimSuffix(text, f.pendingText))
}

// flushText checks and writes the number that ends a complete reply.
func (f *phoneFilter) flushText() error {
	return f.writeCheckedText(f.pendingText)
}

func (f *phoneFilter) writeCheckedText(text string) error {
	if text == "" {
		return nil
	}
	for _, run := range digitRun.FindAllString(text, -1) {
		if f.hasUnlistedNumber(digitGroup.FindAllString(run, -1)) {
			return errUnlistedNumber
		}
	}
	return f.writeText(text)
}

// hasUnlistedNumber skips leading listed numbers, as in "112 / 110" and "116 016 (24/7)".
func (f *phoneFilter) hasUnlistedNumber(groups []string) bool {
	for groupCount := len(groups); groupCount > 0; groupCount-- {
		if f.listedNumbers[strings.Join(groups[:groupCount], "")] {
			return f.hasUnlistedNumber(groups[groupCount:])
		}
	}
	return phoneDigits.MatchString(strings.Join(groups, ""))
}
