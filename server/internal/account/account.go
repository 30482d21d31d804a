// Package account stores accounts and the purchases that set their tiers.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
)

type account struct {
	ID          uuid.UUID
	Email       string
	Tier        api.Tier
	PurchasedAt *time.Time
}

// Service reads and changes accounts.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db, which may be a transaction.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// FindOrCreateAccount returns the account of email, which must be in lowercase. A new account is on the Free tier.
func (s *Service) FindOrCreateAccount(ctx context.Context, email string) (api.Account, error) {
	row := account{ID: uuid.New(), Email: email, Tier: api.TierFree}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return api.Account{}, fmt.Errorf("create account: %w", err)
	}
	return s.findAccount(ctx, clause.Eq{Column: "email", Value: email})
}

// GetAccount returns the account with accountID.
func (s *Service) GetAccount(ctx context.Context, accountID uuid.UUID) (api.Account, error) {
	return s.findAccount(ctx, clause.Eq{Column: "id", Value: accountID})
}

// DeleteAccount deletes the account and, by cascade, its sessions, vault and purchases.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&account{ID: accountID}).Error
}

func (s *Service) findAccount(ctx context.Context, condition clause.Eq) (api.Account, error) {
	var found api.Account
	err := s.db.WithContext(ctx).Table("accounts").
		Select("*, EXISTS (SELECT FROM vaults WHERE account_id = accounts.id) AS sync_enabled").
		Where(condition).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Account{}, apierror.New(api.ErrorCodeUnauthorized, "account was deleted")
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("read account: %w", err)
	}
	return found, nil
}
