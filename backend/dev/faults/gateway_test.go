//go:build faults

package faults_test

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"isara/backend/dev/fake/kannelserver"
)

// gatewayLatency keeps sends in flight long enough for a fault to interrupt them.
const gatewayLatency = 100 * time.Millisecond

// gatewayMode selects how the first request for each phone number ends. Later requests succeed.
type gatewayMode int

const (
	modeHealthy gatewayMode = iota
	modeTimeoutBeforeSending
	modeTimeoutAfterSending
)

// smsGateway is a fake Kannel that records the texts that reach each phone.
type smsGateway struct {
	url string

	mutex        sync.Mutex
	mode         gatewayMode
	hasRequest   map[string]bool
	textsByPhone map[string][]string
	timeoutCount int
}

func startGateway(t *testing.T) *smsGateway {
	g := &smsGateway{hasRequest: map[string]bool{}, textsByPhone: map[string][]string{}}
	server := kannelserver.Start(g.handleSMS)
	t.Cleanup(server.Close)
	g.url = server.URL
	return g
}

func (g *smsGateway) handleSMS(ctx context.Context, sms kannelserver.SMS) error {
	if g.recordRequest(sms) == modeHealthy {
		<-time.After(gatewayLatency)
		return nil
	}
	<-ctx.Done()
	return ctx.Err()
}

// recordRequest returns the mode that applies to this request.
func (g *smsGateway) recordRequest(sms kannelserver.SMS) gatewayMode {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	mode := g.mode
	if g.hasRequest[sms.Phone] {
		mode = modeHealthy
	}
	g.hasRequest[sms.Phone] = true
	if mode != modeHealthy {
		g.timeoutCount++
	}
	if mode != modeTimeoutBeforeSending {
		g.textsByPhone[sms.Phone] = append(g.textsByPhone[sms.Phone], sms.Text)
	}
	return mode
}

func (g *smsGateway) setMode(mode gatewayMode) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.mode = mode
}

func (g *smsGateway) listTexts(phone string) []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.textsByPhone[phone])
}

func (g *smsGateway) getTimeoutCount() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.timeoutCount
}
