package test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

const maxBodyBytes = 4 << 20

// overrideVaultFields returns a valid body that creates a vault, changed by overrides.
func overrideVaultFields(t *testing.T, overrides fields) (body fields) {
	require.NoError(t, json.Unmarshal(mustSucceed(json.Marshal(createVaultWrite(0, "first"))), &body))
	maps.Copy(body, overrides)
	return body
}

// encodeLargeVaultWrite returns a valid body of exactly bodyBytes that is almost entirely ciphertext.
func encodeLargeVaultWrite(bodyBytes int) (body, ciphertext []byte) {
	ciphertext = bytes.Repeat([]byte{0, 127, 255}, (bodyBytes-1024)/4)
	body = mustSucceed(json.Marshal(createVaultWrite(0, string(ciphertext))))
	return append(body, bytes.Repeat([]byte(" "), bodyBytes-len(body))...), ciphertext
}

func TestMissingVaultIsNotFound(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	assertFailure(t, http.StatusNotFound, api.ErrorCodeVaultNotFound, user.send(http.MethodGet, "/vault", nil))
}

func TestExpectedVersionZeroCreatesVersionOne(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)

	revision := decodeSuccess[api.VaultRevision](t, user.putVault(0, "first"))

	assert.EqualValues(t, 1, revision.Version)
	assert.Equal(t, "first", string(user.getVault().Ciphertext))
}

func TestWriteReplacesEveryField(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)
	user.storeVault(0, "first")
	write := api.VaultWrite{
		ExpectedVersion:      1,
		Ciphertext:           []byte{0, 255, 1},
		Nonce:                []byte{2},
		Salt:                 []byte{3},
		KdfParams:            api.KdfParams{MemKiB: 131072, Iterations: 3},
		WrappedKeyByPassword: []byte{4},
		WrappedKeyByRecovery: []byte{5},
	}

	revision := decodeSuccess[api.VaultRevision](t, user.send(http.MethodPut, "/vault", write))

	expected := api.Vault{
		Version:              2,
		UpdatedAt:            revision.UpdatedAt,
		Ciphertext:           write.Ciphertext,
		Nonce:                write.Nonce,
		Salt:                 write.Salt,
		KdfParams:            write.KdfParams,
		WrappedKeyByPassword: write.WrappedKeyByPassword,
		WrappedKeyByRecovery: write.WrappedKeyByRecovery,
	}
	assert.Equal(t, expected, user.getVault())
}

func TestAccountWithAVaultHasSyncEnabled(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)

	user.storeVault(0, "first")

	assert.True(t, user.getAccount().SyncEnabled)
}

func TestWriteAtAnotherVersionConflictsAndChangesNothing(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)
	user.storeVault(0, "first")
	user.storeVault(1, "second")
	expected := user.getVault()

	for _, expectedVersion := range []int64{0, 1, 3} {
		assertFailure(t, http.StatusConflict, api.ErrorCodeVersionConflict, user.putVault(expectedVersion, "stale"))
	}

	assert.Equal(t, expected, user.getVault())
}

func TestReplacingAMissingVaultConflicts(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)

	assertFailure(t, http.StatusConflict, api.ErrorCodeVersionConflict, user.putVault(1, "second"))
}

func TestExactlyOneOfFiftyConcurrentWritesWins(t *testing.T) {
	server := startServer(t)
	user := server.signInWithPersonalTier(userEmail)
	clients := []client{user, user.withServer(server.startReplica())}

	for expectedVersion := range int64(2) {
		t.Run(fmt.Sprint("version ", expectedVersion), func(t *testing.T) {
			responses := runConcurrently(50, func(index int) response {
				return clients[index%2].putVault(expectedVersion, strconv.Itoa(index))
			})

			assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeVersionConflict: 49}, countErrorCodes(responses))
			successIndex := slices.IndexFunc(responses, func(r response) bool { return r.status == http.StatusOK })
			assert.Equal(t, strconv.Itoa(successIndex), string(user.getVault().Ciphertext))
		})
	}
}

func TestUserCannotReadAnotherUsersVault(t *testing.T) {
	server := startServer(t)
	server.signInWithPersonalTier(otherEmail).storeVault(0, "other")

	actual := server.signInWithPersonalTier(userEmail).send(http.MethodGet, "/vault", nil)

	assertFailure(t, http.StatusNotFound, api.ErrorCodeVaultNotFound, actual)
}

func TestUserCannotWriteAnotherUsersVault(t *testing.T) {
	server := startServer(t)
	user, otherUser := server.signInWithPersonalTier(userEmail), server.signInWithPersonalTier(otherEmail)
	user.storeVault(0, "own")
	otherUser.storeVault(0, "other")
	expected := otherUser.getVault()

	body := overrideVaultFields(t, fields{"expectedVersion": 1, "accountId": otherUser.session.Account.ID})
	require.Equal(t, http.StatusOK, user.send(http.MethodPut, "/vault", body).status)

	assert.Equal(t, expected, otherUser.getVault())
}

func TestFreeTierCannotWrite(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	assertFailure(t, http.StatusForbidden, api.ErrorCodeTierRequired, user.putVault(0, "first"))
}

func TestDowngradeMakesTheVaultReadOnly(t *testing.T) {
	server := startServer(t)
	user := server.signInWithPersonalTier(userEmail)
	user.storeVault(0, "first")

	server.executeSQL("UPDATE accounts SET tier = 'free'")

	assertFailure(t, http.StatusForbidden, api.ErrorCodeTierRequired, user.putVault(1, "second"))
	assert.Equal(t, "first", string(user.getVault().Ciphertext))
}

func TestBodyOfExactlyFourMiBIsStored(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)
	body, ciphertext := encodeLargeVaultWrite(maxBodyBytes)

	require.Equal(t, http.StatusOK, user.send(http.MethodPut, "/vault", body).status)

	assert.True(t, bytes.Equal(ciphertext, user.getVault().Ciphertext))
}

func TestBodyOverFourMiBIsRejected(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)
	body, _ := encodeLargeVaultWrite(maxBodyBytes + 1)

	actual := user.send(http.MethodPut, "/vault", body)

	assertFailure(t, http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge, actual)
}

func TestMalformedVaultFieldsAreNamed(t *testing.T) {
	user := startServer(t).signInWithPersonalTier(userEmail)
	testCases := map[string]struct {
		overrides      fields
		expectedFields []string
	}{
		"not base64":         {fields{"ciphertext": "not base64"}, []string{"ciphertext"}},
		"unpadded base64":    {fields{"nonce": "AAAAAA"}, []string{"nonce"}},
		"empty":              {fields{"ciphertext": ""}, []string{"ciphertext"}},
		"null":               {fields{"wrappedKeyByRecovery": nil}, []string{"wrappedKeyByRecovery"}},
		"too long":           {fields{"salt": make([]byte, 100)}, []string{"salt"}},
		"nested and missing": {fields{"kdfParams": fields{"iterations": 5}}, []string{"kdfParams.memKiB"}},
		"fractional":         {fields{"expectedVersion": 0.5}, []string{"expectedVersion"}},
		"several":            {fields{"salt": 1, "expectedVersion": -1}, []string{"salt", "expectedVersion"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := user.send(http.MethodPut, "/vault", overrideVaultFields(t, testCase.overrides))

			assertFailure(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest, actual)
			assert.ElementsMatch(t, testCase.expectedFields, actual.failure.Fields)
		})
	}
}
