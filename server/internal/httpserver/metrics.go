package httpserver

import (
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var (
	requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "entente_http_request_duration_seconds",
		Help:    "Time to answer a request, by route pattern.",
		Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10},
	}, []string{"method", "route", "status"})
	openSockets = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "entente_open_sockets",
		Help: "Connections to /sync/socket.",
	})
)

// NewMetricsHandler returns the handler of the metrics listener, which has no authentication.
func NewMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.Handler())
	return mux
}

// measureRequest skips unknown routes, whose methods would each add a time series.
func measureRequest(c *gin.Context) {
	switch route := c.FullPath(); route {
	case "":
	case socketPath:
		openSockets.Inc()
		defer openSockets.Dec()
		c.Next()
	default:
		startTime := time.Now()
		c.Next()
		requestDuration.WithLabelValues(c.Request.Method, route, strconv.Itoa(c.Writer.Status())).
			Observe(time.Since(startTime).Seconds())
	}
}
