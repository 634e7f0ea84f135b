package fake

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"

	"isara/backend/internal/companion"
)

// CompanionBehavior selects how the scripted model answers.
type CompanionBehavior string

// The behaviours.
const (
	CompanionReplies       CompanionBehavior = "reply"
	CompanionUnavailable   CompanionBehavior = "unavailable"
	CompanionStalls        CompanionBehavior = "stall"
	CompanionFailsMidReply CompanionBehavior = "failMidReply"
)

// wordInterval makes the stream visible in the app.
const wordInterval = 20 * time.Millisecond

// CompanionModel is the scripted AI service.
type CompanionModel struct {
	behavior atomic.Value
}

// NewCompanionModel returns a model that answers from its script.
func NewCompanionModel() *CompanionModel {
	model := &CompanionModel{}
	model.SetBehavior(CompanionReplies)
	return model
}

// SetBehavior applies to every later reply.
func (m *CompanionModel) SetBehavior(behavior CompanionBehavior) {
	m.behavior.Store(behavior)
}

// RegisterRoutes adds POST /dev/companion, which takes {"behavior": …}.
func (m *CompanionModel) RegisterRoutes(router *gin.Engine) {
	router.POST("/dev/companion", func(c *gin.Context) {
		var request struct {
			Behavior CompanionBehavior `json:"behavior" binding:"oneof=reply unavailable stall failMidReply"`
		}
		if err := c.ShouldBindJSON(&request); err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"error": err.Error()})
			return
		}
		m.SetBehavior(request.Behavior)
		c.JSON(http.StatusOK, request)
	})
}

// StreamReply implements companion.Model.
func (m *CompanionModel) StreamReply(ctx context.Context, messages []companion.Message, writeText func(text string) error) error {
	words := strings.SplitAfter(selectScriptedReply(messages), " ")
	switch m.behavior.Load() {
	case CompanionUnavailable:
		return errors.New("scripted model returned status 503")
	case CompanionStalls:
		<-ctx.Done()
		return ctx.Err()
	case CompanionFailsMidReply:
		return errors.Join(writeWords(ctx, words[:len(words)/2], writeText), errors.New("scripted model failed mid-reply"))
	default:
		return writeWords(ctx, words, writeText)
	}
}

func writeWords(ctx context.Context, words []string, writeText func(text string) error) error {
	for _, word := range words {
		if err := writeText(word); err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(wordInterval):
		}
	}
	return nil
}
