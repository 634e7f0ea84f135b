package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/meetup"
)

var sharedMeetupPage = mustParsePage("shared_meetup.html")

// RegisterSharedMeetupPage serves the page behind the link of a plan SMS.
func RegisterSharedMeetupPage(router *gin.Engine, meetups *meetup.Service) {
	router.GET(meetup.PagePath+":token", func(c *gin.Context) {
		shared, err := meetups.GetSharedMeetupByToken(c.Request.Context(), c.Param("token"))
		if err != nil {
			renderFriendNotice(c, err)
			return
		}
		renderPage(c, http.StatusOK, sharedMeetupPage, gin.H{"Meetup": shared, "Start": meetup.FormatStart(getLocale(c), shared.StartsAt)})
	})
}
