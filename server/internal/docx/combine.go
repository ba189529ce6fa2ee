package docx

import (
	"errors"
	"io"
	"strconv"

	"github.com/beevik/etree"
)

// MaxCombinedBytes bounds the XML of a combined document, which is built in memory.
const MaxCombinedBytes = 12 << 20

// GetMaxCombinedCount returns the number of records that MergeAll takes for this template.
func (template *Template) GetMaxCombinedCount() int {
	var recordBytes uint64
	for _, name := range template.textPartNames {
		if name == template.mainPartName || template.hasFields(name) {
			recordBytes += template.findEntry(name).UncompressedSize64
		}
	}
	return int(MaxCombinedBytes / recordBytes)
}

func (template *Template) hasFields(partName string) bool {
	part := template.parts[partName]
	return part != nil && len(findElements(part.Root(), placeholderTag)) > 0
}

// MergeAll writes one document in which each record starts a new section on a new page.
func (template *Template) MergeAll(output io.Writer, records []Record) error {
	if len(records) == 0 {
		return errors.New("merge template: records is empty")
	}
	if len(records) > template.GetMaxCombinedCount() {
		return ErrTooLarge
	}
	parts := template.fillParts(records[0])
	for _, name := range []string{contentTypesName, getRelationshipsName(template.mainPartName)} {
		if parts[name] != nil {
			parts[name] = parts[name].Copy()
		}
	}
	body := parts[template.mainPartName].FindElement("w:document/w:body")
	for index := 1; index < len(records); index++ {
		nextBody := template.fillPart(template.mainPartName, records[index]).FindElement("w:document/w:body")
		removeUniqueMarkers(nextBody)
		if err := template.copyHeadersAndFooters(parts, nextBody, records[index], index); err != nil {
			return err
		}
		endSection(body)
		startSection(nextBody)
		if err := template.clearInheritedHeadersAndFooters(parts, nextBody); err != nil {
			return err
		}
		if err := template.copyNotes(parts, nextBody, records[index]); err != nil {
			return err
		}
		for _, child := range nextBody.ChildElements() {
			body.AddChild(child)
		}
	}
	if len(records) > 1 && len(findElements(body, "w:endnoteReference")) > 0 {
		moveEndnotesToSectionEnd(parts)
	}
	for index, drawing := range findElements(body, "wp:docPr") {
		drawing.CreateAttr("id", strconv.Itoa(index+1))
	}
	return template.writePackage(output, parts)
}

// endSection moves the final section properties of body into its last paragraph, which is how a
// section that is not the last one ends.
func endSection(body *etree.Element) {
	properties := ensureFinalSection(body)
	paragraph := properties.PrevSibling()
	if paragraph == nil || !hasTag(paragraph, "w:p") || paragraph.FindElement("w:pPr/w:sectPr") != nil {
		paragraph = body.CreateElement("w:p")
	}
	if paragraph.SelectElement("w:pPr") == nil {
		paragraph.InsertChildAt(0, etree.NewElement("w:pPr"))
	}
	paragraph.SelectElement("w:pPr").AddChild(properties)
}

// startSection makes the first section of body start on a new page with the number 1.
func startSection(body *etree.Element) {
	ensureFinalSection(body)
	properties := findElements(body, "w:sectPr")[0]
	if sectionType := properties.SelectElement("w:type"); sectionType != nil && sectionType.SelectAttrValue("w:val", "") == "continuous" {
		removeElement(sectionType)
	}
	// The schema places w:pgNumType after w:pgMar, w:paperSrc, w:pgBorders and w:lnNumType.
	precedingElements := findElements(properties, "w:pgSz", "w:pgMar", "w:paperSrc", "w:pgBorders", "w:lnNumType")
	if properties.SelectElement("w:pgNumType") == nil && len(precedingElements) > 0 {
		numbering := etree.NewElement("w:pgNumType")
		numbering.CreateAttr("w:start", "1")
		properties.InsertChildAt(precedingElements[len(precedingElements)-1].Index()+1, numbering)
	}
}

func ensureFinalSection(body *etree.Element) *etree.Element {
	if properties := body.SelectElement("w:sectPr"); properties != nil {
		return properties
	}
	return body.CreateElement("w:sectPr")
}

func findChildByAttribute(document *etree.Document, key, value string) *etree.Element {
	if document == nil {
		return nil
	}
	for _, child := range document.Root().ChildElements() {
		if child.SelectAttrValue(key, "") == value {
			return child
		}
	}
	return nil
}
