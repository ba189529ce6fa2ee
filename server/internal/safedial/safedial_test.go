package safedial_test

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/safedial"
)

func TestIsAllowedRefusesNonPublicAddresses(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1",
		"100.64.0.1", "198.18.0.1", "224.0.0.1", "255.255.255.255", "::", "::1", "fe80::1%eth0",
		"fd00::1", "::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::1",
	} {
		assert.False(t, safedial.IsAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestIsAllowedAcceptsGlobalUnicastAddresses(t *testing.T) {
	for _, address := range []string{"203.0.113.7", "::ffff:203.0.113.7", "2001:db8::1"} {
		assert.True(t, safedial.IsAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestIsAllowedAcceptsOnlyTheListedPrivateNetwork(t *testing.T) {
	networks := []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}
	assert.True(t, safedial.IsAllowed(netip.MustParseAddr("10.1.2.3"), networks))
	assert.False(t, safedial.IsAllowed(netip.MustParseAddr("10.2.2.3"), networks))
}

func startListener(t *testing.T) string {
	t.Helper()
	listener, err := (&net.ListenConfig{}).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	return listener.Addr().String()
}

func TestDialerRefusesLoopback(t *testing.T) {
	_, err := safedial.NewDialer(nil).DialContext(t.Context(), "tcp", startListener(t))
	assert.ErrorIs(t, err, safedial.ErrAddressNotAllowed)
}

func TestDialerConnectsToListedNetwork(t *testing.T) {
	dialer := safedial.NewDialer([]netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")})
	connection, err := dialer.DialContext(t.Context(), "tcp", startListener(t))
	require.NoError(t, err)
	assert.NoError(t, connection.Close())
}
