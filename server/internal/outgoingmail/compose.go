package outgoingmail

import (
	"context"
	"fmt"
	"html"
	"slices"
	"strings"

	"entente/server/internal/correspondence"
	"entente/server/internal/mailbox"
	"entente/server/internal/mailer"
	"entente/server/internal/mailparse"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

const quoteDateLayout = "2 January 2006 at 15:04"

// composedMail is one mail in the form that SMTP takes and in the form that the archive takes.
type composedMail struct {
	transmitted mailer.Message
	archived    *mailparse.Message
}

func (s *Service) compose(ctx context.Context, mail *OutgoingMail) (*composedMail, error) {
	scope := s.Store.Read(ctx)
	sender, err := record.Get[user.User](scope, scope.Principal.UserID)
	if err != nil {
		return nil, err
	}
	archived := &mailparse.Message{
		MessageID: mail.MessageID, Subject: mail.Subject, Date: mail.CreatedAt.Time, HTML: mailparse.RemoveParagraphMargins(mail.Body),
		From: mailparse.Address{Name: sender.Name, Email: sender.Email},
	}
	if err := addParent(scope, archived, mail); err != nil {
		return nil, err
	}
	archived.Text = mailparse.ConvertHTMLToText(archived.HTML)

	transmitted, err := mailbox.BuildSenderMessage(scope, sender)
	if err != nil {
		return nil, err
	}
	transmitted.MessageID, transmitted.Subject, transmitted.Date = archived.MessageID, archived.Subject, archived.Date
	transmitted.TextBody, transmitted.HTMLBody = archived.Text, archived.HTML
	if archived.InReplyTo != "" {
		transmitted.Headers = map[string]string{
			"In-Reply-To": mailparse.FormatMessageIDs(archived.InReplyTo),
			"References":  mailparse.FormatMessageIDs(archived.References...),
		}
	}
	composed := &composedMail{transmitted: transmitted, archived: archived}
	if err := composed.addRecipients(scope, mail); err != nil {
		return nil, err
	}
	return composed, s.addAttachments(ctx, composed, mail)
}

// addRecipients gives each address its contact's name.
func (composed *composedMail) addRecipients(scope *record.Scope, mail *OutgoingMail) error {
	matches, err := correspondence.MatchContacts(scope, slices.Concat(mail.ToEmails, mail.CcEmails))
	if err != nil {
		return err
	}
	namesByEmail := map[string]string{}
	for _, match := range slices.Backward(matches) {
		namesByEmail[match.Email] = match.Name
	}
	buildAddresses := func(emails []string) (transmitted []mailer.Address, archived []mailparse.Address) {
		for _, email := range emails {
			transmitted = append(transmitted, mailer.Address{Name: namesByEmail[email], Address: email})
			archived = append(archived, mailparse.Address{Name: namesByEmail[email], Email: email})
		}
		return transmitted, archived
	}
	composed.transmitted.To, composed.archived.To = buildAddresses(mail.ToEmails)
	composed.transmitted.Cc, composed.archived.Cc = buildAddresses(mail.CcEmails)
	composed.transmitted.Bcc, _ = buildAddresses(mail.BccEmails)
	return nil
}

func (s *Service) addAttachments(ctx context.Context, composed *composedMail, mail *OutgoingMail) error {
	for _, attachment := range mail.Attachments {
		file, err := loadFile(s.Store.Read(ctx), mail, attachment)
		if err != nil {
			return err
		}
		content, err := s.Files.ReadFile(ctx, file.StoragePath)
		if err != nil {
			return err
		}
		contentType := file.MimeType
		// RFC 2046 forbids base64 for a message part, and go-mail encodes every attachment so.
		if contentType == mailparse.MessageContentType {
			contentType = "application/octet-stream"
		}
		composed.transmitted.Attachments = append(composed.transmitted.Attachments,
			mailer.Attachment{FileName: file.Name, ContentType: contentType, Content: content})
		composed.archived.Attachments = append(composed.archived.Attachments,
			mailparse.Attachment{Name: file.Name, ContentType: file.MimeType, Content: content})
	}
	return nil
}

// addParent sets the thread headers and quotes the answered or forwarded mail.
func addParent(scope *record.Scope, message *mailparse.Message, mail *OutgoingMail) error {
	if mail.ParentID == nil {
		return nil
	}
	parent, err := record.GetWithDeleted[correspondence.Correspondence](scope, *mail.ParentID)
	if err != nil {
		return err
	}
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return err
	}
	if parent.MessageID != "" {
		message.InReplyTo, message.References = parent.MessageID, append(slices.Clone(parent.AncestorMessageIDs), parent.MessageID)
	}
	message.HTML += buildQuote(parent, parent.SentAt.In(workspace.GetLocation()).Format(quoteDateLayout), mail.IsForward)
	return nil
}

func buildQuote(parent *correspondence.Correspondence, date string, isForward bool) string {
	content := mailparse.RestoreRemoteImages(parent.HTML)
	if content == "" {
		content = mailparse.ConvertTextToHTML(parent.Body)
	}
	author := parent.FromEmail
	if parent.FromName != "" {
		author = fmt.Sprintf("%s <%s>", parent.FromName, parent.FromEmail)
	}
	if isForward {
		header := fmt.Sprintf("---------- Forwarded message ----------\nFrom: %s\nDate: %s\nSubject: %s\nTo: %s",
			author, date, parent.Subject, strings.Join(parent.ToEmails, ", "))
		return "<br>" + mailparse.ConvertTextToHTML(header) + "<br>" + content
	}
	return fmt.Sprintf(`<br><div>On %s, %s wrote:</div><blockquote style="margin: 0; padding-left: 12px; border-left: 2px solid silver">%s</blockquote>`,
		date, html.EscapeString(author), content)
}
