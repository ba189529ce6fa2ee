// Package outgoingmail sends the mail that a user composes, at most once, and archives it.
package outgoingmail

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/job"
	"entente/server/internal/mailbox"
	"entente/server/internal/mailer"
	"entente/server/internal/mergefield"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/storage"
	"entente/server/internal/template"
	"entente/server/internal/textnorm"
)

// Status is the progress of an OutgoingMail.
type Status string

// The values of Status. StatusSending is committed before the SMTP session starts.
const (
	StatusQueued  Status = "queued"
	StatusSending Status = "sending"
	StatusSent    Status = "sent"
	StatusFailed  Status = "failed"
)

// OutgoingMail is private to its sender. Its content is cleared once it has been archived.
type OutgoingMail struct {
	record.Base
	ToEmails       database.List[string]                     `json:"to"`
	CcEmails       database.List[string]                     `json:"cc"`
	BccEmails      database.List[string]                     `json:"bcc"`
	Subject        string                                    `json:"subject"`
	Body           string                                    `json:"body"`
	Attachments    database.List[api.OutgoingMailAttachment] `json:"attachments"`
	ParentID       *uuid.UUID                                `json:"parentId"`
	IsForward      bool                                      `json:"isForward"`
	ContactID      *uuid.UUID                                `json:"contactId"`
	OrganizationID *uuid.UUID                                `json:"organizationId"`
	SaleID         *uuid.UUID                                `json:"saleId"`

	Status        Status `json:"status" record:"derived"`
	FailureReason string `json:"failureReason" record:"derived"`
	MessageID     string `json:"-"`
}

// TableName implements record.Model.
func (OutgoingMail) TableName() string {
	return "outgoing_mails"
}

// Signature is the text with which the app starts a user's new mail. Its ID is the user's.
type Signature struct {
	record.Base
	Body string `json:"body"`
}

// TableName implements record.Model.
func (Signature) TableName() string {
	return "mail_signatures"
}

// Dependencies is what NewService needs.
type Dependencies struct {
	Store     *record.Store
	Files     *storage.Store
	Mailer    *mailer.Mailer
	Jobs      *job.Runner
	Archive   *correspondence.Service
	Mailboxes *mailbox.Service
}

// Service sends outgoing mail, and serves the upload of attachments.
type Service struct {
	Dependencies
}

// NewService adds the outgoing-mails and mail-signatures entities, and the job that sends.
func NewService(dependencies Dependencies) *Service {
	service := &Service{dependencies}
	record.Register(service.Store, record.Entity[OutgoingMail]{
		Name:      "outgoing-mails",
		Noun:      "e-mail",
		PrivateTo: "created_by",
		New: func(*record.Tx) OutgoingMail {
			return OutgoingMail{Status: StatusQueued, MessageID: service.Mailer.NewMessageID()}
		},
		Authorize: authorizeMail,
		Validate:  validateMail,
	})
	record.AfterWrite(service.Store, service.enqueueSend)
	record.Register(service.Store, record.Entity[Signature]{
		Name:      "mail-signatures",
		Noun:      "signature",
		PrivateTo: "id",
		New:       func(tx *record.Tx) Signature { return Signature{Base: record.Base{ID: tx.Principal.UserID}} },
		Authorize: authorizeSignature,
	})
	service.registerSending()
	service.Jobs.Schedule(TaskDeleteOldUploads, "37 3 * * *", service.deleteOldUploads)
	return service
}

func authorizeSignature(tx *record.Tx, change record.Change[Signature]) error {
	if change.Current.ID != tx.Principal.UserID {
		return apperror.Forbidden("You can only change your own signature.")
	}
	return nil
}

func authorizeMail(_ *record.Tx, change record.Change[OutgoingMail]) error {
	if change.Action == record.ActionDelete && change.Previous.Status != StatusFailed {
		return apperror.Refused("already_sending", "This e-mail is already on its way.")
	}
	return nil
}

func validateMail(tx *record.Tx, change record.Change[OutgoingMail]) error {
	if change.Action != record.ActionCreate {
		return nil
	}
	mail := change.Current
	// This comes first, because a repeated request would otherwise fail on its deleted uploads.
	isRepeated, err := record.Exists[OutgoingMail](tx, "id = ?", mail.ID)
	if err != nil {
		return err
	}
	if isRepeated {
		return apperror.Refused("duplicate_id", "This e-mail has already been saved.")
	}
	fields := apperror.Fields{}
	fields.Check(len(mail.ToEmails) > 0, "to", "Add a recipient.")
	for fieldName, emails := range map[string][]string{"to": mail.ToEmails, "cc": mail.CcEmails, "bcc": mail.BccEmails} {
		for index := range emails {
			emails[index] = textnorm.NormalizeEmail(emails[index])
			fields.Check(textnorm.IsValidEmail(emails[index]), fieldName, fmt.Sprintf("%q isn't a valid e-mail address.", emails[index]))
		}
	}
	template.CheckTokens(fields, "subject", mail.Subject)
	template.CheckTokens(fields, "body", mail.Body)
	if err := cmp.Or(
		fields.Err(),
		record.CheckReference[correspondence.Correspondence](tx, change, "parentId"),
		record.CheckReference[contact.Contact](tx, change, "contactId"),
		record.CheckReference[organization.Organization](tx, change, "organizationId"),
		record.CheckReference[sale.Sale](tx, change, "saleId"),
		checkAttachments(tx, mail),
	); err != nil {
		return err
	}
	return fillMergeFields(tx, mail)
}

// fillMergeFields merges for the first recipient who is a contact. It refuses a field without a
// value, because the sender has not seen the gap that it would leave.
func fillMergeFields(tx *record.Tx, mail *OutgoingMail) error {
	matches, err := correspondence.MatchContacts(tx, mail.ToEmails)
	if err != nil {
		return err
	}
	target := template.Target{OrganizationID: mail.OrganizationID, SaleID: mail.SaleID}
	if len(matches) > 0 {
		target.ContactID = &matches[0].ContactID
	}
	recipients, err := template.LoadValues(tx, []template.Target{target})
	if err != nil {
		return err
	}
	values := recipients[0].Values
	fields := apperror.Fields{}
	for fieldName, text := range map[string]string{"subject": mail.Subject, "body": mail.Body} {
		if emptyNames := mergefield.FindEmptyNames(text, values); len(emptyNames) > 0 {
			fields.Check(false, fieldName, fmt.Sprintf("There is no value for {{%s}}. Replace it with your own text.", emptyNames[0]))
		}
	}
	mail.Subject, mail.Body = (&template.Template{Kind: template.KindEmail, Subject: mail.Subject, Body: mail.Body}).Fill(values)
	return fields.Err()
}
