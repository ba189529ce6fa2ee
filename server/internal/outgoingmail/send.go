package outgoingmail

import (
	"cmp"
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/job"
	"entente/server/internal/mailer"
	"entente/server/internal/mailparse"
	"entente/server/internal/notification"
	"entente/server/internal/proposal"
	"entente/server/internal/record"
)

// NotificationFailed is the kind of the notification that a mail was not sent.
const NotificationFailed = "mail_failed"

const (
	sendJobKind = "send-mail"
	// maxAttempts spans about 40 minutes of an SMTP outage. A message is handed over at most once.
	maxAttempts           = 8
	deliveryUnknownReason = "Delivery unknown: the connection broke while sending. Check with the recipient before you send it again."
)

func (s *Service) registerSending() {
	job.Register(s.Jobs, job.Kind[uuid.UUID]{
		Name:        sendJobKind,
		MaxAttempts: maxAttempts,
		Run:         s.runSend,
		OnFailure:   markFailed,
	})
}

func (s *Service) enqueueSend(tx *record.Tx, change record.Change[OutgoingMail]) error {
	if change.Action != record.ActionCreate {
		return nil
	}
	_, err := s.Jobs.Enqueue(tx, job.Request{Kind: sendJobKind, Payload: change.Current.ID})
	return err
}

// runSend continues from the mail's status, so a repeated run never transmits a second time.
func (s *Service) runSend(ctx context.Context, run *job.Run, mailID uuid.UUID) error {
	mail, err := record.Get[OutgoingMail](s.Store.Read(ctx), mailID)
	// A mail without recipients has been sent, archived and cleared.
	if err != nil || mail.Status == StatusFailed || len(mail.ToEmails) == 0 {
		return err
	}
	if mail.Status == StatusSending {
		return s.Store.Write(ctx, func(tx *record.Tx) error { return markFailed(tx, mailID, deliveryUnknownReason) })
	}
	if mail.Status == StatusSent {
		if err := removePurgedReferences(s.Store.Read(ctx), mail); err != nil {
			return err
		}
	}
	composed, err := s.compose(ctx, mail)
	if err != nil {
		return err
	}
	if mail.Status == StatusQueued {
		if isSent, err := s.transmit(ctx, run, mailID, composed.transmitted); err != nil || !isSent {
			return err
		}
	}
	content, err := s.Mailer.Encode(composed.transmitted)
	if err != nil {
		return err
	}
	if err := s.archiveSentMail(ctx, mail, composed.archived, content); err != nil {
		return err
	}
	appendErr := s.Mailboxes.AppendToSent(ctx, mail.MessageID, content)
	if appendErr != nil && !run.IsLastAttempt() {
		return appendErr
	}
	return cmp.Or(s.clearContent(ctx, mail), appendErr)
}

// removePurgedReferences lets a sent mail be archived without the attachments and the quoted mail
// that no longer exist.
func removePurgedReferences(scope *record.Scope, mail *OutgoingMail) error {
	var attachments database.List[api.OutgoingMailAttachment]
	for _, attachment := range mail.Attachments {
		file, err := findFile(scope, mail, attachment)
		if err != nil {
			return err
		}
		if file != nil {
			attachments = append(attachments, attachment)
		}
	}
	mail.Attachments = attachments
	if mail.ParentID == nil {
		return nil
	}
	_, err := record.GetWithDeleted[correspondence.Correspondence](scope, *mail.ParentID)
	if apperror.IsNotFound(err) {
		mail.ParentID = nil
		return nil
	}
	return err
}

