package main

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxy forwards TCP connections to a shared service, so that a test can cut only its own.
type proxy struct {
	address       string
	targetNetwork string
	targetAddress string
	testContext   context.Context

	mutex sync.Mutex
	// upContext is cancelled while the proxy is down.
	upContext context.Context
	cancelUp  context.CancelFunc
}

func startProxy(t *testing.T, targetNetwork, targetAddress string) *proxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	started := &proxy{
		address: listener.Addr().String(), targetNetwork: targetNetwork, targetAddress: targetAddress, testContext: t.Context(),
	}
	started.resume()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go started.forward(client)
		}
	}()
	return started
}

// cut closes every connection, and each new one until resume.
func (p *proxy) cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelUp()
}

func (p *proxy) resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.upContext, p.cancelUp = context.WithCancel(p.testContext)
}

// forward reports no error, because each one reaches the server under test as a closed connection.
func (p *proxy) forward(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.upContext)
	p.mutex.Unlock()
	defer cancel()
	target, err := new(net.Dialer).DialContext(ctx, p.targetNetwork, p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyUntilClosed := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyUntilClosed(target, client)
	go copyUntilClosed(client, target)
	<-ctx.Done()
}
