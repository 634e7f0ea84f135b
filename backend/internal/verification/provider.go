// Package verification runs the external ID check.
package verification

// Provider is the external ID check.
type Provider interface{}
