package main

import (
	"bufio"
	"crypto/rand"
	"encoding/json"
	"errors"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

// runMainVariable makes the test binary run main instead of the tests.
const runMainVariable = "ENTENTE_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// serverProcess is `entente serve` in a child process, as a second instance on the test database.
type serverProcess struct {
	*os.Process
	url string
	// exited is closed when the process has ended.
	exited chan struct{}
}

func startServerProcess(t *testing.T, smtpURL string) *serverProcess {
	t.Helper()
	settings := testutil.GetServer(t).Config
	executablePath, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executablePath, "serve")
	command.Env = append(os.Environ(), runMainVariable+"=1", "LISTEN_ADDRESS=127.0.0.1:0", "LOG_LEVEL=info",
		"DATABASE_URL="+settings.Database.URL, "DATABASE_MAX_CONNECTIONS=8", "REDIS_URL="+settings.RedisURL,
		// Its own queue keeps the process's jobs from the instance in the test binary until a sweep.
		"REDIS_NAMESPACE=entente-test-"+rand.Text(),
		"SECRET_KEY="+settings.SecretKey, "STORAGE_URL="+settings.StorageURL, "MAIL_FROM="+settings.MailFrom, "SMTP_URL="+smtpURL)
	logs, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())

	process := &serverProcess{Process: command.Process, exited: make(chan struct{})}
	lines := bufio.NewScanner(logs)
	for process.url == "" {
		require.True(t, lines.Scan(), "the server process ended before it listened")
		var entry struct{ Msg, Address string }
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Msg == "listening" {
			process.url = "http://" + entry.Address
		} else {
			t.Log(lines.Text())
		}
	}
	go func() {
		defer close(process.exited)
		_, copyErr := io.Copy(io.Discard, logs)
		t.Log("server process ended:", errors.Join(copyErr, command.Wait()))
	}()
	// The end of the test cancels the command's context, which kills the process.
	t.Cleanup(func() { <-process.exited })
	return process
}

// post sends a POST without a body to the process, and returns the status.
func (p *serverProcess) post(t *testing.T, client *testutil.Client, path string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, p.url+path, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.AccessToken)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

// faultySMTPServer records recipients, and can refuse sessions or leave one message unanswered.
type faultySMTPServer struct {
	url    string
	isDown atomic.Bool
	// stalled is closed when message number stallAtCount has arrived. It never gets a reply.
	stalled      chan struct{}
	stallAtCount int
	testEnded    <-chan struct{}

	mutex      sync.Mutex
	recipients []string
}

func startFaultySMTPServer(t *testing.T, stallAtCount int) *faultySMTPServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &faultySMTPServer{
		url: "smtp://" + listener.Addr().String() + "?tls=none", stalled: make(chan struct{}),
		stallAtCount: stallAtCount, testEnded: t.Context().Done(),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if server.isDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
		}
		return &smtpSession{server: server}, nil
	}))
	serveResult := make(chan error, 1)
	go func() { serveResult <- smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveResult, net.ErrClosed)
	})
	return server
}

func (s *faultySMTPServer) listRecipients() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.recipients)
}

type smtpSession struct {
	server    *faultySMTPServer
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	if _, err := io.Copy(io.Discard, reader); err != nil {
		return err
	}
	s.server.mutex.Lock()
	s.server.recipients = append(s.server.recipients, s.recipient)
	messageCount := len(s.server.recipients)
	s.server.mutex.Unlock()
	if messageCount == s.server.stallAtCount {
		close(s.server.stalled)
		<-s.server.testEnded
	}
	return nil
}
