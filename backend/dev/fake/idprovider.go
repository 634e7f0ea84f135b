package fake

import "github.com/gin-gonic/gin"

// IDProvider is the fake ID check.
type IDProvider struct{}

// NewIDProvider returns a provider whose pages and callbacks are under publicURL.
func NewIDProvider(publicURL string) *IDProvider {
	return &IDProvider{}
}

// RegisterRoutes adds the pages of the check.
func (p *IDProvider) RegisterRoutes(router *gin.Engine) {}
