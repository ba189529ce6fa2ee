package httpserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/record"
)

// encodingChunkSize splits a page of 2,000 records over four goroutines, and leaves a small one whole.
const encodingChunkSize = 500

// writePage answers as c.JSON does, but encodes the chunks of a large page in parallel, because
// encoding is half the time of a full pull.
func writePage(c *gin.Context, page record.Page) error {
	chunks := slices.Collect(slices.Chunk(page.Items, encodingChunkSize))
	if len(chunks) <= 1 {
		c.JSON(http.StatusOK, page)
		return nil
	}
	encodedChunks := make([][]byte, len(chunks))
	var encoders errgroup.Group
	for index, chunk := range chunks {
		encoders.Go(func() (err error) {
			encodedChunks[index], err = json.Marshal(chunk)
			return err
		})
	}
	if err := encoders.Wait(); err != nil {
		return fmt.Errorf("encode items: %w", err)
	}
	nextCursor, err := json.Marshal(page.NextCursor)
	if err != nil {
		return fmt.Errorf("encode nextCursor: %w", err)
	}

	parts := [][]byte{[]byte(`{"items":[`)}
	for index, array := range encodedChunks {
		if index > 0 {
			parts = append(parts, []byte(","))
		}
		withoutBrackets := array[1 : len(array)-1]
		parts = append(parts, withoutBrackets)
	}
	parts = append(parts, []byte(`],"nextCursor":`), nextCursor, []byte("}"))
	c.Data(http.StatusOK, gin.MIMEJSON+"; charset=utf-8", slices.Concat(parts...))
	return nil
}
