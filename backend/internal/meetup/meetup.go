// Package meetup implements planning a meetup and sharing it with trusted friends.
package meetup

import "isara/backend/internal/core"

// Service implements the meetup rules.
type Service struct {
	core.Dependencies
}

// NewService returns a Service.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
