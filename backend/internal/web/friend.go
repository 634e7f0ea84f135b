package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/friend"
)

const maxFriendFormBytes = 1024

var friendPage = mustParsePage("friend.html")

// friendView is the Page of friend.html.
type friendView struct {
	friend.Introduction
	Token string
}

// RegisterFriendPage serves the page behind the link of an introduction SMS.
func RegisterFriendPage(router *gin.Engine, friends *friend.Service) {
	router.GET(friend.PagePath+":token", func(c *gin.Context) {
		introduction, err := friends.GetIntroduction(c.Request.Context(), c.Param("token"))
		if err != nil {
			renderFriendNotice(c, err)
			return
		}
		renderPage(c, http.StatusOK, friendPage, friendView{Introduction: introduction, Token: c.Param("token")})
	})
	router.POST(friend.PagePath+":token", func(c *gin.Context) {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFriendFormBytes)
		isOptedOut := c.PostForm("choice") != "optIn"
		finishFriendForm(c, friends.SetOptOut(c.Request.Context(), c.Param("token"), isOptedOut))
	})
}
