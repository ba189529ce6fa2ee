// Package template holds the templates of mail, letters and labels, and loads the values of their
// merge fields.
package template

import (
	"fmt"
	"strings"

	"entente/server/internal/apperror"
	"entente/server/internal/mailparse"
	"entente/server/internal/mergefield"
	"entente/server/internal/record"
)

// Kind tells what a template produces.
type Kind string

// The values of Kind.
const (
	KindEmail  Kind = "email"
	KindLetter Kind = "letter"
	KindLabel  Kind = "label"
)

// Template is a Shareable text. Body is HTML for KindEmail and plain text for the other kinds.
type Template struct {
	record.Base
	Kind    Kind   `json:"kind"`
	Name    string `json:"name"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
	Shared  bool   `json:"shared"`
}

// TableName implements record.Model.
func (Template) TableName() string {
	return "templates"
}

// IsShared implements Shareable.
func (t Template) IsShared() bool {
	return t.Shared
}

// Fill returns the subject and the body for one record. The body of an e-mail is sanitized HTML;
// mailparse.ConvertHTMLToText gives its text part.
func (t *Template) Fill(values mergefield.Values) (subject, body string) {
	subject = mergefield.FillLine(t.Subject, values)
	if t.Kind != KindEmail {
		return subject, mergefield.FillText(t.Body, values)
	}
	// Sanitizing comes last, because a value can complete a link's address.
	return subject, mailparse.SanitizeHTML(mergefield.FillHTML(t.Body, values))
}

// Register adds the templates entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Template]{
		Name: "templates",
		Noun: "template",
		New: func(tx *record.Tx) Template {
			return Template{Kind: KindEmail, Shared: MayShare(tx.Principal)}
		},
		Authorize:  Authorize[Template],
		Validate:   validate,
		Visibility: BuildVisibility[Template],
		// The history of a template would reveal what it said while it was not shared.
		SkipsHistory: true,
	})
}

func validate(_ *record.Tx, change record.Change[Template]) error {
	template := change.Current
	template.Name = strings.TrimSpace(template.Name)
	template.Subject = strings.TrimSpace(template.Subject)

	fields := apperror.Fields{}
	fields.Check(template.Name != "", "name", "Enter a name.")
	fields.Check(strings.TrimSpace(template.Body) != "", "body", "Write the text.")
	CheckTokens(fields, "subject", template.Subject)
	CheckTokens(fields, "body", template.Body)
	return fields.Err()
}

// CheckTokens adds an error for fieldName if text has a token that is not a merge field.
func CheckTokens(fields apperror.Fields, fieldName, text string) {
	if unknownNames := mergefield.FindUnknownNames(text); len(unknownNames) > 0 {
		fields.Check(false, fieldName, fmt.Sprintf("{{%.60s}} isn't a merge field. Remove it or choose one from the list.", unknownNames[0]))
	}
}
