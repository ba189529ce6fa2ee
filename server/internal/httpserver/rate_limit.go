package httpserver

import (
	"log/slog"
	"math"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
)

// rateLimit is a token bucket per user, which several operations share.
type rateLimit struct {
	name    string
	limit   redis_rate.Limit
	message string
}

var (
	mailRateLimit = &rateLimit{"mail", redis_rate.PerHour(200), "You have sent a lot of e-mail in the last hour. Try again in a minute."}
	jobRateLimit  = &rateLimit{"job", redis_rate.PerMinute(120), "You have started a lot of tasks just now. Try again in a minute."}
)

// rateLimitsByOperation holds the operations that send a mail or start a job.
var rateLimitsByOperation = map[string]*rateLimit{
	"POST /outgoing-mails":             mailRateLimit,
	"POST /activities/{id}/invitation": mailRateLimit,
	"POST /campaigns/{id}/test-mail":   mailRateLimit,
	"POST /invitations":                mailRateLimit,
	"POST /invitations/{id}/resend":    mailRateLimit,
	"POST /campaigns/{id}/export":      jobRateLimit,
	"POST /contacts/{id}/erase":        jobRateLimit,
	"POST /contacts/{id}/export":       jobRateLimit,
	"POST /exports":                    jobRateLimit,
	"POST /imports/{id}/run":           jobRateLimit,
	"POST /mailboxes/sync":             jobRateLimit,
	"POST /printouts":                  jobRateLimit,
	"POST /proposals/{id}/render":      jobRateLimit,
	"POST /proposals/{id}/store":       jobRateLimit,
	"POST /word-templates/{id}/merge":  jobRateLimit,
	"POST /workspace-exports":          jobRateLimit,
}

// limitRate lets a request pass while Redis is down, so that signed-in users can keep working.
func limitRate(limiter *redis_rate.Limiter, namespace string) gin.HandlerFunc {
	return func(c *gin.Context) {
		bucket := getRoute(c).rateLimit
		if bucket == nil {
			return
		}
		ctx := c.Request.Context()
		result, err := limiter.Allow(ctx, namespace+":"+bucket.name+":"+principal.FromContext(ctx).UserID.String(), bucket.limit)
		if err != nil {
			slog.WarnContext(ctx, "apply rate limit", "name", bucket.name, "error", err)
			return
		}
		if result.Allowed == 0 {
			c.Header("Retry-After", strconv.Itoa(int(math.Ceil(result.RetryAfter.Seconds()))))
			writeError(c, apperror.TooManyRequests(bucket.message))
		}
	}
}
