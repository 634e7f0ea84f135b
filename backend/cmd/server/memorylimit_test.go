package main

import (
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
)

const operatorLimitBytes = 2 << 30

func setOperatorLimit(t *testing.T) {
	initialLimit := debug.SetMemoryLimit(operatorLimitBytes)
	t.Cleanup(func() { debug.SetMemoryLimit(initialLimit) })
}

// getMemoryLimit passes a negative value, which leaves the limit unchanged.
func getMemoryLimit() int64 {
	return debug.SetMemoryLimit(-1)
}

func TestMemoryLimitIsBelowOneGigabyteByDefault(t *testing.T) {
	setOperatorLimit(t)

	applyDefaultMemoryLimit(map[string]string{})

	assert.Less(t, getMemoryLimit(), int64(1_000_000_000))
}

func TestOperatorMemoryLimitIsKept(t *testing.T) {
	setOperatorLimit(t)

	applyDefaultMemoryLimit(map[string]string{"GOMEMLIMIT": "2GiB"})

	assert.Equal(t, int64(operatorLimitBytes), getMemoryLimit())
}
