// Package metrics collects one server instance's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds the metrics of requests, jobs, the database pool and the process. It serves them as an http.Handler.
type Registry struct {
	http.Handler
	requests         *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
	jobSuccessTimes  *prometheus.GaugeVec
}

// NewRegistry returns a registry that also reports the statistics of pool.
func NewRegistry(pool *sql.DB) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "redcrest"),
	)
	factory := promauto.With(registry)
	return &Registry{
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		requests: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "redcrest_http_requests_total", Help: "Completed HTTP requests.",
		}, []string{"method", "route", "status"}),
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "redcrest_http_request_duration_seconds", Help: "Duration of HTTP requests.",
			Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30},
		}, []string{"method", "route"}),
		jobRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "redcrest_job_runs_total", Help: "Completed runs of background jobs.",
		}, []string{"name", "result"}),
		jobSuccessTimes: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "redcrest_job_last_success_timestamp_seconds", Help: "Unix time of the job's last successful run on this instance.",
		}, []string{"name"}),
	}
}

// ObserveRequest records a completed request. route is the route pattern, or empty when no route matched.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// The client chooses the method of an unmatched request, so it would be an unbounded label.
		method, route = "any", "unmatched"
	}
	r.requests.WithLabelValues(method, route, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(method, route).Observe(duration.Seconds())
}

// ObserveJobRun records a run of a job that returned err.
func (r *Registry) ObserveJobRun(jobName string, err error) {
	if err != nil {
		r.jobRuns.WithLabelValues(jobName, "failure").Inc()
		return
	}
	r.jobRuns.WithLabelValues(jobName, "success").Inc()
	r.jobSuccessTimes.WithLabelValues(jobName).SetToCurrentTime()
}
