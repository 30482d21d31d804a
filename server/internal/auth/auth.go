// Package auth signs users in with emailed codes and manages their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"siteskiff/server/api"
)

// Mailer delivers sign-in codes. Its errors are logged, so they must not contain the email or the code.
type Mailer interface {
	SendCode(ctx context.Context, email, code string, language api.Language) error
}

// Service issues and checks sign-in codes and session tokens.
type Service struct {
	db     *gorm.DB
	mailer Mailer
	logger *slog.Logger

	tokenKey   []byte
	codeKey    []byte
	subjectKey []byte
}

// NewService derives one key for each purpose from signingSecret.
func NewService(db *gorm.DB, mailer Mailer, signingSecret string, logger *slog.Logger) *Service {
	return &Service{
		db:         db,
		mailer:     mailer,
		logger:     logger,
		tokenKey:   computeHMAC([]byte(signingSecret), "session token"),
		codeKey:    computeHMAC([]byte(signingSecret), "sign-in code"),
		subjectKey: computeHMAC([]byte(signingSecret), "email or client address"),
	}
}

// DeleteExpiredRows deletes the codes, rate limit counters and sessions that have expired.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	for _, table := range []string{"sign_in_codes", "rate_limits", "sessions"} {
		if err := s.db.WithContext(ctx).Table(table).Where("expires_at <= now()").Delete(nil).Error; err != nil {
			return fmt.Errorf("delete expired %s: %w", table, err)
		}
	}
	return nil
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
