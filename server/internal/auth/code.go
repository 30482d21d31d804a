package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteskiff/server/api"
	"siteskiff/server/internal/account"
	"siteskiff/server/internal/apierror"
	"siteskiff/server/internal/ratelimit"
)

const (
	// CodeLifetime is how long a sign-in code is valid.
	CodeLifetime = 10 * time.Minute

	maxAttemptsPerCode = 5
	storeResultTimeout = 5 * time.Second
)

var (
	hourlyCodesPerAddress    = ratelimit.Rule{Name: "hourlyCodesPerAddress", MaxCount: 50, Window: time.Hour}
	hourlyCodesPerEmail      = ratelimit.Rule{Name: "hourlyCodesPerEmail", MaxCount: 5, Window: time.Hour}
	dailyCodesPerEmail       = ratelimit.Rule{Name: "dailyCodesPerEmail", MaxCount: 20, Window: 24 * time.Hour}
	hourlyAttemptsPerAddress = ratelimit.Rule{Name: "hourlyAttemptsPerAddress", MaxCount: 100, Window: time.Hour}
	hourlyAttemptsPerEmail   = ratelimit.Rule{Name: "hourlyAttemptsPerEmail", MaxCount: 15, Window: time.Hour}

	errCodeIncorrect   = apierror.New(api.ErrorCodeCodeIncorrect, "code is incorrect")
	errCodeExpired     = apierror.New(api.ErrorCodeCodeExpired, "email has no usable code; request a new one")
	errMailUnavailable = apierror.New(api.ErrorCodeMailUnavailable, "the mail server did not accept the message")
)

type signInCode struct {
	EmailHMAC    []byte `gorm:"primaryKey"`
	CodeHMAC     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode mails a new code to email, which replaces any earlier one once the mail server accepts it. It does not
// read accounts, so neither its result nor its duration reveals whether email has one.
func (s *Service) RequestCode(ctx context.Context, email string, language api.Language, clientAddress string) error {
	email = strings.ToLower(email)
	if err := s.countRequest(ctx, clientAddress, hourlyCodesPerAddress); err != nil {
		return err
	}
	if err := s.countRequest(ctx, email, hourlyCodesPerEmail, dailyCodesPerEmail); err != nil {
		return err
	}

	code, err := generateCode()
	if err != nil {
		return err
	}
	sendErr := s.mailer.SendCode(ctx, email, code, language)

	// A slow mail server can outlast the deadline of ctx, and its result must still be stored.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storeResultTimeout)
	defer cancel()
	emailHMAC := computeHMAC(s.subjectKey, email)
	if sendErr != nil {
		// Without the refund, retries during a mail outage would lock the user out after it ends.
		err = errors.Join(sendErr,
			hourlyCodesPerEmail.RefundRequest(ctx, s.db, emailHMAC),
			dailyCodesPerEmail.RefundRequest(ctx, s.db, emailHMAC))
		s.logger.ErrorContext(ctx, "sending a sign-in code failed", "error", err)
		return errMailUnavailable
	}
	row := signInCode{EmailHMAC: emailHMAC, CodeHMAC: s.hashCode(email, code), ExpiresAt: time.Now().Add(CodeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// VerifyCode consumes the code of email and returns a new session, creating the account if it is new.
func (s *Service) VerifyCode(ctx context.Context, email, code, clientAddress string) (api.Session, error) {
	email = strings.ToLower(email)
	if err := s.countRequest(ctx, clientAddress, hourlyAttemptsPerAddress); err != nil {
		return api.Session{}, err
	}
	if err := s.countRequest(ctx, email, hourlyAttemptsPerEmail); err != nil {
		return api.Session{}, err
	}
	stored, err := s.reserveAttempt(ctx, email)
	if err != nil {
		return api.Session{}, err
	}
	if !hmac.Equal(stored.CodeHMAC, s.hashCode(email, code)) {
		return api.Session{}, errCodeIncorrect
	}

	var session api.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err = consumeCode(tx, stored); err != nil {
			return err
		}
		if session.Account, err = account.NewService(tx).FindOrCreateAccount(ctx, email); err != nil {
			return err
		}
		session.Token, err = s.createSession(tx, session.Account.ID)
		return err
	})
	return session, err
}

// reserveAttempt counts an attempt and reads the code in one statement, so that concurrent guesses cannot exceed
// maxAttemptsPerCode.
func (s *Service) reserveAttempt(ctx context.Context, email string) (signInCode, error) {
	var stored signInCode
	result := s.db.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("email_hmac = ?", computeHMAC(s.subjectKey, email)).
		Where("attempt_count < ? AND expires_at > now()", maxAttemptsPerCode).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return signInCode{}, fmt.Errorf("count attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return signInCode{}, errCodeExpired
	}
	return stored, nil
}

// consumeCode fails if a concurrent request has used or replaced stored.
func consumeCode(tx *gorm.DB, stored signInCode) error {
	result := tx.Where("email_hmac = ? AND code_hmac = ?", stored.EmailHMAC, stored.CodeHMAC).Delete(&signInCode{})
	if result.Error != nil {
		return fmt.Errorf("delete code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errCodeExpired
	}
	return nil
}

// countRequest stops at the first of rules that refuses, so a refused request does not count against later ones.
func (s *Service) countRequest(ctx context.Context, subject string, rules ...ratelimit.Rule) error {
	for _, rule := range rules {
		if err := rule.CountRequest(ctx, s.db, computeHMAC(s.subjectKey, subject)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) hashCode(email, code string) []byte {
	return computeHMAC(s.codeKey, code+" "+email)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
