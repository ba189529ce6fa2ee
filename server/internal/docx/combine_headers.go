package docx

import (
	"fmt"
	"path"

	"github.com/beevik/etree"
)

var headerAndFooterReferenceTags = []string{"w:headerReference", "w:footerReference"}

// copyHeadersAndFooters gives the sections in body their own copy of each header and footer that
// holds a field, filled from record.
func (template *Template) copyHeadersAndFooters(parts map[string]*etree.Document, body *etree.Element, record Record, recordIndex int) error {
	for _, reference := range findElements(body, headerAndFooterReferenceTags...) {
		relationship, err := template.getRelationship(parts, reference)
		if err != nil {
			return err
		}
		if partName := resolveTarget(template.mainPartName, relationship); template.hasFields(partName) {
			filledPart := template.fillPart(partName, record)
			removeUniqueMarkers(filledPart.Root())
			reference.CreateAttr("r:id", template.addPartCopy(parts, relationship, fmt.Sprintf("copy%d", recordIndex), filledPart))
		}
	}
	return nil
}

// clearInheritedHeadersAndFooters gives the first section in body an empty part for each kind of
// header and footer that only a later section has. It would otherwise inherit the previous record's.
func (template *Template) clearInheritedHeadersAndFooters(parts map[string]*etree.Document, body *etree.Element) error {
	firstSection := findElements(body, "w:sectPr")[0]
	isDefinedByKind := map[string]bool{}
	for _, reference := range findElements(body, headerAndFooterReferenceTags...) {
		kind := reference.Tag + " " + reference.SelectAttrValue("w:type", "default")
		isInherited := !isDefinedByKind[kind] && reference.Parent() != firstSection
		if isDefinedByKind[kind] = true; !isInherited {
			continue
		}
		relationship, err := template.getRelationship(parts, reference)
		if err != nil {
			return err
		}
		source := parts[resolveTarget(template.mainPartName, relationship)]
		if source == nil {
			return fmt.Errorf("%w: %s has no part", ErrInvalid, reference.FullTag())
		}
		emptyPart := source.Copy()
		for _, child := range emptyPart.Root().ChildElements() {
			removeElement(child)
		}
		emptyPart.Root().CreateElement("w:p")
		emptyReference := reference.Copy()
		emptyReference.CreateAttr("r:id", template.addPartCopy(parts, relationship, "empty", emptyPart))
		firstSection.InsertChildAt(0, emptyReference)
	}
	return nil
}

func (template *Template) getRelationship(parts map[string]*etree.Document, reference *etree.Element) (*etree.Element, error) {
	id := reference.SelectAttrValue("r:id", "")
	relationship := findChildByAttribute(parts[getRelationshipsName(template.mainPartName)], "Id", id)
	if relationship == nil {
		return nil, fmt.Errorf("%w: relationship %q is missing", ErrInvalid, id)
	}
	return relationship, nil
}

// addPartCopy adds content beside the target of relationship, once per namePrefix, and returns the
// id of its relationship.
func (template *Template) addPartCopy(parts map[string]*etree.Document, relationship *etree.Element, namePrefix string, content *etree.Document) string {
	partName := resolveTarget(template.mainPartName, relationship)
	copyID := namePrefix + "-" + relationship.SelectAttrValue("Id", "")
	copyName := path.Join(path.Dir(partName), namePrefix+"-"+path.Base(partName))
	relationships := parts[getRelationshipsName(template.mainPartName)]
	if findChildByAttribute(relationships, "Id", copyID) == nil {
		relationshipCopy := relationship.Copy()
		relationshipCopy.CreateAttr("Id", copyID)
		relationshipCopy.CreateAttr("Target", "/"+copyName)
		relationships.Root().AddChild(relationshipCopy)
	}
	if parts[copyName] != nil {
		return copyID
	}

	parts[copyName] = content
	if override := findChildByAttribute(parts[contentTypesName], "PartName", "/"+partName); override != nil {
		overrideCopy := override.Copy()
		overrideCopy.CreateAttr("PartName", "/"+copyName)
		parts[contentTypesName].Root().AddChild(overrideCopy)
	}
	// The copy refers to the same images, such as a logo.
	if imageRelationships := template.parts[getRelationshipsName(partName)]; imageRelationships != nil {
		parts[getRelationshipsName(copyName)] = imageRelationships
	}
	return copyID
}
