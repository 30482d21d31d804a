package main

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"siteskiff/server/api"
	"siteskiff/server/internal/receipt"
)

type printingMailer struct{}

func (printingMailer) SendCode(_ context.Context, email, code string, _ api.Language) error {
	return printJSON(map[string]string{"email": email, "code": code})
}

// fakeVerifier accepts the fake billing's receipts, whose signedData is unsigned JSON.
type fakeVerifier struct{}

func (fakeVerifier) VerifyReceipt(fakeReceipt api.Receipt) (receipt.Transaction, error) {
	var purchase struct {
		ProductID     api.ProductID `json:"productId"`
		TransactionID string        `json:"transactionId"`
	}
	if err := json.Unmarshal([]byte(fakeReceipt.SignedData), &purchase); err != nil {
		return receipt.Transaction{}, fmt.Errorf("parse signedData: %w", err)
	}
	return receipt.Transaction{ID: purchase.TransactionID, ProductID: purchase.ProductID, PurchasedAt: time.Now()}, nil
}
