// Package docx fills Word templates that hold {{field}} tokens or MERGEFIELDs. It has no database
// access.
package docx

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"
	"maps"
	"path"
	"slices"
	"strings"

	"github.com/beevik/etree"

	"entente/server/internal/ziplimit"
)

const (
	// MIMEType is the media type of a .docx file.
	MIMEType = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
	// MaxExpandedBytes is the largest size to which a template may expand.
	MaxExpandedBytes = 50 << 20
	// MaxTextBytes is the largest size of the XML parts, which are held as trees while merging.
	MaxTextBytes = 4 << 20

	contentTypesName = "[Content_Types].xml"
)

var (
	// ErrTooLarge reports a template past MaxExpandedBytes or MaxTextBytes.
	ErrTooLarge = errors.New("template exceeds its size limit")
	// ErrInvalid reports a file that is not a macro-free Word document.
	ErrInvalid = errors.New("file is not a Word document")
)

// Template is a parsed Word document in which every field has become a placeholder.
type Template struct {
	archive      *zip.Reader
	mainPartName string
	// textPartNames are the parts that can hold fields, the main part first.
	textPartNames []string
	// parts holds the parsed XML parts by name. Other entries are copied without inflating them.
	parts       map[string]*etree.Document
	parsedBytes uint64
}

// Parse reads a .docx or .dotx file. Its error wraps ErrTooLarge or ErrInvalid.
func Parse(content []byte) (*Template, error) {
	archive, err := ziplimit.Open(content, MaxExpandedBytes)
	if errors.Is(err, ziplimit.ErrTooLarge) {
		return nil, ErrTooLarge
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	template := &Template{archive: archive, parts: map[string]*etree.Document{}}
	if err := template.loadParts(); errors.Is(err, ErrTooLarge) {
		return nil, err
	} else if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	for _, name := range template.textPartNames {
		root := template.parts[name].Root()
		convertMergeFields(root)
		convertTokens(root)
	}
	return template, nil
}

func (template *Template) loadParts() error {
	mainPartNames, err := template.loadRelatedParts("", "officeDocument")
	if err != nil {
		return err
	}
	if len(mainPartNames) != 1 || template.parts[mainPartNames[0]].FindElement("w:document/w:body") == nil {
		return errors.New("package has no WordprocessingML main part")
	}
	template.mainPartName = mainPartNames[0]
	template.textPartNames = mainPartNames
	if err := template.loadContentTypes(); err != nil {
		return err
	}
	if template.findEntry(getRelationshipsName(template.mainPartName)) == nil {
		return nil
	}

	otherNames, err := template.loadRelatedParts(template.mainPartName, "header", "footer", "footnotes", "endnotes")
	if err != nil {
		return err
	}
	template.textPartNames = append(template.textPartNames, otherNames...)
	for _, name := range otherNames {
		if template.findEntry(getRelationshipsName(name)) != nil {
			if _, err := template.loadPart(getRelationshipsName(name)); err != nil {
				return err
			}
		}
	}
	settingsNames, err := template.loadRelatedParts(template.mainPartName, "settings")
	for _, name := range settingsNames {
		// With w:mailMerge, Word asks for the template's data source when the result is opened.
		removeElements(template.parts[name].Root(), "w:mailMerge")
	}
	return err
}

// loadContentTypes refuses macros, and marks the main part of a .dotx file as a document.
func (template *Template) loadContentTypes() error {
	contentTypes, err := template.loadPart(contentTypesName)
	if err != nil {
		return err
	}
	for _, entry := range contentTypes.Root().ChildElements() {
		contentType := entry.SelectAttrValue("ContentType", "")
		if strings.Contains(contentType, "macroEnabled") && strings.HasSuffix(contentType, "main+xml") {
			return fmt.Errorf("content type %q permits macros", contentType)
		}
		entry.CreateAttr("ContentType", strings.Replace(contentType, "template.main+xml", "document.main+xml", 1))
	}
	return nil
}

// loadRelatedParts parses the parts to which sourceName has a relationship of one of the types.
func (template *Template) loadRelatedParts(sourceName string, relationshipTypes ...string) ([]string, error) {
	relationships, err := template.loadPart(getRelationshipsName(sourceName))
	if err != nil {
		return nil, err
	}
	var names []string
	for _, relationship := range relationships.Root().ChildElements() {
		if !slices.Contains(relationshipTypes, path.Base(relationship.SelectAttrValue("Type", ""))) {
			continue
		}
		name := resolveTarget(sourceName, relationship)
		if _, err := template.loadPart(name); err != nil {
			return nil, err
		}
		if !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names, nil
}

func (template *Template) loadPart(name string) (*etree.Document, error) {
	if document, isLoaded := template.parts[name]; isLoaded {
		return document, nil
	}
	entry := template.findEntry(name)
	if entry == nil {
		return nil, fmt.Errorf("part %q is missing", name)
	}
	if template.parsedBytes += entry.UncompressedSize64; template.parsedBytes > MaxTextBytes {
		return nil, ErrTooLarge
	}
	reader, err := entry.Open()
	if err != nil {
		return nil, fmt.Errorf("open part %q: %w", name, err)
	}
	document := etree.NewDocument()
	_, readErr := document.ReadFrom(reader)
	if err := errors.Join(readErr, reader.Close()); err != nil {
		return nil, fmt.Errorf("parse part %q: %w", name, err)
	}
	if document.Root() == nil {
		return nil, fmt.Errorf("part %q has no root element", name)
	}
	template.parts[name] = document
	return document, nil
}

func (template *Template) findEntry(name string) *zip.File {
	for _, entry := range template.archive.File {
		if entry.Name == name {
			return entry
		}
	}
	return nil
}

// writePackage writes parts, and every entry of the template that parts does not replace.
func (template *Template) writePackage(output io.Writer, parts map[string]*etree.Document) error {
	archive := zip.NewWriter(output)
	for _, name := range slices.Sorted(maps.Keys(parts)) {
		writer, err := archive.Create(name)
		if err != nil {
			return fmt.Errorf("create part %q: %w", name, err)
		}
		if _, err := parts[name].WriteTo(writer); err != nil {
			return fmt.Errorf("write part %q: %w", name, err)
		}
	}
	for _, entry := range template.archive.File {
		if parts[entry.Name] != nil || entry.FileInfo().IsDir() {
			continue
		}
		if err := archive.Copy(entry); err != nil {
			return fmt.Errorf("copy part %q: %w", entry.Name, err)
		}
	}
	return archive.Close()
}

func getRelationshipsName(partName string) string {
	directory, fileName := path.Split(partName)
	return directory + "_rels/" + fileName + ".rels"
}

func resolveTarget(sourceName string, relationship *etree.Element) string {
	target := relationship.SelectAttrValue("Target", "")
	if absoluteName, isAbsolute := strings.CutPrefix(target, "/"); isAbsolute {
		return absoluteName
	}
	return path.Join(path.Dir(sourceName), target)
}
