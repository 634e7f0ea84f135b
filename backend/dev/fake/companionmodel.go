package fake

import "github.com/gin-gonic/gin"

// CompanionModel is the scripted AI service.
type CompanionModel struct{}

// NewCompanionModel returns a model that answers from its script.
func NewCompanionModel() *CompanionModel {
	return &CompanionModel{}
}

// RegisterRoutes adds the route that switches the model's behaviour.
func (m *CompanionModel) RegisterRoutes(router *gin.Engine) {}
