// Package receipt verifies the stores' signed receipts offline.
package receipt

import (
	"time"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
)

// Transaction is a completed purchase that a store has signed.
type Transaction struct {
	// ID is unique within the store, and is the same each time the purchase is restored.
	ID          string
	ProductID   api.ProductID
	PurchasedAt time.Time
}

// Verifier checks one store's receipts. An error means that the receipt is invalid.
type Verifier interface {
	VerifyReceipt(receipt api.Receipt) (Transaction, error)
}

// Verifiers holds the verifier of each configured store.
type Verifiers map[api.Store]Verifier

// VerifyReceipt checks receipt with the verifier of receipt.Store.
func (v Verifiers) VerifyReceipt(receipt api.Receipt) (Transaction, error) {
	verifier, ok := v[receipt.Store]
	if !ok {
		return Transaction{}, apierror.New(api.ErrorCodeStoreNotConfigured, "store %s is not configured", receipt.Store)
	}
	transaction, err := verifier.VerifyReceipt(receipt)
	if err != nil {
		return Transaction{}, apierror.New(api.ErrorCodeReceiptInvalid, "%v", err)
	}
	if transaction.ID == "" {
		return Transaction{}, apierror.New(api.ErrorCodeReceiptInvalid, "receipt has no transaction id")
	}
	return transaction, nil
}
