package test

import (
	"crypto/sha256"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"siteskiff/server/api"
)

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestFirstSignInCreatesAFreeAccount(t *testing.T) {
	user := startServer(t).signIn(userEmail)

	expected := api.Account{ID: user.session.Account.ID, Email: userEmail, Tier: api.TierFree}
	assert.Equal(t, expected, user.session.Account)
	assert.Equal(t, expected, user.getAccount())
}

func TestEmailLetterCaseDoesNotMatter(t *testing.T) {
	server := startServer(t)
	expectedID := server.signIn(userEmail).session.Account.ID
	anonymous := server.createClient()

	code := anonymous.receiveCode("User@Example.test")
	session := decodeSuccess[api.Session](t, anonymous.verifyCode("USER@EXAMPLE.TEST", code))

	assert.Equal(t, expectedID, session.Account.ID)
}

func TestKnownAndUnknownEmailsGetTheSameReplies(t *testing.T) {
	server := startServer(t)
	server.signIn(userEmail)
	anonymous := server.createClient()
	collectReplies := func(email string) []response {
		replies := []response{anonymous.verifyCode(email, "123456"), anonymous.requestCode(email)}
		replies = append(replies, anonymous.verifyCode(email, getIncorrectCode(anonymous.receiveCode(email))))
		for _, reply := range replies {
			reply.header.Del("Date")
		}
		return replies
	}

	assert.Equal(t, collectReplies(userEmail), collectReplies(otherEmail))
}

func TestCodeWorksOnce(t *testing.T) {
	anonymous := startServer(t).createClient()
	code := anonymous.receiveCode(userEmail)

	responses := runConcurrently(5, func(int) response { return anonymous.verifyCode(userEmail, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeCodeExpired: 4}, countErrorCodes(responses))
}

func TestCodeWorksOnlyForItsEmail(t *testing.T) {
	anonymous := startServer(t).createClient()

	code := anonymous.receiveCode(userEmail)

	assert.Equal(t, http.StatusUnauthorized, anonymous.verifyCode(otherEmail, code).status)
}

func TestCodeIsValidWithinTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.createClient().receiveCode(userEmail)

	server.advanceClock(9 * time.Minute)

	assert.Equal(t, http.StatusOK, server.createClient().verifyCode(userEmail, code).status)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.createClient().receiveCode(userEmail)

	server.advanceClock(10 * time.Minute)

	assertFailure(t, http.StatusUnauthorized, api.ErrorCodeCodeExpired, server.createClient().verifyCode(userEmail, code))
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	anonymous := startServer(t).createClient()
	code := anonymous.receiveCode(userEmail)

	anonymous.submitIncorrectCodes(code, 4)

	assert.Equal(t, http.StatusOK, anonymous.verifyCode(userEmail, code).status)
}

func TestSixthAttemptFailsWithTheCorrectCode(t *testing.T) {
	anonymous := startServer(t).createClient()
	code := anonymous.receiveCode(userEmail)

	anonymous.submitIncorrectCodes(code, 5)

	assertFailure(t, http.StatusUnauthorized, api.ErrorCodeCodeExpired, anonymous.verifyCode(userEmail, code))
}

func TestOnlyFiveOfFiftyConcurrentGuessesAreChecked(t *testing.T) {
	server := startServer(t)
	clients := []client{server.createClient(), server.startReplica().createClient()}
	guess := getIncorrectCode(clients[0].receiveCode(userEmail))

	responses := runConcurrently(50, func(index int) response { return clients[index%2].verifyCode(userEmail, guess) })

	expected := map[api.ErrorCode]int{
		api.ErrorCodeCodeIncorrect: 5,
		api.ErrorCodeCodeExpired:   10,
		api.ErrorCodeRateLimited:   35,
	}
	assert.Equal(t, expected, countErrorCodes(responses))
}

func TestResendInvalidatesThePreviousCode(t *testing.T) {
	anonymous := startServer(t).createClient()
	previousCode := anonymous.receiveCode(userEmail)

	for anonymous.receiveCode(userEmail) == previousCode {
		t.Log("the same code was drawn twice")
	}

	assertFailure(t, http.StatusUnauthorized, api.ErrorCodeCodeIncorrect, anonymous.verifyCode(userEmail, previousCode))
}

func TestResentCodeWorksAfterTheAttemptsRanOut(t *testing.T) {
	anonymous := startServer(t).createClient()
	anonymous.submitIncorrectCodes(anonymous.receiveCode(userEmail), 5)

	code := anonymous.receiveCode(userEmail)

	assert.Equal(t, http.StatusOK, anonymous.verifyCode(userEmail, code).status)
}

func TestCodeIsStoredAsAHash(t *testing.T) {
	server := startServer(t)
	code := server.createClient().receiveCode(userEmail)

	storedHash := queryValue[[]byte](server, "SELECT code_hmac FROM sign_in_codes")

	assert.Len(t, storedHash, sha256.Size)
	assert.NotContains(t, string(storedHash), code)
}

func TestCodeDoesNotVerifyUnderAnotherSigningSecret(t *testing.T) {
	server := startServer(t)
	code := server.createClient().receiveCode(userEmail)

	server.environment = append(server.environment, "SIGNING_SECRET=fedcba9876543210fedcba9876543210")

	assert.Equal(t, http.StatusUnauthorized, server.startReplica().createClient().verifyCode(userEmail, code).status)
}

func TestMalformedSignInFieldsAreNamed(t *testing.T) {
	anonymous := startServer(t).createClient()
	testCases := map[string]struct {
		path          string
		body          fields
		expectedField string
	}{
		"missing email":       {"/auth/code", fields{}, "email"},
		"email has no domain": {"/auth/code", fields{"email": "user"}, "email"},
		"email has a header":  {"/auth/code", fields{"email": userEmail + "\r\nBcc: " + otherEmail}, "email"},
		"email has a name":    {"/auth/code", fields{"email": "User <" + userEmail + ">"}, "email"},
		"unknown language":    {"/auth/code", fields{"email": userEmail, "language": "xx"}, "language"},
		"short code":          {"/auth/verify", fields{"email": userEmail, "code": "12345"}, "code"},
		"numeric code":        {"/auth/verify", fields{"email": userEmail, "code": 123456}, "code"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := anonymous.send(http.MethodPost, testCase.path, testCase.body)

			assertFailure(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest, actual)
			assert.Equal(t, []string{testCase.expectedField}, actual.failure.Fields)
		})
	}
}

func TestKeyInAnotherLetterCaseDoesNotOverrideAValidatedField(t *testing.T) {
	server := startServer(t)

	server.createClient().send(http.MethodPost, "/auth/code", []byte(`{"email": "`+userEmail+`", "EMAIL": "invalid"}`))

	assert.Regexp(t, codePattern, server.mailServer.getLastMessage(userEmail).body)
}

func (c client) submitIncorrectCodes(correctCode string, attemptCount int) {
	for range attemptCount {
		actual := c.verifyCode(userEmail, getIncorrectCode(correctCode))
		assertFailure(c.server.t, http.StatusUnauthorized, api.ErrorCodeCodeIncorrect, actual)
	}
}
