// Package safedial connects to hosts that users enter, such as IMAP servers and feeds, without
// letting them reach the server's own network.
package safedial

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const connectTimeout = 10 * time.Second

// ErrAddressNotAllowed is wrapped by the error of a dial whose resolved address is not public.
var ErrAddressNotAllowed = errors.New("address is not public and not in ALLOWED_PRIVATE_NETWORKS")

// reservedNetworks are the special-purpose ranges that netip's own predicates count as global
// unicast. The IPv6 ranges embed an IPv4 address, which may be a private one.
var reservedNetworks = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),
	netip.MustParsePrefix("100.64.0.0/10"),
	netip.MustParsePrefix("192.0.0.0/24"),
	netip.MustParsePrefix("198.18.0.0/15"),
	netip.MustParsePrefix("240.0.0.0/4"),
	netip.MustParsePrefix("::/96"),
	netip.MustParsePrefix("64:ff9b::/96"),
	netip.MustParsePrefix("64:ff9b:1::/48"),
	netip.MustParsePrefix("2001::/32"),
	netip.MustParsePrefix("2002::/16"),
	netip.MustParsePrefix("fec0::/10"),
}

// IsAllowed reports whether address is public or lies in one of allowedPrivateNetworks.
func IsAllowed(address netip.Addr, allowedPrivateNetworks []netip.Prefix) bool {
	address = address.Unmap().WithZone("")
	containsAddress := func(network netip.Prefix) bool { return network.Contains(address) }
	if slices.ContainsFunc(allowedPrivateNetworks, containsAddress) {
		return true
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !slices.ContainsFunc(reservedNetworks, containsAddress)
}

// NewDialer returns a dialer that applies IsAllowed to each resolved address just before it
// connects, so neither a DNS change nor a redirect can bypass the check. For HTTP, set its
// DialContext on a Transport that has no Proxy.
func NewDialer(allowedPrivateNetworks []netip.Prefix) *net.Dialer {
	return &net.Dialer{
		Timeout: connectTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			addressPort, err := netip.ParseAddrPort(address)
			if err != nil {
				return fmt.Errorf("parse resolved address %q: %w", address, err)
			}
			if !IsAllowed(addressPort.Addr(), allowedPrivateNetworks) {
				return fmt.Errorf("connect to %s: %w", address, ErrAddressNotAllowed)
			}
			return nil
		},
	}
}
