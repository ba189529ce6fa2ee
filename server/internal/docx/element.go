package docx

import (
	"strings"

	"github.com/beevik/etree"
)

// findElements returns the descendants of root with one of the qualified tags, in document order.
// etree's path queries are breadth-first, which would reorder text in tables and hyperlinks.
func findElements(root *etree.Element, tags ...string) []*etree.Element {
	var elements []*etree.Element
	var visit func(*etree.Element)
	visit = func(parent *etree.Element) {
		for _, token := range parent.Child {
			child, isElement := token.(*etree.Element)
			if !isElement {
				continue
			}
			for _, tag := range tags {
				if hasTag(child, tag) {
					elements = append(elements, child)
				}
			}
			visit(child)
		}
	}
	visit(root)
	return elements
}

func hasTag(element *etree.Element, qualifiedTag string) bool {
	space, tag, _ := strings.Cut(qualifiedTag, ":")
	return element.Tag == tag && element.Space == space
}

func findAncestor(element *etree.Element, qualifiedTag string) *etree.Element {
	ancestor := element.Parent()
	for ancestor != nil && !hasTag(ancestor, qualifiedTag) {
		ancestor = ancestor.Parent()
	}
	return ancestor
}

func removeElement(element *etree.Element) {
	if parent := element.Parent(); parent != nil {
		parent.RemoveChild(element)
	}
}

func removeElements(root *etree.Element, tags ...string) {
	for _, element := range findElements(root, tags...) {
		removeElement(element)
	}
}

func insertBefore(reference, element *etree.Element) {
	reference.Parent().InsertChildAt(reference.Index(), element)
}

func newTextElement(qualifiedTag, text string) *etree.Element {
	element := etree.NewElement(qualifiedTag)
	element.CreateAttr("xml:space", "preserve")
	element.SetText(text)
	return element
}

// newRun returns a run that holds content and has the formatting of formatRun, which may be nil.
func newRun(formatRun, content *etree.Element) *etree.Element {
	run := etree.NewElement("w:r")
	if formatRun != nil && formatRun.SelectElement("w:rPr") != nil {
		run.AddChild(formatRun.SelectElement("w:rPr").Copy())
	}
	run.AddChild(content)
	return run
}
