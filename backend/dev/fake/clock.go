package fake

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// OffsetClock runs with the wall clock, shifted by the sum of its advances.
type OffsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

// NewOffsetClock returns a clock with no offset.
func NewOffsetClock() *OffsetClock {
	return &OffsetClock{Clock: clockwork.NewRealClock()}
}

// Advance moves the clock forward.
func (c *OffsetClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Now implements clockwork.Clock.
func (c *OffsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

// Since implements clockwork.Clock.
func (c *OffsetClock) Since(t time.Time) time.Duration {
	return c.Now().Sub(t)
}

// Until implements clockwork.Clock.
func (c *OffsetClock) Until(t time.Time) time.Duration {
	return t.Sub(c.Now())
}
