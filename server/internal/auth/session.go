package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
)

const sessionLifetime = 365 * 24 * time.Hour

// ErrUnauthorized reports a token that is missing, invalid, expired or revoked.
var ErrUnauthorized = apierror.New(api.ErrorCodeUnauthorized, "token is missing, invalid, expired or revoked")

// Session is one signed-in device. Its token is valid only while its row exists.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// AuthenticateToken returns the active session of token, or ErrUnauthorized.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, ErrUnauthorized
	}

	var session Session
	err = s.db.WithContext(ctx).Take(&session, "id = ? AND expires_at > now()", claims.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// RevokeSession signs session out.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Delete(&session).Error
}

// RevokeOtherSessions signs out every session of the account except session.
func (s *Service) RevokeOtherSessions(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "account_id = ? AND id <> ?", session.AccountID, session.ID).Error
}

func (s *Service) createSession(tx *gorm.DB, accountID uuid.UUID) (token string, err error) {
	session := Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: time.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   accountID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.tokenKey)
}
