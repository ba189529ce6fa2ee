package printout

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/pdf"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
	"entente/server/internal/template"
	"entente/server/internal/tenant"
)

const (
	// addressTemplate is the default label, and the address in a letter's window.
	addressTemplate  = "{{organization}}\n{{fullName}}\n{{addressBlock}}"
	defaultSheetCode = "L7160"
)

// gofpdf holds a whole document in memory, which these limits bound.
var maxRecordCountByKind = map[template.Kind]int{template.KindLabel: 20_000, template.KindLetter: 2_000}

// plan is a validated request, and the payload of its job. It freezes the template and the selected
// records, so that a repeated job makes the same document.
type plan struct {
	Kind      template.Kind    `json:"kind"`
	Name      string           `json:"name"`
	Subject   string           `json:"subject"`
	Body      string           `json:"body"`
	Entity    selection.Entity `json:"entity"`
	RecordIDs []uuid.UUID      `json:"recordIds"`

	PrefersOwnAddress bool   `json:"prefersOwnAddress"`
	UsesOtherAddress  bool   `json:"usesOtherAddress"`
	SheetCode         string `json:"sheetCode"`
	StartIndex        int    `json:"startIndex"`
	HasRightWindow    bool   `json:"hasRightWindow"`
	IsPreview         bool   `json:"isPreview"`
}

func buildPlan(scope *record.Scope, request *api.PrintoutRequest) (*plan, error) {
	result := &plan{
		Kind:              template.Kind(request.Kind),
		PrefersOwnAddress: request.AddressSource == "own",
		UsesOtherAddress:  request.UsesOtherAddress,
		SheetCode:         cmp.Or(request.Sheet, defaultSheetCode),
		StartIndex:        max(request.StartPosition-1, 0),
		HasRightWindow:    request.WindowSide == "right",
		IsPreview:         request.IsPreview,
	}
	if labelCount := pdf.LabelSheets[result.SheetCode].GetLabelCount(); result.StartIndex >= labelCount {
		return nil, apperror.InvalidField("startPosition", fmt.Sprintf("This sheet has only %d labels.", labelCount))
	}
	if err := result.loadTemplate(scope, request.TemplateID); err != nil {
		return nil, err
	}
	if err := result.checkSharedText(scope); err != nil {
		return nil, err
	}
	return result, result.loadRecordIDs(scope, request.Selection)
}

func (p *plan) loadTemplate(scope *record.Scope, templateID *uuid.UUID) error {
	if templateID == nil && p.Kind == template.KindLabel {
		p.Name, p.Body = "Address labels", addressTemplate
		return nil
	}
	if templateID == nil {
		return apperror.InvalidField("templateId", "Choose a letter template.")
	}
	source, err := record.Get[template.Template](scope, *templateID)
	if err != nil {
		return err
	}
	if source.Kind != p.Kind {
		return apperror.InvalidField("templateId", fmt.Sprintf("Choose a %s template.", p.Kind))
	}
	p.Name, p.Body = source.Name, source.Body
	if p.Kind == template.KindLetter {
		p.Subject = source.Subject
	}
	return nil
}

// checkSharedText refuses a template or letterhead with letters that the font lacks, which would
// spoil every page.
func (p *plan) checkSharedText(scope *record.Scope) error {
	if err := checkScript("The template", p.Subject+"\n"+p.Body); err != nil || p.Kind == template.KindLabel {
		return err
	}
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return err
	}
	return checkScript("Your company's name or address", workspace.Name+workspace.Address+workspace.Postcode+workspace.City+workspace.Region)
}

func checkScript(sourceName, text string) error {
	characters := pdf.FindUnsupportedCharacters(text)
	if len(characters) == 0 {
		return nil
	}
	return apperror.Refused(reasonUnsupportedScript, fmt.Sprintf(
		"%s has characters that can't be printed, such as %.5s. Latin, Greek and Cyrillic letters work.", sourceName, string(characters)))
}

func (p *plan) loadRecordIDs(scope *record.Scope, selected selection.Selection) error {
	matches, err := query.Resolve(scope, selected)
	if err != nil {
		return err
	}
	if matches.Entity == selection.EntityActivity {
		return apperror.InvalidField("selection", "Choose contacts, organizations or sales.")
	}
	p.Entity = matches.Entity
	if p.RecordIDs, err = matches.FindIDs(); err != nil {
		return err
	}
	if maxCount := maxRecordCountByKind[p.Kind]; len(p.RecordIDs) > maxCount {
		return apperror.Refused("too_many_recipients", fmt.Sprintf(
			"One PDF holds at most %d %ss, and this selection has %d. Narrow it and try again.", maxCount, p.Kind, len(p.RecordIDs)))
	}
	return nil
}
