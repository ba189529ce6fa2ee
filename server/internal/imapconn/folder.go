package imapconn

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/emersion/go-imap/v2"
)

// Inbox is the folder that every account has.
const Inbox = "INBOX"

// sentFolderNames serve servers that do not mark the folder with \Sent (RFC 6154).
var sentFolderNames = []string{
	"sent", "sent items", "sent messages", "sent mail",
	"verzonden", "verzonden items", "gesendet", "gesendete elemente", "envoyés", "éléments envoyés",
}

func (c *Connection) listFolders() ([]*imap.ListData, error) {
	folders, err := c.client.List("", "*", nil).Collect()
	if err != nil {
		return nil, fmt.Errorf("list folders: %w", err)
	}
	return folders, nil
}

// findByName returns the full name of the folder, at the top level or directly under the inbox,
// whose own name is one of lowerCaseNames; or "".
func findByName(folders []*imap.ListData, lowerCaseNames ...string) string {
	for _, folder := range folders {
		if slices.Contains(lowerCaseNames, strings.ToLower(strings.TrimPrefix(folder.Mailbox, Inbox+string(folder.Delim)))) {
			return folder.Mailbox
		}
	}
	return ""
}

// EnsureFolder returns the full name of the folder called name, which it creates if it is missing.
func (c *Connection) EnsureFolder(name string) (string, error) {
	folders, err := c.listFolders()
	if err != nil {
		return "", err
	}
	if existingName := findByName(folders, strings.ToLower(name)); existingName != "" {
		return existingName, nil
	}
	if c.client.Caps().Has(imap.CapNamespace) {
		namespaces, err := c.client.Namespace().Wait()
		if err != nil {
			return "", fmt.Errorf("read namespaces: %w", err)
		}
		if len(namespaces.Personal) > 0 {
			name = namespaces.Personal[0].Prefix + name
		}
	}
	if err := c.client.Create(name, nil).Wait(); err != nil {
		return "", fmt.Errorf("create folder %q: %w", name, err)
	}
	// Thunderbird and Outlook show only subscribed folders.
	if err := c.client.Subscribe(name).Wait(); err != nil {
		return "", fmt.Errorf("subscribe to folder %q: %w", name, err)
	}
	return name, nil
}

// EnsureSentFolder returns the full name of the folder for sent mail.
func (c *Connection) EnsureSentFolder() (string, error) {
	folders, err := c.listFolders()
	if err != nil {
		return "", err
	}
	var markedName string
	for _, folder := range folders {
		if slices.Contains(folder.Attrs, imap.MailboxAttrSent) {
			markedName = folder.Mailbox
		}
	}
	if name := cmp.Or(markedName, findByName(folders, sentFolderNames...)); name != "" {
		return name, nil
	}
	return c.EnsureFolder("Sent")
}

// AppendOnce adds content to folder as a read message, unless one with messageID is there already.
func (c *Connection) AppendOnce(folder, messageID string, content []byte) error {
	if _, err := c.openFolder(folder); err != nil {
		return err
	}
	criteria := &imap.SearchCriteria{Header: []imap.SearchCriteriaHeaderField{{Key: "Message-ID", Value: messageID}}}
	matches, err := c.client.UIDSearch(criteria, nil).Wait()
	if err != nil {
		return fmt.Errorf("search folder %q: %w", folder, err)
	}
	if len(matches.AllUIDs()) > 0 {
		return nil
	}
	command := c.client.Append(folder, int64(len(content)), &imap.AppendOptions{Flags: []imap.Flag{imap.FlagSeen}})
	_, writeErr := command.Write(content)
	closeErr := command.Close()
	_, replyErr := command.Wait()
	if err := errors.Join(writeErr, closeErr, replyErr); err != nil {
		return fmt.Errorf("append to folder %q: %w", folder, err)
	}
	return nil
}

func (c *Connection) openFolder(folder string) (*imap.SelectData, error) {
	state, err := c.client.Select(folder, &imap.SelectOptions{ReadOnly: true}).Wait()
	if err != nil {
		return nil, fmt.Errorf("examine folder %q: %w", folder, err)
	}
	return state, nil
}
