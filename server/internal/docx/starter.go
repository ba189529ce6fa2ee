package docx

import (
	"archive/zip"
	"bytes"
	"embed"
	"fmt"
)

//go:embed starter/*.xml
var starterFiles embed.FS

// Starter names a template that ships with the server.
type Starter string

// The starter templates.
const (
	StarterLetter   Starter = "letter"
	StarterProposal Starter = "proposal"
)

// BuildStarter returns the .docx file of a starter template.
func BuildStarter(starter Starter) ([]byte, error) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, part := range []struct{ name, fileName string }{
		{contentTypesName, "content_types"},
		{"_rels/.rels", "package_relationships"},
		{"word/_rels/document.xml.rels", "document_relationships"},
		{"word/document.xml", string(starter)},
		{"word/header1.xml", "header"},
		{"word/settings.xml", "settings"},
		{"word/styles.xml", "styles"},
	} {
		xml, err := starterFiles.ReadFile("starter/" + part.fileName + ".xml")
		if err != nil {
			return nil, fmt.Errorf("read part %q of starter %q: %w", part.name, starter, err)
		}
		writer, err := archive.Create(part.name)
		if err != nil {
			return nil, fmt.Errorf("create part %q: %w", part.name, err)
		}
		if _, err := writer.Write(xml); err != nil {
			return nil, fmt.Errorf("write part %q: %w", part.name, err)
		}
	}
	if err := archive.Close(); err != nil {
		return nil, fmt.Errorf("close starter %q: %w", starter, err)
	}
	return content.Bytes(), nil
}
