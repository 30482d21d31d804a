package receipt

import (
	"crypto"
	"crypto/rsa"
	"crypto/sha1" //nolint:gosec // Google Play signs purchase data with SHA1withRSA.
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"siteskiff/server/api"
)

// googlePlayStatePurchased is the value in the signed JSON, which differs from Purchase.PurchaseState.PURCHASED.
const googlePlayStatePurchased = 0

// googlePlayPurchase is the part of Purchase.getOriginalJson() that is checked.
type googlePlayPurchase struct {
	// PurchaseToken identifies the purchase; orderId is absent when a promo code is redeemed.
	PurchaseToken  string        `json:"purchaseToken"`
	PackageName    string        `json:"packageName"`
	ProductID      api.ProductID `json:"productId"`
	PurchaseState  *int          `json:"purchaseState"`
	PurchaseTimeMs int64         `json:"purchaseTime"`
}

// GooglePlayVerifier verifies Google Play's signed purchase data.
type GooglePlayVerifier struct {
	packageName string
	publicKey   *rsa.PublicKey
}

// NewGooglePlayVerifier takes the app's licensing key as the Play Console shows it: an RSA public key in base64.
func NewGooglePlayVerifier(packageName, publicKeyBase64 string) (*GooglePlayVerifier, error) {
	der, err := base64.StdEncoding.DecodeString(publicKeyBase64)
	if err != nil {
		return nil, fmt.Errorf("decode public key: %w", err)
	}
	publicKey, err := x509.ParsePKIXPublicKey(der)
	if err != nil {
		return nil, fmt.Errorf("parse public key: %w", err)
	}
	rsaKey, ok := publicKey.(*rsa.PublicKey)
	if !ok {
		return nil, fmt.Errorf("public key is %T, expected RSA", publicKey)
	}
	return &GooglePlayVerifier{packageName: packageName, publicKey: rsaKey}, nil
}

// VerifyReceipt implements Verifier.
func (v *GooglePlayVerifier) VerifyReceipt(receipt api.Receipt) (Transaction, error) {
	signature, err := base64.StdEncoding.DecodeString(receipt.Signature)
	if err != nil {
		return Transaction{}, fmt.Errorf("decode signature: %w", err)
	}
	digest := sha1.Sum([]byte(receipt.SignedData)) //nolint:gosec // Google Play chooses the algorithm.
	if err := rsa.VerifyPKCS1v15(v.publicKey, crypto.SHA1, digest[:], signature); err != nil {
		return Transaction{}, fmt.Errorf("verify signature: %w", err)
	}

	var purchase googlePlayPurchase
	if err := json.Unmarshal([]byte(receipt.SignedData), &purchase); err != nil {
		return Transaction{}, fmt.Errorf("parse signedData: %w", err)
	}
	if purchase.PackageName != v.packageName {
		return Transaction{}, fmt.Errorf("packageName is %q, expected %q", purchase.PackageName, v.packageName)
	}
	if purchase.PurchaseState == nil || *purchase.PurchaseState != googlePlayStatePurchased {
		return Transaction{}, errors.New("purchaseState is not 0 (purchased)")
	}
	return Transaction{
		ID:          purchase.PurchaseToken,
		ProductID:   purchase.ProductID,
		PurchasedAt: time.UnixMilli(purchase.PurchaseTimeMs),
	}, nil
}
