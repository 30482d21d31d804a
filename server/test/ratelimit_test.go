package test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteskiff/server/api"
)

const trustedProxiesSetting = "TRUSTED_PROXIES=127.0.0.1/32,192.0.2.0/24"

func assertRateLimited(t *testing.T, window time.Duration, actual response) {
	t.Helper()
	assertFailure(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited, actual)
	retryAfterSeconds, err := strconv.Atoi(actual.header.Get("Retry-After"))
	require.NoError(t, err)
	assert.Positive(t, retryAfterSeconds)
	assert.LessOrEqual(t, retryAfterSeconds, int(window.Seconds()))
}

func (r *replica) createForwardedClient(forwardedFor string) client {
	return r.createClient().withHeader("X-Forwarded-For", forwardedFor)
}

func (c client) exhaustEmailLimit() {
	for range 5 {
		c.receiveCode(userEmail)
	}
}

func (c client) exhaustAddressLimit() {
	runConcurrently(50, func(index int) string { return c.receiveCode(fmt.Sprintf("user%d@example.test", index)) })
}

func TestEmailIsLimitedToFiveCodesAnHourFromAnyAddress(t *testing.T) {
	server := startServer(t, trustedProxiesSetting)

	server.createForwardedClient("203.0.113.1").exhaustEmailLimit()

	assertRateLimited(t, time.Hour, server.createForwardedClient("203.0.113.2").requestCode("USER@example.test"))
}

func TestEmailIsLimitedToTwentyCodesADay(t *testing.T) {
	server := startServer(t)

	for range 4 {
		server.createClient().exhaustEmailLimit()
		server.advanceClock(time.Hour)
	}

	assertRateLimited(t, 20*time.Hour, server.createClient().requestCode(userEmail))
}

func TestEmailLimitDoesNotAffectOtherEmails(t *testing.T) {
	anonymous := startServer(t).createClient()

	anonymous.exhaustEmailLimit()

	assert.Equal(t, http.StatusNoContent, anonymous.requestCode(otherEmail).status)
}

func TestRefusedRequestDoesNotExtendTheWindow(t *testing.T) {
	server := startServer(t)
	server.createClient().exhaustEmailLimit()
	server.advanceClock(30 * time.Minute)
	assertRateLimited(t, 30*time.Minute, server.createClient().requestCode(userEmail))

	server.advanceClock(30 * time.Minute)

	assert.Equal(t, http.StatusNoContent, server.createClient().requestCode(userEmail).status)
}

func TestResendDoesNotResetTheAttemptLimitOfAnEmail(t *testing.T) {
	anonymous := startServer(t).createClient()
	for range 3 {
		anonymous.submitIncorrectCodes(anonymous.receiveCode(userEmail), 5)
	}

	code := anonymous.receiveCode(userEmail)

	assertRateLimited(t, time.Hour, anonymous.verifyCode(userEmail, code))
}

func TestAddressIsLimitedToOneHundredAttemptsAnHour(t *testing.T) {
	anonymous := startServer(t).createClient()

	responses := runConcurrently(101, func(index int) response {
		return anonymous.verifyCode(fmt.Sprintf("user%d@example.test", index), "123456")
	})

	expected := map[api.ErrorCode]int{api.ErrorCodeCodeExpired: 100, api.ErrorCodeRateLimited: 1}
	assert.Equal(t, expected, countErrorCodes(responses))
}

func TestReplicasShareLimits(t *testing.T) {
	server := startServer(t)

	server.createClient().exhaustEmailLimit()

	assertRateLimited(t, time.Hour, server.startReplica().createClient().requestCode(userEmail))
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	server := startServer(t)

	server.createForwardedClient("203.0.113.1").exhaustAddressLimit()

	assertRateLimited(t, time.Hour, server.createForwardedClient("203.0.113.2").requestCode(userEmail))
}

func TestClientBehindTrustedProxiesIsTheLastUntrustedHop(t *testing.T) {
	server := startServer(t, trustedProxiesSetting)
	server.createForwardedClient("203.0.113.1").exhaustAddressLimit()
	expectedStatuses := map[string]int{
		"203.0.113.1":              http.StatusTooManyRequests,
		"203.0.113.1:50123":        http.StatusTooManyRequests,
		"::ffff:203.0.113.1":       http.StatusTooManyRequests,
		"203.0.113.2, 203.0.113.1": http.StatusTooManyRequests,
		"203.0.113.1, 192.0.2.7":   http.StatusTooManyRequests,
		"203.0.113.2":              http.StatusNoContent,
		"203.0.113.1, 203.0.113.2": http.StatusNoContent,
	}
	for forwardedFor, expectedStatus := range expectedStatuses {
		t.Run(forwardedFor, func(t *testing.T) {
			assert.Equal(t, expectedStatus, server.createForwardedClient(forwardedFor).requestCode(userEmail).status)
		})
	}
}

func TestIPv6ClientsAreLimitedByNetwork(t *testing.T) {
	server := startServer(t, trustedProxiesSetting)

	server.createForwardedClient("2001:db8:0:1::1").exhaustAddressLimit()

	assertRateLimited(t, time.Hour, server.createForwardedClient("2001:db8:0:1::2").requestCode(userEmail))
	assert.Equal(t, http.StatusNoContent, server.createForwardedClient("2001:db8:0:2::1").requestCode(userEmail).status)
}
