// Package memorygate bounds the memory of work that a library can only do in memory, such as a large
// workbook or PDF.
package memorygate

import (
	"runtime/debug"
	"sync"
)

// By default the heap grows to twice its live size between collections.
const gatedGCPercent = 20

var gate sync.Mutex

// Acquire waits until no other such work runs, and makes the collector keep the heap close to its
// live size until release is called.
func Acquire() (release func()) {
	gate.Lock()
	previousGCPercent := debug.SetGCPercent(gatedGCPercent)
	// Memory that earlier work left to the runtime would otherwise add to the peak.
	debug.FreeOSMemory()
	return func() {
		// Without a collection, the next heap goal would be twice the size of the finished work.
		debug.FreeOSMemory()
		debug.SetGCPercent(previousGCPercent)
		gate.Unlock()
	}
}
