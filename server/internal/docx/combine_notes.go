package docx

import (
	"fmt"
	"strconv"

	"github.com/beevik/etree"
)

// noteKind holds the tags of footnotes or of endnotes.
type noteKind struct {
	rootTag, referenceTag, propertiesTag string
}

// noteKinds is in the order that the schema requires of their properties in a section.
var noteKinds = []noteKind{
	{"w:footnotes", "w:footnoteReference", "w:footnotePr"},
	{"w:endnotes", "w:endnoteReference", "w:endnotePr"},
}

// copyNotes gives each footnote and endnote reference in body its own note, filled from record.
func (template *Template) copyNotes(parts map[string]*etree.Document, body *etree.Element, record Record) error {
	for _, kind := range noteKinds {
		references := findElements(body, kind.referenceTag)
		partName := findPartName(template.parts, kind.rootTag)
		if len(references) == 0 || partName == "" {
			continue
		}
		filledPart, combinedNotes := template.fillPart(partName, record), parts[partName].Root()
		lastID := findMaxNoteID(combinedNotes)
		for _, reference := range references {
			id := reference.SelectAttrValue("w:id", "")
			note := findChildByAttribute(filledPart, "w:id", id)
			if note == nil {
				return fmt.Errorf("%w: %s has no note %q", ErrInvalid, kind.rootTag, id)
			}
			lastID++
			noteCopy := note.Copy()
			removeUniqueMarkers(noteCopy)
			noteCopy.CreateAttr("w:id", strconv.Itoa(lastID))
			reference.CreateAttr("w:id", strconv.Itoa(lastID))
			combinedNotes.AddChild(noteCopy)
		}
		restartNoteNumbers(findElements(body, "w:sectPr")[0], kind)
	}
	return nil
}

func findPartName(parts map[string]*etree.Document, rootTag string) string {
	for name, part := range parts {
		if hasTag(part.Root(), rootTag) {
			return name
		}
	}
	return ""
}

func findMaxNoteID(notes *etree.Element) int {
	maxID := 0
	for _, note := range notes.ChildElements() {
		if id, err := strconv.Atoi(note.SelectAttrValue("w:id", "")); err == nil {
			maxID = max(maxID, id)
		}
	}
	return maxID
}

func restartNoteNumbers(section *etree.Element, kind noteKind) {
	properties := section.SelectElement(kind.propertiesTag)
	if properties == nil {
		// The schema places the properties after the header and footer references and w:footnotePr.
		index := 0
		for _, preceding := range findElements(section, "w:headerReference", "w:footerReference", "w:footnotePr") {
			if preceding.Parent() == section {
				index = preceding.Index() + 1
			}
		}
		properties = etree.NewElement(kind.propertiesTag)
		section.InsertChildAt(index, properties)
	}
	if properties.SelectElement("w:numRestart") == nil {
		properties.CreateElement("w:numRestart").CreateAttr("w:val", "eachSect")
	}
}

// moveEndnotesToSectionEnd keeps endnotes with their record. By default, all of them are printed on
// the last record's page.
func moveEndnotesToSectionEnd(parts map[string]*etree.Document) {
	settingsName := findPartName(parts, "w:settings")
	if settingsName == "" {
		return
	}
	// The parsed part belongs to the template.
	parts[settingsName] = parts[settingsName].Copy()
	settings := parts[settingsName].Root()
	properties := settings.SelectElement("w:endnotePr")
	if properties == nil {
		properties = settings.CreateElement("w:endnotePr")
		if compatibility := settings.SelectElement("w:compat"); compatibility != nil {
			insertBefore(compatibility, properties)
		}
	}
	removeElements(properties, "w:pos")
	position := etree.NewElement("w:pos")
	position.CreateAttr("w:val", "sectEnd")
	properties.InsertChildAt(0, position)
}
