package main

import (
	"bufio"
	"encoding/json"
	"errors"
	"net/http"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

// serverProcess is `entente serve` in a child process.
type serverProcess struct {
	t       *testing.T
	process *os.Process
	// url and metricsURL are set once listening is closed.
	url        string
	metricsURL string
	listening  chan struct{}
	exited     chan struct{}
}

func (i *installation) startServer() *serverProcess {
	i.t.Helper()
	process := i.spawnServer()
	process.waitUntilListening()
	return process
}

// spawnServer returns before the process listens.
func (i *installation) spawnServer() *serverProcess {
	i.t.Helper()
	command := i.newCommand("serve")
	logs, err := command.StderrPipe()
	require.NoError(i.t, err)
	require.NoError(i.t, command.Start())

	process := &serverProcess{t: i.t, process: command.Process, listening: make(chan struct{}), exited: make(chan struct{})}
	go func() {
		defer close(process.exited)
		lines := bufio.NewScanner(logs)
		for lines.Scan() {
			process.handleLogLine(lines.Text())
		}
		i.t.Log("server process ended:", errors.Join(lines.Err(), command.Wait()))
	}()
	// The end of the test cancels the command's context, which kills the process.
	i.t.Cleanup(func() { <-process.exited })
	return process
}

func (p *serverProcess) handleLogLine(line string) {
	assert.NotContains(p.t, line, "DATA RACE")
	var entry struct{ Level, Msg, Listener, Address string }
	if err := json.Unmarshal([]byte(line), &entry); err != nil || entry.Level != "INFO" {
		p.t.Log(line)
	}
	if entry.Msg != "listening" {
		return
	}
	if entry.Listener == "metrics" {
		p.metricsURL = "http://" + entry.Address
	} else {
		p.url = "http://" + entry.Address
	}
	if p.url != "" && p.metricsURL != "" {
		close(p.listening)
	}
}

func (p *serverProcess) waitUntilListening() {
	p.t.Helper()
	select {
	case <-p.listening:
	case <-p.exited:
		p.t.Fatal("the server process ended before it listened")
	}
}

// kill sends SIGKILL and waits for the end of the process.
func (p *serverProcess) kill() {
	p.t.Helper()
	require.NoError(p.t, p.process.Kill())
	<-p.exited
}

func (p *serverProcess) getMetrics() string {
	p.t.Helper()
	return string(testutil.NewRemoteClient(p.t, p.metricsURL, "").Get("/metrics").RequireStatus(http.StatusOK).Body)
}

// getMetric returns the value of series, which is a name with its labels, or 0 if it is absent.
func (p *serverProcess) getMetric(series string) float64 {
	p.t.Helper()
	for line := range strings.Lines(p.getMetrics()) {
		if text, isMatch := strings.CutPrefix(line, series+" "); isMatch {
			value, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
			require.NoError(p.t, err)
			return value
		}
	}
	return 0
}

func (p *serverProcess) openSocket(client *testutil.Client) *websocket.Conn {
	p.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"entente.v1", "bearer." + client.AccessToken}}
	socket, response, err := dialer.Dial(strings.Replace(p.url, "http", "ws", 1)+"/sync/socket", nil)
	require.NoError(p.t, err)
	require.NoError(p.t, response.Body.Close())
	p.t.Cleanup(func() { assert.NoError(p.t, socket.Close()) })
	require.NoError(p.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket
}

// readUntilAnnounced returns nil once socket has announced entityName, or else the read error.
func readUntilAnnounced(socket *websocket.Conn, entityName string) error {
	for {
		var message struct{ Entities []string }
		if err := socket.ReadJSON(&message); err != nil {
			return err
		}
		if slices.Contains(message.Entities, entityName) {
			return nil
		}
	}
}
