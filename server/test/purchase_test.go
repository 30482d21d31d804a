package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

type invalidReceiptCase struct {
	receipt        api.Receipt
	expectedReason string
}

func assertReceiptsRejected(t *testing.T, testCases map[string]invalidReceiptCase) {
	user := startServer(t).signIn(userEmail)
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := user.verifyPurchase(testCase.receipt)

			assertFailure(t, http.StatusUnprocessableEntity, api.ErrorCodeReceiptInvalid, actual)
			assert.Contains(t, actual.failure.Message, testCase.expectedReason)
			assert.Equal(t, api.TierFree, user.getAccount().Tier)
		})
	}
}

func TestAppStoreReceiptSetsTheTier(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	account := decodeSuccess[api.Account](t, user.verifyPurchase(appStoreChain.signReceipt(nil)))

	assert.Equal(t, api.TierPro, account.Tier)
	assert.Equal(t, purchaseTime, account.PurchasedAt.UTC())
}

func TestGooglePlayReceiptSetsTheTier(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	account := decodeSuccess[api.Account](t, user.verifyPurchase(signGooglePlayReceipt(nil)))

	assert.Equal(t, api.TierPersonal, account.Tier)
	assert.Equal(t, purchaseTime, account.PurchasedAt.UTC())
}

func TestTierInTheRequestIsIgnored(t *testing.T) {
	user := startServer(t).signIn(userEmail)
	receipt := signGooglePlayReceipt(nil)

	user.send(http.MethodPost, "/purchase/verify",
		fields{"store": receipt.Store, "signedData": receipt.SignedData, "signature": receipt.Signature, "tier": "pro"})

	assert.Equal(t, api.TierPersonal, user.getAccount().Tier)
}

func TestAppStoreReceiptWithWrongContentIsRejected(t *testing.T) {
	signReceipt := appStoreChain.signReceipt
	assertReceiptsRejected(t, map[string]invalidReceiptCase{
		"another app":       {signReceipt(fields{"bundleId": "test.example.app"}), "bundleId"},
		"unknown product":   {signReceipt(fields{"productId": "com.siteskiff.app.other"}), "productId"},
		"sandbox":           {signReceipt(fields{"environment": "Sandbox"}), "environment"},
		"consumable":        {signReceipt(fields{"type": "Consumable"}), "type"},
		"refunded":          {signReceipt(fields{"revocationDate": purchaseTime.UnixMilli()}), "refunded"},
		"no transaction id": {signReceipt(fields{"originalTransactionId": ""}), "transaction id"},
	})
}

func TestAppStoreReceiptWithAWrongSignerIsRejected(t *testing.T) {
	otherRootChain := createChain(issueCertificate(nil, true, nil), appleIntermediateMarker, appleLeafMarker)
	otherKeyChain := certificateChain{
		{appStoreChain[0].certificate, otherRootChain[0].privateKey}, appStoreChain[1], appleRoot,
	}
	lateSignature := fields{"signedDate": purchaseTime.AddDate(1, 0, 0).UnixMilli()}
	assertReceiptsRejected(t, map[string]invalidReceiptCase{
		"another root":           {otherRootChain.signReceipt(nil), "unknown authority"},
		"another key":            {otherKeyChain.signReceipt(nil), "signature"},
		"no leaf marker":         {createChain(appleRoot, appleIntermediateMarker, nil).signReceipt(nil), "marker"},
		"no intermediate marker": {createChain(appleRoot, nil, appleLeafMarker).signReceipt(nil), "marker"},
		"incomplete chain":       {appStoreChain[:1].signReceipt(nil), "x5c"},
		"signed after expiry":    {appStoreChain.signReceipt(lateSignature), "expired"},
		"fake billing receipt": {
			api.Receipt{Store: api.StoreAppStore, SignedData: `{"productId":"com.siteskiff.app.pro","transactionId":"1"}`},
			"malformed",
		},
	})
}

func TestInvalidGooglePlayReceiptIsRejected(t *testing.T) {
	edited, unsigned := signGooglePlayReceipt(nil), signGooglePlayReceipt(nil)
	edited.SignedData = strings.Replace(edited.SignedData, "app.personal", "app.pro", 1)
	unsigned.Signature = ""
	assertReceiptsRejected(t, map[string]invalidReceiptCase{
		"edited":          {edited, "signature"},
		"unsigned":        {unsigned, "signature"},
		"another app":     {signGooglePlayReceipt(fields{"packageName": "test.example.app"}), "packageName"},
		"unknown product": {signGooglePlayReceipt(fields{"productId": "com.siteskiff.app.other"}), "productId"},
		"cancelled":       {signGooglePlayReceipt(fields{"purchaseState": 1}), "purchaseState"},
		"pending":         {signGooglePlayReceipt(fields{"purchaseState": 4}), "purchaseState"},
		"no state":        {signGooglePlayReceipt(fields{"purchaseState": nil}), "purchaseState"},
		"no token":        {signGooglePlayReceipt(fields{"purchaseToken": ""}), "transaction id"},
	})
}

