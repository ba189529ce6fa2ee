// Package wordmerge holds the workspace's own Word templates and merges them with its records.
package wordmerge

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/docx"
	"entente/server/internal/record"
	"entente/server/internal/template"
)

const maxFieldCount = 200

// WordTemplate is a template.Shareable that holds a .docx file.
type WordTemplate struct {
	record.Base
	Name   string `json:"name"`
	Shared bool   `json:"shared"`
	// Mapping gives each of FieldNames a merge field, targetEmpty or targetKeep.
	Mapping database.Map[string] `json:"mapping"`

	FieldNames  database.List[string] `json:"fieldNames" record:"derived"`
	FileName    string                `json:"fileName" record:"derived"`
	SizeBytes   int64                 `json:"sizeBytes" record:"derived"`
	Version     int                   `json:"version" record:"derived"`
	StoragePath string                `json:"-"`
}

// TableName implements record.Model.
func (WordTemplate) TableName() string {
	return "word_templates"
}

// IsShared implements template.Shareable.
func (t WordTemplate) IsShared() bool {
	return t.Shared
}

func registerTemplates(store *record.Store) {
	record.Register(store, record.Entity[WordTemplate]{
		Name:         "word-templates",
		Noun:         "Word template",
		Authorize:    template.Authorize[WordTemplate],
		Validate:     validate,
		Visibility:   template.BuildVisibility[WordTemplate],
		SkipsHistory: true,
	})
}

func validate(_ *record.Tx, change record.Change[WordTemplate]) error {
	current := change.Current
	if current.Name = strings.TrimSpace(current.Name); current.Name == "" {
		return apperror.InvalidField("name", "Enter a name.")
	}
	// An edit that was made offline can name fields that a newer file no longer has.
	mapping := database.Map[string]{}
	for _, name := range current.FieldNames {
		target := cmp.Or(current.Mapping[name], suggestField(name))
		if _, isField := findField(target); isField || target == targetEmpty || target == targetKeep {
			mapping[name] = target
		} else if target != "" {
			return apperror.InvalidField("mapping", fmt.Sprintf("Choose what fills “%s” from the list.", name))
		}
	}
	current.Mapping = mapping
	return nil
}

// requireCompleteMapping returns a 422 that names the first field without a target.
func (t *WordTemplate) requireCompleteMapping() error {
	if index := slices.IndexFunc(t.FieldNames, func(name string) bool { return t.Mapping[name] == "" }); index >= 0 {
		return apperror.Refused("unmapped_field", fmt.Sprintf("Choose what fills “%s” in this template first.", t.FieldNames[index]))
	}
	return nil
}

func parseFile(content []byte) (*docx.Template, error) {
	parsed, err := docx.Parse(content)
	switch {
	case errors.Is(err, docx.ErrTooLarge):
		return nil, apperror.InvalidField("file", fmt.Sprintf("This document unpacks to more than %d MB, or has more than %d MB of text and layout.",
			docx.MaxExpandedBytes>>20, docx.MaxTextBytes>>20))
	case err != nil:
		return nil, apperror.InvalidField("file", "This isn't a Word document. Save it as .docx, without macros or a password, and try again.")
	case len(parsed.FieldNames()) > maxFieldCount:
		return nil, apperror.InvalidField("file", fmt.Sprintf("A template can have at most %d different fields.", maxFieldCount))
	default:
		return parsed, nil
	}
}
