package httpapi

// DiscoveryHandlers serves Discover, likes and passes.
type DiscoveryHandlers struct{}
