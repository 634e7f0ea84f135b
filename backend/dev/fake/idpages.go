package fake

import (
	"cmp"
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/api"
	"isara/backend/internal/gateway/idcheck"
)

//go:embed idpages.html
var idPagesSource string

var idPages = template.Must(template.New("pages").Parse(idPagesSource))

func (p *IDProvider) renderIndexPage(c *gin.Context) {
	sessions := p.ListSessions()
	slices.Reverse(sessions)
	renderIDPage(c, gin.H{"Step": "index", "Sessions": sessions})
}

// renderStepPage shows the document step, or the selfie step once the document's form has been submitted.
func (p *IDProvider) renderStepPage(c *gin.Context) {
	session, ok := p.findSession(c)
	if !ok {
		return
	}
	if dateOfBirth := c.Query("dateOfBirth"); dateOfBirth != "" {
		renderIDPage(c, gin.H{"Step": "selfie", "DateOfBirth": dateOfBirth, "PersonID": c.Query("personId")})
		return
	}
	renderIDPage(c, gin.H{"Step": "document", "DateOfBirth": session.LastCallback.DateOfBirth, "PersonID": session.LastCallback.PersonID})
}

// submitDecision sends the callback. A field that the form omits keeps the value of the previous callback.
func (p *IDProvider) submitDecision(c *gin.Context) {
	session, ok := p.findSession(c)
	if !ok {
		return
	}
	callback := idcheck.Callback{
		Reference:   session.Reference,
		Status:      api.IDStatus(c.PostForm("status")),
		OccurredAt:  time.Now(),
		DateOfBirth: cmp.Or(c.PostForm("dateOfBirth"), session.LastCallback.DateOfBirth),
		PersonID:    cmp.Or(c.PostForm("personId"), session.LastCallback.PersonID),
	}
	if err := p.SendCallback(c.Request.Context(), callback); err != nil {
		c.String(http.StatusBadGateway, "%v", err)
		return
	}
	// html/template admits an app's URL scheme only as template.URL.
	renderIDPage(c, gin.H{"Step": "done", "Status": callback.Status, "ReturnURL": template.URL(session.ReturnURL)})
}

func (p *IDProvider) findSession(c *gin.Context) (IDSession, bool) {
	for _, session := range p.ListSessions() {
		if session.Reference.String() == c.Param("id") {
			return session, true
		}
	}
	c.String(http.StatusNotFound, "ID check not found. The stand-in forgets its checks when the server restarts.")
	return IDSession{}, false
}

func renderIDPage(c *gin.Context, data gin.H) {
	if err := idPages.Execute(c.Writer, data); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
	}
}
