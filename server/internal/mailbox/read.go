package mailbox

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"

	"entente/server/internal/apperror"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/imapconn"
	"entente/server/internal/mailparse"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// archiveFolderName is the folder of a personal mailbox into which its user drags mail.
const archiveFolderName = "Entente"

var errDisconnected = errors.New("mailbox was disconnected during the poll")

// archiveFunc archives one parsed message, whose file is content.
type archiveFunc func(ctx context.Context, message *mailparse.Message, content []byte) error

// poll is one connection to one mailbox.
type poll struct {
	*Service
	mailbox     *Mailbox
	connection  *imapconn.Connection
	hasProgress bool
}

func (s *Service) connect(ctx context.Context, mailbox *Mailbox) (*imapconn.Connection, error) {
	account, err := s.decryptAccount(mailbox)
	if err != nil {
		return nil, err
	}
	return s.connector.Connect(ctx, account)
}

// readMailbox archives the new mail of mailbox. ctx has the tenant's system principal.
func (s *Service) readMailbox(ctx context.Context, mailbox *Mailbox) (err error) {
	// The content comes from outside, and this goroutine has no other recovery.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	connection, err := s.connect(ctx, mailbox)
	if err != nil {
		return err
	}
	defer connection.Close()

	current := &poll{Service: s, mailbox: mailbox, connection: connection}
	if mailbox.UserID == nil {
		err = current.readFolder(ctx, imapconn.ReadOptions{Folder: imapconn.Inbox}, current.archiveSharedMail)
	} else {
		err = current.readPersonalFolders(ctx)
	}
	if errors.Is(err, errDisconnected) || errors.Is(ctx.Err(), context.DeadlineExceeded) && current.hasProgress {
		return nil
	}
	return err
}

func (p *poll) readPersonalFolders(ctx context.Context) error {
	owner, err := record.Get[user.User](p.Store.Read(ctx), *p.mailbox.UserID)
	if err != nil {
		return err
	}
	ctx = principal.NewContext(ctx, owner.GetPrincipal())
	folder, err := p.connection.EnsureFolder(archiveFolderName)
	if err != nil {
		return err
	}
	if err := p.readFolder(ctx, imapconn.ReadOptions{Folder: folder}, p.archivePersonalMail); err != nil || p.mailbox.KnownContactsSince == nil {
		return err
	}
	sentFolder, err := p.connection.EnsureSentFolder()
	if err != nil {
		return err
	}
	hasContact := func(emails []string) (bool, error) {
		emails = slices.DeleteFunc(emails, func(email string) bool { return email == p.mailbox.Address })
		matches, err := correspondence.MatchContacts(p.Store.Read(ctx), emails)
		return len(matches) > 0, err
	}
	archiveUnlessBulk := func(ctx context.Context, message *mailparse.Message, content []byte) error {
		if message.IsBulk {
			return nil
		}
		return p.archivePersonalMail(ctx, message, content)
	}
	for _, folder := range []string{sentFolder, imapconn.Inbox} {
		options := imapconn.ReadOptions{Folder: folder, Since: *p.mailbox.KnownContactsSince, Filter: hasContact}
		if err := p.readFolder(ctx, options, archiveUnlessBulk); err != nil {
			return err
		}
	}
	return nil
}

func (p *poll) readFolder(ctx context.Context, options imapconn.ReadOptions, archive archiveFunc) error {
	options.Position, options.MaxBytes = p.mailbox.Positions[options.Folder], mailparse.MaxFileBytes
	options.Handle = func(content []byte) error {
		message, err := parseMessage(content)
		if err == nil {
			err = archive(ctx, message, content)
			if _, isRefusal := errors.AsType[*apperror.Error](err); !isRefusal {
				return err
			}
		}
		// Trying again would give the same result, and would hold up the rest of the folder.
		slog.InfoContext(ctx, "skip message", "mailboxId", p.mailbox.ID, "error", err)
		p.mailbox.SkippedCount++
		return nil
	}
	options.SavePosition = func(position imapconn.Position) error { return p.savePosition(ctx, options.Folder, position) }
	return p.connection.ReadFolder(options)
}

