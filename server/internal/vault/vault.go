// Package vault stores one encrypted vault for each account, with optimistic concurrency control.
package vault

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteskiff/server/api"
	"siteskiff/server/internal/account"
	"siteskiff/server/internal/apierror"
)

type vault struct {
	AccountID            uuid.UUID `gorm:"primaryKey"`
	Version              int64
	Ciphertext           []byte
	Nonce                []byte
	Salt                 []byte
	KDFMemoryKiB         int `gorm:"column:kdf_memory_kib"`
	KDFIterations        int
	WrappedKeyByPassword []byte
	WrappedKeyByRecovery []byte
	UpdatedAt            time.Time
}

// Service reads and writes vaults.
type Service struct {
	db       *gorm.DB
	accounts *account.Service
}

// NewService returns a Service that reads tiers from accounts.
func NewService(db *gorm.DB, accounts *account.Service) *Service {
	return &Service{db: db, accounts: accounts}
}

// GetVault returns the account's vault on any tier, so that a downgrade locks nobody out.
func (s *Service) GetVault(ctx context.Context, accountID uuid.UUID) (api.Vault, error) {
	var row vault
	err := s.db.WithContext(ctx).Take(&row, "account_id = ?", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Vault{}, apierror.New(api.ErrorCodeVaultNotFound, "account has no vault")
	}
	if err != nil {
		return api.Vault{}, fmt.Errorf("read vault: %w", err)
	}
	return api.Vault{
		Version:              row.Version,
		Ciphertext:           row.Ciphertext,
		Nonce:                row.Nonce,
		Salt:                 row.Salt,
		KdfParams:            api.KdfParams{MemKiB: row.KDFMemoryKiB, Iterations: row.KDFIterations},
		WrappedKeyByPassword: row.WrappedKeyByPassword,
		WrappedKeyByRecovery: row.WrappedKeyByRecovery,
		UpdatedAt:            row.UpdatedAt.UTC(),
	}, nil
}

// GetVersion returns the version of the account's vault, or 0 if it has none.
func (s *Service) GetVersion(ctx context.Context, accountID uuid.UUID) (version int64, err error) {
	err = s.db.WithContext(ctx).Model(&vault{}).Select("version").Where("account_id = ?", accountID).Scan(&version).Error
	return version, err
}

// PutVault stores write as version write.ExpectedVersion + 1. The version check and the write are one statement, so
// exactly one of any concurrent writes at a version succeeds.
func (s *Service) PutVault(ctx context.Context, accountID uuid.UUID, write api.VaultWrite) (api.VaultRevision, error) {
	owner, err := s.accounts.GetAccount(ctx, accountID)
	if err != nil {
		return api.VaultRevision{}, err
	}
	if owner.Tier == api.TierFree {
		return api.VaultRevision{}, apierror.New(api.ErrorCodeTierRequired, "writing a vault needs tier personal or pro")
	}

	row := vault{
		AccountID:            accountID,
		Version:              write.ExpectedVersion + 1,
		Ciphertext:           write.Ciphertext,
		Nonce:                write.Nonce,
		Salt:                 write.Salt,
		KDFMemoryKiB:         write.KdfParams.MemKiB,
		KDFIterations:        write.KdfParams.Iterations,
		WrappedKeyByPassword: write.WrappedKeyByPassword,
		WrappedKeyByRecovery: write.WrappedKeyByRecovery,
	}
	var result *gorm.DB
	if write.ExpectedVersion == 0 {
		result = s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	} else {
		result = s.db.WithContext(ctx).Select("*").Where("version = ?", write.ExpectedVersion).Updates(&row)
	}
	if result.Error != nil {
		return api.VaultRevision{}, fmt.Errorf("write vault: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return api.VaultRevision{}, apierror.New(api.ErrorCodeVersionConflict,
			"expectedVersion %d is not the stored version", write.ExpectedVersion)
	}
	return api.VaultRevision{Version: row.Version, UpdatedAt: row.UpdatedAt.UTC()}, nil
}
