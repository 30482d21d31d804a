package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
	"siteskiff/server/internal/receipt"
)

var tierByProduct = map[api.ProductID]api.Tier{
	api.ProductIDPersonal: api.TierPersonal,
	api.ProductIDPro:      api.TierPro,
}

type purchase struct {
	Store         api.Store `gorm:"primaryKey"`
	TransactionID string    `gorm:"primaryKey"`
	AccountID     uuid.UUID
	ProductID     api.ProductID
	PurchasedAt   time.Time
}

// RecordPurchase assigns a verified transaction to the account, and raises the account to the product's tier.
// It never lowers the tier. A repeat changes nothing, so a receipt that was signed before its refund cannot restore
// a tier that an operator has withdrawn.
func (s *Service) RecordPurchase(
	ctx context.Context, accountID uuid.UUID, store api.Store, transaction receipt.Transaction,
) error {
	tier, ok := tierByProduct[transaction.ProductID]
	if !ok {
		return apierror.New(api.ErrorCodeReceiptInvalid, "productId %q is unknown", transaction.ProductID)
	}
	row := purchase{
		Store:         store,
		TransactionID: transaction.ID,
		AccountID:     accountID,
		ProductID:     transaction.ProductID,
		PurchasedAt:   transaction.PurchasedAt,
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if result.Error != nil {
			return fmt.Errorf("create purchase: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return checkOwner(tx, row)
		}
		return tx.Model(&account{ID: accountID}).Where("tier < ?", tier).
			Updates(account{Tier: tier, PurchasedAt: &row.PurchasedAt}).Error
	})
}

// checkOwner fails if the transaction of repeated is stored for another account.
func checkOwner(tx *gorm.DB, repeated purchase) error {
	stored := purchase{Store: repeated.Store, TransactionID: repeated.TransactionID}
	if err := tx.Take(&stored).Error; err != nil {
		return fmt.Errorf("read purchase: %w", err)
	}
	if stored.AccountID != repeated.AccountID {
		return apierror.New(api.ErrorCodePurchaseClaimed, "transaction belongs to another account")
	}
	return nil
}
