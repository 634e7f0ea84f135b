// Package metrics exposes the server's state to Prometheus.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"isara/backend/internal/notification"
)

const queryTimeout = 2 * time.Second

// Metrics is the registry of one server.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New registers the runtime, request and outbox metrics.
func New(outbox *notification.Outbox) *Metrics {
	m := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "isara_request_duration_seconds",
			Help: "Duration of HTTP requests by route pattern.",
		}, []string{"route", "status"}),
	}
	m.registry.MustRegister(m.requestDuration, collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	for _, queue := range []notification.Queue{notification.AlarmQueue, notification.DefaultQueue} {
		m.registry.MustRegister(newLagGauge(outbox, queue))
	}
	return m
}

func newLagGauge(outbox *notification.Outbox, queue notification.Queue) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name:        "isara_outbox_lag_seconds",
		Help:        "Age of the oldest due notification that no gateway has accepted. +Inf when PostgreSQL does not answer.",
		ConstLabels: prometheus.Labels{"queue": string(queue)},
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		defer cancel()
		lag, err := outbox.MeasureLag(ctx, queue)
		if err != nil {
			return math.Inf(1)
		}
		return lag.Seconds()
	})
}

// ObserveRequest is Gin middleware.
func (m *Metrics) ObserveRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	// An unmatched request has no pattern, and its method is arbitrary text.
	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	m.requestDuration.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
}

// NewHandler returns the scrape endpoint, which belongs on a private port.
func (m *Metrics) NewHandler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
