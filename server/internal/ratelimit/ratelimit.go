// Package ratelimit counts requests in fixed windows. The counters are in PostgreSQL, so replicas share them.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
)

// Rule allows each subject MaxCount requests in the Window that starts with its first request.
type Rule struct {
	Name     string
	MaxCount int64
	Window   time.Duration
}

const incrementStatement = `
	INSERT INTO rate_limits AS counter (rule_name, subject_hmac, request_count, expires_at)
	VALUES (@rule, @subject, 1, now() + make_interval(secs => @windowSeconds))
	ON CONFLICT (rule_name, subject_hmac) DO UPDATE SET
		request_count = CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
		expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
	RETURNING request_count, ceil(extract(epoch FROM expires_at - now()))::bigint AS remaining_seconds`

// CountRequest counts one request by subjectHMAC, and returns a rateLimited error if it exceeds the rule.
func (r Rule) CountRequest(ctx context.Context, db *gorm.DB, subjectHMAC []byte) error {
	var counter struct{ RequestCount, RemainingSeconds int64 }
	parameters := map[string]any{"rule": r.Name, "subject": subjectHMAC, "windowSeconds": r.Window.Seconds()}
	if err := db.WithContext(ctx).Raw(incrementStatement, parameters).Scan(&counter).Error; err != nil {
		return fmt.Errorf("count request for %s: %w", r.Name, err)
	}
	if counter.RequestCount <= r.MaxCount {
		return nil
	}
	return &apierror.Error{
		Code:       api.ErrorCodeRateLimited,
		Message:    fmt.Sprintf("%s is limited to %d in %s", r.Name, r.MaxCount, r.Window),
		RetryAfter: time.Duration(counter.RemainingSeconds) * time.Second,
	}
}

// RefundRequest reverses one CountRequest.
func (r Rule) RefundRequest(ctx context.Context, db *gorm.DB, subjectHMAC []byte) error {
	return db.WithContext(ctx).Table("rate_limits").
		Where("rule_name = ? AND subject_hmac = ? AND request_count > 0", r.Name, subjectHMAC).
		Update("request_count", gorm.Expr("request_count - 1")).Error
}
