package contact

import (
	"fmt"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/label"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/textnorm"
)

// Register adds the contacts entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Contact]{
		Name:      "contacts",
		Noun:      "contact",
		Authorize: record.AuthorizeShared[Contact],
		Validate:  validate,
		Search:    relation.Search,
		Filter:    relation.FilterContacts,
	})
}

func validate(tx *record.Tx, change record.Change[Contact]) error {
	contact := change.Current
	if err := normalize(contact); err != nil {
		return err
	}
	stampOptOut(contact, tx.Now)
	if err := record.CheckReference[label.Label](tx, change, "labels"); err != nil {
		return err
	}
	claimsEmail := contact.Email != "" && (change.HasChanged("email") || change.Action == record.ActionRestore)
	if claimsEmail && !change.IsBulk {
		return requireUnusedEmail(tx, contact)
	}
	return nil
}

func normalize(contact *Contact) error {
	fields := apperror.Fields{}
	contact.Normalize(fields)
	contact.Salutation = textnorm.CollapseSpace(contact.Salutation)
	contact.FirstName = textnorm.CollapseSpace(contact.FirstName)
	contact.LastName = textnorm.CollapseSpace(contact.LastName)
	contact.MobilePhone = textnorm.CollapseSpace(contact.MobilePhone)
	contact.OtherEmails = normalizeOtherEmails(contact, fields)
	fields.Check(contact.LastName != "", "lastName", "Enter a last name.")

	contact.SortKey = textnorm.Fold(contact.LastName + " " + contact.FirstName)
	searchedTexts := append([]string{contact.GetFullName(), contact.City, contact.Email}, contact.OtherEmails...)
	contact.SearchText = relation.BuildSearchText(searchedTexts, contact.Phone, contact.MobilePhone)
	return fields.Err()
}

// normalizeOtherEmails leaves out blanks, repeats and the main address.
func normalizeOtherEmails(contact *Contact, fields apperror.Fields) database.List[string] {
	var emails database.List[string]
	for _, text := range contact.OtherEmails {
		if email := textnorm.NormalizeEmail(text); email != "" && email != contact.Email {
			fields.Check(textnorm.IsValidEmail(email), "otherEmails", relation.MessageInvalidEmail)
			emails = append(emails, email)
		}
	}
	return database.Deduplicate(emails)
}

func stampOptOut(contact *Contact, now database.Instant) {
	if !contact.OptOut {
		contact.OptOutAt, contact.OptOutSource = nil, ""
		return
	}
	if contact.OptOutAt == nil {
		contact.OptOutAt = &now
	}
	if contact.OptOutSource == "" {
		contact.OptOutSource = OptOutSourceManual
	}
}

func requireUnusedEmail(tx *record.Tx, contact *Contact) error {
	// The condition on '' lets a prepared statement use the partial index.
	existing, err := record.FindFirst[Contact](tx, "email = ? AND email <> '' AND id <> ?", contact.Email, contact.ID)
	if err != nil || existing == nil {
		return err
	}
	refusal := apperror.InvalidField("email",
		fmt.Sprintf("%s already has the e-mail address %s.", existing.GetFullName(), contact.Email))
	refusal.Code = "duplicate_email"
	refusal.ExistingRecordID = &existing.ID
	return refusal
}
