package profile

import (
	"isara/backend/internal/auth"
	"isara/backend/internal/database"
)

// disclosure is how much a viewer sees of a member.
type disclosure int

const (
	discloseNothing disclosure = iota
	// disclosePreview is a blurred photo, age and interests.
	disclosePreview
	// discloseName is the last approved name.
	discloseName
	discloseProfile
)

// visibilityTable is the table of docs/profiles.md. Its keys come from the profile_audiences view;
// the audience "nobody" has no entry and discloses nothing.
var visibilityTable = map[string]struct{ toTrialMember, toVerifiedMember, toConnection disclosure }{
	"everyone":    {disclosePreview, discloseProfile, discloseProfile},
	"connections": {discloseNothing, discloseNothing, discloseProfile},
	"chat_only":   {discloseNothing, discloseNothing, discloseName},
}

// getDisclosure leaves the viewer's own ban and trial end to the access level of the operation.
func getDisclosure(viewer auth.Caller, member database.ListMembersForViewerRow) disclosure {
	row := visibilityTable[member.Audience]
	switch {
	case member.IsBlocked:
		return discloseNothing
	case !viewer.IsVerified():
		return row.toTrialMember
	case member.IsConnected:
		return row.toConnection
	default:
		return row.toVerifiedMember
	}
}
