package imapconn

import (
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

const batchSize = 50

// Position is how far a folder has been read. The zero value is the start.
type Position struct {
	UIDValidity uint32 `json:"uidValidity"`
	LastUID     uint32 `json:"lastUid"`
}

// ReadOptions selects the messages of one folder and receives them one at a time.
type ReadOptions struct {
	Folder   string
	Position Position
	// Since, if set, skips messages that the folder received before that day.
	Since time.Time
	// Filter, if set, gets the lower-case addresses of a message before its content is fetched.
	Filter func(emails []string) (bool, error)
	// MaxBytes+1 bytes of a message are passed to Handle at most, so that it can tell an oversized one.
	MaxBytes int64
	Handle   func(content []byte) error
	// SavePosition is called after each batch, and for the handled start of an interrupted one.
	SavePosition func(position Position) error
}

// ReadFolder handles the messages after options.Position. It starts over when the server has
// renumbered the folder.
func (c *Connection) ReadFolder(options ReadOptions) error {
	state, err := c.openFolder(options.Folder)
	if err != nil {
		return err
	}
	position := options.Position
	// A mailbox that was restored from a backup can reuse UIDs under the same UIDVALIDITY.
	hasReusedUIDs := state.UIDNext != 0 && uint32(state.UIDNext) <= position.LastUID
	if position.UIDValidity != state.UIDValidity || hasReusedUIDs {
		position = Position{UIDValidity: state.UIDValidity}
		if err := options.SavePosition(position); err != nil {
			return err
		}
	}
	if state.NumMessages == 0 {
		return nil
	}
	uids, err := c.searchAfter(imap.UID(position.LastUID), options.Since)
	if err != nil {
		return fmt.Errorf("search folder %q: %w", options.Folder, err)
	}
	for batch := range slices.Chunk(uids, batchSize) {
		pendingUIDs, readErr := c.readBatch(batch, options)
		completedCount := len(batch)
		if readErr != nil && len(pendingUIDs) > 0 {
			completedCount = slices.Index(batch, slices.Min(pendingUIDs))
		}
		// Without this, a batch that takes longer than the caller's timeout would never be passed.
		if completedCount > 0 {
			position.LastUID = uint32(batch[completedCount-1])
			if err := options.SavePosition(position); err != nil {
				return err
			}
		}
		if readErr != nil {
			return fmt.Errorf("read folder %q from UID %d: %w", options.Folder, batch[0], readErr)
		}
	}
	return nil
}

func (c *Connection) searchAfter(lastUID imap.UID, since time.Time) ([]imap.UID, error) {
	criteria := &imap.SearchCriteria{UID: []imap.UIDSet{{{Start: lastUID + 1}}}, Since: since}
	matches, err := c.client.UIDSearch(criteria, nil).Wait()
	if err != nil {
		return nil, err
	}
	// The range n:* always includes the folder's last message, even when its UID is below n.
	uids := slices.DeleteFunc(matches.AllUIDs(), func(uid imap.UID) bool { return uid <= lastUID })
	slices.Sort(uids)
	return uids, nil
}

// readBatch returns those of uids that it has neither handled nor filtered out.
func (c *Connection) readBatch(uids []imap.UID, options ReadOptions) ([]imap.UID, error) {
	pendingUIDs := slices.Clone(uids)
	if options.Filter != nil {
		acceptedUIDs, err := c.filterByAddresses(uids, options.Filter)
		if err != nil {
			return pendingUIDs, err
		}
		pendingUIDs = slices.DeleteFunc(pendingUIDs, func(uid imap.UID) bool { return !slices.Contains(acceptedUIDs, uid) })
	}
	if len(pendingUIDs) == 0 {
		return nil, nil
	}
	command := c.client.Fetch(imap.UIDSetNum(pendingUIDs...), &imap.FetchOptions{
		UID: true, BodySection: []*imap.FetchItemBodySection{{Peek: true}},
	})
	for message := command.Next(); message != nil; message = command.Next() {
		handledUID, err := handleMessage(message, options)
		if err != nil {
			_ = command.Close()
			return pendingUIDs, err
		}
		pendingUIDs = slices.DeleteFunc(pendingUIDs, func(uid imap.UID) bool { return uid == handledUID })
	}
	return pendingUIDs, command.Close()
}

// handleMessage returns the UID of message, or 0 if the response had no content.
func handleMessage(message *imapclient.FetchMessageData, options ReadOptions) (imap.UID, error) {
	var uid imap.UID
	isHandled := false
	for item := message.Next(); item != nil; item = message.Next() {
		if uidItem, isUID := item.(imapclient.FetchItemDataUID); isUID {
			uid = uidItem.UID
		}
		section, isBody := item.(imapclient.FetchItemDataBodySection)
		if !isBody || section.Literal == nil {
			continue
		}
		content, err := readLiteral(section.Literal, options.MaxBytes+1)
		if err != nil {
			return 0, err
		}
		if err := options.Handle(content); err != nil {
			return 0, err
		}
		isHandled = true
	}
	if !isHandled {
		return 0, nil
	}
	return uid, nil
}

// readLiteral returns the first maxBytes of literal. It checks the announced size, because a
// connection that closes in the middle of a literal reads as a plain io.EOF.
func readLiteral(literal imap.LiteralReader, maxBytes int64) ([]byte, error) {
	content := make([]byte, min(literal.Size(), maxBytes))
	if _, err := io.ReadFull(literal, content); err != nil {
		return nil, fmt.Errorf("read message of %d bytes: %w", literal.Size(), err)
	}
	return content, nil
}

func (c *Connection) filterByAddresses(uids []imap.UID, filter func(emails []string) (bool, error)) ([]imap.UID, error) {
	messages, err := c.client.Fetch(imap.UIDSetNum(uids...), &imap.FetchOptions{UID: true, Envelope: true}).Collect()
	if err != nil {
		return nil, fmt.Errorf("fetch envelopes: %w", err)
	}
	var acceptedUIDs []imap.UID
	for _, message := range messages {
		if message.Envelope == nil {
			continue
		}
		var emails []string
		for _, address := range slices.Concat(message.Envelope.From, message.Envelope.To, message.Envelope.Cc) {
			emails = append(emails, strings.ToLower(strings.ToValidUTF8(address.Addr(), "")))
		}
		isAccepted, err := filter(emails)
		if err != nil {
			return nil, err
		}
		if isAccepted {
			acceptedUIDs = append(acceptedUIDs, message.UID)
		}
	}
	return acceptedUIDs, nil
}