// transmit hands message to SMTP if it wins the change from queued to sending. While no SMTP session
// can be established, it queues the mail again and returns the error, so that the job is retried.
func (s *Service) transmit(ctx context.Context, run *job.Run, mailID uuid.UUID, message mailer.Message) (isSent bool, err error) {
	var isClaimed bool
	err = s.Store.Write(ctx, func(tx *record.Tx) error {
		if isClaimed, err = record.Exists[OutgoingMail](tx, "id = ? AND status = ?", mailID, StatusQueued); !isClaimed {
			return err
		}
		return setStatus(tx, mailID, StatusSending, "")
	})
	if err != nil || !isClaimed {
		return false, err
	}
	// From here on a shutdown must not lose the outcome.
	ctx = context.WithoutCancel(ctx)
	sendErr := s.Mailer.Send(ctx, message)
	if failure, hasFailed := errors.AsType[*mailer.SendError](sendErr); hasFailed && failure.IsServerFailure && !run.IsLastAttempt() {
		requeueErr := s.Store.Write(ctx, func(tx *record.Tx) error { return setStatus(tx, mailID, StatusQueued, "") })
		return false, errors.Join(sendErr, requeueErr)
	}
	return sendErr == nil, s.Store.Write(ctx, func(tx *record.Tx) error {
		if sendErr == nil {
			return setStatus(tx, mailID, StatusSent, "")
		}
		slog.WarnContext(ctx, "send mail", "mailId", mailID, "error", sendErr)
		return markFailed(tx, mailID, describeSendError(sendErr))
	})
}

func describeSendError(err error) string {
	sendError, _ := errors.AsType[*mailer.SendError](err)
	switch {
	case sendError == nil || sendError.Kind == mailer.FailureDeliveryUnknown:
		return deliveryUnknownReason
	case sendError.Kind == mailer.FailureTemporary:
		return "The mail server isn't taking mail right now. Try again in a few minutes."
	case sendError.IsRecipientRefused:
		return "The mail server refused one of the addresses, so no one got this e-mail. Check them and send it again."
	default:
		return "The mail server refused this e-mail. It may be too large."
	}
}

func setStatus(tx *record.Tx, mailID uuid.UUID, status Status, failureReason string) error {
	return record.UpdateDerived[OutgoingMail](tx, map[string]any{"status": status, "failure_reason": failureReason}, "id = ?", mailID)
}

// markFailed leaves a mail alone that SMTP has accepted, even if a later step failed for good.
func markFailed(tx *record.Tx, mailID uuid.UUID, reason string) error {
	mail, err := record.FindFirst[OutgoingMail](tx, "id = ? AND status IN ?", mailID, []Status{StatusQueued, StatusSending})
	if err != nil || mail == nil {
		return err
	}
	if err := setStatus(tx, mailID, StatusFailed, reason); err != nil {
		return err
	}
	return notification.Send(tx, notification.Notification{
		UserID: *mail.CreatedBy, Kind: NotificationFailed, RefType: "outgoing-mails", RefID: &mail.ID,
		Title: "Not sent: " + cmp.Or(mail.Subject, "e-mail to "+mail.ToEmails[0]), Body: reason,
	})
}

func (s *Service) archiveSentMail(ctx context.Context, mail *OutgoingMail, message *mailparse.Message, content []byte) error {
	documentIDs := map[int]uuid.UUID{}
	for index, attachment := range mail.Attachments {
		if !attachment.IsUpload {
			documentIDs[index] = attachment.ID
		}
	}
	_, err := s.Archive.Archive(ctx, correspondence.Arrival{
		ID: mail.ID, Message: message, Content: content, Source: correspondence.SourceServer, StoredDocumentIDs: documentIDs,
		BccEmails: mail.BccEmails,
		Links:     correspondence.Links{ContactID: mail.ContactID, OrganizationID: mail.OrganizationID, SaleID: mail.SaleID},
	})
	if err != nil {
		return err
	}
	for _, documentID := range documentIDs {
		if err := s.Store.Write(ctx, func(tx *record.Tx) error { return proposal.MarkSentByDocument(tx, documentID) }); err != nil {
			return err
		}
	}
	return nil
}

// clearContent leaves only the archived copy of mail, which has no Bcc.
func (s *Service) clearContent(ctx context.Context, mail *OutgoingMail) error {
	values := map[string]any{"to_emails": "[]", "cc_emails": "[]", "bcc_emails": "[]", "attachments": "[]", "subject": "", "body": ""}
	err := s.Store.Write(ctx, func(tx *record.Tx) error { return record.UpdateDerived[OutgoingMail](tx, values, "id = ?", mail.ID) })
	if err != nil {
		return err
	}
	var uploadIDs database.UUIDArray
	for _, attachment := range mail.Attachments {
		if attachment.IsUpload {
			uploadIDs = append(uploadIDs, attachment.ID)
		}
	}
	return s.deleteUploads(ctx, "tenant_id = ? AND id = ANY(?)", mail.TenantID, uploadIDs)
}
