package spreadsheet_test

import (
	"io"
	"runtime"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/spreadsheet"
)

// writeLargeSheet calls onLargeSheet once the writer has passed LargeSheetRowCount.
func writeLargeSheet(onLargeSheet func()) error {
	return spreadsheet.Write(io.Discard, spreadsheet.FormatXLSX, spreadsheet.Sheet{
		Columns: []spreadsheet.Column{{Header: "Name", Type: spreadsheet.TypeText}},
		Rows: func(yield func([]string, error) bool) {
			for range spreadsheet.LargeSheetRowCount + 1 {
				if !yield([]string{"Berg"}, nil) {
					return
				}
			}
			onLargeSheet()
		},
	})
}

func TestLargeWorkbooksAreWrittenOneAtATime(t *testing.T) {
	var writers errgroup.Group
	var activeCount atomic.Int32
	for range 4 {
		writers.Go(func() error {
			return writeLargeSheet(func() {
				assert.EqualValues(t, 1, activeCount.Add(1))
				for range 10_000 {
					runtime.Gosched()
				}
				activeCount.Add(-1)
			})
		})
	}
	require.NoError(t, writers.Wait())
}

func TestASmallWorkbookDoesNotWaitForALargeOne(t *testing.T) {
	require.NoError(t, writeLargeSheet(func() {
		assert.NotZero(t, writeRow(t, spreadsheet.FormatXLSX, spreadsheet.TypeText, "Berg").Len())
	}))
}
