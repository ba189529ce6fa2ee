package main

import (
	"errors"
	"log"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type object = testutil.Object

const (
	commandName  = "entente"
	waitTimeout  = 2 * time.Minute
	pollInterval = 50 * time.Millisecond
)

// commandPath is a copy of the test binary, alone in its directory. Under that name it runs main.
var commandPath string

func TestMain(m *testing.M) {
	if filepath.Base(os.Args[0]) == commandName {
		main()
		return
	}
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) (err error) {
	executablePath, err := os.Executable()
	if err != nil {
		return err
	}
	content, err := os.ReadFile(executablePath)
	if err != nil {
		return err
	}
	directory, err := os.MkdirTemp("", commandName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()
	commandPath = filepath.Join(directory, commandName)
	if err := os.WriteFile(commandPath, content, 0o700); err != nil {
		return err
	}
	m.Run()
	return nil
}

// waitUntil polls on the test's goroutine, so that condition can use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}
