package httpapi

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// ipv6ClientPrefixBits is the size of the network within which one IPv6 client can choose its address.
const ipv6ClientPrefixBits = 64

// getClientAddress returns the client's identity for rate limits. It reads X-Forwarded-For from the right and stops
// at the first hop that is not a trusted proxy. Fiber's c.IP takes the leftmost entry, which the client controls.
func (h *handlers) getClientAddress(c *fiber.Ctx) string {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, hop := range slices.Backward(strings.Split(string(forwardedFor), ",")) {
		hopAddress, err := parseHop(strings.TrimSpace(hop))
		if err != nil || !h.isTrustedProxy(address) {
			break
		}
		address = hopAddress.Unmap()
	}

	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}

// parseHop also accepts "203.0.113.1:50123", since some proxies append the client's port.
func parseHop(hop string) (netip.Addr, error) {
	if addressPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}

func (h *handlers) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(h.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
