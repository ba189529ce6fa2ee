package docx

import (
	"io"
	"maps"
	"slices"
	"strings"

	"github.com/beevik/etree"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// Record is the data of one merged document, by the field names of the template. A field that has
// no entry in Values keeps its text from the template.
type Record struct {
	Values map[string]string
	// LineFields are the fields that make a table row repeat once for each of Lines.
	LineFields []string
	Lines      []map[string]string
}

var operandEscaper = strings.NewReplacer(`\`, `\\`, `"`, `\"`, "\n", " ")

// FieldNames returns each field name once, in document order.
func (template *Template) FieldNames() []string {
	names := []string{}
	for _, partName := range template.textPartNames {
		for _, placeholder := range findElements(template.parts[partName].Root(), placeholderTag) {
			if name := placeholder.SelectAttrValue("name", ""); !slices.Contains(names, name) {
				names = append(names, name)
			}
		}
	}
	return names
}

// Merge writes the document for record to output and returns the plain text of its body.
func (template *Template) Merge(output io.Writer, record Record) (string, error) {
	parts := template.fillParts(record)
	return extractText(parts[template.mainPartName].Root()), template.writePackage(output, parts)
}

func (template *Template) fillParts(record Record) map[string]*etree.Document {
	parts := maps.Clone(template.parts)
	for _, name := range template.textPartNames {
		parts[name] = template.fillPart(name, record)
	}
	return parts
}

func (template *Template) fillPart(name string, record Record) *etree.Document {
	document := template.parts[name].Copy()
	repeatLineRows(document.Root(), record)
	fillPlaceholders(document.Root(), record.Values)
	return document
}

func repeatLineRows(root *etree.Element, record Record) {
	// Without lines the row stays, empty, because a table without rows is invalid.
	if len(record.Lines) == 0 {
		return
	}
	var rows []*etree.Element
	for _, placeholder := range findElements(root, placeholderTag) {
		row := findAncestor(placeholder, "w:tr")
		if row != nil && slices.Contains(record.LineFields, placeholder.SelectAttrValue("name", "")) && !slices.Contains(rows, row) {
			rows = append(rows, row)
		}
	}
	for _, row := range rows {
		for _, line := range record.Lines {
			values := map[string]string{}
			maps.Copy(values, record.Values)
			maps.Copy(values, line)
			rowCopy := row.Copy()
			removeUniqueMarkers(rowCopy)
			fillPlaceholders(rowCopy, values)
			insertBefore(row, rowCopy)
		}
		removeElement(row)
	}
}

// removeUniqueMarkers removes from copied content what must occur only once in a document.
func removeUniqueMarkers(root *etree.Element) {
	removeElements(root, "w:bookmarkStart", "w:bookmarkEnd", "w:commentRangeStart", "w:commentRangeEnd", "w:commentReference")
	for _, element := range append(findElements(root, "w:p", "w:tr"), root) {
		element.RemoveAttr("w14:paraId")
		element.RemoveAttr("w14:textId")
	}
}

func fillPlaceholders(root *etree.Element, values map[string]string) {
	for _, placeholder := range findElements(root, placeholderTag) {
		text := resolvePlaceholder(placeholder, values)
		if placeholder.SelectAttr("isOperand") != nil {
			insertBefore(placeholder, newTextElement("w:instrText", operandEscaper.Replace(text)))
		} else {
			for index, line := range strings.Split(text, "\n") {
				if index > 0 {
					insertBefore(placeholder, etree.NewElement("w:br"))
				}
				insertBefore(placeholder, newTextElement("w:t", line))
			}
		}
		removeElement(placeholder)
	}
}

func resolvePlaceholder(placeholder *etree.Element, values map[string]string) string {
	value, isMapped := values[placeholder.SelectAttrValue("name", "")]
	if !isMapped {
		return placeholder.SelectAttrValue("source", "")
	}
	if strings.TrimSpace(value) == "" {
		return placeholder.SelectAttrValue("fallback", "")
	}
	switch placeholder.SelectAttrValue("letterCase", "") {
	case "upper":
		value = strings.ToUpper(value)
	case "lower":
		value = strings.ToLower(value)
	case "caps":
		value = cases.Title(language.Und, cases.NoLower).String(value)
	case "firstcap":
		characters := []rune(value)
		value = strings.ToUpper(string(characters[:1])) + string(characters[1:])
	}
	value = strings.ReplaceAll(value, "\r", "")
	return placeholder.SelectAttrValue("prefix", "") + value + placeholder.SelectAttrValue("suffix", "")
}

func extractText(root *etree.Element) string {
	var text strings.Builder
	for _, element := range findElements(root, "w:p", "w:t", "w:br", "w:tab") {
		switch {
		case findAncestor(element, "mc:Fallback") != nil:
			// A text box repeats its content for older versions of Word.
		case element.Tag == "t":
			text.WriteString(element.Text())
		case element.Tag == "p" && hasTag(element.Parent(), "w:tc") && element.Parent().PrevSibling() != nil && hasTag(element.Parent().PrevSibling(), "w:tc"):
			text.WriteByte('\t')
		case element.Tag != "tab":
			text.WriteByte('\n')
		case hasTag(element.Parent(), "w:r"):
			text.WriteByte('\t')
		}
	}
	return strings.TrimSpace(text.String())
}
