package docx

import (
	"regexp"
	"strings"

	"github.com/beevik/etree"
)

var instructionWordPattern = regexp.MustCompile(`"[^"]*"|\S+`)

// complexField is a field that spans runs: begin, instruction, separate, cached result, end.
type complexField struct {
	begin       *etree.Element
	instruction strings.Builder
	// contents are the children of runs from begin to end, nested fields included.
	contents []*etree.Element
	// resultRun is the first run of the cached result, which has the formatting of the value.
	resultRun   *etree.Element
	isSeparated bool
}

// convertMergeFields replaces each simple and complex MERGEFIELD with a placeholder.
func convertMergeFields(root *etree.Element) {
	for _, field := range findElements(root, "w:fldSimple") {
		if placeholder := parseInstruction(field.SelectAttrValue("w:instr", "")); placeholder != nil {
			insertBefore(field, newRun(field.SelectElement("w:r"), placeholder))
			removeElement(field)
		}
	}

	var openFields []*complexField
	for _, content := range findElements(root, "w:fldChar", "w:instrText", "w:t", "w:br", "w:tab") {
		// w:tab is also a tab stop in the properties of a paragraph.
		if !hasTag(content.Parent(), "w:r") {
			continue
		}
		characterType := content.SelectAttrValue("w:fldCharType", "")
		if characterType == "begin" {
			openFields = append(openFields, &complexField{begin: content})
		}
		if len(openFields) == 0 {
			continue
		}
		for _, field := range openFields {
			field.contents = append(field.contents, content)
		}
		switch field := openFields[len(openFields)-1]; {
		case characterType == "separate":
			field.isSeparated = true
		case characterType == "end":
			openFields = openFields[:len(openFields)-1]
			replaceComplexField(field, openFields)
		case field.isSeparated && field.resultRun == nil:
			field.resultRun = content.Parent()
		case !field.isSeparated && content.Tag == "instrText":
			field.instruction.WriteString(content.Text())
		}
	}
}

func replaceComplexField(field *complexField, outerFields []*complexField) {
	placeholder := parseInstruction(field.instruction.String())
	if placeholder == nil {
		return
	}
	for _, outerField := range outerFields {
		// The value is an operand of the outer field, such as IF, which Word recalculates on open.
		if !outerField.isSeparated {
			placeholder.CreateAttr("isOperand", "true")
			outerField.begin.CreateAttr("w:dirty", "true")
		}
	}
	// The placeholder takes the position of the first result element, and so its formatting.
	anchor := field.begin
	for _, content := range field.contents {
		if content.Parent() != nil && content.Parent() == field.resultRun {
			anchor = content
			break
		}
	}
	insertBefore(anchor, placeholder)
	for _, content := range field.contents {
		removeElement(content)
	}
}

// parseInstruction returns the placeholder for a merge instruction, or nil for any other field.
func parseInstruction(instruction string) *etree.Element {
	words := instructionWordPattern.FindAllString(instruction, -1)
	for index, word := range words {
		words[index] = strings.Trim(word, `"`)
	}
	switch {
	case len(words) > 0 && strings.EqualFold(words[0], "ADDRESSBLOCK"):
		return newPlaceholder("AddressBlock", "«AddressBlock»")
	case len(words) > 0 && strings.EqualFold(words[0], "GREETINGLINE"):
		return newPlaceholder("GreetingLine", "«GreetingLine»")
	case len(words) < 2 || !strings.EqualFold(words[0], "MERGEFIELD"):
		return nil
	}
	placeholder := newPlaceholder(words[1], "«"+words[1]+"»")
	for index := 2; index+1 < len(words); index++ {
		switch argument := words[index+1]; {
		case words[index] == `\b`:
			placeholder.CreateAttr("prefix", argument)
		case words[index] == `\f`:
			placeholder.CreateAttr("suffix", argument)
		case words[index] == `\*` && !strings.HasSuffix(strings.ToUpper(argument), "FORMAT"):
			placeholder.CreateAttr("letterCase", strings.ToLower(argument))
		}
	}
	return placeholder
}
