package printout

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/mergefield"
	"entente/server/internal/pdf"
	"entente/server/internal/record"
	"entente/server/internal/template"
	"entente/server/internal/tenant"
)

// The reasons for skipping a record.
const (
	reasonNoAddress         = "no_address"
	reasonUnsupportedScript = "unsupported_script"
)

// item is the label or letter of one selected record. A label is only the Address of its content.
type item struct {
	recordID uuid.UUID
	target   template.Target
	name     string
	// skipReason is empty for an item that can be printed.
	skipReason string
	content    pdf.Letter
}

// forEachBatch calls visit with the items of the records that still exist, in order and at most
// record.BatchSize at a time, until visit returns false.
func (p *plan) forEachBatch(scope *record.Scope, visit func(items []item) (bool, error)) error {
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return err
	}
	for ids := range slices.Chunk(p.RecordIDs, record.BatchSize) {
		items, err := p.loadItems(scope, ids, workspace.Country)
		if err != nil {
			return err
		}
		if shouldContinue, err := visit(items); err != nil || !shouldContinue {
			return err
		}
	}
	return nil
}

func (p *plan) loadItems(scope *record.Scope, ids []uuid.UUID, homeCountry string) ([]item, error) {
	recipients, err := template.LoadValues(scope, template.BuildTargets(p.Entity, ids))
	if err != nil {
		return nil, err
	}
	ownAddresses, err := loadAddresses(scope, "contacts", recipients, func(target template.Target) *uuid.UUID { return target.ContactID })
	if err != nil {
		return nil, err
	}
	workAddresses, err := loadAddresses(scope, "organizations", recipients, func(target template.Target) *uuid.UUID { return target.OrganizationID })
	if err != nil {
		return nil, err
	}

	paragraphs := parseMarkup(p.Body)
	var items []item
	for index, recipient := range recipients {
		if recipient.IsMissing {
			continue
		}
		values := recipient.Values
		current := item{recordID: ids[index], target: recipient.Target, name: cmp.Or(values["saleTitle"], values["fullName"], values["organization"])}
		address, isOwn := p.chooseAddress(recipient.Target, ownAddresses[index], workAddresses[index])
		if isDeliverable(address) {
			setAddressValues(values, address, homeCountry)
			current.content = p.buildContent(paragraphs, values, isOwn)
			if hasUnsupportedLetters(current.content) {
				current.skipReason = reasonUnsupportedScript
			}
		} else {
			current.skipReason = reasonNoAddress
		}
		items = append(items, current)
	}
	return items, nil
}

// loadAddresses returns, for each recipient, the address of the row of tableName that getID names.
func loadAddresses(scope *record.Scope, tableName string, recipients []template.Recipient, getID func(template.Target) *uuid.UUID) ([]mergefield.Address, error) {
	var ids database.UUIDArray
	indexesByID := map[uuid.UUID][]int{}
	for index, recipient := range recipients {
		if id := getID(recipient.Target); id != nil {
			ids = append(ids, *id)
			indexesByID[*id] = append(indexesByID[*id], index)
		}
	}
	var rows []struct {
		ID uuid.UUID
		mergefield.Address
	}
	err := scope.Table(tableName).Select("id, address AS street, postcode, city, region, country").
		Where("deleted_at IS NULL AND id = ANY(?)", ids).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load addresses of %d %s: %w", len(ids), tableName, err)
	}
	addresses := make([]mergefield.Address, len(recipients))
	for _, row := range rows {
		for _, index := range indexesByID[row.ID] {
			addresses[index] = row.Address
		}
	}
	return addresses, nil
}

func (p *plan) chooseAddress(target template.Target, own, work mergefield.Address) (address mergefield.Address, isOwn bool) {
	isOwn = p.PrefersOwnAddress && target.ContactID != nil
	if p.UsesOtherAddress && isDeliverable(own) != isDeliverable(work) {
		isOwn = isDeliverable(own)
	}
	if isOwn {
		return own, true
	}
	return work, false
}

func isDeliverable(address mergefield.Address) bool {
	return strings.TrimSpace(address.Street) != "" && strings.TrimSpace(address.City+address.Postcode) != ""
}

func setAddressValues(values mergefield.Values, address mergefield.Address, homeCountry string) {
	values["address"], values["postcode"], values["city"], values["region"] = address.Street, address.Postcode, address.City, address.Region
	values["country"] = mergefield.GetCountryName(address.Country)
	values["addressBlock"] = mergefield.FormatAddress(address, homeCountry)
}

func (p *plan) buildContent(paragraphs []pdf.Paragraph, values mergefield.Values, isOwnAddress bool) pdf.Letter {
	// An employer's name above a home address would misdirect the post.
	envelopeValues := values
	if isOwnAddress {
		envelopeValues = maps.Clone(values)
		envelopeValues["organization"], envelopeValues["roleTitle"] = "", ""
	}
	if p.Kind == template.KindLabel {
		return pdf.Letter{Address: mergefield.FillText(p.Body, envelopeValues)}
	}
	return pdf.Letter{
		Address:    mergefield.FillText(addressTemplate, envelopeValues),
		Date:       values["today"],
		Subject:    mergefield.FillLine(p.Subject, values),
		Paragraphs: fillParagraphs(paragraphs, values),
	}
}

func hasUnsupportedLetters(content pdf.Letter) bool {
	return len(pdf.FindUnsupportedCharacters(content.Address+content.Subject+formatPlainText(content.Paragraphs))) > 0
}
