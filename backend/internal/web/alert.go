package web

import (
	"fmt"
	"html/template"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/alarm"
	"isara/backend/internal/api"
	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
)

var (
	alertPage        = mustParsePage("alert.html")
	friendNoticePage = mustParsePage("friend_notice.html")
)

// alertView is the Page of alert.html.
type alertView struct {
	api.Alert
	locale string
	now    time.Time
}

// RegisterAlertPage serves the page behind the link of an alert SMS.
func RegisterAlertPage(router *gin.Engine, alarms *alarm.Service) {
	router.GET(alarm.PagePath+":token", func(c *gin.Context) {
		alert, err := alarms.GetAlertByToken(database.WithAlarmPool(c.Request.Context()), c.Param("token"))
		if err != nil {
			renderFriendNotice(c, err)
			return
		}
		renderPage(c, http.StatusOK, alertPage, alertView{Alert: alert, locale: getLocale(c), now: alarms.Clock.Now()})
	})
	router.POST(alarm.PagePath+":token", func(c *gin.Context) {
		finishFriendForm(c, alarms.AcknowledgeByToken(database.WithAlarmPool(c.Request.Context()), c.Param("token")))
	})
}

// FormatTime returns a time in Munich, in the visitor's language.
func (v alertView) FormatTime(value time.Time) string {
	return alarm.FormatTime(v.locale, value, v.now)
}

// GetAgeMinutes returns the age of the position.
func (v alertView) GetAgeMinutes() int {
	return v.Location.AgeSeconds / 60
}

// GetAgeHours returns the age of the position in whole hours.
func (v alertView) GetAgeHours() int {
	return v.GetAgeMinutes() / 60
}

// BuildGeoURL returns an RFC 5870 link. It holds only numbers, so it may bypass the template's scheme filter.
func (v alertView) BuildGeoURL() template.URL {
	return template.URL(fmt.Sprintf("geo:%[1]s?q=%[1]s", v.formatCoordinatePair()))
}

// BuildMapURL returns a link that also works on iOS, which has no handler for geo: links.
func (v alertView) BuildMapURL() string {
	return "https://www.google.com/maps/search/?api=1&query=" + v.formatCoordinatePair()
}

func (v alertView) formatCoordinatePair() string {
	return fmt.Sprintf("%.5f,%.5f", v.Location.Lat, v.Location.Lng)
}

// finishFriendForm redirects to the page, so that reloading it does not submit again.
func finishFriendForm(c *gin.Context, err error) {
	if err != nil {
		renderFriendNotice(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, c.Request.URL.Path)
}

// renderFriendNotice answers with a page that still offers 112, also when the server has failed.
func renderFriendNotice(c *gin.Context, err error) {
	if apperror.HasKind(err, apperror.Gone) {
		renderPage(c, http.StatusGone, friendNoticePage, "expired")
		return
	}
	_ = c.Error(err)
	renderPage(c, http.StatusInternalServerError, friendNoticePage, "failed")
}
