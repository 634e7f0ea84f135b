//go:build faults

// Package faults_test injects faults into production server processes. docs/faults.md describes the suite.
package faults_test

import (
	"context"
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"isara/backend/dev/serverprocess"
)

const (
	// waitTimeout covers a notification's 15 s lease and several 8 s gateway timeouts.
	waitTimeout  = 90 * time.Second
	pollInterval = 100 * time.Millisecond
)

var serverBinaryPath string

func TestMain(m *testing.M) {
	exitCode, err := buildAndRun(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
	}
	os.Exit(exitCode)
}

func buildAndRun(m *testing.M) (exitCode int, err error) {
	outputDirectory, err := os.MkdirTemp("", "isara-faults-")
	if err != nil {
		return 1, err
	}
	defer os.RemoveAll(outputDirectory)
	if serverBinaryPath, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		return 1, err
	}
	return m.Run(), nil
}

// waitUntil runs condition on the test's goroutine, unlike require.Eventually, so condition may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for ticks := time.Tick(pollInterval); !condition(); <-ticks {
		require.Truef(t, time.Now().Before(deadline), "waitTimeout %s elapsed before %s", waitTimeout, description)
	}
}

func findFreePort(t *testing.T) string {
	port, err := serverprocess.FindFreePort()
	require.NoError(t, err)
	return port
}
