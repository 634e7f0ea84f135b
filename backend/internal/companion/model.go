// Package companion streams Mona's replies.
package companion

// Model is the AI service.
type Model interface{}