func TestSandboxReceiptIsAcceptedWhenConfigured(t *testing.T) {
	user := startServer(t, "APP_STORE_ENVIRONMENTS=Production,Sandbox").signIn(userEmail)

	user.verifyPurchase(appStoreChain.signReceipt(fields{"environment": "Sandbox"}))

	assert.Equal(t, api.TierPro, user.getAccount().Tier)
}

func TestUnconfiguredStoreRefuses(t *testing.T) {
	user := startServer(t, "APP_STORE_ROOT_CERTIFICATE_FILE=", "GOOGLE_PLAY_PUBLIC_KEY=").signIn(userEmail)

	for _, receipt := range []api.Receipt{appStoreChain.signReceipt(nil), signGooglePlayReceipt(nil)} {
		assertFailure(t, http.StatusServiceUnavailable, api.ErrorCodeStoreNotConfigured, user.verifyPurchase(receipt))
	}
}

func TestRepeatedReceiptChangesNothing(t *testing.T) {
	user := startServer(t).signIn(userEmail)
	receipt := appStoreChain.signReceipt(nil)
	expected := decodeSuccess[api.Account](t, user.verifyPurchase(receipt))

	assert.Equal(t, expected, decodeSuccess[api.Account](t, user.verifyPurchase(receipt)))
}

func TestRepeatedReceiptDoesNotRestoreAWithdrawnTier(t *testing.T) {
	server := startServer(t)
	user := server.signIn(userEmail)
	receipt := appStoreChain.signReceipt(nil)
	require.Equal(t, http.StatusOK, user.verifyPurchase(receipt).status)
	server.executeSQL("UPDATE accounts SET tier = 'free'")

	assert.Equal(t, api.TierFree, decodeSuccess[api.Account](t, user.verifyPurchase(receipt)).Tier)
}

func TestNewPurchaseRaisesAWithdrawnTier(t *testing.T) {
	server := startServer(t)
	user := server.signInWithPersonalTier(userEmail)
	server.executeSQL("UPDATE accounts SET tier = 'free'")

	assert.Equal(t, api.TierPersonal, user.buyProduct(api.ProductIDPersonal).Tier)
}

func TestProRaisesPersonal(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)

	assert.Equal(t, api.TierPro, user.buyProduct(api.ProductIDPro).Tier)
}

func TestPersonalDoesNotLowerPro(t *testing.T) {
	user := startServer(t).signIn(userEmail)
	user.buyProduct(api.ProductIDPro)

	assert.Equal(t, api.TierPro, user.buyProduct(api.ProductIDPersonal).Tier)
}

func TestRestoredTransactionCannotMoveToAnotherAccount(t *testing.T) {
	server := startServer(t)
	server.signIn(otherEmail).verifyPurchase(appStoreChain.signReceipt(nil))
	user := server.signIn(userEmail)

	actual := user.verifyPurchase(appStoreChain.signReceipt(fields{"transactionId": "2000000000000002"}))

	assertFailure(t, http.StatusConflict, api.ErrorCodePurchaseClaimed, actual)
	assert.Equal(t, api.TierFree, user.getAccount().Tier)
}

func TestExactlyOneOfConcurrentAccountsClaimsATransaction(t *testing.T) {
	server := startServer(t)
	users := runConcurrently(10, func(index int) client { return server.signIn(fmt.Sprintf("user%d@example.test", index)) })
	receipt := signGooglePlayReceipt(nil)

	responses := runConcurrently(len(users), func(index int) response { return users[index].verifyPurchase(receipt) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodePurchaseClaimed: 9}, countErrorCodes(responses))
}

func TestDeletedAccountsTransactionCanBeRestored(t *testing.T) {
	server := startServer(t)
	receipt := appStoreChain.signReceipt(nil)
	previousOwner := server.signIn(otherEmail)
	require.Equal(t, http.StatusOK, previousOwner.verifyPurchase(receipt).status)
	previousOwner.send(http.MethodDelete, "/account", nil)

	account := decodeSuccess[api.Account](t, server.signIn(userEmail).verifyPurchase(receipt))

	assert.Equal(t, api.TierPro, account.Tier)
}
