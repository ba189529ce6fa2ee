package memorygate

import (
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGateIsHeldUntilRelease(t *testing.T) {
	release := Acquire()
	defer release()

	assert.False(t, gate.TryLock())
}

func TestReleaseRestoresGCPercent(t *testing.T) {
	originalGCPercent := debug.SetGCPercent(150)

	Acquire()()

	assert.Equal(t, 150, debug.SetGCPercent(originalGCPercent))
}