// parseMessage turns a panic into an error, so that one message cannot block its folder for good.
func parseMessage(content []byte) (message *mailparse.Message, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("parse message of %d bytes: panic: %v", len(content), recovered)
		}
	}()
	return mailparse.Parse(content)
}

func (p *poll) savePosition(ctx context.Context, folder string, position imapconn.Position) error {
	if p.mailbox.Positions == nil {
		p.mailbox.Positions = database.Map[imapconn.Position]{}
	}
	p.mailbox.Positions[folder], p.hasProgress = position, true
	// The position is saved after pollTimeout too, so that the next poll continues from it.
	result := p.DB.WithContext(context.WithoutCancel(ctx)).Model(p.mailbox).Select("positions", "skipped_count").Updates(p.mailbox)
	if result.Error != nil {
		return fmt.Errorf("save position in folder %q: %w", folder, result.Error)
	}
	if result.RowsAffected == 0 {
		return errDisconnected
	}
	return nil
}

func (p *poll) archivePersonalMail(ctx context.Context, message *mailparse.Message, content []byte) error {
	_, err := p.Archive.Archive(ctx, correspondence.Arrival{
		Message: message, Content: content, Source: correspondence.SourcePersonalMailbox, OwnEmail: p.mailbox.Address,
	})
	return err
}

// archiveSharedMail archives a message of the archive mailbox, as the user whose secret address it
// was sent to, or else as the system.
func (p *poll) archiveSharedMail(ctx context.Context, message *mailparse.Message, content []byte) error {
	owner, err := findAddressOwner(p.Store.Read(ctx), message)
	if err != nil {
		return err
	}
	isArchiveAddress := func(address mailparse.Address) bool { return address.Email == p.mailbox.Address }
	message.To, message.Cc = slices.DeleteFunc(message.To, isArchiveAddress), slices.DeleteFunc(message.Cc, isArchiveAddress)
	arrivals := []correspondence.Arrival{{Message: message, Content: content}}
	if owner != nil {
		ctx = principal.NewContext(ctx, owner.GetPrincipal())
		if originals := unwrapForward(message); len(originals) > 0 {
			arrivals = originals
		}
	}
	for _, arrival := range arrivals {
		arrival.Source = correspondence.SourceArchiveMailbox
		if _, err := p.Archive.Archive(ctx, arrival); err != nil {
			return err
		}
	}
	return nil
}

// unwrapForward returns the messages that message forwards to a secret address. A forward that also
// has other recipients is correspondence in its own right, so it yields none.
func unwrapForward(message *mailparse.Message) []correspondence.Arrival {
	isOtherRecipient := func(address mailparse.Address) bool {
		return !correspondence.SecretAddressPattern.MatchString(address.Email)
	}
	if len(message.To) == 0 || slices.ContainsFunc(slices.Concat(message.To, message.Cc), isOtherRecipient) {
		return nil
	}
	if original := mailparse.ExtractInlineForward(message); original != nil {
		return []correspondence.Arrival{{Message: original}}
	}
	var arrivals []correspondence.Arrival
	for _, attachment := range message.Attachments {
		if attachment.Message != nil {
			arrivals = append(arrivals, correspondence.Arrival{Message: attachment.Message, Content: attachment.Content})
		}
	}
	return arrivals
}

// AppendToSent copies a mail that the user in ctx sent to their Sent folder, if they have connected
// a mailbox. It is safe to repeat.
func (s *Service) AppendToSent(ctx context.Context, messageID string, content []byte) error {
	mailbox, err := findMailbox(s.Store.Read(ctx), new(principal.FromContext(ctx).UserID))
	if err != nil || mailbox == nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	connection, err := s.connect(ctx, mailbox)
	if err != nil {
		return err
	}
	defer connection.Close()
	folder, err := connection.EnsureSentFolder()
	if err != nil {
		return err
	}
	return connection.AppendOnce(folder, messageID, content)
}
