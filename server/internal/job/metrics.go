package job

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// The values of the outcome label.
const (
	outcomeSuccess = "success"
	outcomeError   = "error"
	outcomeSkipped = "skipped"
)

// The kind and task labels take only registered names.
var (
	attemptDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "entente_job_attempt_duration_seconds",
		Help:    "Time of one attempt at a job.",
		Buckets: []float64{0.1, 1, 10, 60, 600},
	}, []string{"kind", "outcome"})
	taskOccurrences = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "entente_task_occurrences_total",
		Help: "Occurrences of a recurring task. One that another instance claimed is skipped.",
	}, []string{"task", "outcome"})
)

func getOutcome(err error) string {
	if err != nil {
		return outcomeError
	}
	return outcomeSuccess
}
