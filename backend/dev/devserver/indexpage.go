package devserver

import (
	_ "embed"
	"html/template"
	"net/http"
	"regexp"
	"slices"

	"github.com/gin-gonic/gin"

	"isara/backend/dev/seed"
)

//go:embed index.html
var indexSource string

var (
	linkPattern = regexp.MustCompile(`https?://\S+`)
	indexPage   = template.Must(template.New("index").Funcs(template.FuncMap{"findLink": linkPattern.FindString}).Parse(indexSource))
)

func (s *Server) renderIndexPage(c *gin.Context) {
	links, err := seed.ListVenueLinks(c.Request.Context(), s.App)
	if err == nil {
		messages := s.Fakes.Outbox.ListMessages()
		slices.Reverse(messages)
		err = indexPage.Execute(c.Writer, gin.H{"Messages": messages, "Logins": seed.TestLogins, "Links": links})
	}
	if err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
	}
}
